import { useQueryClient } from '@tanstack/react-query';
import { createContext, useState, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';
import { createDefaultSettings } from '../domain/settings';
import { createRepositories, type Repositories } from '../storage/createRepositories';
import { createAppStore, type AppState, type AppStore } from '../store/appStore';
import { useLocalePreferences } from './LocaleContext';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

export const INTERVIEWS_QUERY_KEY = ['interviews'];

interface AppStorage extends Repositories {
  appStore: AppStore;
}

const StorageContext = createContext<AppStorage | null>(null);

/** Mirrors each successful write: interviews into the query cache, settings into the store. */
export function StorageProvider({ children }: PropsWithChildren) {
  const { keyValueStore } = useServices();
  const { timeZone: deviceTimeZone } = useLocalePreferences();
  const queryClient = useQueryClient();
  const [storage] = useState<AppStorage>(() => {
    const appStore = createAppStore(createDefaultSettings(deviceTimeZone));
    const repositories = createRepositories(keyValueStore, {
      deviceTimeZone,
      onInterviewsChange: snapshot => queryClient.setQueryData(INTERVIEWS_QUERY_KEY, snapshot),
      onSettingsChange: settings => appStore.setState({ settings }),
    });
    return { ...repositories, appStore };
  });

  return <StorageContext value={storage}>{children}</StorageContext>;
}

export function useStorage(): AppStorage {
  return useRequiredContext(StorageContext, 'StorageProvider');
}

export function useAppStore<Selection>(selector: (state: AppState) => Selection): Selection {
  return useStore(useStorage().appStore, selector);
}
