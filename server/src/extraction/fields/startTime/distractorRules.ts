import { WEIGHT, type ContextRules } from '../../ranking/contextRules';
import { INTERVIEW_TERMS } from '../../segmentation/segmentTerms';
import { HAN, regex } from '../../text/patterns';
import { CLOCK_MASK, DATE_MASK, TIME_MASKS, ZONE_MASK } from '../../text/spans';
import { HEADING_END, IN_SLOT_CLAUSE, TIME_HEAD, TIME_TAIL } from './ruleFragments';
import * as terms from './startTerms';

/** Like `IN_SLOT_CLAUSE`, and never the start of a word for the interview or for coming to it. */
const IN_OTHER_EVENT_CLAUSE = regex`
  (?!${INTERVIEW_TERMS}|\b(?:see you|meet you|you come|role|position)\b)${IN_SLOT_CLAUSE}`;

const CONVERSION_CONNECTOR = regex`
  \s?\(|(?<=${ZONE_MASK}\)?) ?[/=|]|[,\s(]{1,3}(?:which is|that's|that is|i\.e\.|so|也就是|即|对应)`;

/** `stop by Monday` is not a deadline. */
const VISIT_PHRASE = /(?:stop|swing|come|drop|pop|call)(?:ping|ing)? by/;

/** `by 2pm ‹for your interview›`, `14:00前‹到›` */
const ATTENDANCE = regex`${TIME_TAIL}(?:for (?:your|the|an) interview|[之以]?前[到抵来])`;

/** Evidence that a date or time is something other than the start. */
export const DISTRACTOR_RULES: ContextRules = {
  /** `Please confirm by ‹Friday 5pm›` */
  deadline: {
    before: regex`
      ${terms.DEADLINE_TERMS}(?<!${VISIT_PHRASE})
      (?: end of day| close of business| eod| cob|[于在]|时间|日期)?
      (?: ${CLOCK_MASK}+)?${TIME_HEAD}`,
    after: regex`(?!${ATTENDANCE})`,
    weight: WEIGHT.improbable,
  },
  /** `请于‹10月21日12:00›前确认` */
  deadlineChinese: {
    after: regex`${TIME_TAIL}(?:中午|下班)?(?:[之以]?前(?![往来台端厅到抵])|[之以]后|截止|关闭|失效|过期)`,
    weight: WEIGHT.improbable,
  },
  /** `Shifts start at ‹4:30am›` */
  afterOtherEvent: {
    before: regex`(?<!trial )${terms.OTHER_EVENT_TERMS}(?:${IN_OTHER_EVENT_CLAUSE}){0,36}`,
    weight: WEIGHT.unlikely,
  },
  /** `一、资格复审⏎‹6月22日8:30›` */
  underOtherHeading: {
    before: regex`
      ^(?!.*${INTERVIEW_TERMS})[^\n${CLOCK_MASK}]{0,20}
      (?:${terms.OTHER_EVENT_TERMS}|${terms.ARRIVAL_TERMS}|deadline|截止)${HEADING_END}`,
    weight: WEIGHT.unlikely,
  },
  /** `I'll ring you on ‹Monday at 5pm› for a quick run-through` */
  beforePreparation: {
    after: regex`${IN_SLOT_CLAUSE}{0,40}${terms.PREPARATION_TERMS}`,
    weight: WEIGHT.unlikely,
  },
  /** `‹20:00›直播课`, `‹09:00›  Visitor induction` */
  beforeOtherEvent: {
    after: regex`
      (?:[ :\t-]{1,3}|(?:  |\t| - )(?!${INTERVIEW_TERMS})[a-z]+ |(?:(?!面试)[${HAN}]){0,6})
      ${terms.OTHER_EVENT_TERMS}`,
    weight: WEIGHT.unlikely,
  },
  /** `Monday to ‹Friday, 9am-5pm›` */
  recurringHours: {
    before: regex`(?<!from ${DATE_MASK}*)${DATE_MASK} ?(?:[-~至到]|to|through|thru) ?`,
    weight: WEIGHT.improbable,
  },
  /** `9am AEDT (which is ‹2pm› PST)`, `9am ET / ‹2pm› UK` */
  conversion: {
    before: regex`
      [${TIME_MASKS}]\)?${CONVERSION_CONNECTOR}${TIME_HEAD}(?<=${CLOCK_MASK}[^${CLOCK_MASK}]{1,90})`,
    weight: WEIGHT.improbable,
  },
};

/** Evidence that a time tells when to arrive. It is the start only when the text has no other. */
export const ARRIVAL_RULES: ContextRules = {
  /** `Please arrive at ‹8:45›`, `签到时间:‹13:20›` */
  afterArrivalTerm: {
    before: regex`${terms.ARRIVAL_TERMS}${IN_OTHER_EVENT_CLAUSE}{0,28}`,
    weight: WEIGHT.unlikely,
  },
  /** `‹8:40›开始签到` */
  beforeArrivalTerm: {
    after: regex`
      (?:[ :\t-]{1,3}|(?:(?!面试)[${HAN}]){0,8})${terms.ARRIVAL_TERMS}
      (?! (?:early|\d|a few|by|at ${CLOCK_MASK}))`,
    weight: WEIGHT.unlikely,
  },
  /** `请于‹13:50›前到前台` */
  attendBy: {
    before: /\b(?:by|before) |(?=[^,。]*前)/,
    after: ATTENDANCE,
    weight: WEIGHT.improbable,
  },
};
