import { FakeExtractionClient } from '../dev/FakeExtractionClient';
import type { AppServices } from '../src/services/AppServices';
import { FakeBackupFileSystem } from './fakes/FakeBackupFileSystem';
import { FakeClipboard } from './fakes/FakeClipboard';
import { FakeDateTimePicker } from './fakes/FakeDateTimePicker';
import { FakeDeviceLocale } from './fakes/FakeDeviceLocale';
import { FakeKeyValueStore } from './fakes/FakeKeyValueStore';
import { FakeLinking } from './fakes/FakeLinking';
import { FakeNetworkMonitor } from './fakes/FakeNetworkMonitor';
import { FakeNotificationScheduler } from './fakes/FakeNotificationScheduler';
import { FakeScreenshotPicker } from './fakes/FakeScreenshotPicker';
import { FakeSystemCalendar } from './fakes/FakeSystemCalendar';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** A new phone in Berlin: English, 24-hour clock, online, with every permission granted. */
export function createFakeServices() {
  return {
    keyValueStore: new FakeKeyValueStore(),
    extractionClient: new FakeExtractionClient(),
    notificationScheduler: new FakeNotificationScheduler(),
    systemCalendar: new FakeSystemCalendar(),
    screenshotPicker: new FakeScreenshotPicker(),
    backupFileSystem: new FakeBackupFileSystem(),
    clipboard: new FakeClipboard(),
    linking: new FakeLinking(),
    networkMonitor: new FakeNetworkMonitor(),
    deviceLocale: new FakeDeviceLocale(),
    DateTimePicker: FakeDateTimePicker,
  } satisfies AppServices;
}
