import type { Interview } from './interview';

/** The address to travel to. A call's location, such as "Zoom" or a number, is not one. */
export function getAddress({
  platform,
  meetingUrl,
  meetingId,
  location,
}: Interview): string | null {
  const isInPerson = platform === 'onsite' || (platform === 'other' && !meetingUrl && !meetingId);
  return isInPerson ? location : null;
}
