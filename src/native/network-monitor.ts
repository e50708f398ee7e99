import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../services/device/device-services';

export function createNetworkMonitor(): NetworkMonitor {
  // On iOS the default reachability check polls a Google URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // An unknown state (null) counts as connected, so that requests are tried.
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected ?? true)),
  };
}
