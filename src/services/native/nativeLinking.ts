import { Platform, Linking as SystemLinking } from 'react-native';
import type { Linking } from '../Linking';

export const nativeLinking: Linking = {
  // canOpenURL is false for apps that the manifest does not list, so only openURL's result counts.
  async openUrl(url) {
    await SystemLinking.openURL(url);
  },

  async openMap(address) {
    const mapUrl = Platform.OS === 'android' ? 'geo:0,0' : 'https://maps.apple.com/';
    await SystemLinking.openURL(`${mapUrl}?q=${encodeURIComponent(address)}`);
  },

  openAppSettings() {
    return SystemLinking.openSettings();
  },
};
