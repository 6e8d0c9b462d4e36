import moment from 'moment-timezone';
import { z } from 'zod';
import {
  MAX_COMPANY_LENGTH,
  MAX_DURATION_MIN,
  MAX_LOCATION_LENGTH,
  MAX_MEETING_ID_LENGTH,
  MAX_MEETING_URL_LENGTH,
  MAX_PASSCODE_LENGTH,
  MAX_POSITION_LENGTH,
  MAX_ROUND_LENGTH,
  MEETING_PLATFORMS,
  MIN_DURATION_MIN,
} from '../../contract';
import { isHttpUrl } from './meeting';
import { isKnownTimeZone } from './wallTime';

export const MAX_INTERVIEW_COUNT = 5_000;
export const MAX_NOTES_LENGTH = 5_000;
export const DEFAULT_DURATION_MIN = 60;
export const REMINDER_OFFSET_CHOICES_MIN = [10, 30, 60, 1_440];

/** The combined limit of an interview's text fields. */
export const MAX_INTERVIEW_TEXT_LENGTH =
  MAX_COMPANY_LENGTH +
  MAX_POSITION_LENGTH +
  MAX_MEETING_URL_LENGTH +
  MAX_MEETING_ID_LENGTH +
  MAX_PASSCODE_LENGTH +
  MAX_LOCATION_LENGTH +
  MAX_ROUND_LENGTH +
  MAX_NOTES_LENGTH;

export const OUTCOMES = ['pending', 'passed', 'rejected', 'cancelled', 'no_result'] as const;

export type Outcome = (typeof OUTCOMES)[number];

const MAX_REMINDER_OFFSET_COUNT = 10;
const MAX_REMINDER_OFFSET_MIN = 28 * 24 * 60;

/** Restores the IANA spelling: moment accepts `asia/shanghai`, but the system calendar does not. */
export const timeZoneSchema = z
  .string()
  .refine(isKnownTimeZone, 'Expected an IANA time zone')
  .overwrite(timeZone => moment.tz.zone(timeZone)?.name ?? timeZone);

export const reminderOffsetsSchema = z
  .array(z.int().min(0).max(MAX_REMINDER_OFFSET_MIN))
  .max(MAX_REMINDER_OFFSET_COUNT);

/** Matches the end of `14:00Z` and `14:00:00.000+0800`. A time without an offset is ambiguous. */
const TIME_WITH_OFFSET_PATTERN = /:[\d.]+(Z|[+-][\d:]+)$/;

const utcInstantSchema = z.iso.datetime({ precision: z.TimePrecision.Millisecond });

/**
 * Normalizes an ISO 8601 instant to UTC with milliseconds, so that instants sort as strings.
 * Stored instants already have that form, and skip moment's slow parser.
 */
export const instantSchema = z.union([
  utcInstantSchema,
  z
    .string()
    .regex(TIME_WITH_OFFSET_PATTERN)
    .transform(instant => moment.utc(instant, moment.ISO_8601, true).toISOString())
    .pipe(utcInstantSchema),
]);

/** A backup that was written by hand may omit a field in place of writing null. */
function createOptionalTextSchema(maxLength: number) {
  return z.string().max(maxLength).nullable().default(null);
}

export const interviewSchema = z.object({
  id: z.guid(),
  company: z.string().trim().min(1).max(MAX_COMPANY_LENGTH),
  position: z.string().max(MAX_POSITION_LENGTH),
  startUtc: instantSchema,
  durationMin: z.int().min(MIN_DURATION_MIN).max(MAX_DURATION_MIN),
  eventTimeZone: timeZoneSchema,
  platform: z.enum(MEETING_PLATFORMS),
  meetingUrl: z
    .string()
    .max(MAX_MEETING_URL_LENGTH)
    .refine(isHttpUrl, 'Expected an http or https URL')
    .nullable()
    .default(null),
  meetingId: createOptionalTextSchema(MAX_MEETING_ID_LENGTH),
  passcode: createOptionalTextSchema(MAX_PASSCODE_LENGTH),
  location: createOptionalTextSchema(MAX_LOCATION_LENGTH),
  round: createOptionalTextSchema(MAX_ROUND_LENGTH),
  notes: z.string().max(MAX_NOTES_LENGTH),
  outcome: z.enum(OUTCOMES),
  reminderOffsetsMin: reminderOffsetsSchema,
  notificationIds: z.array(z.string()),
  calendarEventId: z.string().nullable(),
  source: z.enum(['text', 'image', 'manual']),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export type Interview = z.infer<typeof interviewSchema>;

/** What the user enters for a new interview. */
export type InterviewFields = Omit<
  Interview,
  'id' | 'outcome' | 'notificationIds' | 'calendarEventId' | 'createdAt' | 'updatedAt'
>;

export type InterviewChanges = Partial<InterviewFields & Pick<Interview, 'outcome'>>;
