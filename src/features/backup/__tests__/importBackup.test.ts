import { buildBackupText } from '../../../../test/buildBackupText';
import { buildInterview } from '../../../../test/buildInterview';
import {
  corruptStoredInterview,
  createSeededStorage,
  openRepositories,
  readStoredInterviews,
  readStoredSettings,
} from '../../../../test/seedStorage';
import { parseBackup } from '../backupFile';
import { importBackup } from '../importBackup';

const localInterview = buildInterview({
  company: 'Local',
  calendarEventId: '5',
  updatedAt: '2027-05-01T12:00:00.000Z',
});

let keyValueStore;
let interviewRepository;

beforeEach(async () => {
  ({ keyValueStore, interviewRepository } = await createSeededStorage({
    interviews: [localInterview],
    settings: { displayTimeZone: 'Europe/Paris', calendarId: '7' },
  }));
});

function importInterviews(interviews, mode) {
  return importBackup(interviewRepository, parseBackup(buildBackupText(interviews)).backup, mode);
}

function loadStoredSnapshot() {
  return openRepositories(keyValueStore).interviewRepository.loadSnapshot();
}

it.each([
  ['merge', 'newer', '2027-05-01T12:00:00.001Z', 'Imported'],
  ['merge', 'equally old', '2027-05-01T12:00:00Z', 'Local'],
  ['merge', 'older, with an offset', '2027-05-01T19:00:00+08:00', 'Local'],
  ['replace', 'older', '2027-04-01T12:00:00.000Z', 'Imported'],
])('in mode %s, when the file is %s (%s), keeps %s', async (mode, _age, updatedAt, company) => {
  await importInterviews([{ ...localInterview, company: 'Imported', updatedAt }], mode);

  expect(await readStoredInterviews(keyValueStore)).toMatchObject([{ company }]);
});

it('keeps the local settings in a merge', async () => {
  await importInterviews([], 'merge');

  expect(await readStoredSettings(keyValueStore)).toMatchObject({
    displayTimeZone: 'Europe/Paris',
    defaultReminderOffsetsMin: [10, 60],
  });
});

it("restores the settings in a replace, apart from this phone's calendar", async () => {
  await importInterviews([], 'replace');

  expect(await readStoredSettings(keyValueStore)).toEqual({
    displayTimeZone: 'Asia/Tokyo',
    followsDeviceTimeZone: false,
    defaultReminderOffsetsMin: [30],
    calendarId: '7',
    schemaVersion: 1,
  });
});

it('keeps the link to a calendar event that was added after the export', async () => {
  await importInterviews([{ ...localInterview, notes: 'Old', calendarEventId: null }], 'replace');

  expect(await readStoredInterviews(keyValueStore)).toMatchObject([
    { notes: 'Old', calendarEventId: '5' },
  ]);
});

it('keeps an invalid stored record in a merge', async () => {
  await corruptStoredInterview(keyValueStore, localInterview.id);

  await importInterviews([], 'merge');

  expect(await loadStoredSnapshot()).toMatchObject({ invalidRecordCount: 1 });
});

it("repairs an invalid stored record with the file's copy", async () => {
  await corruptStoredInterview(keyValueStore, localInterview.id);

  await importInterviews([localInterview], 'merge');

  expect(await loadStoredSnapshot()).toMatchObject({
    interviews: [localInterview],
    invalidRecordCount: 0,
  });
});
