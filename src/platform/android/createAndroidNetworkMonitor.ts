import * as Network from 'expo-network';

import type { NetworkMonitor, NetworkState } from '../NetworkMonitor';

// `isInternetReachable` is not used: it is false wherever Android's connectivity check is blocked.
function convertState({ isConnected, type }: Network.NetworkState): NetworkState {
  return { isOnline: isConnected === true, isCellular: type === Network.NetworkStateType.CELLULAR };
}

export function createAndroidNetworkMonitor(): NetworkMonitor {
  return {
    getState: async () => convertState(await Network.getNetworkStateAsync()),
    addStateListener(listener) {
      let previous: Network.NetworkState | undefined;
      // Android repeats the event for every change of signal strength.
      const subscription = Network.addNetworkStateListener((state) => {
        const isRepeated =
          state.type === previous?.type &&
          state.isInternetReachable === previous?.isInternetReachable;
        previous = state;
        if (!isRepeated) listener(convertState(state));
      });
      return () => subscription.remove();
    },
  };
}
