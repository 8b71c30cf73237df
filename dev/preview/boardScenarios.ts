import { FAKE_PAIRED_DEVICES, type FakeBluetoothState } from '../fakes/createFakeBluetoothSerial';
import type { Preview, Scenario } from './Scenario';

const ONE_HOUR_MS = 3_600_000;

function configureBluetooth(state: Partial<FakeBluetoothState>): Scenario {
  return {
    configurePlatform: ({ bluetoothSerial }) => Object.assign(bluetoothSerial.state, state),
  };
}

async function connectBoard({ services, platform }: Preview): Promise<void> {
  await services.board.connectBoard(FAKE_PAIRED_DEVICES.hc05);
  await platform.scheduler.yieldToEventLoop();
}

export const BOARD_SCENARIOS: Record<string, Scenario> = {
  'bluetooth-unsupported': configureBluetooth({ hasAdapter: false }),
  'bluetooth-denied': configureBluetooth({ hasPermission: false }),
  'bluetooth-blocked': configureBluetooth({ hasPermission: false, permissionResult: 'blocked' }),
  'bluetooth-off': configureBluetooth({ isEnabled: false }),
  'nothing-paired': configureBluetooth({ pairedDevices: [] }),
  'board-connecting': {
    ...configureBluetooth({ connectDelayMs: ONE_HOUR_MS }),
    runCommands: connectBoard,
  },
  'board-unreachable': {
    ...configureBluetooth({ isBoardReachable: false }),
    runCommands: connectBoard,
  },
  'board-connected': {
    async runCommands(preview) {
      await connectBoard(preview);
      await preview.services.board.setSpectrumEnabled(true);
      preview.platform.bluetoothSerial.emitData('CMD:VOL+\n');
    },
  },
  'board-dropped': {
    async runCommands(preview) {
      await connectBoard(preview);
      preview.platform.bluetoothSerial.state.isBoardReachable = false;
      preview.platform.bluetoothSerial.dropConnection();
    },
  },
};
