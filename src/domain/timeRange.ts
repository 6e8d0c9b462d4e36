import type { Interview } from './interview';
import { memoizeByIdentity } from './memoizeByIdentity';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Epoch milliseconds; `endMs` is exclusive. */
export interface TimeRange {
  readonly startMs: number;
  readonly endMs: number;
}

export function createTimeRange(startMs: number, durationMin: number): TimeRange {
  return { startMs, endMs: startMs + durationMin * MINUTE_MS };
}

/** Cached, because every minute tick asks for the range of every record. */
export const getTimeRange = memoizeByIdentity((interview: Interview) =>
  createTimeRange(Date.parse(interview.startUtc), interview.durationMin),
);
