import type { QueryStatus } from '@tanstack/react-query';
import memoizeOne from 'memoize-one';
import { useCurrentTimeMs } from '../../../hooks/useCurrentTimeMs';
import { useInterviews, useInterviewsQuery } from '../../../hooks/useInterviews';
import { useDisplayTimeZone } from '../../../hooks/useSettings';
import { buildScheduleEntries, type ScheduleEntry } from '../lists/scheduleEntries';

export interface Schedule {
  loadStatus: QueryStatus;
  /** Sorted by start. Empty unless `loadStatus` is `success`. */
  entries: readonly ScheduleEntry[];
  invalidRecordCount: number;
  displayTimeZone: string;
  nowMs: number;
  retryLoad(): void;
}

/** Shared by the three tabs, so that opening a tab does not repeat the work. */
const getScheduleEntries = memoizeOne(buildScheduleEntries);

export function useSchedule(): Schedule {
  const { status, data, refetch } = useInterviewsQuery();
  const interviews = useInterviews();
  const displayTimeZone = useDisplayTimeZone();
  const nowMs = useCurrentTimeMs();

  return {
    loadStatus: status,
    entries: getScheduleEntries(interviews, displayTimeZone),
    invalidRecordCount: data?.invalidRecordCount ?? 0,
    displayTimeZone,
    nowMs,
    retryLoad: () => refetch(),
  };
}
