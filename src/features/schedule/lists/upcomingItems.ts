import { getInterviewStatus } from '../../../domain/status';
import { getDayIndex } from './dayIndex';
import type { ScheduleEntry } from './scheduleEntries';

export type UpcomingItem =
  | { type: 'day'; key: string; dayIndex: number }
  | { type: 'next' | 'timeline'; key: string; entry: ScheduleEntry };

/** A heading for each day, followed by its interviews. The first interview has the type `next`. */
export function buildUpcomingItems(
  entries: readonly ScheduleEntry[],
  nowMs: number,
  displayTimeZone: string,
): UpcomingItem[] {
  const todayIndex = getDayIndex(nowMs, displayTimeZone);
  const items: UpcomingItem[] = [];
  let previousDayIndex: number | null = null;

  for (const entry of entries) {
    if (getInterviewStatus(entry.interview, nowMs) === 'past') {
      continue;
    }
    // An interview that began before midnight and is still in progress belongs to today.
    const dayIndex = Math.max(entry.dayIndex, todayIndex);
    if (dayIndex !== previousDayIndex) {
      items.push({ type: 'day', key: `day/${dayIndex}`, dayIndex });
    }
    const type = previousDayIndex === null ? 'next' : 'timeline';
    items.push({ type, key: entry.interview.id, entry });
    previousDayIndex = dayIndex;
  }
  return items;
}
