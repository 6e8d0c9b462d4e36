import { WEIGHT, type ContextRules } from '../../ranking/contextRules';
import { createLabelPattern } from '../../text/labels';
import { FORMAT_LABELS, LOCATION_LABELS } from '../../text/labelTerms';
import { casedRegex, HAN, IN_CLAUSE, IN_SENTENCE, regex } from '../../text/patterns';
import { CLOCK_MASK } from '../../text/spans';
import { EARLIER_STEP_TERMS, FALLBACK_TERMS, NEGATION_TERMS } from './platformTerms';

export const FORMAT_LABEL = createLabelPattern([...FORMAT_LABELS, ...LOCATION_LABELS]);

/** `our engineering ‹teams›`, `‹飞书›招聘`: the word does not name the meeting service. */
export const SERVICE_NAME_RULES: ContextRules = {
  commonNoun: {
    before: casedRegex`
      (?<!\b(?:on|over|via|a|ms|microsoft|by|through|thru|using|use|to|its
      |it's) |[${HAN}:,(] ?|^)(?=teams)`,
    after: regex`(?! ?(?:link|call|meeting|invite|interview|video|id|[${HAN}]))`,
    weight: WEIGHT.excluded,
  },
  otherProduct: {
    after: regex`招聘|文档|群|扫码| (?:street|lane|road|hill)\b`,
    weight: WEIGHT.excluded,
  },
};

export const PLATFORM_RULES: ContextRules = {
  /** `Format: ‹Zoom›` */
  labeled: { before: regex`${FORMAT_LABEL}${IN_SENTENCE}{0,16}`, weight: WEIGHT.certain },
  /** `改成‹钉钉›`, `switching to ‹Zoom›` */
  changedTo: {
    before: regex`
      (?:\b(?:switch|mov|chang|convert)\w+${IN_CLAUSE}{0,40} to (?:an? )?
      |\bnow (?:be )?(?:an? |on |via |held )?|[改换][为成用到采走]?|调整为)`,
    weight: WEIGHT.certain,
  },
  /** `on ‹Zoom› instead` */
  replacement: { after: regex`(?: \w+){0,2} instead(?! of)`, weight: WEIGHT.certain },
  /** `I'll ‹call you› at 2pm` */
  beforeTime: { after: regex`${IN_SENTENCE}{0,50}${CLOCK_MASK}`, weight: WEIGHT.weak },
  /** `明天3点‹过来›` */
  afterTime: { before: regex`${CLOCK_MASK}${IN_SENTENCE}{0,50}`, weight: WEIGHT.weak },
  /** `not on ‹Zoom›`, `不用‹来店里›` */
  negated: {
    before: regex`
      (?:${NEGATION_TERMS}|\b(?:chang|switch|mov)\w+ from|(?:关闭|退出)[^,。]{0,12}
      |[由从](?=.{2,8}[改调]))
      (?:(?: [\w-]+){0,3} |[${HAN}]{0,4} ?)`,
    weight: WEIGHT.improbable,
  },
  /** `‹腾讯会议›老掉线,就不用了`, `‹Zoom› is down` */
  rejected: {
    after: regex`[${HAN},]{0,8}(?:不用了|用不了)| (?:is down|(?:isn't|is not) working)`,
    weight: WEIGHT.unlikely,
  },
  /** `If the link fails we will ‹call you›` */
  fallback: { before: regex`${FALLBACK_TERMS}${IN_SENTENCE}{0,80}`, weight: WEIGHT.unlikely },
  /** `I'll ‹ring you› about other openings` */
  otherPurpose: {
    after: regex`${IN_CLAUSE}{0,40}\b(?:other|feedback|outcome|decision|afterwards|beforehand|prep)\b`,
    weight: WEIGHT.unlikely,
  },
  /** `Following your ‹phone screen›` */
  earlierStep: { before: regex`${EARLIER_STEP_TERMS}${IN_CLAUSE}{0,20}`, weight: WEIGHT.unlikely },
};
