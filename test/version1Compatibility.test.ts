// The fixtures hold what release 1.0.0 writes. Users keep such data, so never edit them.
import { parseBackup } from '../src/features/backup/backupFile';
import { importBackup } from '../src/features/backup/importBackup';
import { FakeKeyValueStore } from './fakes/FakeKeyValueStore';
import backupFile from './fixtures/backup-v1.json';
import storedEntries from './fixtures/storage-v1.json';
import { createSeededStorage, readStoredInterviews, readStoredSettings } from './seedStorage';

it('opens the storage of version 1 whole', async () => {
  const keyValueStore = new FakeKeyValueStore();
  await keyValueStore.setMany(storedEntries);

  expect(await readStoredInterviews(keyValueStore)).toMatchObject(backupFile.interviews);
  expect(await readStoredSettings(keyValueStore)).toMatchObject(backupFile.settings);
});

it("imports a backup of version 1 whole, apart from the other phone's ids", async () => {
  const { keyValueStore, interviewRepository } = await createSeededStorage({});
  const { backup } = parseBackup(JSON.stringify(backupFile));

  await importBackup(interviewRepository, backup, 'replace');

  expect(await readStoredInterviews(keyValueStore)).toMatchObject(
    backupFile.interviews.map(interview => ({ ...interview, notificationIds: [] })),
  );
  expect(await readStoredSettings(keyValueStore)).toMatchObject({
    ...backupFile.settings,
    calendarId: null,
  });
});
