import { DAY_MS, MINUTE_MS } from '../../../domain/timeRange';
import { getUtcOffsetMin } from '../../../domain/wallTime';

// A day index counts calendar days from 1 January 1970, and a month index counts months from then.
// Neither has a zone, so their arithmetic is unaffected by daylight-saving changes.

const EPOCH_YEAR = 1970;
const MONTHS_PER_YEAR = 12;

/** The day on which `instantMs` falls in `timeZone`. */
export function getDayIndex(instantMs: number, timeZone: string): number {
  return Math.floor((instantMs + getUtcOffsetMin(instantMs, timeZone) * MINUTE_MS) / DAY_MS);
}

function getUtcMidnight(dayIndex: number): Date {
  return new Date(dayIndex * DAY_MS);
}

export function getMonthIndex(dayIndex: number): number {
  const date = getUtcMidnight(dayIndex);
  return (date.getUTCFullYear() - EPOCH_YEAR) * MONTHS_PER_YEAR + date.getUTCMonth();
}

export function getFirstDayIndex(monthIndex: number): number {
  return Date.UTC(EPOCH_YEAR, monthIndex) / DAY_MS;
}

/** 0 is Sunday. */
export function getWeekday(dayIndex: number): number {
  return getUtcMidnight(dayIndex).getUTCDay();
}

export function getDayOfMonth(dayIndex: number): number {
  return getUtcMidnight(dayIndex).getUTCDate();
}

/** `2027-05-12` */
export function getIsoDate(dayIndex: number): string {
  return getUtcMidnight(dayIndex).toISOString().split('T')[0];
}
