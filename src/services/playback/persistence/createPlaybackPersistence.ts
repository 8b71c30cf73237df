import { shallow } from 'zustand/vanilla/shallow';

import { createTimer } from '../createTimer';
import type { PlaybackContext } from '../PlaybackDependencies';
import { getCurrentItem, replaceItems } from '../queue/editQueue';
import { EMPTY_QUEUE } from '../queue/Queue';
import {
  musicQueueRecordSchema,
  type PositionRecord,
  positionRecordSchema,
  stationQueueRecordSchema,
} from './playbackRecords';
import {
  decodeMusicQueue,
  decodeStationQueue,
  encodeMusicQueue,
  encodeStationQueue,
} from './queueEncoding';

/** The most playback time that a killed process can lose. */
const CHECKPOINT_INTERVAL_MS = 5000;

export interface PlaybackPersistence {
  restoreSession(): Promise<void>;
}

/** Stores the items only when they change, so that next, previous and seek write one small record. */
export function createPlaybackPersistence(
  { session, storage, scheduler, library }: PlaybackContext,
  onCheckpoint: () => void,
): PlaybackPersistence {
  const checkpointTimer = createTimer(scheduler);
  let savedState = session.getState();
  let savedPosition: PositionRecord | undefined;

  const musicQueueRecord = storage.defineRecord({
    name: 'musicQueue',
    formatVersion: 1,
    schema: musicQueueRecordSchema,
    getData: () => encodeMusicQueue(session.getState().musicQueue),
  });
  const stationQueueRecord = storage.defineRecord({
    name: 'stationQueue',
    formatVersion: 1,
    schema: stationQueueRecordSchema,
    getData: () => encodeStationQueue(session.getState().stationQueue),
  });
  const positionRecord = storage.defineRecord({
    name: 'playbackPosition',
    formatVersion: 1,
    schema: positionRecordSchema,
    getData: getPosition,
  });

  function getPosition(): PositionRecord {
    const { musicQueue, stationQueue, keptPositionMs, repeatMode } = session.getState();
    return {
      queueItemId: getCurrentItem(musicQueue)?.id ?? null,
      positionMs: stationQueue ? keptPositionMs : session.getPositionMs(),
      stationItemId: (stationQueue && getCurrentItem(stationQueue)?.id) ?? null,
      repeatMode,
    };
  }

  function saveChanges(): void {
    const state = session.getState();
    const { items, unshuffledItems } = savedState.musicQueue;
    if (state.musicQueue.items !== items || state.musicQueue.unshuffledItems !== unshuffledItems) {
      void musicQueueRecord.saveData();
    }
    if (state.stationQueue?.items !== savedState.stationQueue?.items) {
      void stationQueueRecord.saveData();
    }
    savedState = state;

    const position = getPosition();
    // The stored position belongs to the stored queue, and is kept while that is unreadable.
    if (!shallow(position, savedPosition) && musicQueueRecord.isWritable()) {
      void positionRecord.saveData();
    }
    savedPosition = position;

    if (!state.isAudible || state.stationQueue) checkpointTimer.cancel();
    else if (!checkpointTimer.isRunning()) {
      checkpointTimer.start(CHECKPOINT_INTERVAL_MS, () => {
        onCheckpoint();
        saveChanges();
      });
    }
  }

  library.addTrackReferenceSource(() => {
    if (!musicQueueRecord.isWritable()) return null;
    const { items } = session.getState().musicQueue;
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
    const musicData = await musicQueueRecord.readData();
    const stationData = await stationQueueRecord.readData();
    const position = await positionRecord.readData();
    const queueItemId = position?.queueItemId ?? undefined;
    const musicQueue = musicData ? decodeMusicQueue(musicData, queueItemId) : EMPTY_QUEUE;
    const stationQueue = decodeStationQueue(
      stationData ?? null,
      position?.stationItemId ?? undefined,
    );
    const isPositionValid = position && getCurrentItem(musicQueue)?.id === position.queueItemId;
    const positionMs = isPositionValid ? position.positionMs : 0;

    for (const item of musicQueue.items) session.reserveItemId(item.id);
    for (const item of stationQueue?.items ?? []) session.reserveItemId(item.id);
    session.loadItem(
      {
        musicQueue,
        stationQueue,
        keptPositionMs: positionMs,
        repeatMode: position?.repeatMode ?? 'off',
        isRestoredSelection: true,
      },
      positionMs,
    );
    savedState = session.getState();
    savedPosition = getPosition();
    session.addListener(saveChanges);
  }

  return { restoreSession };
}
