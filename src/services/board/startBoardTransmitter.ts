import type { Unsubscribe } from '../../lib/createEmitter';
import type { SerialConnection } from '../../platform/BluetoothSerial';
import type { CancelTimer, Scheduler } from '../../platform/Scheduler';
import type { PlaybackService } from '../playback/PlaybackService';
import type { SpectrumService } from '../spectrum/SpectrumService';
import { formatSpectrumLine, formatTrackLine, SPECTRUM_BAND_COUNT } from './boardProtocol';

const TRACK_LINE_INTERVAL_MS = 1000;
const SPECTRUM_LINE_INTERVAL_MS = 100;

export interface BoardTransmitter {
  setSpectrumEnabled(isEnabled: boolean): void;
  stopTransmitting(): void;
}

interface Dependencies {
  connection: SerialConnection;
  playback: Pick<PlaybackService, 'store' | 'getPositionMs'>;
  spectrum: SpectrumService;
  scheduler: Scheduler;
  onTrackLineSent: (line: string) => void;
  onWriteError: () => void;
}

/** Sends the `T:` and `V:` lines of one connection, with one write in flight. */
export function startBoardTransmitter(dependencies: Dependencies): BoardTransmitter {
  const { connection, playback, spectrum, scheduler, onTrackLineSent, onWriteError } = dependencies;
  let isStopped = false;
  let isWriting = false;
  let isTrackLineDue = false;
  let cancelIntervalTimer: CancelTimer | undefined;
  let removeSpectrumConsumer: Unsubscribe | undefined;

  function formatCurrentTrackLine(): string {
    const { nowPlaying, isPlayIntended } = playback.store.getState();
    return formatTrackLine({
      title: nowPlaying?.title ?? '',
      artist: nowPlaying?.artist,
      isPlaying: isPlayIntended,
      positionMs: playback.getPositionMs(),
      durationMs: nowPlaying?.durationMs ?? 0,
    });
  }

  async function writeLine(line: string, onSent?: (line: string) => void): Promise<void> {
    isWriting = true;
    try {
      await connection.writeText(line);
    } catch {
      if (!isStopped) onWriteError();
      return;
    }
    isWriting = false;
    if (!isStopped) onSent?.(line);
    writeDueTrackLine();
  }

  function writeDueTrackLine(): void {
    if (isStopped || isWriting || !isTrackLineDue) return;
    isTrackLineDue = false;
    void writeLine(formatCurrentTrackLine(), onTrackLineSent);
  }

  function requestTrackLine(): void {
    cancelIntervalTimer?.();
    if (playback.store.getState().isPlayIntended) {
      cancelIntervalTimer = scheduler.startTimer(TRACK_LINE_INTERVAL_MS, requestTrackLine);
    }
    isTrackLineDue = true;
    // Deferred, so that the updates of one playback command produce one consistent line.
    void Promise.resolve().then(writeDueTrackLine);
  }

  function writeSpectrumFrame(bandLevels: number[]): void {
    if (isWriting || isTrackLineDue || !playback.store.getState().isPlayIntended) return;
    void writeLine(formatSpectrumLine(bandLevels));
  }

  function setSpectrumEnabled(isEnabled: boolean): void {
    if (isEnabled) {
      removeSpectrumConsumer ??= spectrum.addConsumer({
        bandCount: SPECTRUM_BAND_COUNT,
        intervalMs: SPECTRUM_LINE_INTERVAL_MS,
        runsInBackground: true,
        onFrame: writeSpectrumFrame,
      });
    } else {
      removeSpectrumConsumer?.();
      removeSpectrumConsumer = undefined;
    }
  }

  const unsubscribePlayback = playback.store.subscribe((state, previous) => {
    const hasChanged =
      state.nowPlaying !== previous.nowPlaying || state.isPlayIntended !== previous.isPlayIntended;
    if (hasChanged) requestTrackLine();
  });
  requestTrackLine();

  return {
    setSpectrumEnabled,
    stopTransmitting() {
      isStopped = true;
      unsubscribePlayback();
      cancelIntervalTimer?.();
      setSpectrumEnabled(false);
    },
  };
}
