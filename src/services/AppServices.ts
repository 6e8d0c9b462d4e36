import type { ExtractionClient } from '../api/ExtractionClient';
import type { BackupFileSystem } from './BackupFileSystem';
import type { Clipboard } from './Clipboard';
import type { DateTimePicker } from './DateTimePicker';
import type { DeviceLocale } from './DeviceLocale';
import type { KeyValueStore } from './KeyValueStore';
import type { Linking } from './Linking';
import type { NetworkMonitor } from './NetworkMonitor';
import type { NotificationScheduler } from './NotificationScheduler';
import type { ScreenshotPicker } from './ScreenshotPicker';
import type { SystemCalendar } from './SystemCalendar';

/** Every capability outside JavaScript. The entry point builds them and passes them to App. */
export interface AppServices {
  keyValueStore: KeyValueStore;
  extractionClient: ExtractionClient;
  notificationScheduler: NotificationScheduler;
  systemCalendar: SystemCalendar;
  screenshotPicker: ScreenshotPicker;
  backupFileSystem: BackupFileSystem;
  clipboard: Clipboard;
  linking: Linking;
  networkMonitor: NetworkMonitor;
  deviceLocale: DeviceLocale;
  DateTimePicker: DateTimePicker;
}
