import { z } from 'zod';

const urlSchema = z.url();

/** Stricter than the URL parser, which repairs `https:acme.com` and encodes spaces. */
const HTTP_URL_PATTERN = /^https?:\/\/\S+$/i;

/** Matches `zoommtg:` and `tel:`, but not the host and port in `meet.acme.com:8443`. */
const SCHEME_PATTERN = /^[a-z][a-z0-9+-]*:/i;

const MEETING_ID_SEPARATOR_PATTERN = /[\s\-‐‑‒–—－]/g;

/** The form for copying and comparing. The stored ID keeps its separators. */
export function normalizeMeetingId(meetingId: string): string {
  return meetingId.replace(MEETING_ID_SEPARATOR_PATTERN, '');
}

export function isHttpUrl(url: string): boolean {
  return HTTP_URL_PATTERN.test(url) && urlSchema.safeParse(url).success;
}

export function addDefaultScheme(url: string): string {
  return SCHEME_PATTERN.test(url) ? url : `https://${url}`;
}
