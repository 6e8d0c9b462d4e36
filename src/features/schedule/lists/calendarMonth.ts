import { getFirstDayIndex, getMonthIndex, getWeekday } from './dayIndex';
import { getEntryMarker, type EntryMarker, type ScheduleEntry } from './scheduleEntries';

const DAYS_PER_WEEK = 7;

export interface CalendarDay {
  dayIndex: number;
  isInMonth: boolean;
  /** One for each interview of the day, in start order. */
  markers: EntryMarker[];
}

/** The non-cancelled interviews that start from `firstDayIndex` to `lastDayIndex`, inclusive. */
export function listEntriesBetween(
  entries: readonly ScheduleEntry[],
  firstDayIndex: number,
  lastDayIndex: number,
): ScheduleEntry[] {
  return entries.filter(
    ({ dayIndex, interview }) =>
      dayIndex >= firstDayIndex && dayIndex <= lastDayIndex && interview.outcome !== 'cancelled',
  );
}

/** The four to six whole weeks that cover the month. `firstWeekday` is 0 for Sunday. */
export function buildCalendarWeeks(
  entries: readonly ScheduleEntry[],
  monthIndex: number,
  firstWeekday: number,
  nowMs: number,
): CalendarDay[][] {
  const monthStartIndex = getFirstDayIndex(monthIndex);
  const nextMonthStartIndex = getFirstDayIndex(monthIndex + 1);
  const leadingDayCount =
    (getWeekday(monthStartIndex) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const gridStartIndex = monthStartIndex - leadingDayCount;
  const weekCount = Math.ceil((nextMonthStartIndex - gridStartIndex) / DAYS_PER_WEEK);

  const days = Array.from({ length: weekCount * DAYS_PER_WEEK }, (_, offset): CalendarDay => {
    const dayIndex = gridStartIndex + offset;
    return { dayIndex, isInMonth: getMonthIndex(dayIndex) === monthIndex, markers: [] };
  });
  for (const entry of listEntriesBetween(
    entries,
    gridStartIndex,
    gridStartIndex + days.length - 1,
  )) {
    days[entry.dayIndex - gridStartIndex].markers.push(getEntryMarker(entry, nowMs));
  }
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    days.slice(weekIndex * DAYS_PER_WEEK, (weekIndex + 1) * DAYS_PER_WEEK),
  );
}

/** The day to select on entering a month: today, else its first day with an interview, else the 1st. */
export function getDefaultDayIndex(
  entries: readonly ScheduleEntry[],
  monthIndex: number,
  todayIndex: number,
): number {
  if (monthIndex === getMonthIndex(todayIndex)) {
    return todayIndex;
  }
  const firstDayIndex = getFirstDayIndex(monthIndex);
  const monthEntries = listEntriesBetween(
    entries,
    firstDayIndex,
    getFirstDayIndex(monthIndex + 1) - 1,
  );
  return monthEntries[0]?.dayIndex ?? firstDayIndex;
}
