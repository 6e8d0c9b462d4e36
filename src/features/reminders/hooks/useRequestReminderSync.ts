import { useCallback } from 'react';
import { useStorage } from '../../../contexts/StorageContext';

/** The returned function makes `useReminderSync` read the permissions and sync again. */
export function useRequestReminderSync(): () => void {
  const { appStore } = useStorage();
  return useCallback(
    () =>
      appStore.setState(state => ({
        reminderSyncRequestCount: state.reminderSyncRequestCount + 1,
      })),
    [appStore],
  );
}
