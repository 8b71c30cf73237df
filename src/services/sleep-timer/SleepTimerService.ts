import type { StoreApi } from 'zustand/vanilla';

import type { SleepTimer, SleepTimerMode } from './SleepTimer';

export type SleepTimerPhase = 'inactive' | 'countingDown' | 'awaitingTrackEnd' | 'fadingOut';

export interface SleepTimerState {
  /** null exactly when `phase` is `inactive`. */
  timer: SleepTimer | null;
  mode: SleepTimerMode;
  phase: SleepTimerPhase;
  /** Rounded up to whole seconds. Not updated while the app is in the background. */
  remainingMs: number;
}

/** Each start command replaces the running timer. */
export interface SleepTimerService {
  store: StoreApi<SleepTimerState>;
  restoreState(): Promise<void>;
  /** Rejects unless `minutes` is a whole number within `SLEEP_MINUTES_RANGE`. */
  startForMinutes(minutes: number): Promise<void>;
  /** Opens the system's time dialog. Dismissing it changes nothing. */
  startForPickedTime(): Promise<void>;
  startForTrackEnd(): Promise<void>;
  /** Applies to a timer that is counting down and to later ones. */
  setMode(mode: SleepTimerMode): Promise<void>;
  cancelTimer(): Promise<void>;
}
