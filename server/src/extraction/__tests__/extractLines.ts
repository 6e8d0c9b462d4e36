import { extractInvitation } from '..';

/** A Monday. */
const REFERENCE_TIME = '2027-03-08T10:00:00+08:00';

export function extractLines(...lines: string[]) {
  return extractInvitation(lines.join('\n'), REFERENCE_TIME);
}
