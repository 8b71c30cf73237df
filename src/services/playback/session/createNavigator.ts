import { createEmitter, type Unsubscribe } from '../../../lib/createEmitter';
import type { PlaybackContext } from '../PlaybackDependencies';
import { findPlayableIndex } from '../queue/findPlayableIndex';
import type { QueueItem } from '../queue/Queue';
import { selectActiveQueue, selectCurrentItem } from './SessionState';

/** Decides which item follows the current one. Missing tracks are skipped. */
export interface Navigator {
  isPlayable(item: QueueItem): boolean;
  /** The index that next (1) or previous (-1) selects, or -1. */
  findAdjacentIndex(direction: 1 | -1, isPlayable?: (item: QueueItem) => boolean): number;
  /** The index that plays by itself when the current item ends, or -1. */
  findSuccessorIndex(): number;
  /** Pauses at the start of the first playable item. */
  rewindQueue(): void;
  /** Continues after a track that has ended without a gapless transition. */
  completeTrack(): void;
  addTrackEndPauseListener(listener: () => void): Unsubscribe;
}

export function createNavigator({ session, library }: PlaybackContext): Navigator {
  const trackEndPauses = createEmitter();

  function isPlayable(item: QueueItem): boolean {
    const { catalog } = library.store.getState();
    return item.kind === 'station' || catalog.getPlayableDurationMs(item.trackId) !== null;
  }

  function findAdjacentIndex(direction: 1 | -1, isCandidate = isPlayable): number {
    const state = session.getState();
    return findPlayableIndex(selectActiveQueue(state), {
      direction,
      shouldWrap: state.repeatMode !== 'off' || state.stationQueue !== null,
      isPlayable: isCandidate,
    });
  }

  function findSuccessorIndex(): number {
    const state = session.getState();
    const item = selectCurrentItem(state);
    if (item?.kind !== 'track' || state.isPausingAtTrackEnd) return -1;
    if (state.repeatMode === 'one' && isPlayable(item)) return state.musicQueue.currentIndex;
    return findAdjacentIndex(1);
  }

  /** Pauses at the start of `index`, or of the first playable item when `index` is -1. */
  function pauseAtIndex(index: number): void {
    const { items } = selectActiveQueue(session.getState());
    const targetIndex = index >= 0 ? index : Math.max(items.findIndex(isPlayable), 0);
    session.pauseFor('paused');
    session.loadItem(session.selectIndex(targetIndex));
  }

  function completeTrack(): void {
    const successorIndex = findSuccessorIndex();
    if (successorIndex >= 0) {
      session.loadItem(session.selectIndex(successorIndex));
    } else if (session.getState().isPausingAtTrackEnd) {
      pauseAtIndex(findAdjacentIndex(1));
      session.updateState({ isPausingAtTrackEnd: false });
      trackEndPauses.emitEvent();
    } else {
      pauseAtIndex(-1);
    }
  }

  return {
    isPlayable,
    findAdjacentIndex,
    findSuccessorIndex,
    completeTrack,
    rewindQueue: () => pauseAtIndex(-1),
    addTrackEndPauseListener: trackEndPauses.addListener,
  };
}
