import type { Unsubscribe } from '../lib/createEmitter';

export type BluetoothStatus = 'unsupported' | 'permissionRequired' | 'disabled' | 'enabled';

/** `blocked` means that Android no longer shows the prompt, so only the app's settings help. */
export type BluetoothPermissionResult = 'granted' | 'denied' | 'blocked';

export interface PairedDevice {
  address: string;
  name: string;
  /** The major device class bits of the Bluetooth Class of Device; absent when not reported. */
  majorClass?: number;
  isLowEnergyOnly: boolean;
}

export interface SerialListeners {
  /** Receives the input in chunks that need not align with lines. */
  onData(chunk: string): void;
  /** Called at most once, and never after `closeConnection`. */
  onConnectionLost(): void;
}

export interface SerialConnection {
  /** Writes `text` as UTF-8. Blocks a shared native thread, so keep one call in flight. */
  writeText(text: string): Promise<void>;
  /** Never rejects. */
  closeConnection(): Promise<void>;
}

/** Bluetooth Classic with the Serial Port Profile. */
export interface BluetoothSerial {
  /** Never shows a prompt. */
  getStatus(): Promise<BluetoothStatus>;
  /** Called when Bluetooth is switched on or off while the app is in the foreground. */
  addStatusListener(listener: () => void): Unsubscribe;
  requestPermission(): Promise<BluetoothPermissionResult>;
  /** Shows the system prompt and resolves when it closes. Requires the permission. */
  requestEnable(): Promise<void>;
  openBluetoothSettings(): void;
  openAppSettings(): void;
  /** Requires the status `enabled`. */
  getPairedDevices(): Promise<PairedDevice[]>;
  /** Requires the status `enabled`. Cannot be cancelled, and rejects while an attempt is pending. */
  openConnection(address: string, listeners: SerialListeners): Promise<SerialConnection>;
}
