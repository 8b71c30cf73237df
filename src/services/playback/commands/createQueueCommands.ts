import type { TranslationKey } from '../../../i18n/TranslationKey';
import type { PlaybackContext } from '../PlaybackDependencies';
import type { PlayTracksOptions, QueueCommands } from '../PlaybackService';
import {
  appendItems,
  createQueue,
  insertItemsNext,
  moveItem,
  removeItems,
} from '../queue/editQueue';
import { findPlayableIndex } from '../queue/findPlayableIndex';
import {
  EMPTY_QUEUE,
  MAX_QUEUE_LENGTH,
  type Queue,
  type QueueItem,
  type QueueSource,
} from '../queue/Queue';
import { shuffleQueue, unshuffleQueue } from '../queue/shuffleQueue';
import type { Navigator } from '../session/createNavigator';
import { applyActiveQueueEdit } from './applyActiveQueueEdit';
import { createUndoOffer } from './createUndoOffer';

/** A user who opens a file from another app has not asked to replace the queue. */
function shouldOfferUndo(replacedQueue: Queue, newSource: QueueSource): boolean {
  return (
    replacedQueue.isEdited || (newSource.kind === 'external' && replacedQueue.items.length > 0)
  );
}

export function createQueueCommands(context: PlaybackContext, navigator: Navigator): QueueCommands {
  const { session, notices, getRandom } = context;
  const editWithUndo = createUndoOffer(context);

  const isShuffleOn = (): boolean => session.getState().musicQueue.unshuffledItems !== null;

  function createItems(trackIds: readonly string[]): QueueItem[] {
    return trackIds.map((trackId) => ({ id: session.createItemId(), kind: 'track', trackId }));
  }

  /** Shows the refusal when `length` is over the limit. */
  function checkQueueLength(length: number): boolean {
    if (length <= MAX_QUEUE_LENGTH) return true;
    const params = { limit: MAX_QUEUE_LENGTH };
    notices.showNotice({ messageKey: 'playback.queueTooLong', params, isError: true });
    return false;
  }

  function playTracks(trackIds: readonly string[], options: PlayTracksOptions): void {
    if (!checkQueueLength(trackIds.length)) return;
    const { source, isShuffled = isShuffleOn() } = options;
    const startIndex = options.startIndex ?? (isShuffled ? getRandom() * trackIds.length : 0);
    const items = createItems(trackIds);
    const currentIndex = findPlayableIndex(
      { items, currentIndex: Math.floor(startIndex) - 1 },
      { direction: 1, shouldWrap: true, isPlayable: navigator.isPlayable },
    );
    if (currentIndex < 0) {
      notices.showNotice({ messageKey: 'playback.nothingToPlay' });
      return;
    }
    const queue = createQueue(items, currentIndex, source);
    const musicQueue = isShuffled ? shuffleQueue(queue, getRandom) : queue;
    const replaceQueue = (): void =>
      session.loadItem({ musicQueue, stationQueue: null, pauseReason: null });
    if (shouldOfferUndo(session.getState().musicQueue, source)) {
      editWithUndo(replaceQueue, 'playback.queueReplaced');
    } else {
      replaceQueue();
    }
  }

  function addTracks(
    trackIds: readonly string[],
    addItems: (queue: Queue, items: QueueItem[]) => Queue,
    messageKey: TranslationKey,
  ): void {
    const { musicQueue, stationQueue } = session.getState();
    const count = trackIds.length;
    if (count === 0 || !checkQueueLength(musicQueue.items.length + count)) return;
    const items = createItems(trackIds);
    if (stationQueue) session.updateState({ musicQueue: addItems(musicQueue, items) });
    else applyActiveQueueEdit(session, (queue) => addItems(queue, items));
    notices.showNotice({
      messageKey: stationQueue ? 'playback.addedToMusicQueue' : messageKey,
      params: { count },
    });
  }

  return {
    playTracks,
    insertTracksNext: (trackIds) => addTracks(trackIds, insertItemsNext, 'playback.playingNext'),
    appendTracks: (trackIds) => addTracks(trackIds, appendItems, 'playback.addedToQueue'),
    moveItem(fromIndex, toIndex) {
      applyActiveQueueEdit(session, (queue) => moveItem(queue, fromIndex, toIndex));
    },
    removeItems(itemIds) {
      const edit = (queue: Queue): Queue => removeItems(queue, new Set(itemIds));
      editWithUndo(() => applyActiveQueueEdit(session, edit), 'playback.removedFromQueue', {
        count: itemIds.length,
      });
    },
    clearQueue() {
      const emptyQueue = { ...EMPTY_QUEUE, unshuffledItems: isShuffleOn() ? [] : null };
      const edit = (queue: Queue): Queue => (queue.items.length > 0 ? emptyQueue : queue);
      editWithUndo(() => applyActiveQueueEdit(session, edit), 'playback.queueCleared');
    },
    toggleShuffle() {
      const { musicQueue, stationQueue } = session.getState();
      if (stationQueue) return;
      session.updateState({
        musicQueue: isShuffleOn()
          ? unshuffleQueue(musicQueue)
          : shuffleQueue(musicQueue, getRandom),
      });
    },
  };
}
