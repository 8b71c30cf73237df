export const NATIVE_BOARD = {
  name: 'HC-05',
  address: '98:D3:31:F5:2A:10',
  type: 'CLASSIC',
  deviceClass: { deviceClass: 0x1f00, majorClass: 0x1f00 },
};

/** The methods of RNBluetoothClassicModule.java that the adapter reaches. */
export function createFakeNativeBluetooth() {
  return {
    isBluetoothAvailable: jest.fn(async () => true),
    isBluetoothEnabled: jest.fn(async () => true),
    requestBluetoothEnabled: jest.fn(async () => true),
    openBluetoothSettings: jest.fn(),
    getBondedDevices: jest.fn(async () => [NATIVE_BOARD]),
    connectToDevice: jest.fn(async () => NATIVE_BOARD),
    disconnectFromDevice: jest.fn(async () => true),
    writeToDevice: jest.fn(async () => true),
    addListener: jest.fn(),
    removeListener: jest.fn(),
  };
}
