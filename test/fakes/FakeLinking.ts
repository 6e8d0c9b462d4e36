import type { Linking } from '../../src/services/Linking';

export class FakeLinking implements Linking {
  failsOpening = false;
  openedUrls: string[] = [];
  openedAddresses: string[] = [];
  appSettingsOpenCount = 0;

  async openUrl(url: string) {
    if (this.failsOpening) {
      throw new Error(`No app can open url "${url}"`);
    }
    this.openedUrls.push(url);
  }

  async openMap(address: string) {
    this.openedAddresses.push(address);
  }

  async openAppSettings() {
    this.appSettingsOpenCount += 1;
  }
}
