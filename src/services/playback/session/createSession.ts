import { clampNumber } from '../../../lib/clampNumber';
import { createEmitter, type Unsubscribe } from '../../../lib/createEmitter';
import type { Scheduler } from '../../../platform/Scheduler';
import type { LibraryService } from '../../library/LibraryService';
import type { Queue } from '../queue/Queue';
import {
  INITIAL_SESSION_STATE,
  type PauseReason,
  selectActiveQueue,
  selectCurrentItem,
  type SessionState,
} from './SessionState';

type Changes = Partial<SessionState>;

/** The private state of the playback service. Commands write it, and the other parts follow it. */
export interface Session {
  getState(): SessionState;
  /** Calls no listener when nothing differs. */
  updateState(changes: Changes): void;
  addListener(listener: () => void): Unsubscribe;
  /** Applies `changes` and starts the resulting current item anew at `positionMs`. */
  loadItem(changes: Changes, positionMs?: number): void;
  /** Loads the current item again at its position. */
  reloadItem(changes?: Changes): void;
  /** Returns the changes that make `queue` the active one's new value. */
  replaceActiveQueue(queue: Queue): Changes;
  /** Returns the changes that select `index` of the active queue. */
  selectIndex(index: number): Changes;
  /** Has no effect while the player is closed. */
  pauseFor(reason: PauseReason, changes?: Changes): void;
  /** Extrapolated from the latest `setPositionMs` while audio is playing. */
  getPositionMs(): number;
  setPositionMs(positionMs: number): void;
  getDurationMs(): number;
  createItemId(): number;
  /** Makes `createItemId` return only ids above `itemId`. */
  reserveItemId(itemId: number): void;
}

export function createSession(scheduler: Scheduler, library: LibraryService): Session {
  const emitter = createEmitter();
  let state = INITIAL_SESSION_STATE;
  let anchor = { positionMs: 0, timeMs: 0 };
  let lastItemId = 0;

  function getDurationMs(): number {
    const item = selectCurrentItem(state);
    if (item?.kind !== 'track') return 0;
    return state.measuredDurationMs || library.getTrack(item.trackId).durationMs;
  }

  function getPositionMs(): number {
    if (state.stationQueue) return 0;
    if (!state.isAudible || state.seekRequest) return anchor.positionMs;
    const positionMs = anchor.positionMs + scheduler.getTimeMs() - anchor.timeMs;
    return clampNumber(positionMs, anchor.positionMs, getDurationMs() || Infinity);
  }

  function setPositionMs(positionMs: number): void {
    anchor = { positionMs: Math.round(positionMs), timeMs: scheduler.getTimeMs() };
  }

  function commitChanges(changes: Changes, positionMs: number): void {
    setPositionMs(positionMs);
    state = { ...state, ...changes };
    if (!selectCurrentItem(state)) state.pauseReason = 'closed';
    if (state.pauseReason !== null) state.isReconnecting = false;
    if (state.pauseReason !== null || state.loadState !== 'loaded') state.isAudible = false;
    emitter.emitEvent();
  }

  function updateState(changes: Changes): void {
    const keys = Object.keys(changes) as (keyof SessionState)[];
    if (keys.some((key) => changes[key] !== state[key])) commitChanges(changes, getPositionMs());
  }

  function loadItem(changes: Changes, positionMs = 0): void {
    const loadChanges: Changes = {
      loadId: state.loadId + 1,
      loadState: 'pending',
      seekRequest: null,
      measuredDurationMs: 0,
      streamTitle: undefined,
      isReconnecting: false,
      isRestoredSelection: false,
      // `unreachable` describes the previous load.
      pauseReason: state.pauseReason === 'unreachable' ? 'paused' : state.pauseReason,
    };
    commitChanges({ ...loadChanges, ...changes }, positionMs);
  }

  function replaceActiveQueue(queue: Queue): Changes {
    return state.stationQueue ? { stationQueue: queue } : { musicQueue: queue };
  }

  return {
    getState: () => state,
    addListener: emitter.addListener,
    updateState,
    loadItem,
    replaceActiveQueue,
    getPositionMs,
    setPositionMs,
    getDurationMs,
    reloadItem(changes) {
      const { isRestoredSelection, measuredDurationMs } = state;
      loadItem({ isRestoredSelection, measuredDurationMs, ...changes }, getPositionMs());
    },
    selectIndex: (currentIndex) =>
      replaceActiveQueue({ ...selectActiveQueue(state), currentIndex }),
    pauseFor(reason, changes) {
      if (state.pauseReason !== 'closed') updateState({ ...changes, pauseReason: reason });
    },
    createItemId: () => (lastItemId += 1),
    reserveItemId(itemId) {
      lastItemId = Math.max(lastItemId, itemId);
    },
  };
}
