import type { Unsubscribe } from '../lib/createEmitter';

export interface NetworkState {
  isOnline: boolean;
  isCellular: boolean;
}

export interface NetworkMonitor {
  getState(): Promise<NetworkState>;
  /** Calls `listener` when the network is lost, gained, replaced or reaches the internet again. */
  addStateListener(listener: (state: NetworkState) => void): Unsubscribe;
}
