import type { PairedDevice } from '../../platform/BluetoothSerial';

// The profile has no device class of its own. Boards report one of these major classes or none.
const MISCELLANEOUS_CLASS = 0x0000;
const COMPUTER_CLASS = 0x0100;
const UNCATEGORIZED_CLASS = 0x1f00;

export function isLikelySerialDevice({ majorClass, isLowEnergyOnly }: PairedDevice): boolean {
  if (isLowEnergyOnly) return false;
  return [undefined, MISCELLANEOUS_CLASS, COMPUTER_CLASS, UNCATEGORIZED_CLASS].includes(majorClass);
}
