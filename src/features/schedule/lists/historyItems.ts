import type { Interview, Outcome } from '../../../domain/interview';
import { normalizeSearchText } from '../../../domain/searchText';
import { getInterviewStatus } from '../../../domain/status';
import { getFirstDayIndex, getMonthIndex } from './dayIndex';
import type { ScheduleEntry } from './scheduleEntries';

export interface HistoryFilter {
  query: string;
  /** Null for every outcome. */
  outcome: Outcome | null;
}

export const EMPTY_HISTORY_FILTER: HistoryFilter = { query: '', outcome: null };

export type HistoryItem =
  | { type: 'month'; key: string; firstDayIndex: number }
  | { type: 'interview'; key: string; interview: Interview };

export type OutcomeCounts = Record<Outcome, number>;

/** The interviews that have ended or been cancelled, newest first. */
export function listPastEntries(entries: readonly ScheduleEntry[], nowMs: number): ScheduleEntry[] {
  return entries
    .filter(({ interview }) => getInterviewStatus(interview, nowMs) === 'past')
    .reverse();
}

/** Every word of `query` must occur in the company or the position. */
export function filterEntries(
  entries: readonly ScheduleEntry[],
  { query, outcome }: HistoryFilter,
): readonly ScheduleEntry[] {
  let matches =
    outcome === null ? entries : entries.filter(({ interview }) => interview.outcome === outcome);
  for (const term of normalizeSearchText(query).split(' ').filter(Boolean)) {
    matches = matches.filter(({ searchText }) => searchText.includes(term));
  }
  return matches;
}

export function countOutcomes(entries: readonly ScheduleEntry[]): OutcomeCounts {
  const counts = { pending: 0, passed: 0, rejected: 0, cancelled: 0, no_result: 0 };
  for (const { interview } of entries) {
    counts[interview.outcome] += 1;
  }
  return counts;
}

/** A heading for each month, followed by its interviews. */
export function groupByMonth(descendingEntries: readonly ScheduleEntry[]): HistoryItem[] {
  const items: HistoryItem[] = [];
  let firstDayIndex = Infinity;
  for (const { dayIndex, interview } of descendingEntries) {
    if (dayIndex < firstDayIndex) {
      firstDayIndex = getFirstDayIndex(getMonthIndex(dayIndex));
      items.push({ type: 'month', key: `month/${firstDayIndex}`, firstDayIndex });
    }
    items.push({ type: 'interview', key: interview.id, interview });
  }
  return items;
}
