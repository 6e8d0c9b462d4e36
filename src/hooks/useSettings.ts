import { useCallback } from 'react';
import { useLocalePreferences } from '../contexts/LocaleContext';
import { useAppStore, useStorage } from '../contexts/StorageContext';
import type { Settings } from '../domain/settings';
import type { SettingsUpdate } from '../storage/SettingsRepository';

export function useSettings(): Settings {
  return useAppStore(state => state.settings);
}

/** The returned function is stable. It rejects when the write fails, and then changes nothing. */
export function useUpdateSettings(): (update: SettingsUpdate) => Promise<void> {
  const { settingsRepository } = useStorage();
  return useCallback(update => settingsRepository.updateSettings(update), [settingsRepository]);
}

export function useDisplayTimeZone(): string {
  const { timeZone: deviceTimeZone } = useLocalePreferences();
  return useAppStore(({ settings }) =>
    settings.followsDeviceTimeZone ? deviceTimeZone : settings.displayTimeZone,
  );
}
