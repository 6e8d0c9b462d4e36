import { EXTRACTION_SERVER_URL } from '@env';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { createHttpExtractionClient } from '../../api/httpExtractionClient';
import type { AppServices } from '../AppServices';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { IosDateTimePicker } from './IosDateTimePicker';
import { nativeBackupFileSystem } from './nativeBackupFileSystem';
import { nativeClipboard } from './nativeClipboard';
import { nativeDeviceLocale } from './nativeDeviceLocale';
import { nativeLinking } from './nativeLinking';
import { createNativeNetworkMonitor } from './nativeNetworkMonitor';
import { createNativeNotificationScheduler } from './notifications/nativeNotificationScheduler';
import { createNativeScreenshotPicker } from './nativeScreenshotPicker';
import { nativeSystemCalendar } from './nativeSystemCalendar';

/** Changing this name orphans the data of every installed app. */
const DATABASE_NAME = 'nextround';

/** The Android emulator reaches its host at 10.0.2.2; the iOS simulator shares the host's network. */
function getDevelopmentServerUrl(): string {
  return Platform.OS === 'android' ? 'http://10.0.2.2:8787' : 'http://localhost:8787';
}

export function createNativeServices(): AppServices {
  // metro.config.js fails a release build whose EXTRACTION_SERVER_URL is not an https URL.
  const serverUrl = EXTRACTION_SERVER_URL ?? getDevelopmentServerUrl();

  return {
    // The package's default export is its legacy store, whose batch writes are not atomic on iOS.
    keyValueStore: createAsyncStorage(DATABASE_NAME),
    extractionClient: createHttpExtractionClient(serverUrl),
    notificationScheduler: createNativeNotificationScheduler(),
    systemCalendar: nativeSystemCalendar,
    screenshotPicker: createNativeScreenshotPicker(),
    backupFileSystem: nativeBackupFileSystem,
    clipboard: nativeClipboard,
    linking: nativeLinking,
    networkMonitor: createNativeNetworkMonitor(),
    deviceLocale: nativeDeviceLocale,
    DateTimePicker: Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
  };
}
