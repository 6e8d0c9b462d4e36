import type { QueryStatus } from '@tanstack/react-query';
import type { Interview } from '../../../domain/interview';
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

let lastBuild:
  | { interviews: readonly Interview[]; displayTimeZone: string; entries: ScheduleEntry[] }
  | undefined;

/** Unlike useMemo, shares its result between the tabs, so opening one does not repeat the work. */
function getScheduleEntries(interviews: readonly Interview[], displayTimeZone: string) {
  if (lastBuild?.interviews !== interviews || lastBuild.displayTimeZone !== displayTimeZone) {
    lastBuild = {
      interviews,
      displayTimeZone,
      entries: buildScheduleEntries(interviews, displayTimeZone),
    };
  }
  return lastBuild.entries;
}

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
