import type { Interview } from './interview';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Epoch milliseconds; `endMs` is exclusive. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

export function createTimeRange(startMs: number, durationMin: number): TimeRange {
  return { startMs, endMs: startMs + durationMin * MINUTE_MS };
}

export function getTimeRange(interview: Interview): TimeRange {
  return createTimeRange(Date.parse(interview.startUtc), interview.durationMin);
}
