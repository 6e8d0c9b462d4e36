/** The current time in stories and tests: Wednesday 12 May 2027, 13:18 in Berlin. */
export const SAMPLE_NOW_MS = Date.parse('2027-05-12T11:18:00.000Z');

export const SAMPLE_TIME_ZONE = 'Europe/Berlin';
