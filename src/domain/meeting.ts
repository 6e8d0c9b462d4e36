const HTTP_URL_PATTERN = /^https?:\/\/\S+$/i;

/** Matches `zoommtg:` and `tel:`, but not the host and port in `meet.acme.com:8443`. */
const SCHEME_PATTERN = /^[a-z][a-z0-9+-]*:/i;

const MEETING_ID_SEPARATOR_PATTERN = /[\s\-‐‑‒–—－]/g;

/** The form for copying and comparing. The stored ID keeps its separators. */
export function normalizeMeetingId(meetingId: string): string {
  return meetingId.replace(MEETING_ID_SEPARATOR_PATTERN, '');
}

export function isHttpUrl(url: string): boolean {
  return HTTP_URL_PATTERN.test(url) && URL.canParse(url);
}

export function addDefaultScheme(url: string): string {
  return SCHEME_PATTERN.test(url) ? url : `https://${url}`;
}
