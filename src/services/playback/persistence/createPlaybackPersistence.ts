import { shallow } from 'zustand/vanilla/shallow';

import { createTimer } from '../createTimer';
import type { PlaybackContext } from '../PlaybackDependencies';
import { getCurrentItem, replaceItems } from '../queue/editQueue';
import type { Queue } from '../queue/Queue';
import { selectIsPlayIntended } from '../session/SessionState';
import { createMusicQueueRepository, MAX_ADDED_TRACK_COUNT } from './createMusicQueueRepository';
import {
  type PositionRecord,
  positionRecordSchema,
  stationQueueRecordSchema,
} from './playbackRecords';
import { decodeStationQueue, encodeStationQueue } from './queueEncoding';

/** The most playback time that a killed process can lose. */
const CHECKPOINT_INTERVAL_MS = 5000;
/** The longest that the write of a long queue waits for audio to start. */
const MAX_SAVE_DELAY_MS = 1000;

const INITIAL_POSITION: PositionRecord = {
  queueItemId: null,
  positionMs: 0,
  stationItemId: null,
  repeatMode: 'off',
};

export interface PlaybackPersistence {
  restoreSession(): Promise<void>;
}

/** Such a queue cannot be restored, so the queue that it replaced stays stored. */
function isExternalFileQueue({ source, isEdited }: Queue): boolean {
  return source?.kind === 'external' && !isEdited;
}

/** Stores the items only when they change, so that next, previous and seek write one small record. */
export function createPlaybackPersistence(
  { session, storage, scheduler, library }: PlaybackContext,
  onCheckpoint: () => void,
): PlaybackPersistence {
  const checkpointTimer = createTimer(scheduler);
  const delayedSaveTimer = createTimer(scheduler);
  const musicRepository = createMusicQueueRepository(storage);
  let savedStationQueue: Queue | null = null;
  let savedPosition = INITIAL_POSITION;

  const stationQueueRecord = storage.defineRecord({
    name: 'stationQueue',
    formatVersion: 1,
    schema: stationQueueRecordSchema,
    getData: () => encodeStationQueue(savedStationQueue),
  });
  const positionRecord = storage.defineRecord({
    name: 'playbackPosition',
    formatVersion: 1,
    schema: positionRecordSchema,
    getData: () => savedPosition,
  });

  function getPosition(): PositionRecord {
    const { musicQueue, stationQueue, keptPositionMs, repeatMode } = session.getState();
    const stationItemId = (stationQueue && getCurrentItem(stationQueue)?.id) ?? null;
    if (isExternalFileQueue(musicQueue)) return { ...savedPosition, stationItemId, repeatMode };
    return {
      queueItemId: getCurrentItem(musicQueue)?.id ?? null,
      positionMs: stationQueue ? keptPositionMs : session.getPositionMs(),
      stationItemId,
      repeatMode,
    };
  }

  function hasUnsavedMusicQueue(): boolean {
    const { musicQueue } = session.getState();
    const { items, unshuffledItems } = musicRepository.getQueue();
    if (isExternalFileQueue(musicQueue)) return false;
    return musicQueue.items !== items || musicQueue.unshuffledItems !== unshuffledItems;
  }

  function saveChanges(): void {
    const { musicQueue, stationQueue } = session.getState();
    delayedSaveTimer.cancel();
    if (hasUnsavedMusicQueue()) musicRepository.saveQueue(musicQueue);
    if (stationQueue?.items !== savedStationQueue?.items) {
      savedStationQueue = stationQueue;
      void stationQueueRecord.saveData();
    }
    const position = getPosition();
    // The stored position belongs to the stored queue, and is kept while that is unreadable.
    if (!shallow(position, savedPosition) && musicRepository.isWritable()) {
      savedPosition = position;
      void positionRecord.saveData();
    }
  }

  /** Encoding a long queue blocks JavaScript, which would delay the calls that start its audio. */
  function shouldDelaySave(): boolean {
    const state = session.getState();
    const isLoading = selectIsPlayIntended(state) && !state.isAudible;
    const isLong = state.musicQueue.items.length > MAX_ADDED_TRACK_COUNT;
    return isLoading && isLong && hasUnsavedMusicQueue();
  }

  function handleChange(): void {
    if (!shouldDelaySave()) saveChanges();
    else if (!delayedSaveTimer.isRunning()) delayedSaveTimer.start(MAX_SAVE_DELAY_MS, saveChanges);

    const { isAudible, stationQueue } = session.getState();
    if (!isAudible || stationQueue) checkpointTimer.cancel();
    else if (!checkpointTimer.isRunning()) {
      checkpointTimer.start(CHECKPOINT_INTERVAL_MS, () => {
        onCheckpoint();
        handleChange();
      });
    }
  }

  library.addTrackReferenceSource(() => {
    if (!musicRepository.isWritable()) return null;
    const { items } = musicRepository.getQueue();
    return items.filter((item) => item.kind === 'track').map(({ trackId }) => trackId);
  });

  library.addTrackMoveListener((moves) => {
    const musicQueue = replaceItems(session.getState().musicQueue, (item) => {
      const trackId = item.kind === 'track' && moves.get(item.trackId);
      return trackId ? { id: item.id, kind: 'track', trackId } : item;
    });
    session.updateState({ musicQueue });
  });

  async function restoreSession(): Promise<void> {
    const position = (await positionRecord.readData()) ?? INITIAL_POSITION;
    const stationData = (await stationQueueRecord.readData()) ?? null;
    const { queue, maxItemId } = await musicRepository.readQueue(position.queueItemId ?? undefined);
    const positionMs = getCurrentItem(queue)?.id === position.queueItemId ? position.positionMs : 0;
    savedStationQueue = decodeStationQueue(stationData, position.stationItemId ?? undefined);

    session.reserveItemId(maxItemId);
    for (const item of savedStationQueue?.items ?? []) session.reserveItemId(item.id);
    session.loadItem(
      {
        musicQueue: queue,
        stationQueue: savedStationQueue,
        keptPositionMs: positionMs,
        repeatMode: position.repeatMode,
        isRestoredSelection: true,
      },
      positionMs,
    );
    savedPosition = getPosition();
    session.addListener(handleChange);
  }

  return { restoreSession };
}
