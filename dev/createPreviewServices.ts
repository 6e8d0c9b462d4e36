import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { showToast } from '../src/components/modals/ToastHost';
import type { AppServices } from '../src/services/AppServices';
import { FakeNetworkMonitor } from '../test/fakes/FakeNetworkMonitor';
import { FakeNotificationScheduler } from '../test/fakes/FakeNotificationScheduler';
import { FakeSystemCalendar } from '../test/fakes/FakeSystemCalendar';
import { browserBackupFileSystem } from './standIns/browserBackupFileSystem';
import { BrowserDateTimePicker } from './standIns/BrowserDateTimePicker';
import { browserDeviceLocale } from './standIns/browserDeviceLocale';
import { browserScreenshotPicker } from './standIns/browserScreenshotPicker';
import { PreviewExtractionClient } from './standIns/PreviewExtractionClient';

export type PreviewServices = ReturnType<typeof createPreviewServices>;

declare global {
  interface Window {
    /** Set by the app's page, for the preview panel and the browser tests. */
    previewServices: PreviewServices;
  }
}

async function openBrowserTab(url: string) {
  window.open(url, '_blank', 'noopener');
}

export function createPreviewServices() {
  return {
    keyValueStore: createAsyncStorage('nextround-preview'),
    extractionClient: new PreviewExtractionClient(),
    notificationScheduler: new FakeNotificationScheduler(),
    systemCalendar: new FakeSystemCalendar(),
    screenshotPicker: browserScreenshotPicker,
    backupFileSystem: browserBackupFileSystem,
    clipboard: {
      readText: () => navigator.clipboard.readText(),
      writeText: text => navigator.clipboard.writeText(text),
    },
    linking: {
      openUrl: openBrowserTab,
      openMap: async address => showToast(`A phone opens its map app at ${address}`),
      openAppSettings: async () => showToast('Change permissions in the preview panel'),
    },
    networkMonitor: new FakeNetworkMonitor(),
    deviceLocale: browserDeviceLocale,
    DateTimePicker: BrowserDateTimePicker,
  } satisfies AppServices;
}
