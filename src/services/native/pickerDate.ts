import { getWallTime, parseWallTimeAsUtc, type WallTime } from '../../domain/wallTime';

/**
 * The system pickers edit an instant. UTC has no daylight-saving changes, so in it every wall time
 * can be picked and the system never moves one.
 */
export const PICKER_TIME_ZONE = 'UTC';

export function convertToPickerDate(wallTime: WallTime): Date {
  return new Date(parseWallTimeAsUtc(wallTime));
}

export function convertFromPickerDate(date: Date): WallTime {
  return getWallTime(date.getTime(), PICKER_TIME_ZONE);
}
