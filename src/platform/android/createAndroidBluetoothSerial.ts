import { DeviceEventEmitter, Linking, PermissionsAndroid, Platform } from 'react-native';
import BluetoothClassic, { type BluetoothDevice } from 'react-native-bluetooth-classic';

import type {
  BluetoothPermissionResult,
  BluetoothSerial,
  PairedDevice,
  SerialConnection,
  SerialListeners,
} from '../BluetoothSerial';

const CONNECT_PERMISSION = PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT;
const FIRST_API_LEVEL_WITH_CONNECT_PERMISSION = 31;

const PERMISSION_RESULTS = {
  granted: 'granted',
  denied: 'denied',
  never_ask_again: 'blocked',
} as const;

function needsRuntimePermission(): boolean {
  return Number(Platform.Version) >= FIRST_API_LEVEL_WITH_CONNECT_PERMISSION;
}

async function hasPermission(): Promise<boolean> {
  return !needsRuntimePermission() || PermissionsAndroid.check(CONNECT_PERMISSION);
}

async function requestPermission(): Promise<BluetoothPermissionResult> {
  if (!needsRuntimePermission()) return 'granted';
  return PERMISSION_RESULTS[await PermissionsAndroid.request(CONNECT_PERMISSION)];
}

function toPairedDevice(device: BluetoothDevice): PairedDevice {
  // The library declares a string, but NativeDevice.java sends this map.
  const deviceClass = device.deviceClass as { majorClass: number } | undefined;
  return {
    address: device.address,
    name: device.name,
    majorClass: deviceClass?.majorClass,
    isLowEnergyOnly: device.type === 'LOW_ENERGY',
  };
}

async function openConnection(
  address: string,
  listeners: SerialListeners,
): Promise<SerialConnection> {
  // With a delimiter, the native buffer grows without limit until the delimiter arrives.
  await BluetoothClassic.connectToDevice(address, { delimiter: '', charset: 'utf-8' });

  const subscriptions = [
    BluetoothClassic.onDeviceRead(address, (event) => listeners.onData(event.data)),
    // onDeviceDisconnected depends on a receiver that is unregistered in the background.
    DeviceEventEmitter.addListener(`DEVICE_DISCONNECTED@${address}`, () => {
      removeSubscriptions();
      listeners.onConnectionLost();
    }),
  ];

  function removeSubscriptions(): void {
    for (const subscription of subscriptions.splice(0)) subscription.remove();
  }

  return {
    async writeText(text) {
      await BluetoothClassic.writeToDevice(address, text, 'utf-8');
    },
    async closeConnection() {
      removeSubscriptions();
      // Rejects only when the link has already dropped or Bluetooth is off.
      await BluetoothClassic.disconnectFromDevice(address).catch(() => false);
    },
  };
}

export function createAndroidBluetoothSerial(): BluetoothSerial {
  return {
    async getStatus() {
      if (!(await BluetoothClassic.isBluetoothAvailable())) return 'unsupported';
      if (!(await hasPermission())) return 'permissionRequired';
      return (await BluetoothClassic.isBluetoothEnabled()) ? 'enabled' : 'disabled';
    },
    addStatusListener(listener) {
      const subscription = BluetoothClassic.onStateChanged(() => listener());
      return () => subscription.remove();
    },
    requestPermission,
    async requestEnable() {
      // Rejects when the user declines, which getStatus reports as well.
      await BluetoothClassic.requestBluetoothEnabled().catch(() => false);
    },
    openBluetoothSettings: () => BluetoothClassic.openBluetoothSettings(),
    openAppSettings: () => void Linking.openSettings(),
    getPairedDevices: async () => (await BluetoothClassic.getBondedDevices()).map(toPairedDevice),
    openConnection,
  };
}
