import type { TFunction } from 'i18next';
import { z } from 'zod';
import {
  MAX_COMPANY_LENGTH,
  MAX_LOCATION_LENGTH,
  MAX_MEETING_ID_LENGTH,
  MAX_MEETING_URL_LENGTH,
  MAX_PASSCODE_LENGTH,
  MAX_POSITION_LENGTH,
  MAX_ROUND_LENGTH,
} from '../../../../contract';
import {
  interviewSchema,
  MAX_NOTES_LENGTH,
  reminderOffsetsSchema,
  timeZoneSchema,
} from '../../../domain/interview';
import { addDefaultScheme, isHttpUrl } from '../../../domain/meeting';

/** The interview's limits with messages for the user. Fields are in their order on the screen. */
export function createFormSchema(t: TFunction) {
  function limitLength(schema: z.ZodString, maxLength: number) {
    return schema.max(maxLength, t('edit.errors.tooLong', { maxLength }));
  }

  const trimmedText = z.string().trim();
  const link = trimmedText
    .overwrite(url => url && addDefaultScheme(url))
    .refine(url => url === '' || isHttpUrl(url), t('edit.errors.invalidLink'));

  return z.object({
    company: limitLength(trimmedText, MAX_COMPANY_LENGTH).min(1, t('edit.errors.companyRequired')),
    position: limitLength(trimmedText, MAX_POSITION_LENGTH),
    round: limitLength(trimmedText, MAX_ROUND_LENGTH),
    startLocal: z.string().min(1, t('edit.errors.startRequired')),
    timeZone: timeZoneSchema,
    durationMin: interviewSchema.shape.durationMin,
    platform: interviewSchema.shape.platform,
    meetingUrl: limitLength(link, MAX_MEETING_URL_LENGTH),
    meetingId: limitLength(trimmedText, MAX_MEETING_ID_LENGTH),
    passcode: limitLength(z.string(), MAX_PASSCODE_LENGTH),
    location: limitLength(trimmedText, MAX_LOCATION_LENGTH),
    reminderOffsetsMin: reminderOffsetsSchema,
    notes: limitLength(z.string(), MAX_NOTES_LENGTH),
  });
}

/** An empty string stands for an absent value. */
export type FormValues = z.infer<ReturnType<typeof createFormSchema>>;

export type FieldName = keyof FormValues;
