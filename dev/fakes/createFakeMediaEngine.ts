import type {
  AudioPlayerState,
  AudioPlayerStatus,
  NativeItem,
} from '../../src/platform/AudioPlayer';
import type { CancelTimer, Scheduler } from '../../src/platform/Scheduler';

/** `error` is an undecodable file or a refused stream; `stall` buffers without end. */
export type UriFault = 'error' | 'stall';

export interface FakeMediaEngine {
  getItems(): readonly NativeItem[];
  getActiveItem(): NativeItem | undefined;
  getStatus(): AudioPlayerStatus;
  setItems(items: readonly NativeItem[]): void;
  appendItem(item: NativeItem): void;
  removeItem(index: number): void;
  replaceActiveItem(item: NativeItem): void;
  setPlayWhenReady(playWhenReady: boolean): void;
  seekTo(positionMs: number): void;
  stop(): void;
  /** Applies `fault` to the active item, as a read that fails in mid-play does. */
  interruptActiveItem(fault: UriFault): void;
}

interface Dependencies {
  scheduler: Scheduler;
  getDurationMs: (uri: string) => number;
  getFault: (uri: string) => UriFault | undefined;
  /** How long an item buffers after a load or a seek. A gapless transition does not buffer. */
  getBufferingMs: () => number;
  onChange: () => void;
}

type SourceState = 'idle' | 'buffering' | 'ready' | 'ended' | UriFault;

/** The native queue and clock of the fake player, with ExoPlayer's state transitions. */
export function createFakeMediaEngine(dependencies: Dependencies): FakeMediaEngine {
  const { scheduler, getDurationMs, getFault, getBufferingMs, onChange } = dependencies;
  let items: NativeItem[] = [];
  let activeIndex = 0;
  let sourceState: SourceState = 'idle';
  let playWhenReady = false;
  let anchor = { positionMs: 0, timeMs: 0 };
  let cancelEndTimer: CancelTimer | undefined;
  let cancelBufferingTimer: CancelTimer | undefined;

  const isPlaying = (): boolean => playWhenReady && sourceState === 'ready';

  function getActiveDurationMs(): number {
    const item = items[activeIndex];
    return item && !item.isLiveStream ? getDurationMs(item.uri) : 0;
  }

  function getPositionMs(): number {
    const elapsedMs = isPlaying() ? scheduler.getTimeMs() - anchor.timeMs : 0;
    return Math.min(anchor.positionMs + elapsedMs, getActiveDurationMs() || Infinity);
  }

  function getState(): AudioPlayerState {
    if (sourceState === 'stall') return 'buffering';
    if (sourceState === 'ready') return playWhenReady ? 'playing' : 'paused';
    return sourceState;
  }

  function prepareActiveItem(): void {
    const item = items[activeIndex];
    sourceState = item ? (getFault(item.uri) ?? 'ready') : 'idle';
  }

  function startBuffering(): void {
    if (getBufferingMs() === 0 || (sourceState !== 'ready' && sourceState !== 'buffering')) return;
    sourceState = 'buffering';
    cancelBufferingTimer?.();
    cancelBufferingTimer = scheduler.startTimer(getBufferingMs(), () => {
      if (sourceState === 'buffering') applyChange(() => (sourceState = 'ready'));
    });
  }

  function activateIndex(index: number): void {
    activeIndex = index;
    anchor.positionMs = 0;
    prepareActiveItem();
  }

  function applyChange(change: () => void): void {
    anchor = { positionMs: getPositionMs(), timeMs: scheduler.getTimeMs() };
    change();
    cancelEndTimer?.();
    const durationMs = getActiveDurationMs();
    if (isPlaying() && durationMs > 0) {
      cancelEndTimer = scheduler.startTimer(Math.max(0, durationMs - anchor.positionMs), endItem);
    }
    onChange();
  }

  function endItem(): void {
    applyChange(() => {
      if (activeIndex + 1 < items.length) activateIndex(activeIndex + 1);
      else sourceState = 'ended';
    });
  }

  return {
    getItems: () => items,
    getActiveItem: () => items[activeIndex],
    getStatus: () => ({
      state: getState(),
      playWhenReady,
      activeNativeItemId: items[activeIndex]?.nativeItemId ?? null,
      positionMs: getPositionMs(),
      durationMs: sourceState === 'ready' || sourceState === 'ended' ? getActiveDurationMs() : 0,
    }),
    setItems: (newItems) =>
      applyChange(() => {
        items = [...newItems];
        activateIndex(0);
        startBuffering();
      }),
    appendItem: (item) => applyChange(() => items.push(item)),
    removeItem(index) {
      if (!items[index]) throw new RangeError(`index=${index} exceeds itemCount=${items.length}`);
      applyChange(() => {
        items.splice(index, 1);
        if (index < activeIndex) activeIndex -= 1;
        else if (index === activeIndex && items[index]) activateIndex(index);
        else if (index === activeIndex) {
          activeIndex = 0;
          sourceState = items.length > 0 ? 'ended' : 'idle';
        }
      });
    },
    replaceActiveItem(item) {
      items[activeIndex] = item;
    },
    setPlayWhenReady: (value) =>
      applyChange(() => {
        playWhenReady = value;
        if (!value || (sourceState !== 'idle' && sourceState !== 'error')) return;
        prepareActiveItem();
        startBuffering();
      }),
    seekTo: (positionMs) =>
      applyChange(() => {
        anchor.positionMs = positionMs;
        if (sourceState === 'ended') sourceState = 'ready';
        startBuffering();
      }),
    stop: () =>
      applyChange(() => {
        playWhenReady = false;
        sourceState = 'idle';
      }),
    interruptActiveItem: (fault) =>
      applyChange(() => {
        if (sourceState !== 'idle' && sourceState !== 'ended' && sourceState !== 'error') {
          sourceState = fault;
        }
      }),
  };
}
