import { screen } from '@testing-library/react-native';
import { buildBackupText } from '../buildBackupText';
import { buildInterview } from '../buildInterview';
import { createFakeServices } from '../createFakeServices';
import { renderApp } from '../renderApp';
import { corruptStoredInterview, readStoredInterviews, seedStorage } from '../seedStorage';
import { pressButton } from '../userActions';

const interviews = [
  buildInterview({ company: 'Acme', startUtc: '2027-05-13T08:00:00.000Z' }),
  buildInterview({ company: 'Fernway', startUtc: '2027-05-14T08:00:00.000Z' }),
  buildInterview({ company: '青禾科技', startUtc: '2027-05-15T08:00:00.000Z' }),
].map(interview => ({ ...interview, reminderOffsetsMin: [10] }));

/** Has one new interview and a newer copy of Acme, and lacks the other two. */
const otherPhoneBackup = buildBackupText([
  { ...interviews[0], company: 'Acme Labs', updatedAt: '2027-05-01T00:00:00.000Z' },
  buildInterview({ company: 'Orchard Bank', startUtc: '2027-05-16T08:00:00.000Z' }),
]);

let services;

beforeEach(async () => {
  services = createFakeServices();
  await seedStorage(services.keyValueStore, { interviews });
});

async function openSettings() {
  await renderApp({ services });
  await pressButton('Settings');
}

function pickFile(text) {
  services.backupFileSystem.pickResult = { status: 'selected', text };
  return pressButton('Import backup');
}

async function replaceWithFile(text) {
  await pickFile(text);
  await pressButton('Replace');
  await pressButton('Replace');
}

async function listStoredCompanies() {
  return (await readStoredInterviews(services.keyValueStore)).map(({ company }) => company);
}

it('restores three interviews and their reminders after export, delete all and Replace', async () => {
  const { keyValueStore, notificationScheduler, backupFileSystem } = services;
  await openSettings();
  const expectedInterviews = await readStoredInterviews(keyValueStore);
  await pressButton('Export backup');
  await pressButton('Delete all interviews');
  await pressButton('Delete all');
  expect(notificationScheduler.pendingReminders).toEqual([]);

  await replaceWithFile(backupFileSystem.sharedFiles[0].text);
  await pressButton('Back');

  expect(screen.getAllByText(/^(Acme|Fernway|青禾科技)$/)).toHaveLength(3);
  expect(await readStoredInterviews(keyValueStore)).toEqual(expectedInterviews);
  expect(notificationScheduler.pendingReminders).toMatchObject([
    { fireAtMs: Date.parse('2027-05-13T07:50:00.000Z') },
    { fireAtMs: Date.parse('2027-05-14T07:50:00.000Z') },
    { fireAtMs: Date.parse('2027-05-15T07:50:00.000Z') },
  ]);
});

describe('export', () => {
  it('shares a dated file in the documented format', async () => {
    await openSettings();

    await pressButton('Export backup');

    const [{ fileName, text }] = services.backupFileSystem.sharedFiles;
    expect(fileName).toBe('NextRound-backup-2027-05-12.json');
    expect(JSON.parse(text)).toEqual({
      format: 'interview-backup',
      schemaVersion: 1,
      exportedAt: expect.stringMatching(/^2027-05-12T11:18/),
      settings: {
        displayTimeZone: 'Europe/Berlin',
        followsDeviceTimeZone: true,
        defaultReminderOffsetsMin: [10, 60],
        calendarId: null,
        schemaVersion: 1,
      },
      interviews: await readStoredInterviews(services.keyValueStore),
    });
  });

  it('tells the user before it leaves out an invalid record', async () => {
    await corruptStoredInterview(services.keyValueStore, interviews[0].id);
    await openSettings();

    await pressButton('Export backup');
    await pressButton('Export the rest');

    expect(JSON.parse(services.backupFileSystem.sharedFiles[0].text).interviews).toHaveLength(2);
  });

  it('reports a read error instead of exporting an empty backup', async () => {
    services.keyValueStore.failsReads = true;
    await openSettings();

    await pressButton('Export backup');

    expect(screen.getByText("Couldn't export the backup. Try again.")).toBeOnTheScreen();
    expect(services.backupFileSystem.sharedFiles).toEqual([]);
  });

  it('reports a file that cannot be written', async () => {
    services.backupFileSystem.failsSharing = true;
    await openSettings();

    await pressButton('Export backup');

    expect(screen.getByText("Couldn't export the backup. Try again.")).toBeOnTheScreen();
  });
});

