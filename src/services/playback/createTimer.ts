import type { CancelTimer, Scheduler } from '../../platform/Scheduler';

/** Holds at most one pending callback. */
export interface Timer {
  /** Replaces the pending callback. */
  start(delayMs: number, callback: () => void): void;
  cancel(): void;
  isRunning(): boolean;
}

export function createTimer(scheduler: Scheduler): Timer {
  let cancelTimer: CancelTimer | undefined;

  function cancel(): void {
    cancelTimer?.();
    cancelTimer = undefined;
  }

  return {
    cancel,
    isRunning: () => cancelTimer !== undefined,
    start(delayMs, callback) {
      cancel();
      cancelTimer = scheduler.startTimer(delayMs, () => {
        cancelTimer = undefined;
        callback();
      });
    },
  };
}
