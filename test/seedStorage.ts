import type { Interview } from '../src/domain/interview';
import type { Settings, SettingsChanges } from '../src/domain/settings';
import type { KeyValueStore } from '../src/services/KeyValueStore';
import { createRepositories } from '../src/storage/createRepositories';
import { FakeKeyValueStore } from './fakes/FakeKeyValueStore';

interface StorageSeed {
  interviews?: readonly Interview[];
  /** A `displayTimeZone` turns `followsDeviceTimeZone` off unless that is given too. */
  settings?: SettingsChanges;
}

/** New repositories, as a launch creates them. */
export function openRepositories(keyValueStore: KeyValueStore) {
  return createRepositories(keyValueStore, { deviceTimeZone: 'UTC' });
}

/** Replaces the stored interviews. Await it before App mounts, since App reads storage once. */
export function seedStorage(
  keyValueStore: KeyValueStore,
  { interviews = [], settings = {} }: StorageSeed,
): Promise<void> {
  const { interviewRepository } = openRepositories(keyValueStore);
  return interviewRepository.replaceAllInterviews(() => interviews, {
    keepsInvalidRecords: false,
    settingsChanges: { followsDeviceTimeZone: settings.displayTimeZone === undefined, ...settings },
  });
}

/** For tests below the UI: a seeded store, and repositories that have not read it yet. */
export async function createSeededStorage(seed: StorageSeed) {
  const keyValueStore = new FakeKeyValueStore();
  await seedStorage(keyValueStore, seed);
  return { keyValueStore, ...openRepositories(keyValueStore) };
}

/** What a relaunch would load, sorted by start. */
export async function readStoredInterviews(
  keyValueStore: KeyValueStore,
): Promise<readonly Interview[]> {
  const { interviewRepository } = openRepositories(keyValueStore);
  return (await interviewRepository.loadSnapshot()).interviews;
}

export function readStoredSettings(keyValueStore: KeyValueStore): Promise<Settings> {
  return openRepositories(keyValueStore).settingsRepository.loadSettings();
}

/** Overwrites a stored interview with a value that fails validation. */
export async function corruptStoredInterview(
  keyValueStore: KeyValueStore,
  id: string,
): Promise<void> {
  const [key] = (await keyValueStore.getAllKeys()).filter(storedKey => storedKey.endsWith(id));
  await keyValueStore.setItem(key, '{"company":');
}
