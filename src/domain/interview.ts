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

export const OUTCOMES = ['pending', 'passed', 'rejected', 'cancelled', 'no_result'] as const;

export type Outcome = (typeof OUTCOMES)[number];

const MAX_REMINDER_OFFSET_COUNT = 10;
const MAX_REMINDER_OFFSET_MIN = 28 * 24 * 60;

export const timeZoneSchema = z.string().refine(isKnownTimeZone, 'Expected an IANA time zone');

export const reminderOffsetsSchema = z
  .array(z.int().min(0).max(MAX_REMINDER_OFFSET_MIN))
  .max(MAX_REMINDER_OFFSET_COUNT);

/** Accepts any ISO 8601 instant and normalizes it to UTC with milliseconds. */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .transform(instant => new Date(instant).toISOString());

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
    .nullable(),
  meetingId: z.string().max(MAX_MEETING_ID_LENGTH).nullable(),
  passcode: z.string().max(MAX_PASSCODE_LENGTH).nullable(),
  location: z.string().max(MAX_LOCATION_LENGTH).nullable(),
  round: z.string().max(MAX_ROUND_LENGTH).nullable(),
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
