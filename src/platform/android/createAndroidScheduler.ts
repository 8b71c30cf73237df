import type { CancelTimer, Scheduler } from '../Scheduler';
import { getNativeTrackPlayer } from './nativeTrackPlayer';

/** The native clock stops in deep sleep, so a timer checks the wall clock at this interval. */
const MAX_WAIT_MS = 1000;

export function createAndroidScheduler(): Scheduler {
  const nativePlayer = getNativeTrackPlayer();

  function startTimer(delayMs: number, callback: () => void): CancelTimer {
    const deadlineMs = Date.now() + delayMs;
    let isCancelled = false;

    async function runTimer(): Promise<void> {
      let remainingMs = delayMs;
      // A native wait cannot be cancelled, so a cancelled timer ends after its current wait.
      while (!isCancelled) {
        const waitMs = Math.min(remainingMs, MAX_WAIT_MS);
        await nativePlayer.waitForTimeout(waitMs);
        // Setting the wall clock back must not extend the delay.
        remainingMs = Math.min(remainingMs - waitMs, deadlineMs - Date.now());
        if (remainingMs <= 0) break;
      }
      if (!isCancelled) callback();
    }

    void runTimer();
    return () => {
      isCancelled = true;
    };
  }

  return {
    getTimeMs: () => Date.now(),
    startTimer,
    yieldToEventLoop: () => nativePlayer.waitForTimeout(0),
  };
}
