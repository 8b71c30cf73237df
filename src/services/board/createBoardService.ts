import { createStore } from 'zustand/vanilla';

import type { AppLifecycle } from '../../platform/AppLifecycle';
import type { BluetoothSerial, SerialConnection } from '../../platform/BluetoothSerial';
import type { Scheduler } from '../../platform/Scheduler';
import type { PlaybackService } from '../playback/PlaybackService';
import type { SpectrumService } from '../spectrum/SpectrumService';
import type { StorageService } from '../storage/StorageService';
import type { BoardCommand } from './boardProtocol';
import { boardRecordSchema } from './boardRecordSchema';
import type { BoardService, BoardState } from './BoardService';
import { createBluetoothAccess } from './createBluetoothAccess';
import { type BoardSession, createBoardLink } from './createBoardLink';
import { createCommandReceiver } from './createCommandReceiver';
import { type BoardTransmitter, startBoardTransmitter } from './startBoardTransmitter';

interface Dependencies {
  bluetoothSerial: BluetoothSerial;
  scheduler: Scheduler;
  appLifecycle: AppLifecycle;
  storage: StorageService;
  playback: PlaybackService;
  spectrum: SpectrumService;
  volume: { stepVolume(direction: 1 | -1): void };
}

type LastLines = Pick<BoardState, 'lastSentLine' | 'lastReceivedLine'>;

const NO_LINES: LastLines = { lastSentLine: null, lastReceivedLine: null };

const INITIAL_STATE: BoardState = {
  bluetoothStatus: null,
  isPermissionBlocked: false,
  pairedDevices: [],
  device: null,
  connectionState: 'disconnected',
  errorCause: null,
  retryNumber: null,
  isSpectrumEnabled: false,
  ...NO_LINES,
};

export function createBoardService(dependencies: Dependencies): BoardService {
  const { bluetoothSerial, scheduler, appLifecycle, storage, playback, spectrum, volume } =
    dependencies;
  const store = createStore<BoardState>(() => INITIAL_STATE);
  let connectsOnPlayback = false;
  let lastLines = NO_LINES;
  let transmitter: BoardTransmitter | undefined;
  let markRestored: () => void;
  const restoration = new Promise<void>((resolve) => (markRestored = resolve));

  const record = storage.defineRecord({
    name: 'board',
    formatVersion: 1,
    schema: boardRecordSchema,
    getData() {
      const { device, isSpectrumEnabled } = store.getState();
      return { device, connectsOnPlayback, isSpectrumEnabled };
    },
  });

  const commandHandlers: Record<BoardCommand, () => void> = {
    play: () => playback.play(),
    pause: () => playback.pause(),
    next: () => playback.skipToNext(),
    previous: () => playback.skipToPrevious(),
    volumeUp: () => volume.stepVolume(1),
    volumeDown: () => volume.stepVolume(-1),
  };

  /** The lines change every second, so the store receives them in the foreground only. */
  function updateLastLines(changes: Partial<LastLines>): void {
    lastLines = { ...lastLines, ...changes };
    if (appLifecycle.isForeground()) store.setState(lastLines);
  }

  function startSession(connection: SerialConnection, onWriteError: () => void): BoardSession {
    transmitter = startBoardTransmitter({
      connection,
      playback,
      spectrum,
      scheduler,
      onTrackLineSent: (line) => updateLastLines({ lastSentLine: line.trimEnd() }),
      onWriteError,
    });
    transmitter.setSpectrumEnabled(store.getState().isSpectrumEnabled);
    return {
      handleChunk: createCommandReceiver({
        scheduler,
        onCommand: (command) => commandHandlers[command](),
        onLine: (line) => updateLastLines({ lastReceivedLine: line }),
      }),
      stopSession() {
        transmitter?.stopTransmitting();
        transmitter = undefined;
      },
    };
  }

  const link = createBoardLink({
    bluetoothSerial,
    scheduler,
    startSession,
    onStatusChange: (status) => store.setState(status),
  });

  function connectRememberedBoard(): void {
    const { device, connectionState, retryNumber } = store.getState();
    const isLinkIdle =
      connectionState === 'disconnected' || (connectionState === 'error' && retryNumber === null);
    if (device && connectsOnPlayback && isLinkIdle) link.openLink(device.address);
  }

  playback.store.subscribe((state, previous) => {
    if (state.isPlayIntended && !previous.isPlayIntended) connectRememberedBoard();
  });

  appLifecycle.addForegroundListener((isForeground) => {
    if (isForeground) store.setState(lastLines);
  });

  return {
    store,
    ...createBluetoothAccess({ store, bluetoothSerial, appLifecycle }),
    async restoreState() {
      const data = await record.readData();
      if (data) {
        connectsOnPlayback = data.connectsOnPlayback;
        store.setState({ device: data.device, isSpectrumEnabled: data.isSpectrumEnabled });
      }
      markRestored();
      // A media key can start playback before this service has been restored.
      if (playback.store.getState().isPlayIntended) connectRememberedBoard();
    },
    async connectBoard({ address, name }) {
      await restoration;
      if (address !== store.getState().device?.address) updateLastLines(NO_LINES);
      connectsOnPlayback = true;
      store.setState({ device: { address, name } });
      link.openLink(address);
      await record.saveData();
    },
    async disconnectBoard() {
      await restoration;
      connectsOnPlayback = false;
      link.closeLink();
      await record.saveData();
    },
    async setSpectrumEnabled(isEnabled) {
      await restoration;
      store.setState({ isSpectrumEnabled: isEnabled });
      transmitter?.setSpectrumEnabled(isEnabled);
      await record.saveData();
    },
  };
}
