import { getCurrentItem } from '../queue/editQueue';
import { EMPTY_QUEUE, type Queue, type QueueItem, type RepeatMode } from '../queue/Queue';

/**
 * `closed` also empties the native queue, which removes the notification. Only `interruption`, a
 * transient loss of audio focus, resumes by itself.
 */
export type PauseReason = 'closed' | 'paused' | 'interruption' | 'unreachable';

/** What the user asked for, and how far the native player has followed. */
export interface SessionState {
  musicQueue: Queue;
  /** Takes the place of `musicQueue` while it is not null. */
  stationQueue: Queue | null;
  /** The position in `musicQueue` while `stationQueue` is active. */
  keptPositionMs: number;
  repeatMode: RepeatMode;
  /** null while play is intended. */
  pauseReason: PauseReason | null;
  isPausingAtTrackEnd: boolean;
  /** True from the restore until an item loads or another one is selected. */
  isRestoredSelection: boolean;
  isReconnecting: boolean;

  /** Increments whenever an item starts anew, so that results for an earlier load are discarded. */
  loadId: number;
  loadState: 'pending' | 'loaded' | 'failed';
  /** A seek that the native player has not performed yet. */
  seekRequest: { positionMs: number } | null;
  isAudible: boolean;
  /** As the native player reports it; 0 while unknown. */
  measuredDurationMs: number;
  streamTitle: string | undefined;
}

export const INITIAL_SESSION_STATE: SessionState = {
  musicQueue: EMPTY_QUEUE,
  stationQueue: null,
  keptPositionMs: 0,
  repeatMode: 'off',
  pauseReason: 'closed',
  isPausingAtTrackEnd: false,
  isRestoredSelection: false,
  isReconnecting: false,
  loadId: 0,
  loadState: 'pending',
  seekRequest: null,
  isAudible: false,
  measuredDurationMs: 0,
  streamTitle: undefined,
};

export function selectActiveQueue(state: SessionState): Queue {
  return state.stationQueue ?? state.musicQueue;
}

export function selectCurrentItem(state: SessionState): QueueItem | undefined {
  return getCurrentItem(selectActiveQueue(state));
}

export function selectIsPlayIntended(state: SessionState): boolean {
  return state.pauseReason === null;
}
