import { createEmitter } from '../../src/lib/createEmitter';
import type {
  AudioMetadata,
  AudioPlayerEvent,
  NativeItem,
  NotificationLabels,
  RemoteCommand,
} from '../../src/platform/AudioPlayer';
import type { Scheduler } from '../../src/platform/Scheduler';
import { createFakeMediaEngine, type UriFault } from './createFakeMediaEngine';
import type { FakeAudioOutput, FakeAudioPlayer } from './FakeAudioPlayer';

export type { FakeAudioOutput, FakeAudioPlayer, FakeNotification } from './FakeAudioPlayer';

const DEFAULT_DURATION_MS = 180_000;
const DUCKED_GAIN = 0.3;

interface Options {
  scheduler: Scheduler;
  /** Returns undefined or 0 for a file of the default length, 3 minutes. */
  getDurationMs?: (uri: string) => number | undefined;
}

/** The native player crashes on an empty `uri` or `artworkUri`. */
function validateItem(item: NativeItem): NativeItem {
  if (item.uri === '' || item.artworkUri === '') {
    throw new Error(`nativeItemId=${item.nativeItemId} has an empty uri or artworkUri`);
  }
  return item;
}

function selectMetadata({ title, artist, album, artworkUri }: AudioMetadata): AudioMetadata {
  return { title, artist, album, artworkUri };
}

export function createFakeAudioPlayer({ scheduler, getDurationMs }: Options): FakeAudioPlayer {
  const events = createEmitter<AudioPlayerEvent>();
  const outputChanges = createEmitter<FakeAudioOutput>();
  const uriFaults = new Map<string, UriFault>();
  let statusEventFault = { delayMs: 0, repeatCount: 1 };
  let labels: NotificationLabels | undefined;
  let heldCommand: RemoteCommand | undefined;
  let gain = 1;
  let audioSessionId = 1;
  let bufferingMs = 0;
  let isFocusRequested = false;
  let isDucked = false;
  let isInitialized = false;
  let isWakeLockHeld = false;
  let pendingFailureCount = 0;

  const engine = createFakeMediaEngine({
    scheduler,
    getDurationMs: (uri) => getDurationMs?.(uri) || DEFAULT_DURATION_MS,
    getFault: (uri) => uriFaults.get(uri),
    getBufferingMs: () => bufferingMs,
    onChange() {
      const { state } = engine.getStatus();
      if (state === 'playing') isFocusRequested = true;
      if (state === 'idle' || state === 'error') isFocusRequested = false;
      outputChanges.emitEvent(getOutput());
      emitStatusEvents();
    },
  });

  function getOutput(): FakeAudioOutput {
    const { state, positionMs } = engine.getStatus();
    return {
      activeUri: engine.getActiveItem()?.uri ?? null,
      isLiveStream: engine.getActiveItem()?.isLiveStream ?? false,
      isPlaying: state === 'playing',
      positionMs,
      gain: isDucked ? gain * DUCKED_GAIN : gain,
    };
  }

  function emitStatusEvents(): void {
    const emitEvent = (): void => events.emitEvent({ type: 'statusChanged' });
    const { delayMs, repeatCount } = statusEventFault;
    for (let repeatIndex = 0; repeatIndex < repeatCount; repeatIndex += 1) {
      if (delayMs > 0) scheduler.startTimer(delayMs * (repeatIndex + 1), emitEvent);
      else void Promise.resolve().then(emitEvent);
    }
  }

  function pressRemoteButton(command: RemoteCommand): void {
    if (isInitialized) events.emitEvent({ type: 'remoteCommand', command });
    else heldCommand = command;
  }

  /** Runs `operation` asynchronously, as a call across the bridge does. */
  async function callNative<Result>(operation: () => Result): Promise<Result> {
    await Promise.resolve();
    if (pendingFailureCount > 0) {
      pendingFailureCount -= 1;
      throw new Error('The native call was rejected by failNextCalls');
    }
    if (!isInitialized) {
      isInitialized = true;
      if (heldCommand) pressRemoteButton(heldCommand);
    }
    return operation();
  }

  return {
    initialize: () => callNative(() => undefined),
    setNotificationLabels: (newLabels) => callNative(() => void (labels = newLabels)),
    setItems: (items) => callNative(() => engine.setItems(items.map(validateItem))),
    appendItem: (item) => callNative(() => engine.appendItem(validateItem(item))),
    removeItem: (index) => callNative(() => engine.removeItem(index)),
    updateMetadata: (metadata) =>
      callNative(() => {
        const item = engine.getActiveItem();
        if (!item) throw new Error('updateMetadata requires an active item');
        engine.replaceActiveItem(validateItem({ ...item, ...selectMetadata(metadata) }));
      }),
    play: () => callNative(() => engine.setPlayWhenReady(true)),
    pause: () => callNative(() => engine.setPlayWhenReady(false)),
    stop: () => callNative(engine.stop),
    seekTo: (positionMs) => callNative(() => engine.seekTo(positionMs)),
    setGain: (newGain) =>
      callNative(() => {
        if (!(newGain >= 0 && newGain <= 1)) throw new RangeError(`gain=${newGain} is not in 0..1`);
        gain = newGain;
        outputChanges.emitEvent(getOutput());
      }),
    getStatus: () => callNative(engine.getStatus),
    acquireWakeLock: () => callNative(() => void (isWakeLockHeld = true)),
    releaseWakeLock: () => callNative(() => void (isWakeLockHeld = false)),
    getAudioSessionId: () => callNative(() => audioSessionId),
    addEventListener: events.addListener,

    getOutput,
    addOutputListener: outputChanges.addListener,
    getNativeItems: engine.getItems,
    getNotification() {
      const item = engine.getActiveItem();
      if (!item) return null;
      return { ...selectMetadata(item), ...labels, isPlaying: engine.getStatus().playWhenReady };
    },
    isWakeLockHeld: () => isWakeLockHeld,
    getListenerCount: events.getListenerCount,

    pressRemoteButton,
    seekRemotely: (positionMs) => events.emitEvent({ type: 'remoteSeek', positionMs }),
    changeFocus(change) {
      if (change === 'permanentLoss') isFocusRequested = false;
      if (change !== 'gain' || isFocusRequested) events.emitEvent({ type: 'focusChanged', change });
    },
    setDucked(value) {
      isDucked = value;
      outputChanges.emitEvent(getOutput());
      events.emitEvent({ type: 'focusChanged', change: 'gain' });
    },
    unplugHeadset() {
      engine.setPlayWhenReady(false);
      events.emitEvent({ type: 'outputDisconnected' });
    },
    emitStreamTitle: (title) => events.emitEvent({ type: 'streamTitle', title }),
    setAudioSessionId: (value) => void (audioSessionId = value),

    setUriFault: (uri, fault) => void (fault ? uriFaults.set(uri, fault) : uriFaults.delete(uri)),
    interruptActiveItem: engine.interruptActiveItem,
    setBufferingMs: (value) => void (bufferingMs = value),
    setStatusEventFault: (fault) => void (statusEventFault = fault),
    failNextCalls: (callCount) => void (pendingFailureCount = callCount),
  };
}
