import NetInfo from '@react-native-community/netinfo';
import { createNativeNetworkMonitor } from '../nativeNetworkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

it('disables the reachability request', () => {
  createNativeNetworkMonitor();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

it.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: false, isInternetReachable: false }, false],
])('reports the state %j as isOnline %s', (state, expectedIsOnline) => {
  const listener = jest.fn();
  createNativeNetworkMonitor().subscribeToConnectivity(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState(state);

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});

it("returns NetInfo's unsubscriber", () => {
  const unsubscribe = jest.fn();
  NetInfo.addEventListener.mockReturnValue(unsubscribe);

  expect(createNativeNetworkMonitor().subscribeToConnectivity(jest.fn())).toBe(unsubscribe);
});
