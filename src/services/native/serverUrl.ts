import { Platform } from 'react-native';

/** Only a debug build can lack `configuredUrl`: metro.config.js fails a release build without it. */
export function resolveServerUrl(configuredUrl: string | undefined): string {
  // The Android emulator reaches its host at 10.0.2.2. The iOS simulator shares the host's network.
  const developmentHost = Platform.OS === 'android' ? '10.0.2.2' : 'localhost';
  return configuredUrl ?? `http://${developmentHost}:8787`;
}
