import { FakeKeyValueStore } from '../../../test/fakes/FakeKeyValueStore';
import { createSeededStorage, readStoredSettings } from '../../../test/seedStorage';

it('follows the phone and reminds 10 min and 1 h ahead on a fresh installation', async () => {
  expect(await readStoredSettings(new FakeKeyValueStore())).toEqual({
    displayTimeZone: 'UTC',
    followsDeviceTimeZone: true,
    defaultReminderOffsetsMin: [10, 60],
    calendarId: null,
    schemaVersion: 1,
  });
});

it('applies both of two concurrent changes', async () => {
  const { keyValueStore, settingsRepository } = await createSeededStorage({});

  await Promise.all([
    settingsRepository.updateSettings({ calendarId: '7' }),
    settingsRepository.updateSettings({ defaultReminderOffsetsMin: [30] }),
  ]);

  expect(await readStoredSettings(keyValueStore)).toMatchObject({
    calendarId: '7',
    defaultReminderOffsetsMin: [30],
  });
});

it('does not overwrite settings that it cannot read', async () => {
  const { keyValueStore, settingsRepository } = await createSeededStorage({
    settings: { calendarId: '7' },
  });
  const expectedEntries = new Map(keyValueStore.entries);
  keyValueStore.failsReads = true;

  await expect(settingsRepository.updateSettings({ calendarId: '8' })).rejects.toThrow('Read');
  expect(keyValueStore.entries).toEqual(expectedEntries);
});
