/** A calendar date as the number of days since 1970-01-01, so that date arithmetic is addition. */
export type EpochDay = number;

export const MINUTES_PER_DAY = 24 * 60;
const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = MINUTES_PER_DAY * MS_PER_MINUTE;

/** `month` counts from 1 and may overflow into the next year. A day that the month lacks gives `undefined`. */
export function toEpochDay(year: number, month: number, day: number): EpochDay | undefined {
  const date = new Date(Date.UTC(year, month - 1, day));
  return date.getUTCDate() === day ? date.getTime() / MS_PER_DAY : undefined;
}

export function getYearAndMonth(epochDay: EpochDay): { year: number; month: number } {
  const date = new Date(epochDay * MS_PER_DAY);
  return { year: date.getUTCFullYear(), month: date.getUTCMonth() + 1 };
}

/** Monday is 0. */
export function getWeekday(epochDay: EpochDay): number {
  return (new Date(epochDay * MS_PER_DAY).getUTCDay() + 6) % 7;
}

export function formatWallTime(epochDay: EpochDay, minuteOfDay: number): string {
  return new Date(epochDay * MS_PER_DAY + minuteOfDay * MS_PER_MINUTE).toISOString().slice(0, 16);
}

/** Returns the date that an ISO 8601 string shows, whatever its offset. */
export function parseEpochDay(isoTime: string): EpochDay {
  return Date.parse(isoTime.slice(0, 10)) / MS_PER_DAY;
}
