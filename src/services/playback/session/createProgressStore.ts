import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { createTimer } from '../createTimer';
import type { PlaybackContext } from '../PlaybackDependencies';
import type { PlaybackProgress } from '../PlaybackService';

const TICK_INTERVAL_MS = 500;

/** Ticks only while a track is audible and the app is in the foreground. */
export function createProgressStore(context: PlaybackContext): StoreApi<PlaybackProgress> {
  const { session, scheduler, appLifecycle, library } = context;
  const store = createStore<PlaybackProgress>(() => ({ positionMs: 0, durationMs: 0 }));
  const tickTimer = createTimer(scheduler);

  function publishProgress(): void {
    tickTimer.cancel();
    if (!appLifecycle.isForeground()) return;
    const progress = { positionMs: session.getPositionMs(), durationMs: session.getDurationMs() };
    const { isAudible, stationQueue } = session.getState();
    // Ticks align with the position, so that the shown seconds change at an even pace.
    const delayMs = TICK_INTERVAL_MS - (progress.positionMs % TICK_INTERVAL_MS);
    if (isAudible && !stationQueue) tickTimer.start(delayMs, publishProgress);
    if (!shallow(store.getState(), progress)) store.setState(progress);
  }

  session.addListener(publishProgress);
  library.store.subscribe(publishProgress);
  appLifecycle.addForegroundListener(publishProgress);
  return store;
}
