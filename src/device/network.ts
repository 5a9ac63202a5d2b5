import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '@shared/device/deviceServices';
import { lifecycle } from './lifecycle';

export function createNetworkMonitor(): NetworkMonitor {
  // The reachability check polls a Google server. It must be off before the first subscription.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  // iOS does not report a network change that happened while the app was suspended.
  lifecycle.onForegroundChange(isForeground => {
    if (isForeground) void NetInfo.refresh();
  });

  return {
    onConnectivityChange(listener) {
      let wasConnected: boolean | undefined;
      return NetInfo.addEventListener(state => {
        // An unknown state counts as connected, so that it never blocks a connection attempt.
        const isConnected = state.isConnected ?? true;
        if (isConnected === wasConnected) return;
        wasConnected = isConnected;
        listener(isConnected);
      });
    },
  };
}
