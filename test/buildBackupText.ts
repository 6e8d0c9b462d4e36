import type { Interview } from '../src/domain/interview';

/** A backup file with only the documented keys, as a person would write it. */
export function buildBackupText(interviews: readonly Interview[], overrides: object = {}): string {
  const file = {
    format: 'interview-backup',
    schemaVersion: 1,
    exportedAt: '2027-05-10T08:00:00Z',
    settings: {
      displayTimeZone: 'Asia/Tokyo',
      defaultReminderOffsetsMin: [30],
      calendarId: '99',
      schemaVersion: 1,
    },
    interviews,
    ...overrides,
  };
  return JSON.stringify(file, null, 2);
}
