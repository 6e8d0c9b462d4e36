import fc from 'fast-check';
import moment from 'moment-timezone';
import { MEETING_PLATFORMS } from '../../contract';
import { OUTCOMES, REMINDER_OFFSET_CHOICES_MIN, type Interview } from '../../src/domain/interview';

/** A fixed seed makes every run check the same cases. */
export const PROPERTY_SEED = 20270512;

const instantArbitrary = fc
  .date({ min: new Date('2020-01-01'), max: new Date('2035-01-01'), noInvalidDate: true })
  .map(date => date.toISOString());

const timeZoneArbitrary = fc.constantFrom(...moment.tz.names());

/** Any code point, and the characters that break naive quoting and encoding. */
const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    fc.constantFrom('"', '\\', '\n', '\r', '\0', ' ', '\uFEFF', '\u2028', '\uD83D'),
  ),
  maxLength: 20,
});

export const reminderOffsetsArbitrary = fc.subarray(REMINDER_OFFSET_CHOICES_MIN);

const settingsArbitrary = fc.record({
  displayTimeZone: timeZoneArbitrary,
  followsDeviceTimeZone: fc.boolean(),
  defaultReminderOffsetsMin: reminderOffsetsArbitrary,
});

const interviewArbitrary: fc.Arbitrary<Interview> = fc.record({
  // Few enough ids that two generated lists share some.
  id: fc.integer({ min: 10, max: 39 }).map(suffix => `11111111-0000-4000-8000-0000000000${suffix}`),
  company: textArbitrary.map(text => text.trim()).filter(text => text !== ''),
  position: textArbitrary,
  startUtc: instantArbitrary,
  durationMin: fc.integer({ min: 5, max: 480 }),
  eventTimeZone: timeZoneArbitrary,
  platform: fc.constantFrom(...MEETING_PLATFORMS),
  meetingUrl: fc.option(fc.webUrl({ withQueryParameters: true, withFragments: true })),
  meetingId: fc.option(textArbitrary),
  passcode: fc.option(textArbitrary),
  location: fc.option(textArbitrary),
  round: fc.option(textArbitrary),
  notes: textArbitrary,
  outcome: fc.constantFrom(...OUTCOMES),
  reminderOffsetsMin: reminderOffsetsArbitrary,
  notificationIds: fc.constant<string[]>([]),
  calendarEventId: fc.option(fc.nat().map(String)),
  source: fc.constantFrom('text', 'image', 'manual'),
  createdAt: instantArbitrary,
  updatedAt: instantArbitrary,
});

/** The contents of one phone. */
export const storageArbitrary = fc.record({
  interviews: fc.uniqueArray(interviewArbitrary, { selector: ({ id }) => id, minLength: 1 }),
  settings: settingsArbitrary,
});