describe('import', () => {
  beforeEach(openSettings);

  it('shows "Not a valid backup" for a random JSON file and changes nothing', async () => {
    const expectedEntries = new Map(services.keyValueStore.entries);

    await pickFile('{"name": "shopping list", "items": ["milk"]}');

    expect(screen.getByText('Not a valid backup')).toBeOnTheScreen();
    expect(services.keyValueStore.entries).toEqual(expectedEntries);
  });

  it('names the record and the field that are invalid', async () => {
    await pickFile(buildBackupText([buildInterview(), buildInterview({ durationMin: 0 })]));

    expect(
      screen.getByText(
        'In interview 2, “durationMin” is missing or not valid. Nothing was changed.',
      ),
    ).toBeOnTheScreen();
  });

  it.each([
    ['too_large', /too large to be a backup/],
    ['unreadable', /couldn't be read as text/],
  ])('names the cause for a file that is %s', async (status, expectedMessage) => {
    services.backupFileSystem.pickResult = { status };

    await pressButton('Import backup');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('returns to Settings when the picker is cancelled', async () => {
    await pressButton('Import backup');

    expect(screen.getByRole('button', { name: 'Import backup' })).toBeEnabled();
  });

  it.each([
    ['Merge', /Adds 1.*Updates 1.*Removes 0/],
    ['Replace', /Adds 1.*Updates 1.*Removes 2/],
  ])('shows what %s would change', async (name, expectedCounts) => {
    await pickFile(otherPhoneBackup);

    expect(screen.getByRole('button', { name })).toHaveTextContent(expectedCounts);
  });

  it('merges by id', async () => {
    await pickFile(otherPhoneBackup);

    await pressButton('Merge');

    expect(await listStoredCompanies()).toEqual([
      'Acme Labs',
      'Fernway',
      '青禾科技',
      'Orchard Bank',
    ]);
  });

  it('changes nothing when Replace is not confirmed', async () => {
    await pickFile(otherPhoneBackup);

    await pressButton('Replace');
    await pressButton('Cancel');

    expect(await listStoredCompanies()).toEqual(['Acme', 'Fernway', '青禾科技']);
  });

  it("shows the file's settings after Replace", async () => {
    await replaceWithFile(otherPhoneBackup);

    expect(screen.getByRole('button', { name: 'Display time zone' })).toHaveTextContent(/Tokyo/);
  });

  it('keeps the old data and says so when a write fails', async () => {
    services.keyValueStore.failsWrites = true;

    await replaceWithFile(otherPhoneBackup);

    expect(screen.getByText("Couldn't import the backup. Nothing was changed.")).toBeOnTheScreen();
    expect(await listStoredCompanies()).toEqual(['Acme', 'Fernway', '青禾科技']);
  });

  it('refuses a Merge that would exceed 5,000 interviews', async () => {
    await pickFile(buildBackupText(Array.from({ length: 4_998 }, () => buildInterview())));

    await pressButton('Merge');

    expect(screen.getByText('Too many interviews')).toBeOnTheScreen();
    expect(await listStoredCompanies()).toEqual(['Acme', 'Fernway', '青禾科技']);
  });

  it('asks for notification permission, since a new phone has had no first save', async () => {
    await replaceWithFile(otherPhoneBackup);

    expect(services.notificationScheduler.permissionRequestCount).toBe(1);
  });
});

it('removes the calendar events of the interviews that Replace deletes', async () => {
  await renderApp({ services });
  await pressButton(/Fernway/);
  await pressButton('Add to calendar');
  await pressButton('Back');
  await pressButton('Settings');
  expect(services.systemCalendar.events).toHaveLength(1);

  await replaceWithFile(otherPhoneBackup);

  expect(services.systemCalendar.events).toEqual([]);
});
