import type { SourceSpan } from '../../../../contract';
import {
  findMatches,
  IN_SENTENCE,
  isFollowedBy,
  isPrecededBy,
  matchesEntirely,
  regex,
  type PatternMatch,
} from '../text/patterns';
import { joinSpans, mergeConsecutive, removeOverlaps, sliceBetween } from '../text/spans';
import { CLOCK_PATTERNS } from './clockPatterns';
import { MINUTES_PER_DAY } from './epochDays';
import { parseNumber } from './numerals';
import { MIDDAY_TERMS, MORNING_TERMS } from './temporalTerms';

export interface ClockTime {
  span: SourceSpan;
  minuteOfDay: number;
  /** False when `minuteOfDay` assumes working hours: `at 2` is 14:00. */
  hasMeridiem: boolean;
  needsDate: boolean;
  /** Present when the time is the start of a range. */
  durationMin?: number;
}

const HALF_DAY_MIN = MINUTES_PER_DAY / 2;
const FIRST_WORKING_HOUR = 7;
const MINUTES_BY_FRACTION: Partial<Record<string, number>> = {
  half: 30,
  quarter: 15,
  半: 30,
  一刻: 15,
  三刻: 45,
};

const BEFORE_MIDDAY = regex`^a\.? ?(?:m|$)|${MORNING_TERMS}`;
const MIDDAY = regex`${MIDDAY_TERMS}`;

/** `tomorrow evening, say ‹7›`; `‹7› tonight` */
const EVENING_BEFORE = regex`(?:evening|tonight|晚上)${IN_SENTENCE}{0,16}`;
const EVENING_AFTER = regex` (?:\w+ )?(?:evening|tonight|night)\b`;

/** `‹01:00› UTC` is never on a 12-hour clock. */
const UTC_AFTER = /(?<=\d\d:\d\d) \(?UTC\b(?! ?[-+])/;

/** ` - `, ` to `, ` ET – `, `至` */
const RANGE_CONNECTOR = regex`(?: [a-z]{1,3}t)? ?(?:-{1,2}|~|to|until|till?|through|至|到) ?`;
const RANGE_OPENER = /between /i;

function parseMinutes(text = '0'): number {
  return MINUTES_BY_FRACTION[text.toLowerCase()] ?? parseNumber(text);
}

function parseClockTime(text: string, match: PatternMatch, needsDate: boolean): ClockTime {
  const { span, groups } = match;
  const { hour: hourText = '12', minute, fraction, direction } = groups;
  const hour = parseNumber(hourText);
  const period = groups.meridiem ?? groups.period;
  const is24Hour =
    hour > 12 || /^0[6-9]|^0+$/.test(hourText) || isFollowedBy(text, span.endIndex, UTC_AFTER);
  const isEvening =
    isPrecededBy(text, span.startIndex, EVENING_BEFORE) ||
    isFollowedBy(text, span.endIndex, EVENING_AFTER);

  let isAfterMidday = hour >= 12 || (!is24Hour && (hour < FIRST_WORKING_HOUR || isEvening));
  if (period && hour <= 12 && !MIDDAY.test(period)) {
    isAfterMidday = !BEFORE_MIDDAY.test(period);
  }
  const minuteSign = direction?.toLowerCase().startsWith('t') ? -1 : 1;
  const hourStart = (hour % 12) * 60 + (isAfterMidday ? HALF_DAY_MIN : 0);
  return {
    span,
    minuteOfDay: hourStart + minuteSign * parseMinutes(fraction ?? minute),
    hasMeridiem: period !== undefined || is24Hour || isEvening,
    needsDate,
  };
}

/** When only one end of a range has a meridiem, the other end is the reading nearest to it. */
function createRange(start: ClockTime, end: ClockTime): ClockTime {
  const cycleMin = start.hasMeridiem && end.hasMeridiem ? MINUTES_PER_DAY : HALF_DAY_MIN;
  const durationMin = (end.minuteOfDay - start.minuteOfDay + MINUTES_PER_DAY) % cycleMin;
  const isStartImplied = end.hasMeridiem && !start.hasMeridiem;
  return {
    span: joinSpans(start.span, end.span),
    minuteOfDay: isStartImplied ? end.minuteOfDay - durationMin : start.minuteOfDay,
    hasMeridiem: start.hasMeridiem || end.hasMeridiem,
    needsDate: start.needsDate && end.needsDate,
    durationMin,
  };
}

/** `moved from ‹2pm› to 4pm` names two starts, not a range. */
const CHANGE_FROM = regex`
  (?:mov|chang|push|shift|reschedul|bump|switch|bring|brought)\w*
  (?:(?! (?:to|for) [^y])${IN_SENTENCE}){0,50}from `;

function isRange(text: string, start: ClockTime, end: ClockTime): boolean {
  const gap = sliceBetween(text, start.span, end.span);
  const { startIndex } = start.span;
  if (start.durationMin !== undefined || isPrecededBy(text, startIndex, CHANGE_FROM)) {
    return false;
  }
  return gap === ' and '
    ? isPrecededBy(text, startIndex, RANGE_OPENER)
    : matchesEntirely(gap, RANGE_CONNECTOR);
}

export function findClockTimes(text: string): ClockTime[] {
  const singleTimes = Object.values(CLOCK_PATTERNS).flatMap(({ pattern, needsDate = false }) =>
    findMatches(pattern, text).map(match => parseClockTime(text, match, needsDate)),
  );
  return mergeConsecutive(
    removeOverlaps(singleTimes),
    (start, end) => isRange(text, start, end),
    createRange,
  );
}
