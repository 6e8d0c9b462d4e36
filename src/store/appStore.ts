import { createStore, type StoreApi } from 'zustand';
import type { Settings } from '../domain/settings';
import type { ReminderPermissions } from '../services/NotificationScheduler';

export interface AppState {
  /** The defaults until the stored settings have loaded. */
  settings: Settings;
  /** Null until they have been read. */
  reminderPermissions: ReminderPermissions | null;
  hasReminderSyncFailed: boolean;
  /** Incrementing it runs the reminder sync again. */
  reminderSyncRequestCount: number;
}

export type AppStore = StoreApi<AppState>;

export function createAppStore(defaultSettings: Settings): AppStore {
  return createStore<AppState>(() => ({
    settings: defaultSettings,
    reminderPermissions: null,
    hasReminderSyncFailed: false,
    reminderSyncRequestCount: 0,
  }));
}
