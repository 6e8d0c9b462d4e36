import { WEIGHT, type ContextRules } from '../../ranking/contextRules';
import { INTERVIEW_TERMS } from '../../segmentation/segmentTerms';
import { createLabelPattern, LINE_START } from '../../text/labels';
import { HAN, IN_CLAUSE, IN_SENTENCE, regex } from '../../text/patterns';
import { CLOCK_MASK, DATE_MASK, TIME_MASKS, ZONE_MASK } from '../../text/spans';
import * as terms from './startTerms';

/** A character of the same clause that does not belong to another time. */
const NEAR = `[^.!?;。\\n,()${CLOCK_MASK}]`;

/** Like `NEAR`, and never the start of a word for the interview itself. */
const NEAR_NOT_INTERVIEW = regex`(?!${INTERVIEW_TERMS})${NEAR}`;

/** The rest of a time expression: ` (ET)`, ` on Friday`, `下午` */
const TIME_TAIL = regex`(?:[ ${TIME_MASKS}]|\(${ZONE_MASK}+\)?|[上下]午| at | on ){0,60}`;
const TIME_HEAD = regex`(?:[ :${DATE_MASK}${ZONE_MASK}]|\b(?:at|on|the|for)\b){0,50}`;

/** From the keyword of a heading to the value on the next line: `时间:⏎`, ` time⏎Date: ` */
const HEADING_END = regex`(?:时间| time)?[\]:]?\n\n?.{0,8}`;

/** Evidence that a date or time is the start of the interview. */
export const START_RULES: ContextRules = {
  /** `Interview time: ‹14:00›` */
  labeled: {
    before: regex`(?:${createLabelPattern(terms.START_LABELS)}|时间(?:[为是]|定[在于为]))[(), ${ZONE_MASK}]{0,30}`,
    weight: WEIGHT.strong,
  },
  /** `The interview itself starts at ‹9:00›` */
  afterStartVerb: {
    before: regex`${INTERVIEW_TERMS}(?: \w+){0,2} (?:start|begin|commence)s?(?: promptly)?${TIME_HEAD}`,
    weight: WEIGHT.strong,
  },
  /** `‹9:00›正式开始` */
  beforeStartVerb: { after: regex`(?:正式|准时)开始|开始面试|面试开始`, weight: WEIGHT.certain },
  /** `Your interview is on ‹Monday at 2pm›` */
  afterInterviewTerm: {
    before: regex`${INTERVIEW_TERMS}${IN_SENTENCE}{0,160}(?::\n\n?)?`,
    weight: WEIGHT.medium,
  },
  /** `‹明天下午两点›来公司面试` */
  beforeInterviewTerm: { after: regex`${NEAR}{0,40}${INTERVIEW_TERMS}`, weight: WEIGHT.medium },
  /** `We have you down for ‹Monday at 2pm›` */
  afterSchedulingTerm: {
    before: regex`${terms.SCHEDULING_TERMS}${IN_SENTENCE}{0,60}`,
    weight: WEIGHT.weak,
  },
  /** `‹周三两点›方便吗`, `‹2pm› works` */
  beforeSchedulingTerm: {
    after: regex`${NEAR}{0,12}(?:${terms.SCHEDULING_TERMS}|\b(?:works?|suits?|ok|okay)\b|\?)`,
    weight: WEIGHT.weak,
  },
  /** `📅 ‹Mon, Nov 8, 2pm›` */
  startsLine: { before: regex`${LINE_START}(?:[a-d][.):、] ?)?`, weight: WEIGHT.weak },
  /** `‹2pm› ET` */
  withZone: { after: regex`[ (|]{0,6}${ZONE_MASK}`, weight: WEIGHT.slight },
};

