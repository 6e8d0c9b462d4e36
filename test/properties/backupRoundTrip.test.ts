import fc from 'fast-check';
import { parseBackup, serializeBackup } from '../../src/features/backup/backupFile';
import { importBackup } from '../../src/features/backup/importBackup';
import { createSeededStorage, readStoredInterviews, readStoredSettings } from '../seedStorage';
import { PROPERTY_SEED, storageArbitrary } from './arbitraries';

function sortById(interviews) {
  return [...interviews].sort((first, second) => first.id.localeCompare(second.id));
}

/** Exports from one phone, passes the file through UTF-8, and imports it on another. */
async function transferBackup(sourceSeed, targetSeed, mode) {
  const source = await createSeededStorage(sourceSeed);
  const text = serializeBackup(
    await readStoredInterviews(source.keyValueStore),
    await readStoredSettings(source.keyValueStore),
    Date.now(),
  );
  const target = await createSeededStorage(targetSeed);
  const { backup } = parseBackup(Buffer.from(text).toString());
  await importBackup(target.interviewRepository, backup, mode);
  return target.keyValueStore;
}

it('restores every record and setting with Replace, whatever the phone held', async () => {
  await fc.assert(
    fc.asyncProperty(storageArbitrary, storageArbitrary, async (source, target) => {
      const keyValueStore = await transferBackup(source, target, 'replace');

      // A link to an event in the importing phone's own calendar survives.
      const expectedInterviews = source.interviews.map(interview => ({
        ...interview,
        calendarEventId:
          target.interviews.find(({ id }) => id === interview.id)?.calendarEventId ??
          interview.calendarEventId,
      }));
      const restoredInterviews = await readStoredInterviews(keyValueStore);
      expect(sortById(restoredInterviews)).toEqual(sortById(expectedInterviews));
      expect(await readStoredSettings(keyValueStore)).toMatchObject(source.settings);
    }),
    { seed: PROPERTY_SEED, numRuns: 200 },
  );
});

it('keeps the newest version of every record of both phones with Merge', async () => {
  await fc.assert(
    fc.asyncProperty(storageArbitrary, storageArbitrary, async (source, target) => {
      const keyValueStore = await transferBackup(source, target, 'merge');

      // A later entry overwrites an earlier one, and the stable sort puts the local record last.
      const oldestFirst = [...source.interviews, ...target.interviews].sort(
        (first, second) => Date.parse(first.updatedAt) - Date.parse(second.updatedAt),
      );
      const indexById = interviews =>
        new Map(
          interviews.map(interview => [interview.id, { ...interview, calendarEventId: null }]),
        );
      expect(indexById(await readStoredInterviews(keyValueStore))).toEqual(indexById(oldestFirst));
    }),
    { seed: PROPERTY_SEED, numRuns: 200 },
  );
});
