import type { NetworkMonitor } from '../../src/services/NetworkMonitor';

export class FakeNetworkMonitor implements NetworkMonitor {
  isOnline = true;

  private listeners = new Set<(isOnline: boolean) => void>();

  subscribeToConnectivity(listener: (isOnline: boolean) => void) {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => {
      this.listeners.delete(listener);
    };
  }

  setIsOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.forEach(listener => listener(isOnline));
  }
}
