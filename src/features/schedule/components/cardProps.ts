import type { Interview } from '../../../domain/interview';
import { getInterviewStatus } from '../../../domain/status';
import { getTimeRange } from '../../../domain/timeRange';
import type { Formatter } from '../../../i18n/createFormatter';
import type { InterviewActions } from '../hooks/useInterviewActions';
import type { Schedule } from '../hooks/useSchedule';
import { getEntryMarker, type EntryMarker, type ScheduleEntry } from '../lists/scheduleEntries';

/**
 * Holds what a card shows instead of the current time, so that a memoized card skips every minute
 * tick that does not change it.
 */
export interface CardProps {
  interview: Interview;
  displayTimeZone: string;
  marker: EntryMarker;
  isInProgress: boolean;
  countdown: string | null;
  actions: InterviewActions;
}

export function getCardProps(
  entry: ScheduleEntry,
  { displayTimeZone, nowMs }: Schedule,
  actions: InterviewActions,
  formatter: Formatter,
): CardProps {
  const { interview } = entry;
  return {
    interview,
    displayTimeZone,
    marker: getEntryMarker(entry, nowMs),
    isInProgress: getInterviewStatus(interview, nowMs) === 'in_progress',
    countdown: formatter.formatCountdown(getTimeRange(interview), nowMs),
    actions,
  };
}
