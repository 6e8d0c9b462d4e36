import { splitTerms } from '../../text/patterns';

export const MEETING_NOUNS = splitTerms(`
  meeting, call, appointment, event, invitation, invite, session, slot, booking, time, date,
  schedule, 时间, 日期, 日程, 会议, 安排
`);

export const CANCELLATION_TERMS = splitTerms(`
  cancel, canceled, cancelled, canceling, cancelling, cancelation, cancellation, call off,
  call it off, called off, calling off, stand down, standing down, stood down, off the calendar,
  out of the diary, removed from the calendar, 取消, 撤销, 终止, 中止, 不再进行, 不再安排, 不再举行,
  不再继续, 不进行了, 不安排了, 不做了, 不约了, 不面了, 面试黄了
`);

/** These cancel an interview when the message offers no other time. */
export const CLOSED_VACANCY_TERMS = splitTerms(`
  on hold, hiring freeze, frozen, been filled, was filled, filled the, been withdrawn, has closed,
  no longer available, no longer hiring, pause hiring, paused hiring, hired someone, to someone else,
  pulled the, sent in error,
  no need to come, no need to attend, no need to join, don't need to come, don't come, dont come,
  do not come, do not attend, don't worry about coming, 暂停, 冻结, 招满, 补满, 招到人, 不招了,
  合适人选, 岗位关闭, 职位关闭
`);

export const RESCHEDULING_TERMS = splitTerms(`
  reschedule, rescheduled, rescheduling, re-schedule, re-scheduled, postpone, postponed, postponing,
  preponed, rearrange, rearranged, re-arranged, rebooked, updated invitation, updated invite,
  wrong time, wrong date, change of plan, change of plans, something's come up,
  something has come up, something came up, originally scheduled, originally planned,
  originally booked, originally set, 改期, 改约, 改时间, 延期, 顺延, 推迟, 延后, 另约, 重新安排,
  重新约, 原定, 原订, 原时间, 原面试时间, 新时间, 新的时间, 新面试时间, 新的面试时间, 往后挪,
  往后推, 往后延, 换个时间, 更正
`);

/** After these, a bare verb announces a change: `we ‹have to› cancel`. */
export const INTENT_TERMS = splitTerms(`
  need to, needs to, have to, has to, had to, having to, got to, going to, decided to, forced to,
  like to, sorry to, asked to, ok to, okay to, possible to, must, gotta, will, can we, could we,
  shall we, let's, lets, 'll
`);

export const CONDITION_TERMS = splitTerms(`
  if, should you, in case, unless, otherwise, or we, failure, failing, cannot be, reserve the right,
  reserves the right, late arrival, late arrivals, no-show, no-shows, 如需, 如果, 如有, 如因, 如遇,
  如您, 如你, 如不, 如无, 如未, 如要, 如须, 假如, 倘, 否则, 逾期, 逾时, 超时, 过期, 迟到, 视为,
  未按, 一经, 违者, 放弃者, 作弊, 的话
`);

/** Directly before a verb of change, these make it an option or deny it. */
export const MODAL_TERMS = splitTerms(`
  you can, you may, may be, might, cannot, can't, don't, won't, hasn't, unable to, not, no, never,
  free to, happy to, link to, here to, below to, suggest, propose, request, choose, pick, find, had,
  due to, 不, 不可, 不能, 不得, 不予, 不接受, 无法, 不是, 没, 没有, 不会, 并未, 可, 可以, 申请,
  请勿, 不要, 自动, 有权, 请提前
`);

/** What else a message may cancel or move. */
export const OTHER_SUBJECTS = splitTerms(`
  flight, flights, train, trains, webinar, hotel, class, classes, another candidate,
  other candidate, had a, 航班, 高铁, 宣讲会, 笔试, 名额
`);

/** A rejection, an offer, or talk about an interview that is over. */
export const OUTCOME_TERMS = splitTerms(`
  not move forward, not to move forward, not moving forward, not be moving forward, not to progress,
  not be progressing, not to proceed, not be proceeding, regret to inform, unsuccessful,
  not been successful, with other candidates, with another candidate, to another candidate,
  chosen another candidate, selected another candidate, pleased to offer, offer letter,
  how did the interview, how did your interview, how was the interview, how was your interview,
  很遗憾, 未能通过, 未通过, 人才库, 录用通知, 入职通知, 面试咋样, 面试怎么样, 面试如何, 面得咋样,
  面得怎么样, 面得如何
`);

/** An advertisement or an automatic notice. */
export const ANNOUNCEMENT_TERMS = splitTerms(`
  job alert, verification code, webinar, masterclass, register now, 验证码, 直播课, 公开课, 训练营,
  宣讲会, 双选会, 招聘会
`);