/** Evidence that a time replaces the ones before it. */
export const REVISION_RULES: ContextRules = {
  /** `I've moved you to ‹Friday 9am›` */
  movedTo: {
    before: regex`${terms.CHANGE_VERBS}(?:${IN_SENTENCE}{0,120} to| for| until):?\s{0,2}${TIME_HEAD}`,
    weight: WEIGHT.strong,
  },
  /** `改到‹明天下午4点›` */
  movedToChinese: {
    before: regex`(?:[改挪换移推调延]|调整|变更|更新|更正|推迟|延期|延后|改期|提前|改约)了?[到至为成在约]?了?${TIME_HEAD}`,
    weight: WEIGHT.strong,
  },
  /** `New time: ‹3:15 PM›`, `is now ‹3pm›` */
  newTime: {
    before: regex`
      (?:\b(?:new|revised|updated|rescheduled|correct|corrected)(?: interview| start| date| time| slot| schedule| and| &|\/time){1,4}(?: is| will be)?
      |\bnow(?: be| scheduled| booked| set| starts?| takes? place)?|\bcorrection|\bI meant|should (?:be|read)
      |(?:新|[整更改期]后|正确)的?(?:面试|会议)?(?:时间|安排)[为是]?|现定于|现时间)\]?:?\s?${TIME_HEAD}`,
    weight: WEIGHT.strong,
  },
  /** `‹Thursday at 9:30› instead`, `‹Friday 10:30› it is` */
  replacement: {
    after: regex`${TIME_TAIL}(?:work )?(?:instead(?! of)|it is\b|then\b(?! \w))`,
    weight: WEIGHT.strong,
  },
  /** `Instead we will meet on ‹31 March›` */
  afterInstead: {
    before: regex`(?:^|[.,;] )instead(?:,? (?!of)| of ${IN_CLAUSE}{1,140}, )[^.!?${CLOCK_MASK}]{0,160}`,
    weight: WEIGHT.strong,
  },
  /** `‹Thursday› works for me`, `‹周四›可以的` */
  accepted: {
    before: regex`^|[.,!:。] ?`,
    after: regex`${TIME_TAIL}(?:works|is (?:fine|good|great|perfect|better|best)|suits me|吧|可以(?![吗么嘛不])|没问题)(?!${IN_SENTENCE}{0,30}\?)`,
    weight: WEIGHT.medium,
  },
  /** `Let's say ‹4:15pm›`, `那就‹周三两点›` */
  agreed: {
    before: regex`
      (?:\b(?:let'?s (?:say|do|go with|lock in)|make (?:it|that)|actually,?|so that's|settled on)|那就|定了,|那定|就定|那改|咁就?)[定在约]{0,2}${TIME_HEAD}`,
    weight: WEIGHT.strong,
  },
};

/** Evidence that a date or time is something other than the start. */
export const DISTRACTOR_RULES: ContextRules = {
  /** `Please confirm by ‹Friday 5pm›` */
  deadline: {
    before: regex`
      (?:\b(?:(?<!(?:stop|swing|come|drop|pop|call)(?:ping|ing)? )by|before|until|till?|later than|after|due|deadline(?: is)?|expires?|cut-?off|valid through)
      (?: end of day| close of business| eod| cob)?|截止[${HAN}]{0,3}|截至|有效期至?|最[晚迟][于在]?|不[晚迟]于)(?: ${CLOCK_MASK}+)?${TIME_HEAD}`,
    weight: WEIGHT.improbable,
  },
  /** `请于‹10月21日12:00›前确认` */
  deadlineChinese: {
    after: regex`${TIME_TAIL}(?:中午|下班)?(?:[之以]?前(?![往来台端厅])|[之以]后|截止|关闭|失效|过期)`,
    weight: WEIGHT.improbable,
  },
  /** `Please arrive at ‹8:45›`, `签到时间:‹13:20›` */
  afterArrivalTerm: {
    before: regex`${terms.ARRIVAL_TERMS}${NEAR_NOT_INTERVIEW}{0,28}`,
    weight: WEIGHT.unlikely,
  },
  /** `‹8:40›开始签到` */
  beforeArrivalTerm: {
    after: regex`(?:[ :\t-]{1,3}|(?:(?!面试)[${HAN}]){0,8})${terms.ARRIVAL_TERMS}(?! (?:early|\d|a few|by|at ${CLOCK_MASK}))`,
    weight: WEIGHT.unlikely,
  },
  /** `Shifts start at ‹4:30am›` */
  afterOtherEvent: {
    before: regex`(?<!trial )${terms.OTHER_EVENT_TERMS}(?:${NEAR_NOT_INTERVIEW}){0,36}`,
    weight: WEIGHT.unlikely,
  },
  /** `一、资格复审⏎‹6月22日8:30›` */
  underOtherHeading: {
    before: regex`^(?!.*${INTERVIEW_TERMS})[^\n${CLOCK_MASK}]{0,20}(?:${terms.OTHER_EVENT_TERMS}|${terms.ARRIVAL_TERMS}|deadline|截止)${HEADING_END}`,
    weight: WEIGHT.unlikely,
  },
  /** `I'll ring you on ‹Monday at 5pm› for a quick run-through` */
  beforePreparation: {
    after: regex`${NEAR}{0,40}\b(?:run[- ]through|prep|briefing|tech check|debrief|with feedback|beforehand)\b|[${HAN}]{0,8}(?:辅导|先给[你您])`,
    weight: WEIGHT.unlikely,
  },
  /** `‹20:00›直播课` */
  beforeOtherEvent: {
    after: regex`(?:[ :\t-]{1,3}|(?:(?!面试)[${HAN}]){0,6})${terms.OTHER_EVENT_TERMS}`,
    weight: WEIGHT.unlikely,
  },
  /** `Monday to ‹Friday, 9am-5pm›` */
  recurringHours: {
    before: regex`(?<!from ${DATE_MASK}*)${DATE_MASK} ?(?:[-~至到]|to|through|thru) ?`,
    weight: WEIGHT.improbable,
  },
  /** `9am AEDT (which is ‹2pm› PST)`, `9am ET / ‹2pm› UK` */
  conversion: {
    before: regex`[${TIME_MASKS}]\)?(?:\s?\(|(?<=${ZONE_MASK}\)?) ?[/=|]|[,\s(]{1,3}(?:which is|that's|that is|i\.e\.|so|也就是|即|对应))${TIME_HEAD}(?<=${CLOCK_MASK}[^${CLOCK_MASK}]{1,90})`,
    weight: WEIGHT.improbable,
  },
};

