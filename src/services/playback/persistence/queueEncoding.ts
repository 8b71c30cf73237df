import { isExternalTrackId } from '../../library/libraryIds';
import { findItemIndex } from '../queue/editQueue';
import type { Queue, QueueItem } from '../queue/Queue';
import type { MusicQueueRecord, StationQueueRecord, TrackTable } from './playbackRecords';

type TrackItem = Extract<QueueItem, { kind: 'track' }>;
export type ItemsById = ReadonlyMap<number, QueueItem>;

/** Falls back to the first item when `itemId` was not stored. */
function findCurrentIndex(items: readonly QueueItem[], itemId: number | undefined): number {
  return items.length > 0 ? Math.max(findItemIndex(items, itemId), 0) : -1;
}

/** The grant for a file that another app opened ends with the process. */
function isStorableTrack(item: QueueItem): item is TrackItem {
  return item.kind === 'track' && !isExternalTrackId(item.trackId);
}

export function encodeTrackTable(items: readonly QueueItem[]): TrackTable {
  const tracks = items.filter(isStorableTrack);
  return { itemIds: tracks.map(({ id }) => id), trackIds: tracks.map(({ trackId }) => trackId) };
}

/** `table` must have passed its schema, which checks that the columns have one length. */
export function decodeTrackTable({ itemIds, trackIds }: TrackTable): ItemsById {
  const itemsById = new Map<number, QueueItem>();
  itemIds.forEach((id, index) =>
    itemsById.set(id, { id, kind: 'track', trackId: trackIds[index]! }),
  );
  return itemsById;
}

export function encodeMusicQueue(queue: Queue, addedItems: readonly QueueItem[]): MusicQueueRecord {
  return {
    itemIds: (queue.unshuffledItems ?? queue.items).map(({ id }) => id),
    shuffledItemIds: queue.unshuffledItems && queue.items.map(({ id }) => id),
    addedTracks: encodeTrackTable(addedItems),
    source: queue.source?.kind === 'external' ? null : queue.source,
    isEdited: queue.isEdited,
  };
}

/** Drops the ids that have a track neither in `record` nor in `tableItems`. */
export function decodeMusicQueue(
  record: MusicQueueRecord,
  tableItems: ItemsById,
  currentItemId?: number,
): Queue {
  const addedItems = decodeTrackTable(record.addedTracks);
  const findItems = (itemIds: readonly number[]): QueueItem[] =>
    itemIds
      .map((itemId) => addedItems.get(itemId) ?? tableItems.get(itemId))
      .filter((item) => item !== undefined);
  const items = findItems(record.shuffledItemIds ?? record.itemIds);
  return {
    items,
    unshuffledItems: record.shuffledItemIds && findItems(record.itemIds),
    currentIndex: findCurrentIndex(items, currentItemId),
    source: items.length > 0 ? record.source : null,
    isEdited: items.length > 0 && record.isEdited,
  };
}

export function encodeStationQueue(queue: Queue | null): StationQueueRecord {
  if (!queue) return null;
  return { items: queue.items.filter((item) => item.kind === 'station'), source: queue.source };
}

export function decodeStationQueue(
  record: StationQueueRecord,
  currentItemId?: number,
): Queue | null {
  if (!record) return null;
  const items = record.items.map((item): QueueItem => ({ ...item, kind: 'station' }));
  const currentIndex = findCurrentIndex(items, currentItemId);
  return { items, unshuffledItems: null, currentIndex, source: record.source, isEdited: false };
}
