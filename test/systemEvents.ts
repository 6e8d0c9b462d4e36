import { AppState, BackHandler, type AppStateStatus } from 'react-native';

type BackPressListener = Parameters<typeof BackHandler.addEventListener>[1];

const appStateListeners = new Set<(appState: AppStateStatus) => void>();
const backPressListeners = new Set<BackPressListener>();

function addListener<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

/** React Native's Jest preset accepts these listeners but never calls them. */
export function captureSystemListeners(): void {
  AppState.addEventListener = (_type, listener) => addListener(appStateListeners, listener);
  BackHandler.addEventListener = (_type, listener) => addListener(backPressListeners, listener);
}

export function emitAppState(appState: AppStateStatus): void {
  [...appStateListeners].forEach(listener => listener(appState));
}

/** Like Android, calls the newest listener first and stops at the one that handles the press. */
export function emitBackPress(): void {
  const event = { type: 'hardwareBackPress', timeStamp: Date.now() };
  [...backPressListeners].reverse().some(listener => listener(event));
}
