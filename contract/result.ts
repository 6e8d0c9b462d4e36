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
  MIN_DURATION_MIN,
} from './limits';

export const MEETING_PLATFORMS = [
  'zoom',
  'teams',
  'google_meet',
  'tencent_meeting',
  'feishu',
  'dingtalk',
  'phone',
  'onsite',
  'other',
] as const;

export type MeetingPlatform = (typeof MEETING_PLATFORMS)[number];

/** The keys of `confidence`, `flagReasons` and `sourceSpans`. */
export const EXTRACTED_FIELDS = [
  'company',
  'position',
  'round',
  'startLocal',
  'timeZone',
  'durationMin',
  'platform',
  'meetingUrl',
  'meetingId',
  'passcode',
  'location',
] as const;

export type ExtractedField = (typeof EXTRACTED_FIELDS)[number];

const flagReasonSchema = z.enum([
  'low_confidence',
  'multiple_candidates',
  'relative_date',
  'ambiguous_date_order',
  'weekday_mismatch',
  'ambiguous_meridiem',
  'distant_date',
  'zone_times_disagree',
  'ambiguous_time_zone',
  'ocr_token',
  'narrow_image',
]);

export type FlagReason = z.infer<typeof flagReasonSchema>;

const messageTypeSchema = z.enum(['invitation', 'reschedule', 'cancellation']);

export type MessageType = z.infer<typeof messageTypeSchema>;

/** UTF-16 indexes into `sourceText`; `endIndex` is exclusive. */
const sourceSpanSchema = z.object({ startIndex: z.int().min(0), endIndex: z.int().min(0) });

export type SourceSpan = z.infer<typeof sourceSpanSchema>;

/** Wall time without an offset: `2027-05-12T14:00`. */
const wallTimeSchema = z.iso.datetime({ local: true, precision: -1 }).length(16);

/** Keys are plain strings, so an installed app accepts fields that a newer server adds. */
function createFieldMapSchema<ValueSchema extends z.ZodType>(valueSchema: ValueSchema) {
  return z.record(z.string(), valueSchema.optional());
}

export const extractionResultSchema = z.object({
  company: z.string().max(MAX_COMPANY_LENGTH).nullable(),
  position: z.string().max(MAX_POSITION_LENGTH).nullable(),
  startLocal: wallTimeSchema.nullable(),
  timeZone: z.string().nullable(),
  durationMin: z.int().min(MIN_DURATION_MIN).max(MAX_DURATION_MIN).nullable(),
  platform: z.enum(MEETING_PLATFORMS),
  meetingUrl: z.string().max(MAX_MEETING_URL_LENGTH).nullable(),
  meetingId: z.string().max(MAX_MEETING_ID_LENGTH).nullable(),
  passcode: z.string().max(MAX_PASSCODE_LENGTH).nullable(),
  confidence: createFieldMapSchema(z.number().min(0).max(1)),
  location: z.string().max(MAX_LOCATION_LENGTH).nullable().default(null),
  round: z.string().max(MAX_ROUND_LENGTH).nullable().default(null),
  alternativeStartsLocal: z.array(wallTimeSchema).default([]),
  flagReasons: createFieldMapSchema(flagReasonSchema.catch('low_confidence')).default({}),
  messageType: messageTypeSchema.default('invitation'),
  sourceText: z.string().default(''),
  sourceSpans: createFieldMapSchema(sourceSpanSchema).default({}),
});

export type ExtractionResult = z.infer<typeof extractionResultSchema>;
