import { createDefaultSettings, type Settings } from '../domain/settings';
import type { KeyValueStore } from '../services/KeyValueStore';
import { GenerationStore } from './GenerationStore';
import { InterviewRepository, type InterviewSnapshot } from './InterviewRepository';
import { SettingsRepository } from './SettingsRepository';

export interface Repositories {
  interviewRepository: InterviewRepository;
  settingsRepository: SettingsRepository;
}

interface RepositoryOptions {
  deviceTimeZone: string;
  onInterviewsChange?(snapshot: InterviewSnapshot): void;
  onSettingsChange?(settings: Settings): void;
}

/** Both repositories share one write queue. */
export function createRepositories(
  keyValueStore: KeyValueStore,
  { deviceTimeZone, onInterviewsChange = () => {}, onSettingsChange = () => {} }: RepositoryOptions,
): Repositories {
  const store = new GenerationStore(keyValueStore);
  const defaultSettings = createDefaultSettings(deviceTimeZone);
  const settingsRepository = new SettingsRepository(store, defaultSettings, onSettingsChange);
  return {
    interviewRepository: new InterviewRepository(store, settingsRepository, onInterviewsChange),
    settingsRepository,
  };
}
