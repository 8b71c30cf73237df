import type { StoreApi } from 'zustand/vanilla';

import type { BluetoothStatus, PairedDevice } from '../../platform/BluetoothSerial';

export type BoardConnectionState = 'disconnected' | 'connecting' | 'connected' | 'error';

export type BoardErrorCause =
  'unreachable' | 'connectionLost' | 'notPaired' | Exclude<BluetoothStatus, 'enabled'>;

export interface BoardDevice {
  address: string;
  name: string;
}

export interface BoardState {
  /** null until the first `refreshDevices` finishes. */
  bluetoothStatus: BluetoothStatus | null;
  isPermissionBlocked: boolean;
  /** Sorted by name. */
  pairedDevices: PairedDevice[];
  /** The board that was last selected, connected or not. */
  device: BoardDevice | null;
  connectionState: BoardConnectionState;
  /** Set in the `error` state only. */
  errorCause: BoardErrorCause | null;
  /** The 1-based number of the retry that is scheduled or running, otherwise null. */
  retryNumber: number | null;
  isSpectrumEnabled: boolean;
  /** The last line in each direction without its terminator, `V:` lines excluded. */
  lastSentLine: string | null;
  lastReceivedLine: string | null;
}

export interface BoardService {
  store: StoreApi<BoardState>;
  restoreState(): Promise<void>;
  /** Reads the Bluetooth status and the paired devices. Never shows a prompt. */
  refreshDevices(): Promise<void>;
  /** Shows the permission prompt, or the app's settings once Android blocks the prompt. */
  requestPermission(): Promise<void>;
  enableBluetooth(): Promise<void>;
  openBluetoothSettings(): void;
  /** Replaces any current connection, and connects to `device` again whenever playback starts. */
  connectBoard(device: BoardDevice): Promise<void>;
  /** Also cancels the retries and the connection at the start of playback. */
  disconnectBoard(): Promise<void>;
  setSpectrumEnabled(isEnabled: boolean): Promise<void>;
}
