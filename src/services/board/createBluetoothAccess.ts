import type { StoreApi } from 'zustand/vanilla';

import type { AppLifecycle } from '../../platform/AppLifecycle';
import type { BluetoothSerial } from '../../platform/BluetoothSerial';
import type { BoardService, BoardState } from './BoardService';

type BluetoothAccess = Pick<
  BoardService,
  'refreshDevices' | 'requestPermission' | 'enableBluetooth' | 'openBluetoothSettings'
>;

interface Dependencies {
  store: StoreApi<BoardState>;
  bluetoothSerial: BluetoothSerial;
  appLifecycle: AppLifecycle;
}

/** Maintains the permission, the adapter's status and the paired devices in `store`. */
export function createBluetoothAccess(dependencies: Dependencies): BluetoothAccess {
  const { store, bluetoothSerial, appLifecycle } = dependencies;

  async function refreshDevices(): Promise<void> {
    const bluetoothStatus = await bluetoothSerial.getStatus();
    try {
      const devices = bluetoothStatus === 'enabled' ? await bluetoothSerial.getPairedDevices() : [];
      devices.sort((first, second) => first.name.localeCompare(second.name));
      store.setState({ bluetoothStatus, pairedDevices: devices });
    } catch {
      // getPairedDevices rejects when Bluetooth was switched off between the two calls.
      store.setState({ bluetoothStatus: 'disabled', pairedDevices: [] });
    }
  }

  function refreshLoadedDevices(): void {
    if (store.getState().bluetoothStatus !== null) void refreshDevices();
  }

  bluetoothSerial.addStatusListener(refreshLoadedDevices);
  // Pairing and the permission are changed in the system's settings, outside the app.
  appLifecycle.addForegroundListener((isForeground) => {
    if (isForeground) refreshLoadedDevices();
  });

  return {
    refreshDevices,
    async requestPermission() {
      if (store.getState().isPermissionBlocked) {
        bluetoothSerial.openAppSettings();
        return;
      }
      const result = await bluetoothSerial.requestPermission();
      store.setState({ isPermissionBlocked: result === 'blocked' });
      await refreshDevices();
    },
    async enableBluetooth() {
      await bluetoothSerial.requestEnable();
      await refreshDevices();
    },
    openBluetoothSettings: () => bluetoothSerial.openBluetoothSettings(),
  };
}
