import { WEIGHT, type ContextRules } from '../../ranking/contextRules';
import { INTERVIEW_TERMS } from '../../segmentation/segmentTerms';
import { createLabelPattern, LINE_START } from '../../text/labels';
import { IN_SENTENCE, regex } from '../../text/patterns';
import { ZONE_MASK } from '../../text/spans';
import { IN_SLOT_CLAUSE, TIME_HEAD } from './ruleFragments';
import * as terms from './startTerms';

/** Evidence that a date or time is the start of the interview. */
export const START_RULES: ContextRules = {
  /** `Interview time: ‹14:00›` */
  labeled: {
    before: regex`
      (?:${createLabelPattern(terms.START_LABELS)}|时间(?:[为是]|定[在于为]))[(), ${ZONE_MASK}]{0,30}`,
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
  beforeInterviewTerm: {
    after: regex`${IN_SLOT_CLAUSE}{0,40}${INTERVIEW_TERMS}`,
    weight: WEIGHT.medium,
  },
  /** `We have you down for ‹Monday at 2pm›` */
  afterSchedulingTerm: {
    before: regex`${terms.SCHEDULING_TERMS}${IN_SENTENCE}{0,60}`,
    weight: WEIGHT.weak,
  },
  /** `‹周三两点›方便吗`, `‹2pm› works` */
  beforeSchedulingTerm: {
    after: regex`${IN_SLOT_CLAUSE}{0,12}(?:${terms.SCHEDULING_TERMS}|\b(?:works?|suits?|ok|okay)\b|\?)`,
    weight: WEIGHT.weak,
  },
  /** `📅 ‹Mon, Nov 8, 2pm›` */
  startsLine: { before: regex`${LINE_START}(?:[a-d][.):、] ?)?`, weight: WEIGHT.weak },
  /** `‹2pm› ET` */
  withZone: { after: regex`[ (|]{0,6}${ZONE_MASK}`, weight: WEIGHT.slight },
};
