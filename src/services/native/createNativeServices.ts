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
import { createNativeScreenshotPicker } from './nativeScreenshotPicker';
import { nativeSystemCalendar } from './nativeSystemCalendar';
import { createNativeNotificationScheduler } from './notifications/nativeNotificationScheduler';
import { resolveServerUrl } from './serverUrl';

/** Changing this name orphans the data of every installed app. */
const DATABASE_NAME = 'nextround';

export function createNativeServices(): AppServices {
  return {
    // The package's default export is its legacy store, whose batch writes are not atomic on iOS.
    keyValueStore: createAsyncStorage(DATABASE_NAME),
    extractionClient: createHttpExtractionClient(resolveServerUrl(EXTRACTION_SERVER_URL)),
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
