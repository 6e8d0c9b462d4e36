import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../NetworkMonitor';

export function createNativeNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a Google server on iOS, which discloses the user's IP address.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribeToConnectivity(listener) {
      // isConnected is null while the state is unknown, which must not block a request.
      return NetInfo.addEventListener(state => listener(state.isConnected !== false));
    },
  };
}
