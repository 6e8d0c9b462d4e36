import type { FlagReason } from '../../../../contract';
import type { DateMention } from './dateMentions';
import { getWeekday, getYearAndMonth, toEpochDay, type EpochDay } from './epochDays';

export interface ResolvedDate {
  epochDay: EpochDay;
  flagReason?: FlagReason;
}

export interface DateContext {
  /** The day from which relative dates and dates without a year count. */
  anchorDay: EpochDay;
  /** The customary reading of `4/5` for this reader. */
  isMonthFirst: boolean;
}

/** A date without a year that lies at most this far back stays in the past. */
const RECENT_PAST_DAYS = 14;

/** Most interviews are scheduled at most this far ahead. */
export const SCHEDULING_HORIZON_DAYS = 100;

/** A date that lies further ahead probably has a wrong month or year. */
const DISTANT_FUTURE_DAYS = 180;

const MAX_YEAR_DISTANCE = 10;

function isNearAnchor(epochDay: EpochDay, anchorDay: EpochDay): boolean {
  return (
    epochDay >= anchorDay - RECENT_PAST_DAYS && epochDay <= anchorDay + SCHEDULING_HORIZON_DAYS
  );
}

export function isDistantDay(epochDay: EpochDay, anchorDay: EpochDay): boolean {
  return epochDay < anchorDay - RECENT_PAST_DAYS || epochDay > anchorDay + DISTANT_FUTURE_DAYS;
}

/** Without a year, takes the year that fits the weekday, else the next occurrence. */
function resolveMonthAndDay(mention: DateMention, anchorDay: EpochDay): EpochDay | undefined {
  const { month = 0, day = 0, weekday } = mention;
  const anchorYear = getYearAndMonth(anchorDay).year;
  if (month < 1 || month > 12) {
    return undefined;
  }
  if (mention.year !== undefined && Math.abs(mention.year - anchorYear) <= MAX_YEAR_DISTANCE) {
    return toEpochDay(mention.year, month, day);
  }
  const occurrences = [anchorYear - 1, anchorYear, anchorYear + 1].flatMap(
    year => toEpochDay(year, month, day) ?? [],
  );
  const nextOccurrence = occurrences.find(epochDay => epochDay >= anchorDay - RECENT_PAST_DAYS);
  // A wrong weekday on a date in the coming weeks is a typing error, not another year.
  if (nextOccurrence !== undefined && isNearAnchor(nextOccurrence, anchorDay)) {
    return nextOccurrence;
  }
  return occurrences.find(epochDay => getWeekday(epochDay) === weekday) ?? nextOccurrence;
}

function resolveDayOfMonth(mention: DateMention, anchorDay: EpochDay): EpochDay | undefined {
  const { year, month } = getYearAndMonth(anchorDay);
  const monthOffsets = mention.monthOffset === undefined ? [0, 1, 2] : [mention.monthOffset];
  const occurrences = monthOffsets.flatMap(
    monthOffset => toEpochDay(year, month + monthOffset, mention.day ?? 0) ?? [],
  );
  const futureOccurrences = occurrences.filter(epochDay => epochDay >= anchorDay);
  return (
    [...futureOccurrences, ...occurrences].find(day => getWeekday(day) === mention.weekday) ??
    futureOccurrences.at(0) ??
    occurrences.at(0)
  );
}

function resolveWeekday(weekday: number, weekOffset: number | undefined, anchorDay: EpochDay) {
  const dayInAnchorWeek = anchorDay - getWeekday(anchorDay) + weekday;
  if (weekOffset) {
    return dayInAnchorWeek + 7 * weekOffset;
  }
  // On a Monday, "this Monday" is today and "Monday" is in a week.
  const earliestDay = weekOffset === 0 ? anchorDay : anchorDay + 1;
  return dayInAnchorWeek >= earliestDay ? dayInAnchorWeek : dayInAnchorWeek + 7;
}

/** Prefers the reading of `4/5` that fits the weekday, then one that is near, then the custom. */
function resolveUnorderedNumbers(
  mention: DateMention,
  [first, second]: [number, number],
  { anchorDay, isMonthFirst }: DateContext,
): ResolvedDate | undefined {
  const monthFirstOrders = [
    { month: first, day: second },
    { month: second, day: first },
  ];
  let readings = (isMonthFirst ? monthFirstOrders : monthFirstOrders.toReversed()).flatMap(
    order => resolveMonthAndDay({ ...mention, ...order }, anchorDay) ?? [],
  );
  const conditions = [
    (epochDay: EpochDay) => isNearAnchor(epochDay, anchorDay),
    (epochDay: EpochDay) => getWeekday(epochDay) === mention.weekday,
  ];
  for (const condition of conditions) {
    readings = readings.some(condition) ? readings.filter(condition) : readings;
  }
  const [epochDay, otherDay = epochDay] = readings;
  return readings.length > 0
    ? { epochDay, flagReason: otherDay === epochDay ? undefined : 'ambiguous_date_order' }
    : undefined;
}

function resolveWithoutWeekdayCheck(
  mention: DateMention,
  context: DateContext,
): Partial<ResolvedDate> | undefined {
  const { anchorDay } = context;
  const { unorderedNumbers, month, day, dayOffset, weekday, weekOffset } = mention;
  if (unorderedNumbers) {
    return resolveUnorderedNumbers(mention, unorderedNumbers, context);
  }
  if (month !== undefined) {
    return { epochDay: resolveMonthAndDay(mention, anchorDay) };
  }
  if (day !== undefined) {
    const flagReason = weekday === undefined ? 'relative_date' : undefined;
    return { epochDay: resolveDayOfMonth(mention, anchorDay), flagReason };
  }
  if (weekday !== undefined) {
    // In "tomorrow (Friday)" the weekday holds even when the message was sent yesterday.
    const offset = dayOffset === undefined ? weekOffset : 0;
    return { epochDay: resolveWeekday(weekday, offset, anchorDay), flagReason: 'relative_date' };
  }
  return dayOffset === undefined
    ? undefined
    : { epochDay: anchorDay + dayOffset, flagReason: 'relative_date' };
}

/** Returns `undefined` for a mention that names no single day (`next week`) or an invalid one. */
export function resolveDate(mention: DateMention, context: DateContext): ResolvedDate | undefined {
  const { epochDay, flagReason } = resolveWithoutWeekdayCheck(mention, context) ?? {};
  if (epochDay === undefined) {
    return undefined;
  }
  const isWeekdayWrong = mention.weekday !== undefined && mention.weekday !== getWeekday(epochDay);
  return { epochDay, flagReason: isWeekdayWrong ? 'weekday_mismatch' : flagReason };
}
