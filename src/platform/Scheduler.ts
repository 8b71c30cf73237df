export type CancelTimer = () => void;

/** The clock and timers of every service. JavaScript timers stop when the app leaves the screen. */
export interface Scheduler {
  /** Wall-clock time in milliseconds since the Unix epoch. */
  getTimeMs(): number;
  /** Calls `callback` once after `delayMs`, also while the screen is off. */
  startTimer(delayMs: number, callback: () => void): CancelTimer;
  /** Resolves in a later task, so that input and rendering run between slices of long work. */
  yieldToEventLoop(): Promise<void>;
}
