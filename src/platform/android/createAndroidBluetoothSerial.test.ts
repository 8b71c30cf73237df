import { DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } from 'react-native';

import { createFakeNativeBluetooth, NATIVE_BOARD } from './testing/createFakeNativeBluetooth';

const nativeModule = createFakeNativeBluetooth();
// The library reads its native module on import.
NativeModules.RNBluetoothClassic = nativeModule;
const { createAndroidBluetoothSerial } = jest.requireActual('./createAndroidBluetoothSerial');

const { address } = NATIVE_BOARD;
const bluetoothSerial = createAndroidBluetoothSerial();
const getApiLevel = jest.spyOn(Platform, 'Version', 'get');
const checkPermission = jest.spyOn(PermissionsAndroid, 'check');
const requestPermission = jest.spyOn(PermissionsAndroid, 'request');

async function openConnection() {
  const listeners = { onData: jest.fn(), onConnectionLost: jest.fn() };
  return { ...listeners, connection: await bluetoothSerial.openConnection(address, listeners) };
}

beforeEach(() => {
  jest.clearAllMocks();
  DeviceEventEmitter.removeAllListeners();
  getApiLevel.mockReturnValue(34);
  checkPermission.mockResolvedValue(true);
});

describe('getStatus', () => {
  test('returns enabled with an adapter that is on and permitted', async () => {
    expect(await bluetoothSerial.getStatus()).toBe('enabled');
  });

  test.each([
    ['unsupported', nativeModule.isBluetoothAvailable],
    ['permissionRequired', checkPermission],
    ['disabled', nativeModule.isBluetoothEnabled],
  ])('returns %s when the corresponding check fails', async (expectedStatus, nativeCheck) => {
    nativeCheck.mockResolvedValueOnce(false);

    expect(await bluetoothSerial.getStatus()).toBe(expectedStatus);
  });

  test('needs no runtime permission on API 30', async () => {
    getApiLevel.mockReturnValue(30);
    checkPermission.mockResolvedValue(false);

    expect(await bluetoothSerial.getStatus()).toBe('enabled');
  });
});

test('requestPermission asks for BLUETOOTH_CONNECT and maps never_ask_again to blocked', async () => {
  requestPermission.mockResolvedValueOnce('never_ask_again');

  expect(await bluetoothSerial.requestPermission()).toBe('blocked');
  expect(requestPermission.mock.calls).toEqual([['android.permission.BLUETOOTH_CONNECT']]);
});

test('requestEnable resolves when the user declines', async () => {
  nativeModule.requestBluetoothEnabled.mockRejectedValueOnce(new Error('User did not enable'));

  await expect(bluetoothSerial.requestEnable()).resolves.toBeUndefined();
});

test('a status listener is called when Bluetooth is switched off and on', () => {
  const listener = jest.fn();
  bluetoothSerial.addStatusListener(listener);

  DeviceEventEmitter.emit('BLUETOOTH_DISABLED', { enabled: false });
  DeviceEventEmitter.emit('BLUETOOTH_ENABLED', { enabled: true });

  expect(listener).toHaveBeenCalledTimes(2);
});

test('getPairedDevices maps the class and the type of each bonded device', async () => {
  const watch = { name: 'Watch', address: 'F4:12:FA:07:5D:99', type: 'LOW_ENERGY' };
  nativeModule.getBondedDevices.mockResolvedValueOnce([NATIVE_BOARD, watch]);

  expect(await bluetoothSerial.getPairedDevices()).toEqual([
    { address, name: 'HC-05', majorClass: 0x1f00, isLowEnergyOnly: false },
    { address: watch.address, name: 'Watch', isLowEnergyOnly: true },
  ]);
});

describe('a connection', () => {
  test('opens as UTF-8 without a delimiter', async () => {
    await openConnection();

    expect(nativeModule.connectToDevice).toHaveBeenCalledWith(address, {
      delimiter: '',
      charset: 'utf-8',
    });
  });

  test('subscribes natively and delivers each read', async () => {
    const { onData } = await openConnection();

    DeviceEventEmitter.emit(`DEVICE_READ@${address}`, { data: 'CMD:NE' });

    expect(nativeModule.addListener).toHaveBeenCalledWith(`DEVICE_READ@${address}`);
    expect(onData.mock.calls).toEqual([['CMD:NE']]);
  });

  test('writes text as Base64 of UTF-8', async () => {
    const { connection } = await openConnection();

    await connection.writeText('T:Щедрик\n');

    const expectedBase64 = Buffer.from('T:Щедрик\n').toString('base64');
    expect(nativeModule.writeToDevice).toHaveBeenCalledWith(address, expectedBase64);
  });

  test("reports the read thread's disconnection event once", async () => {
    const { onConnectionLost } = await openConnection();

    DeviceEventEmitter.emit(`DEVICE_DISCONNECTED@${address}`, {});
    DeviceEventEmitter.emit(`DEVICE_DISCONNECTED@${address}`, {});

    expect(onConnectionLost).toHaveBeenCalledTimes(1);
  });

  test('reports no disconnection after closeConnection', async () => {
    const { connection, onConnectionLost } = await openConnection();

    await connection.closeConnection();
    DeviceEventEmitter.emit(`DEVICE_DISCONNECTED@${address}`, {});

    expect(nativeModule.disconnectFromDevice).toHaveBeenCalledWith(address);
    expect(onConnectionLost).not.toHaveBeenCalled();
  });

  test('closes without an error after the link has dropped', async () => {
    const { connection } = await openConnection();
    nativeModule.disconnectFromDevice.mockRejectedValueOnce(new Error('NOT_CURRENTLY_CONNECTED'));

    await expect(connection.closeConnection()).resolves.toBeUndefined();
  });
});