/** Evidence that a time was the start, or was proposed as the start, and no longer holds. */
export const WITHDRAWAL_RULES: ContextRules = {
  /** `原定‹5月19日›`, `Previous time: ‹10:00›` */
  superseded: {
    before: regex`${terms.SUPERSEDED_TERMS}(?:(?![改现]|调整|\bto\b|\bnow\b)${NEAR}){0,28}|^.{0,4}${terms.SUPERSEDED_TERMS}[^\n${TIME_MASKS}]{0,20}${HEADING_END}
      |\b(?:instead of|rather than)${NEAR}{0,80}|(?:~|\bnot )${TIME_HEAD}`,
    weight: WEIGHT.improbable,
  },
  /** `moved from ‹Tuesday 2pm› to`, `由‹周二14:00›改为` */
  changedFrom: {
    before: regex`(?:${terms.CHANGE_VERBS}${IN_CLAUSE}{0,80} from|[由从](?=${IN_CLAUSE}{1,50}[改调推延挪提变]))${TIME_HEAD}`,
    weight: WEIGHT.improbable,
  },
  /** `We need to reschedule your interview on ‹Monday at 2pm›` */
  objectOfChange: {
    before: regex`\b(?:move|reschedule|postpone|rearrange) (?:your|the|our)(?:(?! to )${NEAR}){0,80}`,
    weight: WEIGHT.unlikely,
  },
  /** `‹周一14:00›的面试需要改期`, `‹Monday at 2pm› has been postponed` */
  subjectOfChange: {
    after: regex`${TIME_TAIL}(?:(?:interview )?(?:has been|has to be|needs to be|is being) (?:postponed|rescheduled|moved)|的${NEAR}{0,16}(?:改期|延期|推迟|调整))`,
    weight: WEIGHT.unlikely,
  },
  /** `I can't do ‹1pm›` */
  afterRefusal: {
    before: regex`(?<!\bif ${NEAR}{0,20})${terms.UNAVAILABLE_TERMS}(?<![${HAN}])(?: (?:do|make|to|our|the|it|attend|meet|move|you|your)){0,4}${TIME_HEAD}`,
    weight: WEIGHT.improbable,
  },
  /** `‹Tuesday 2pm› doesn't work`, `‹周一›不行` */
  beforeRefusal: {
    after: regex`${TIME_TAIL}(?:我|slot |is |I )?${terms.UNAVAILABLE_TERMS}(?!的话)|[, ]?[啊哦]?(?:不对|[说打写]错)`,
    weight: WEIGHT.improbable,
  },
};
