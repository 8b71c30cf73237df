import type { Scheduler } from '../../src/platform/Scheduler';

export function createBrowserScheduler(): Scheduler {
  return {
    getTimeMs: Date.now,
    startTimer(delayMs, callback) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
    yieldToEventLoop: () => new Promise((resolve) => setTimeout(resolve)),
  };
}
