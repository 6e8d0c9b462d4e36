import moment from 'moment-timezone';
import { DAY_MS, MINUTE_MS } from './timeRange';

/** A clock reading without a zone: `2027-05-12T14:00`. */
export type WallTime = string;

const WALL_TIME_LENGTH = 'YYYY-MM-DDTHH:mm'.length;

interface ResolvedWallTime {
  instantMs: number;
  /** Set when a daylight-saving change skips or repeats the wall time. */
  transition: 'skipped' | 'repeated' | null;
}

export function isKnownTimeZone(timeZone: string): boolean {
  return moment.tz.zone(timeZone) !== null;
}

/** Minutes east of UTC: 480 for Asia/Shanghai. */
export function getUtcOffsetMin(instantMs: number, timeZone: string): number {
  const zone = moment.tz.zone(timeZone);
  if (zone === null) {
    throw new Error(`timeZone "${timeZone}" is not an IANA time zone`);
  }
  // moment counts minutes west of UTC. Subtracting from 0 avoids a negative zero.
  return 0 - zone.utcOffset(instantMs);
}

export function haveSameUtcOffset(instantMs: number, firstZone: string, secondZone: string) {
  return getUtcOffsetMin(instantMs, firstZone) === getUtcOffsetMin(instantMs, secondZone);
}

export function parseWallTimeAsUtc(wallTime: WallTime): number {
  return Date.parse(`${wallTime}:00.000Z`);
}

export function getWallTime(instantMs: number, timeZone: string): WallTime {
  const shiftedMs = instantMs + getUtcOffsetMin(instantMs, timeZone) * MINUTE_MS;
  return new Date(shiftedMs).toISOString().slice(0, WALL_TIME_LENGTH);
}

/**
 * A skipped or repeated wall time has two candidate instants and resolves to the earlier one.
 * moment's own parser moves a skipped time forward, so it cannot be used here.
 */
export function resolveWallTime(wallTime: WallTime, timeZone: string): ResolvedWallTime {
  const wallTimeAsUtcMs = parseWallTimeAsUtc(wallTime);
  const offsetBeforeMin = getUtcOffsetMin(wallTimeAsUtcMs - DAY_MS, timeZone);
  const offsetAfterMin = getUtcOffsetMin(wallTimeAsUtcMs + DAY_MS, timeZone);
  const candidatesMs = [...new Set([offsetBeforeMin, offsetAfterMin])].map(
    offsetMin => wallTimeAsUtcMs - offsetMin * MINUTE_MS,
  );
  const matchesMs = candidatesMs.filter(
    candidateMs => getWallTime(candidateMs, timeZone) === wallTime,
  );

  if (matchesMs.length === 0) {
    return { instantMs: Math.min(...candidatesMs), transition: 'skipped' };
  }
  return {
    instantMs: Math.min(...matchesMs),
    transition: matchesMs.length > 1 ? 'repeated' : null,
  };
}
