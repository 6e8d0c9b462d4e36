import type { KeyValueStore } from '../services/KeyValueStore';

/** Outside the generations, because it describes this phone and no backup may change it. */
const FLAG_KEY = 'hasRequestedNotificationPermission';

export async function hasRequestedPermission(keyValueStore: KeyValueStore): Promise<boolean> {
  return (await keyValueStore.getItem(FLAG_KEY)) !== null;
}

export function recordPermissionRequest(keyValueStore: KeyValueStore): Promise<void> {
  return keyValueStore.setItem(FLAG_KEY, 'true');
}
