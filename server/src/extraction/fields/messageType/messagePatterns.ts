import { INTERVIEW_TERMS } from '../../segmentation/segmentTerms';
import { IN_CLAUSE, IN_SENTENCE, regex } from '../../text/patterns';
import { TIME_MASKS } from '../../text/spans';
import { CHANGE_VERBS } from '../startTime/startTerms';
import * as terms from './messageTerms';

export const MEETING_NOUN = regex`${[...INTERVIEW_TERMS, ...terms.MEETING_NOUNS]}`;
const TIME = `[${TIME_MASKS}]`;

export const CANCELLATION_PATTERNS = {
  /** `has been cancelled`, `面试取消` */
  cancellationTerm: regex`${terms.CANCELLATION_TERMS}`,
  /** `will not be going ahead` */
  notGoingAhead: regex`
    (?:\bnot|\bcannot|\bunable to|n't|\bwont|no longer)(?: be)?(?: able to)?
    [ ](?:go(?:ing)? ahead|tak(?:e|ing) place|happening
    |(?:proceed(?:ing)? with|holding) (?:the|your) ${INTERVIEW_TERMS})`,
  /** `Thursday's interview is off` */
  interviewIsOff: regex`
    \b(?:is off|(?:no longer|(?:not|n't) be) (?:needed|required))\b
    (?<=${INTERVIEW_TERMS}${IN_CLAUSE}{0,70})(?! sick)`,
  /** `we must withdraw the invitation` */
  invitationWithdrawn: regex`\bwithdraw(?:ing|n)? (?:the|our|your) (?:invitation|interview)`,
};

export const IMPLIED_CANCELLATION_PATTERNS = {
  /** `the role has been filled` */
  closedVacancy: regex`${terms.CLOSED_VACANCY_TERMS}`,
  /** `不用过来了` */
  noNeedToComeChinese: regex`
    (?:不用|不必|[无不]需|先别|别|唔使)再?(?:(?:过?来|跑(?:一趟)?|到场|参加|上?嚟)(?:[了啦]|面试)|前来)`,
};

export const RESCHEDULING_PATTERNS = {
  /** `has been rescheduled`, `顺延` */
  reschedulingTerm: regex`${terms.RESCHEDULING_TERMS}`,
  /** `moved you to Friday`; not `move you forward to a call on Friday` */
  movedToTime: regex`
    ${CHANGE_VERBS}(?<!bring|brought|shift)(?! (?:you |your application )?(?:forward|ahead|on)\b)
    (?=${IN_CLAUSE}{0,70}\b(?:to|from|until) (?:the )?${TIME})`,
  /** `move your 1:00 interview` */
  moveInterview: regex`
    \b(?:move|push|shift|bump|change|update)d?
    [ ](?:it\?|(?:your|our|the|this|ur|${TIME}+'?s) (?:\S+ ){0,4}${MEETING_NOUN})`,
  /** `bring your interview forward`, `pushed it back` */
  broughtForward: regex`
    \b(?:bring|brought)\b${IN_CLAUSE}{0,50} forward\b|\bpush(?:ed)? (?:\w+ ){0,2}back\b`,
  /** `your interview has changed`, `Interview moved`, `Time change` */
  interviewChanged: regex`
    \b(?:changed?|moved|updated|revised|amended)\b
    (?<=${MEETING_NOUN}(?:${IN_CLAUSE}{0,50}\b(?:has|have|was|is|been) \w+d| changed?| moved))`,
  /** `New time`, `Previous interview date` */
  oldOrNewTime: regex`
    \b(?:new|revised|updated|previous|original|former) (?:interview |start )?
    (?:time|date|slot|schedule)\b`,
  /** `Updated: Final interview`, `change of interview time` */
  changeHeading: regex`
    ^(?:status: )?updated\b|^(?:主题: ?)?已更新:
    |\bchange (?:of|in|to) (?:your |the )?${MEETING_NOUN}`,
  /** `Monday at 11 rather than Friday` */
  insteadOfTime: regex`\b(?:instead of|rather than)(?: on| at)? ${TIME}`,
  /** `is now on Friday` */
  nowAtTime: regex`\b(?:is now|will now (?:be(?: held)?|take place|start))(?: on| at)? ${TIME}`,
  /** `Sorry, I can't make your interview. I'll call on Thursday instead.` */
  apologyWithReplacement: regex`
    \binstead\b(?<=${TIME}${IN_CLAUSE}{0,28})
    (?<=\b(?:sorry|apolog\w+|unfortunately|afraid|ill|sick
    |(?:can'?t|cannot|no longer|unable to) (?:make|do) (?:your|our))\b.{0,240})`,
  /** `改到周五` */
  movedToTimeChinese: regex`
    (?:[改挪换推调延移]|调整|变更|提前|更新)[到至为成在于]了?(?=[ :]{0,2}${TIME})|[改换](?=${TIME})`,
  /** `面试时间已调整` */
  interviewChangedChinese: regex`
    (?:时间|日程|会议|面试|安排)(?:已经?|有所?|需要?|[作做]了)?被?
    (?:变更|调整|更改|修改|更新|[变异]动|变化|有变)`,
  /** `修改了日程时间` */
  changedInterviewChinese: regex`
    (?:已(?=..[日会面时])|(?=..了))(?:修改|更新|调整|更改).{0,3}(?:日程|会议|面试|时间)`,
};

export const NEW_TIME_PENDING_PATTERNS = {
  /** `I'll write with new dates`, `please pick another time` */
  newTimePromised: regex`
    (?:\bwill|'ll|\bplease(?! note| see| find)|\bonce)\b${IN_SENTENCE}{0,60}
    \b(?:(?:new|another|alternative|fresh|revised|updated) (?:dates?|times?|slots?|day
    |availability)\b(?!:| is)
    |(?=re-?(?:schedule|arrange|book)\b))`,
  /** `new date TBC` */
  newTimeUnknown: regex`
    \bnew (?:date|time)(?: and time)? (?:will(?! be ${TIME})|to follow|(?:is )?(?:tb[acd]|to be))
    |until further notice`,
  /** `具体时间另行通知` */
  newTimeUnknownChinese: regex`
    (?:时间|日期)${IN_SENTENCE}{0,10}(?:另行|待定|未定|再定|再通知|再告|再约|再联系)|择期|另约
    |改天再|再另?约`,
};
