/** Matches `GMT+8`, `utc −4`, `+5:30` and `UTC+0545`. */
const UTC_OFFSET_PATTERN =
  /^(?:gmt|utc)?\s*(?<sign>[+−-])\s*(?<hours>\d{1,2})(?::?(?<minutes>\d{2}))?$/i;

/** `GMT`, `GMT+2`, `GMT−4` or `GMT+5:30`. `offsetMin` counts minutes east of UTC. */
export function formatUtcOffset(offsetMin: number): string {
  const magnitudeMin = Math.round(Math.abs(offsetMin));
  if (magnitudeMin === 0) {
    return 'GMT';
  }
  const sign = offsetMin > 0 ? '+' : '−';
  const hours = Math.floor(magnitudeMin / 60);
  const minutes = magnitudeMin % 60;
  const minutesSuffix = minutes === 0 ? '' : `:${String(minutes).padStart(2, '0')}`;
  return `GMT${sign}${hours}${minutesSuffix}`;
}

/** Minutes east of UTC, or null when `text` is not an offset. */
export function parseUtcOffset(text: string): number | null {
  const groups = UTC_OFFSET_PATTERN.exec(text.trim())?.groups;
  if (groups === undefined) {
    return null;
  }
  const magnitudeMin = Number(groups.hours) * 60 + Number(groups.minutes ?? 0);
  return groups.sign === '+' ? magnitudeMin : -magnitudeMin;
}
