import type { Scheduler } from '../../src/platform/Scheduler';

export interface FakeScheduler extends Scheduler {
  /** Runs every timer due within `durationMs` in order, settling promises after each. */
  advanceTime(durationMs: number): Promise<void>;
  /** Moves the wall clock without running timers, as deep sleep does. */
  skipWallClock(durationMs: number): void;
  getTimerCount(): number;
}

interface Timer {
  dueTimeMs: number;
  callback: () => void;
}

// Captured at import, so that the fake keeps working while a test freezes JavaScript timers.
const scheduleTask = globalThis.setImmediate;

function waitForNextTask(): Promise<void> {
  return new Promise((resolve) => scheduleTask(resolve));
}

export function createFakeScheduler(startTimeMs = Date.UTC(2027, 0, 10, 20)): FakeScheduler {
  const timers = new Set<Timer>();
  let timeMs = startTimeMs;
  let pendingYieldCount = 0;

  async function settlePromises(): Promise<void> {
    do await waitForNextTask();
    while (pendingYieldCount > 0);
  }

  function findNextTimer(endTimeMs: number): Timer | undefined {
    let nextTimer: Timer | undefined;
    for (const timer of timers) {
      if (timer.dueTimeMs > endTimeMs) continue;
      if (!nextTimer || timer.dueTimeMs < nextTimer.dueTimeMs) nextTimer = timer;
    }
    return nextTimer;
  }

  return {
    getTimeMs: () => timeMs,
    getTimerCount: () => timers.size,
    skipWallClock(durationMs) {
      timeMs += durationMs;
    },
    startTimer(delayMs, callback) {
      const timer = { dueTimeMs: timeMs + delayMs, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    async yieldToEventLoop() {
      pendingYieldCount += 1;
      await waitForNextTask();
      pendingYieldCount -= 1;
    },
    async advanceTime(durationMs) {
      const endTimeMs = timeMs + durationMs;
      await settlePromises();
      for (let timer = findNextTimer(endTimeMs); timer; timer = findNextTimer(endTimeMs)) {
        timers.delete(timer);
        timeMs = Math.max(timeMs, timer.dueTimeMs);
        timer.callback();
        await settlePromises();
      }
      timeMs = endTimeMs;
    },
  };
}
