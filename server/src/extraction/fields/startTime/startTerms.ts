import { splitTerms } from '../../text/patterns';

export const START_LABELS = splitTerms(`
  when, time, date, day, start, starts, start time, begins, slot, time slot, timing, timings,
  schedule, scheduled, appointment, interview, interview on, 时间, 日期, 时段, 场次
`);

/** Verbs that propose or fix a meeting. */
export const SCHEDULING_TERMS = splitTerms(`
  scheduled, booked, confirmed, confirm, confirming, set for, all set, reserved, arranged, fixed,
  locked in, pencilled, penciled, down for, on for, take place, takes place, held, invite, invited,
  meet, meeting, see you, see u, speak, talk, come, pop in, stop by, swing by, drop by, drop in,
  call you, call u, ring you, phone you, available, availability, free, offer, could do, can do,
  can you do, how about, what about, how's, hows, does, would, slot, slots, start, starts, begin,
  begins, reminder,
  定于, 定在, 订于, 订在, 约, 安排, 排在, 排到, 排定, 放在, 放到, 请于, 将于, 将在, 时间, 邀请, 参加, 过来,
  来店, 到店, 来公司, 有空, 方便, 可以, 行不, 行吗, 开始, 见, 聊
`);

export const ARRIVAL_TERMS = splitTerms(`
  arrive, arrival, arriving, check in, check-in, checkin, sign in, sign-in, registration, register,
  reporting, doors, gates, log in, log on, be there, be here, get there, get here, lobby opens,
  room opens, 签到, 报到, 到场, 到达, 抵达, 入场, 候考, 候场, 集合, 抽签, 检录, 核验, 上车, 发车, 等候室
`);

/** Events that an invitation dates although they are not the interview. */
export const OTHER_EVENT_TERMS = splitTerms(`
  shift, shifts, hours, roster, rota, duty, open, opens, closed, closes, close, staffed, weekdays,
  daily, every, flight, flights, depart, departs, departure, train, shuttle, bus, pick-up, pickup,
  check-out, webinar, info session, information session, open house, orientation, induction,
  onboarding, start date, start dates, prep, tech check, test call, dry run, debrief, dinner,
  drinks, social, networking, career fair, job fair, take-home, homework, assignment, parking,
  car park, car parks, out of office, out of the office, at my desk, on leave, decision, feedback,
  results, parcel, package, delivery, submitted, posted, booked on:, created on,
  generated, printed, 上班, 下班, 工作时间,
  工作日, 办公时间, 营业, 作息, 早班, 晚班, 白班, 夜班, 中班, 班次, 午休, 班车, 航班, 高铁, 笔试,
  测评, 机试, 体检, 宣讲, 说明会, 直播课, 讲座, 调试, 设备测试, 试音, 演练, 资格复审, 资格审查,
  入职, 放假, 咨询电话, 每天, 每周, 每日, 公布, 公示, 快递, 投递时间, 申请时间, 辅导, 打印时间,
  开放时间, 发布时间
`);

export const SUPERSEDED_TERMS = splitTerms(`
  originally, original, previously, previous, formerly, former, old, instead of, rather than,
  earlier time, in place of, replaces, disregard, ignore, was scheduled, was booked, was set,
  was due, was planned, were due, was going to be, 原定, 原订, 原来, 原本, 原先, 原计划, 原时间,
  原面试, 原安排, 原约, 原为, 原会议, 本来, 之前约, 之前说, 之前定, 变更前, 调整前, 修改前, 不是
`);

export const UNAVAILABLE_TERMS = splitTerms(`
  can't, cant, cannot, can not, unable, no longer, won't work, wont work, doesn't work, doesnt work,
  does not work, not available, not free, unavailable, no good, busy, tied up, double booked,
  double-booked, clash, clashes, conflict, is off, is out, is taken, is gone, is full, 不行, 不了,
  没空, 不方便, 不太方便, 有课, 有事, 有会, 有个会, 冲突, 来不及, 赶不, 没时间, 不在, 约满, 作废,
  唔得
`);

export const CHANGE_VERBS = splitTerms(`
  move, moved, moving, push, pushed, pushing, reschedule, rescheduled, rescheduling, postpone,
  postponed, preponed, shift, shifted, change, changed, bump, bumped, switch, switched, rearranged,
  rebooked, bring, brought, updated, revised, delayed
`);

export const CHOICE_TERMS = splitTerms(`
  either, whichever, which one, which of, which suits, which works, one of, option, options, choose,
  pick one, your pick, prefer, preferred, preference, slots, 任选, 可选, 选择, 选一, 挑一, 哪个, 择一, 二选一
`);

export const COUNTER_PROPOSAL_TERMS = splitTerms(`
  sorry, later, earlier, how about, what about, any chance, at work, working, scratch that, 能不能,
  能否, 换, 早点, 晚点, 早一点, 晚一点, 上班, 不好意思, 算了
`);

export const ACCEPTANCE_TERMS = splitTerms(`
  ok, okay, sure, perfect, great, done, yes, yep, yeah, cool, no problem, no worries, np, 好的,
  行那, 没问题, 可以的
`);

export const DEADLINE_TERMS = splitTerms(`
  by, before, until, till, til, later than, after, due, deadline, deadline is, expire, expires,
  cutoff, cut-off, valid through, 截止, 截至, 有效期, 有效期至, 最晚, 最迟, 不晚于, 不迟于
`);

/** What comes before the time that a conversation settles on. */
export const AGREEMENT_TERMS = splitTerms(`
  let's say, lets say, let's do, lets do, let's go with, lets go with, let's lock in, lets lock in,
  make it, make that, actually, so that's, settled on, 那就, 那定, 就定, 那改, 定了, 咁, 咁就
`);

/** What comes after a time that a reply accepts. */
export const CONFIRMATION_TERMS = splitTerms(`
  works, is fine, is good, is great, is perfect, is better, is best, suits me, 吧, 可以, 没问题
`);

export const PREPARATION_TERMS = splitTerms(`
  run-through, run through, prep, briefing, tech check, debrief, with feedback, beforehand, 辅导,
  先给你, 先给您
`);

/** The words that may stand between a date and its time. */
export const TIME_CONNECTORS = splitTerms(`
  at, from, between, around, about, say, starting, morning, afternoon, evening, arvo, time, 上午,
  下午, 的, 于, 在
`);
