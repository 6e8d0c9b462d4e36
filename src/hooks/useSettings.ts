import { useCallback } from 'react';
import { useLocalePreferences } from '../contexts/LocaleContext';
import { useAppStore, useStorage } from '../contexts/StorageContext';
import type { Settings, SettingsChanges } from '../domain/settings';

export function useSettings(): Settings {
  return useAppStore(state => state.settings);
}

/** The returned function is stable. It rejects when the write fails, and then changes nothing. */
export function useUpdateSettings(): (changes: SettingsChanges) => Promise<void> {
  const { settingsRepository } = useStorage();
  return useCallback(changes => settingsRepository.updateSettings(changes), [settingsRepository]);
}

export function useDisplayTimeZone(): string {
  const { timeZone: deviceTimeZone } = useLocalePreferences();
  return useAppStore(({ settings }) =>
    settings.followsDeviceTimeZone ? deviceTimeZone : settings.displayTimeZone,
  );
}
