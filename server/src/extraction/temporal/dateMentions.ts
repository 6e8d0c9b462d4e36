import { strict as chronoParser } from 'chrono-node';
import type { SourceSpan } from '../../../../contract';
import {
  findMatches,
  findMatchesOfEach,
  matchesEntirely,
  regex,
  type PatternMatch,
} from '../text/patterns';
import {
  createSpan,
  joinSpans,
  mergeConsecutive,
  removeOverlaps,
  sliceBetween,
} from '../text/spans';
import { DATE_PATTERNS } from './datePatterns';
import { parseNumber } from './numerals';
import { MONTH_NAMES, RELATIVE_DAYS, WEEKDAY_PREFIXES } from './temporalTerms';

/** What the text says about one date. `resolveDate` turns it into a calendar date. */
export interface DateMention {
  span: SourceSpan;
  year?: number;
  month?: number;
  day?: number;
  /** The numbers of `4/5`, as written: either may be the month. */
  unorderedNumbers?: [number, number];
  /** Monday is 0. */
  weekday?: number;
  dayOffset?: number;
  /** `dayOffset` counts from the previous date in the text instead of from the sent day. */
  isAfterPreviousDate?: boolean;
  weekOffset?: number;
  monthOffset?: number;
}

const MINGUO_YEAR_OFFSET = 1911;
const OFFSET_BY_MODIFIER: Partial<Record<string, number>> = {
  last: -1,
  上: -1,
  this: 0,
  本: 0,
  这: 0,
  今: 0,
  next: 1,
  nxt: 1,
  下: 1,
  明: 1,
  听: 1,
  下下: 2,
};

/** `4th`, `twenty-first` */
const DAY_NUMBER = /\d\d?(?:st|nd|rd|th)?|(?:twenty-|thirty-)?(?:first|second|third|[a-z]{3,9}th)/;

/** `12th‹ & 13th› March` */
const SECOND_DAY = /(?<=st|nd|rd|th) (?:&|and|or) \d\d?(?:st|nd|rd|th)/i;

/**
 * A month name with the words that can belong to its date. chrono-node reads only this much,
 * because it takes any number that follows for a year: `Oct 5, 30 minutes`.
 */
const MONTH_NAME_PHRASE = regex`
  (?:\b${DAY_NUMBER}(?<!(?:round|room|stage|option) \d+)${SECOND_DAY}?(?:\.? |[-/]| of )?
  (?:${MONTH_NAMES.join('|')})(?![a-z])(?:[-/]?\d\d\b)?
  |${MONTH_NAMES}(?:\.? ?| the |-)${DAY_NUMBER}\b)
  (?:\.?,?[ /-]20\d\d\b)?`;

/** Between the parts of one date: `Monday, the 5th`, `3月10日(周三)` */
const DATE_PART_GAP = regex`
  [ ,(\[·/-]{0,3}(?:the |on |of |that's |which is |i\.e\.,? |也就是|就是|即|的)?(?:the )?`;

function parseYear(text: string): number {
  const year = parseNumber(text);
  if (year < 100) {
    return year + 2000;
  }
  return year < 1000 ? year + MINGUO_YEAR_OFFSET : year;
}

function parseWeekday(text: string): number {
  if (/^[a-z]/i.test(text)) {
    return WEEKDAY_PREFIXES.indexOf(text.slice(0, 3).toLowerCase());
  }
  return /[日天]/.test(text) ? 6 : parseNumber(text) - 1;
}

function parseDayOffset(relativeDay: string): number {
  const term = relativeDay.toLowerCase();
  return RELATIVE_DAYS.find(({ terms }) => terms.includes(term))?.dayOffset ?? 0;
}

function parseDateMention({ span, groups }: PatternMatch): DateMention {
  const { year, month, day, first, second, weekday, followingDay } = groups;
  const { relativeDay, extraWeek, dayPrefix, dayCount, weekModifier, monthModifier } = groups;
  return {
    span,
    ...(year && { year: parseYear(year) }),
    ...(month && { month: parseNumber(month) }),
    ...(day && { day: parseNumber(day) }),
    ...(first && { unorderedNumbers: [Number(first), Number(second)] }),
    ...(weekday && { weekday: parseWeekday(weekday) }),
    ...(relativeDay && { dayOffset: parseDayOffset(relativeDay) + (extraWeek ? 7 : 0) }),
    ...(dayPrefix && { dayOffset: OFFSET_BY_MODIFIER[dayPrefix.toLowerCase()] }),
    ...(followingDay && { dayOffset: 1, isAfterPreviousDate: true }),
    ...(dayCount && { dayOffset: parseNumber(dayCount) }),
    ...(weekModifier && { weekOffset: OFFSET_BY_MODIFIER[weekModifier.toLowerCase()] }),
    ...(monthModifier && { monthOffset: OFFSET_BY_MODIFIER[monthModifier] }),
  };
}

/** Only the written components are used, so any reference date in a leap year serves. */
const CHRONO_REFERENCE_DATE = new Date('2028-02-15');

function findMonthNameDates(text: string): DateMention[] {
  return findMatches(MONTH_NAME_PHRASE, text).flatMap(({ value, span }) =>
    chronoParser
      .parse(value.replace(SECOND_DAY, '').replace(/ the /i, ' '), CHRONO_REFERENCE_DATE)
      .map(({ start }) => ({
        span,
        month: Number(start.get('month')),
        day: Number(start.get('day')),
        ...(start.isCertain('year') && { year: Number(start.get('year')) }),
      })),
  );
}

function hasDayOfMonth(mention: DateMention): boolean {
  return mention.day !== undefined || mention.unorderedNumbers !== undefined;
}

function areOneDate(text: string, first: DateMention, second: DateMention): boolean {
  const isRepeated = (key: keyof DateMention) => key in first && key in second;
  return (
    !(hasDayOfMonth(first) && hasDayOfMonth(second)) &&
    !isRepeated('weekday') &&
    !isRepeated('dayOffset') &&
    matchesEntirely(sliceBetween(text, first.span, second.span), DATE_PART_GAP)
  );
}

function mergeMentions(text: string, first: DateMention, second: DateMention): DateMention {
  const isBracketed =
    sliceBetween(text, first.span, second.span).includes('(') && text[second.span.endIndex] === ')';
  const endSpan = createSpan(second.span.endIndex, isBracketed ? 1 : 0);
  return { ...first, ...second, span: joinSpans(first.span, endSpan) };
}

/** `text` has its clock times masked. */
export function findDateMentions(text: string): DateMention[] {
  const dateParts = removeOverlaps([
    ...findMonthNameDates(text),
    ...findMatchesOfEach(DATE_PATTERNS, text).map(parseDateMention),
  ]);
  return mergeConsecutive(
    dateParts,
    (first, second) => areOneDate(text, first, second),
    (first, second) => mergeMentions(text, first, second),
  );
}
