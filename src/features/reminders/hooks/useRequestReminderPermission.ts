import { useCallback } from 'react';
import { useServices } from '../../../contexts/ServicesContext';
import {
  hasRequestedPermission,
  recordPermissionRequest,
} from '../../../storage/permissionRequestFlag';
import { useRequestReminderSync } from './useRequestReminderSync';

/**
 * The returned function shows the system prompt once per installation. It never rejects, and
 * resolves to whether this call made the request.
 */
export function useRequestReminderPermission(): () => Promise<boolean> {
  const { keyValueStore, notificationScheduler } = useServices();
  const requestSync = useRequestReminderSync();

  return useCallback(async () => {
    try {
      if (await hasRequestedPermission(keyValueStore)) {
        return false;
      }
      await notificationScheduler.requestPermission();
      requestSync();
      await recordPermissionRequest(keyValueStore);
      return true;
    } catch {
      // The next call tries again, and the banner on Upcoming reports the missing permission.
      return false;
    }
  }, [keyValueStore, notificationScheduler, requestSync]);
}
