import { createEmitter } from '../../src/lib/createEmitter';
import type {
  BluetoothPermissionResult,
  BluetoothSerial,
  BluetoothStatus,
  PairedDevice,
  SerialListeners,
} from '../../src/platform/BluetoothSerial';
import type { Scheduler } from '../../src/platform/Scheduler';

export const FAKE_PAIRED_DEVICES = {
  hc05: { address: '98:D3:31:F5:2A:10', name: 'HC-05', majorClass: 0x1f00, isLowEnergyOnly: false },
  esp32: { address: '24:6F:28:9C:41:7E', name: 'ESP32 desk display', isLowEnergyOnly: false },
  headphones: {
    address: '00:1B:66:80:13:C2',
    name: 'Studio headphones',
    majorClass: 0x0400,
    isLowEnergyOnly: false,
  },
  watch: { address: 'F4:12:FA:07:5D:99', name: 'Running watch', isLowEnergyOnly: true },
} satisfies Record<string, PairedDevice>;

export interface FakeBluetoothState {
  hasAdapter: boolean;
  hasPermission: boolean;
  isEnabled: boolean;
  /** The user's answer to the permission prompt. */
  permissionResult: BluetoothPermissionResult;
  pairedDevices: PairedDevice[];
  isBoardReachable: boolean;
  shouldFailWrites: boolean;
  connectDelayMs: number;
  writeDelayMs: number;
}

export interface FakeBluetoothSerial extends BluetoothSerial {
  /** Mutable: assign a field to change the simulated phone or board. */
  state: FakeBluetoothState;
  /** The lines that reached the board, with their terminators. */
  writtenLines: string[];
  connectAttempts: { address: string; timeMs: number }[];
  openedDialogs: ('permission' | 'enable' | 'bluetoothSettings' | 'appSettings')[];
  getConnectedAddress(): string | null;
  /** Delivers `chunk` from the board. Throws without a connection. */
  emitData(chunk: string): void;
  dropConnection(): void;
  setEnabled(isEnabled: boolean): void;
}

export function createFakeBluetoothSerial(scheduler: Scheduler): FakeBluetoothSerial {
  const statusEmitter = createEmitter();
  const state: FakeBluetoothState = {
    hasAdapter: true,
    hasPermission: true,
    isEnabled: true,
    permissionResult: 'granted',
    pairedDevices: Object.values(FAKE_PAIRED_DEVICES),
    isBoardReachable: true,
    shouldFailWrites: false,
    connectDelayMs: 0,
    writeDelayMs: 0,
  };
  let socket: { address: string; listeners: SerialListeners; isWriting: boolean } | null = null;
  let isConnecting = false;

  function getStatus(): BluetoothStatus {
    if (!state.hasAdapter) return 'unsupported';
    if (!state.hasPermission) return 'permissionRequired';
    return state.isEnabled ? 'enabled' : 'disabled';
  }

  function assertEnabled(): void {
    if (getStatus() !== 'enabled') throw new Error(`Expected status=enabled, got ${getStatus()}`);
  }

  async function waitForDelay(delayMs: number): Promise<void> {
    if (delayMs > 0) await new Promise<void>((resolve) => scheduler.startTimer(delayMs, resolve));
  }

  const fake: FakeBluetoothSerial = {
    state,
    writtenLines: [],
    connectAttempts: [],
    openedDialogs: [],
    getStatus: async () => getStatus(),
    addStatusListener: statusEmitter.addListener,
    async requestPermission() {
      fake.openedDialogs.push('permission');
      state.hasPermission = state.permissionResult === 'granted';
      return state.permissionResult;
    },
    async requestEnable() {
      if (!state.hasPermission) throw new Error('requestEnable requires BLUETOOTH_CONNECT');
      fake.openedDialogs.push('enable');
      fake.setEnabled(true);
    },
    openBluetoothSettings: () => void fake.openedDialogs.push('bluetoothSettings'),
    openAppSettings: () => void fake.openedDialogs.push('appSettings'),
    async getPairedDevices() {
      assertEnabled();
      return [...state.pairedDevices];
    },
    async openConnection(address, listeners) {
      assertEnabled();
      if (isConnecting || socket) throw new Error(`Overlapping connection to address=${address}`);
      fake.connectAttempts.push({ address, timeMs: scheduler.getTimeMs() });
      isConnecting = true;
      await waitForDelay(state.connectDelayMs);
      isConnecting = false;
      if (!state.isBoardReachable) throw new Error(`No response from address=${address}`);
      const openedSocket = { address, listeners, isWriting: false };
      socket = openedSocket;
      return {
        async writeText(text) {
          if (openedSocket.isWriting) throw new Error(`Overlapping write to address=${address}`);
          openedSocket.isWriting = true;
          await waitForDelay(state.writeDelayMs);
          openedSocket.isWriting = false;
          if (socket !== openedSocket || state.shouldFailWrites) {
            throw new Error(`Write to address=${address} failed`);
          }
          fake.writtenLines.push(text);
        },
        async closeConnection() {
          if (socket === openedSocket) socket = null;
        },
      };
    },
    getConnectedAddress: () => socket?.address ?? null,
    emitData(chunk) {
      if (!socket) throw new Error('emitData requires an open connection');
      socket.listeners.onData(chunk);
    },
    dropConnection() {
      const listeners = socket?.listeners;
      socket = null;
      listeners?.onConnectionLost();
    },
    setEnabled(isEnabled) {
      state.isEnabled = isEnabled;
      if (!isEnabled) fake.dropConnection();
      statusEmitter.emitEvent();
    },
  };
  return fake;
}
