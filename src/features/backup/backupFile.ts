import { z } from 'zod';
import {
  instantSchema,
  interviewSchema,
  MAX_INTERVIEW_COUNT,
  MAX_INTERVIEW_TEXT_LENGTH,
  type Interview,
} from '../../domain/interview';
import { SCHEMA_VERSION, settingsSchema, type Settings } from '../../domain/settings';

const BACKUP_FORMAT = 'interview-backup';

/** JSON writes a control character as `\u0001`, the longest encoding of a UTF-16 code unit. */
const MAX_BYTES_PER_CHARACTER = 6;

const MAX_CALENDAR_EVENT_ID_LENGTH = 500;

/** An upper bound for the keys, indentation, ids, times and numbers of a record or the header. */
const MAX_STRUCTURE_BYTES = 2_048;

const MAX_RECORD_BYTES =
  (MAX_INTERVIEW_TEXT_LENGTH + MAX_CALENDAR_EVENT_ID_LENGTH) * MAX_BYTES_PER_CHARACTER +
  MAX_STRUCTURE_BYTES;

/** Derived from the field limits, so that every file that the app exports can be imported. */
export const MAX_BACKUP_BYTES = MAX_INTERVIEW_COUNT * MAX_RECORD_BYTES + MAX_STRUCTURE_BYTES;

const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  schemaVersion: z.number().catch(SCHEMA_VERSION),
  interviews: z.array(z.unknown()).catch([]),
});

// A value that is only a label, or that belongs to the exporting phone, never rejects a file.
const backupSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  exportedAt: instantSchema.nullable().catch(null),
  settings: settingsSchema.omit({ calendarId: true, schemaVersion: true }),
  interviews: z.array(
    interviewSchema.omit({ notificationIds: true }).extend({
      calendarEventId: z.string().max(MAX_CALENDAR_EVENT_ID_LENGTH).nullable().catch(null),
    }),
  ),
});

export type Backup = z.infer<typeof backupSchema>;

/** `recordNumber` counts from 1, as a reader of the file does. */
export type BackupError =
  | { code: 'unreadable' | 'too_large' | 'not_json' | 'wrong_format' | 'newer_version' }
  | { code: 'too_many_interviews' }
  | { code: 'invalid_field'; field: string }
  | { code: 'invalid_record'; recordNumber: number; field: string }
  | { code: 'duplicate_id'; recordNumber: number };

type BackupParseResult =
  { status: 'valid'; backup: Backup } | { status: 'invalid'; error: BackupError };

export function serializeBackup(
  interviews: readonly Interview[],
  settings: Settings,
  nowMs: number,
): string {
  const file = {
    format: BACKUP_FORMAT,
    schemaVersion: SCHEMA_VERSION,
    exportedAt: new Date(nowMs).toISOString(),
    settings,
    interviews,
  };
  return JSON.stringify(file, null, 2);
}

function getSchemaError(path: PropertyKey[]): BackupError {
  // A record that is not an object has no field in its path; `id` is the first one that it lacks.
  const [key, recordIndex, field = 'id'] = path;
  return key === 'interviews' && typeof recordIndex === 'number'
    ? { code: 'invalid_record', recordNumber: recordIndex + 1, field: String(field) }
    : { code: 'invalid_field', field: path.slice(0, 2).join('.') };
}

function findDuplicateIndex(interviews: Backup['interviews']): number {
  const earlierIds = new Set<string>();
  for (const [index, { id }] of interviews.entries()) {
    if (earlierIds.has(id)) {
      return index;
    }
    earlierIds.add(id);
  }
  return -1;
}

export function parseBackup(text: string): BackupParseResult {
  let json: unknown;
  try {
    // `trim` also removes a byte order mark.
    json = JSON.parse(text.trim());
  } catch {
    return { status: 'invalid', error: { code: 'not_json' } };
  }

  const header = headerSchema.safeParse(json);
  if (!header.success) {
    return { status: 'invalid', error: { code: 'wrong_format' } };
  }
  if (header.data.schemaVersion > SCHEMA_VERSION) {
    return { status: 'invalid', error: { code: 'newer_version' } };
  }
  if (header.data.interviews.length > MAX_INTERVIEW_COUNT) {
    return { status: 'invalid', error: { code: 'too_many_interviews' } };
  }

  const backup = backupSchema.safeParse(json);
  if (!backup.success) {
    return { status: 'invalid', error: getSchemaError(backup.error.issues[0].path) };
  }
  const duplicateIndex = findDuplicateIndex(backup.data.interviews);
  if (duplicateIndex !== -1) {
    return { status: 'invalid', error: { code: 'duplicate_id', recordNumber: duplicateIndex + 1 } };
  }
  return { status: 'valid', backup: backup.data };
}
