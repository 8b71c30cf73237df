import { createEmitter } from '../../src/lib/createEmitter';
import type { NetworkMonitor, NetworkState } from '../../src/platform/NetworkMonitor';

export interface FakeNetworkMonitor extends NetworkMonitor {
  /** Applies `changes` and notifies the listeners. */
  setState(changes: Partial<NetworkState>): void;
}

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const emitter = createEmitter<NetworkState>();
  let state: NetworkState = { isOnline: true, isCellular: false };
  return {
    getState: async () => state,
    addStateListener: emitter.addListener,
    setState(changes) {
      state = { ...state, ...changes };
      emitter.emitEvent(state);
    },
  };
}
