import type { AppLifecycle } from '../../platform/AppLifecycle';
import type { Scheduler } from '../../platform/Scheduler';
import type { SpectrumAnalyzer, SpectrumFrame } from '../../platform/SpectrumAnalyzer';
import type { PlaybackService } from '../playback/PlaybackService';
import { computeBandLevels } from './computeBandLevels';
import type { SpectrumConsumer, SpectrumService } from './SpectrumService';

/** After the last delay, the analyzer stays closed until playback or its consumers change. */
const RETRY_DELAYS_MS = [250, 1000, 5000];

interface Dependencies {
  appLifecycle: AppLifecycle;
  playback: Pick<PlaybackService, 'store'>;
  scheduler: Scheduler;
  spectrumAnalyzer: SpectrumAnalyzer;
}

export function createSpectrumService(dependencies: Dependencies): SpectrumService {
  const { appLifecycle, playback, scheduler, spectrumAnalyzer } = dependencies;
  const consumers = new Set<SpectrumConsumer>();
  /** The consumers that receive frames, each with the time of its last frame. */
  const activeConsumers = new Map<SpectrumConsumer, number>();
  let isRunning = false;
  let failureCount = 0;
  let interruptDelay: (() => void) | undefined;

  const isPlaying = (): boolean => playback.store.getState().status === 'playing';

  function notifyIdle(): void {
    for (const consumer of activeConsumers.keys()) consumer.onIdle?.();
  }

  function waitForDelay(delayMs: number): Promise<void> {
    if (activeConsumers.size === 0) return Promise.resolve();
    return new Promise((resolve) => {
      const cancelTimer = scheduler.startTimer(delayMs, resolve);
      interruptDelay = () => {
        cancelTimer();
        resolve();
      };
    });
  }

  function deliverFrame(frame: SpectrumFrame): void {
    const timeMs = scheduler.getTimeMs();
    for (const [consumer, lastFrameTimeMs] of activeConsumers) {
      // The absolute difference also passes after the wall clock is set back.
      if (Math.abs(timeMs - lastFrameTimeMs) < consumer.intervalMs) continue;
      activeConsumers.set(consumer, timeMs);
      consumer.onFrame(computeBandLevels(frame, consumer.bandCount));
    }
  }

  async function runSession(): Promise<void> {
    const session = await spectrumAnalyzer.openSession();
    try {
      while (activeConsumers.size > 0) {
        const intervalMs = Math.min(
          ...[...activeConsumers.keys()].map((consumer) => consumer.intervalMs),
        );
        const frame = isPlaying() ? await session.readFrame(intervalMs) : null;
        if (frame && isPlaying()) {
          failureCount = 0;
          deliverFrame(frame);
        }
        await waitForDelay(intervalMs);
      }
    } finally {
      await session.close();
    }
  }

  async function runAnalyzer(): Promise<void> {
    isRunning = true;
    failureCount = 0;
    while (activeConsumers.size > 0) {
      try {
        await runSession();
      } catch {
        // The output stream fails when, for example, the audio route changes.
        notifyIdle();
        const delayMs = RETRY_DELAYS_MS[failureCount++];
        if (delayMs === undefined) break;
        await waitForDelay(delayMs);
      }
    }
    isRunning = false;
  }

  function updateActiveConsumers(): void {
    // Opening a session is expensive, so a running one outlasts the loading of the next item.
    const isLoading = isRunning && playback.store.getState().status === 'loading';
    const hasAudio = isPlaying() || isLoading;
    if (isLoading) notifyIdle();
    for (const consumer of consumers) {
      const isActive = hasAudio && (consumer.runsInBackground || appLifecycle.isForeground());
      if (isActive && !activeConsumers.has(consumer)) activeConsumers.set(consumer, -Infinity);
      if (!isActive && activeConsumers.delete(consumer)) consumer.onIdle?.();
    }
    if (activeConsumers.size === 0) interruptDelay?.();
    else if (!isRunning) void runAnalyzer();
  }

  appLifecycle.addForegroundListener(updateActiveConsumers);
  playback.store.subscribe((state, previous) => {
    if (state.status !== previous.status) updateActiveConsumers();
  });

  return {
    addConsumer(consumer) {
      consumers.add(consumer);
      updateActiveConsumers();
      return () => {
        consumers.delete(consumer);
        activeConsumers.delete(consumer);
        updateActiveConsumers();
      };
    },
  };
}
