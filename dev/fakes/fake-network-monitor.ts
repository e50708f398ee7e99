import type { NetworkMonitor } from '../../src/services/device/device-services';
import type { Unsubscribe } from '../../src/services/device/unsubscribe';

type NetworkListener = (isConnected: boolean) => void;

export class FakeNetworkMonitor implements NetworkMonitor {
  isConnected = true;
  private readonly listeners = new Set<NetworkListener>();

  subscribe(listener: NetworkListener): Unsubscribe {
    this.listeners.add(listener);
    listener(this.isConnected);
    return () => {
      this.listeners.delete(listener);
    };
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.listeners.forEach(listener => listener(isConnected));
  }
}
