import { WEIGHT, type ContextRules } from '../../ranking/contextRules';
import { HAN, IN_CLAUSE, IN_SENTENCE, regex } from '../../text/patterns';
import { CLOCK_MASK, DATE_MASK, TIME_MASKS } from '../../text/spans';
import { HEADING_END, IN_SLOT_CLAUSE, TIME_HEAD, TIME_TAIL } from './ruleFragments';
import * as terms from './startTerms';

/** Evidence that a time replaces the ones before it. */
export const REVISION_RULES: ContextRules = {
  /** `I've moved you to ‹Friday 9am›` */
  movedTo: {
    before: regex`${terms.CHANGE_VERBS}(?:${IN_SENTENCE}{0,120} to| for| until):?\s{0,2}${TIME_HEAD}`,
    weight: WEIGHT.strong,
  },
  /** `改到‹明天下午4点›` */
  movedToChinese: {
    before: regex`
      (?:[改挪换移推调延]|调整|变更|更新|更正|推迟|延期|延后|改期|提前
      |改约)了?[到至为成在约于]?了?${TIME_HEAD}`,
    weight: WEIGHT.strong,
  },
  /** `10 March 10:00 → ‹12 March 14:00›` */
  afterArrow: {
    before: regex`[${TIME_MASKS}]~* ?(?:→|-+>) ?`,
    after: regex`(?<=${DATE_MASK}[^→>]{0,30})`,
    weight: WEIGHT.strong,
  },
  /** `New time: ‹3:15 PM›`, `is now ‹3pm›` */
  newTime: {
    before: regex`
      (?:\b(?:new|revised|updated|rescheduled|correct|corrected)
      (?: interview| start| date| time| slot| schedule| and| &|\/time){1,4}(?: is| will be)?
      |\bnow(?: be(?: held)?| scheduled| booked| set| starts?| takes? place)?|\bcorrection|\bI meant
      |should (?:be|read)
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
    after: regex`
      ${TIME_TAIL}(?:${terms.CONFIRMATION_TERMS}|please$)(?![吗么嘛不]|${IN_SENTENCE}{0,30}\?)`,
    weight: WEIGHT.medium,
  },
  /** `Let's say ‹4:15pm›`, `那就‹周三两点›` */
  agreed: {
    before: regex`
      (?:${terms.AGREEMENT_TERMS},?|^那)[定在约]{0,2}${TIME_HEAD}`,
    weight: WEIGHT.strong,
  },
};

/** Evidence that a time was the start, or was proposed as the start, and no longer holds. */
export const WITHDRAWAL_RULES: ContextRules = {
  /** `原定‹5月19日›`, `Previous time: ‹10:00›` */
  superseded: {
    before: regex`${terms.SUPERSEDED_TERMS}(?:(?![改现]|调整|\bto\b|\bnow\b)${IN_SLOT_CLAUSE}){0,28}`,
    weight: WEIGHT.improbable,
  },
  /** `Former Date/Time:⏎‹9:30am›` */
  underSupersededHeading: {
    before: regex`^.{0,4}${terms.SUPERSEDED_TERMS}[^\n${TIME_MASKS}]{0,20}${HEADING_END}`,
    weight: WEIGHT.improbable,
  },
  /** `not ‹3pm›`, `instead of meeting at our office on ‹Thursday›`, and struck-out `~~‹3pm›~~` */
  denied: {
    before: regex`(?:~|\b(?:not|was))${TIME_HEAD}|\b(?:instead of|rather than)${IN_SLOT_CLAUSE}{0,80}`,
    weight: WEIGHT.improbable,
  },
  /** `moved from ‹Tuesday 2pm› to`, `由‹周二14:00›改为` */
  changedFrom: {
    before: regex`
      (?:${terms.CHANGE_VERBS}${IN_CLAUSE}{0,80} from
      |[由从](?=${IN_CLAUSE}{1,50}(?:[改调推延挪提变]|${terms.CHANGE_VERBS})))${TIME_HEAD}`,
    weight: WEIGHT.improbable,
  },
  /** `We need to reschedule your interview on ‹Monday at 2pm›` */
  objectOfChange: {
    before: regex`
      \b(?:move|reschedule|postpone|rearrange) (?:your|the|our)(?:(?! to )${IN_SLOT_CLAUSE}){0,80}`,
    weight: WEIGHT.unlikely,
  },
  /** `‹周一14:00›的面试需要改期`, `‹Monday at 2pm› has been postponed` */
  subjectOfChange: {
    after: regex`
      ${TIME_TAIL}(?:(?:interview )?
      (?:has been|has to be|needs to be|is being) (?:postponed|rescheduled|moved)
      |的${IN_SLOT_CLAUSE}{0,16}(?:改期|延期|推迟|调整))`,
    weight: WEIGHT.unlikely,
  },
  /** `I can't do ‹1pm›` */
  afterRefusal: {
    before: regex`
      (?<!\bif ${IN_SLOT_CLAUSE}{0,20})${terms.UNAVAILABLE_TERMS}(?<![${HAN}])
      (?: (?:do|make|to|our|the|it|attend|meet|move|you|your)){0,4}${TIME_HEAD}`,
    weight: WEIGHT.improbable,
  },
  /** `‹Tuesday 2pm› doesn't work`, `‹周一›不行` */
  beforeRefusal: {
    after: regex`
      ${TIME_TAIL}(?:我|slot |is |I )?${terms.UNAVAILABLE_TERMS}(?!的话)|[, ]?[啊哦]?(?:不对|[说打写]错)`,
    weight: WEIGHT.improbable,
  },
};
