import { z } from 'zod';
import { reminderOffsetsSchema, timeZoneSchema } from './interview';

/** The version of the stored records and of the backup file. */
export const SCHEMA_VERSION = 1;

export const settingsSchema = z.object({
  /** Ignored while `followsDeviceTimeZone` is true. */
  displayTimeZone: timeZoneSchema,
  followsDeviceTimeZone: z.boolean().default(false),
  defaultReminderOffsetsMin: reminderOffsetsSchema,
  calendarId: z.string().nullable().default(null),
  schemaVersion: z.literal(SCHEMA_VERSION).default(SCHEMA_VERSION),
});

export type Settings = z.infer<typeof settingsSchema>;

export type SettingsChanges = Partial<Omit<Settings, 'schemaVersion'>>;

export function createDefaultSettings(deviceTimeZone: string): Settings {
  return {
    displayTimeZone: deviceTimeZone,
    followsDeviceTimeZone: true,
    defaultReminderOffsetsMin: [10, 60],
    calendarId: null,
    schemaVersion: SCHEMA_VERSION,
  };
}
