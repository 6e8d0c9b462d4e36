import { DAY_MS } from '../../../domain/timeRange';
import { useFormatter } from '../../../hooks/useFormatter';

/** Formats day indexes. They have no zone, so each is formatted as its midnight in UTC. */
export function useDayFormatter() {
  const { formatDate, formatWeekday, formatMonth } = useFormatter();

  return {
    formatDay: (dayIndex: number) => formatDate(dayIndex * DAY_MS, 'UTC'),
    formatWeekday: (dayIndex: number) => formatWeekday(dayIndex * DAY_MS, 'UTC'),
    formatMonth: (dayIndex: number) => formatMonth(dayIndex * DAY_MS, 'UTC'),
  };
}
