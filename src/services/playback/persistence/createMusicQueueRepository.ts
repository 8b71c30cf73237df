import type { StorageService } from '../../storage/StorageService';
import { EMPTY_QUEUE, type Queue, type QueueItem } from '../queue/Queue';
import { musicQueueRecordSchema, trackTableSchema } from './playbackRecords';
import {
  decodeMusicQueue,
  decodeTrackTable,
  encodeMusicQueue,
  encodeTrackTable,
  type ItemsById,
} from './queueEncoding';

/** More added tracks than this rewrite the `queueTracks` record. */
export const MAX_ADDED_TRACK_COUNT = 1000;

export interface MusicQueueRepository {
  /** `maxItemId` also covers the stored tracks that have left the queue. */
  readQueue(currentItemId: number | undefined): Promise<{ queue: Queue; maxItemId: number }>;
  saveQueue(queue: Queue): void;
  /** The queue that was last read or saved. */
  getQueue(): Queue;
  isWritable(): boolean;
}

/**
 * Keeps the paths of a long queue in `queueTracks`, which is rarely rewritten. An edit writes
 * `musicQueue` only: the order as item ids, and the few tracks that were added since.
 */
export function createMusicQueueRepository(storage: StorageService): MusicQueueRepository {
  let savedQueue = EMPTY_QUEUE;
  let tableItems: ItemsById = new Map();
  let addedItems: readonly QueueItem[] = [];

  const tableRecord = storage.defineRecord({
    name: 'queueTracks',
    formatVersion: 1,
    schema: trackTableSchema,
    getData: () => encodeTrackTable([...tableItems.values()]),
  });
  const queueRecord = storage.defineRecord({
    name: 'musicQueue',
    formatVersion: 1,
    schema: musicQueueRecordSchema,
    getData: () => encodeMusicQueue(savedQueue, addedItems),
  });

  function rewriteTable(items: readonly QueueItem[]): void {
    const itemsById = new Map<number, QueueItem>();
    for (const item of items) itemsById.set(item.id, item);
    tableItems = itemsById;
    addedItems = [];
    void tableRecord.saveData();
  }

  return {
    getQueue: () => savedQueue,
    isWritable: () => tableRecord.isWritable() && queueRecord.isWritable(),
    async readQueue(currentItemId) {
      const table = await tableRecord.readData();
      const record = await queueRecord.readData();
      if (table) tableItems = decodeTrackTable(table);
      if (record) savedQueue = decodeMusicQueue(record, tableItems, currentItemId);
      const itemIds = (table?.itemIds ?? []).concat(record?.addedTracks.itemIds ?? []);
      const maxItemId = itemIds.reduce((maxId, itemId) => Math.max(maxId, itemId), 0);
      return { queue: savedQueue, maxItemId };
    },
    saveQueue(queue) {
      savedQueue = queue;
      // The two records depend on each other. Saving only the locked one reports the refusal.
      const lockedRecord = [tableRecord, queueRecord].find((record) => !record.isWritable());
      if (lockedRecord) return void lockedRecord.saveData();

      const items = queue.unshuffledItems ?? queue.items;
      addedItems = items.filter((item) => tableItems.get(item.id) !== item);
      const isTableMostlyUnused = tableItems.size > 2 * items.length;
      if (addedItems.length > MAX_ADDED_TRACK_COUNT || isTableMostlyUnused) rewriteTable(items);
      void queueRecord.saveData();
    },
  };
}
