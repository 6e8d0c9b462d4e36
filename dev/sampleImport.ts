import { createDefaultSettings } from '../src/domain/settings';
import { previewImport, type ImportPreview } from '../src/features/backup/importBackup';
import { SAMPLE_TIME_ZONE } from './sampleClock';
import { createSampleInterviews } from './sampleData';

/** A backup that adds two interviews, has a newer copy of one, and lacks three. */
export function createSampleImportPreview(): ImportPreview {
  const interviews = createSampleInterviews('en');
  const exportedAt = '2027-05-10T08:00:00.000Z';

  return previewImport(
    interviews.slice(2).map(interview => ({ ...interview, calendarEventId: '1' })),
    {
      schemaVersion: 1,
      exportedAt,
      settings: createDefaultSettings(SAMPLE_TIME_ZONE),
      interviews: interviews
        .slice(0, -3)
        .map((interview, index) =>
          index === 2 ? { ...interview, updatedAt: exportedAt } : interview,
        ),
    },
  );
}
