import { getBaseName, getParentPath, isExternalTrackId } from '../../library/libraryIds';
import { findItemIndex } from '../queue/editQueue';
import type { Queue, QueueItem } from '../queue/Queue';
import type { MusicQueueRecord, StationQueueRecord, TrackTable } from './playbackRecords';

export type ItemsById = ReadonlyMap<number, QueueItem>;

/** Falls back to the first item when `itemId` was not stored. */
function findCurrentIndex(items: readonly QueueItem[], itemId: number | undefined): number {
  return items.length > 0 ? Math.max(findItemIndex(items, itemId), 0) : -1;
}

/** Omits files that another app opened, since their grants end with the process. */
export function encodeTrackTable(items: Iterable<QueueItem>): TrackTable {
  const table: TrackTable = { directoryIds: [], itemIds: [], directoryIndexes: [], fileNames: [] };
  const indexesByDirectoryId = new Map<string, number>();
  for (const item of items) {
    if (item.kind !== 'track' || isExternalTrackId(item.trackId)) continue;
    const directoryId = getParentPath(item.trackId);
    let directoryIndex = indexesByDirectoryId.get(directoryId);
    if (directoryIndex === undefined) {
      directoryIndex = table.directoryIds.push(directoryId) - 1;
      indexesByDirectoryId.set(directoryId, directoryIndex);
    }
    table.itemIds.push(item.id);
    table.directoryIndexes.push(directoryIndex);
    table.fileNames.push(getBaseName(item.trackId));
  }
  return table;
}

/** `table` must have passed its schema, which checks that the columns agree. */
export function decodeTrackTable(table: TrackTable): ItemsById {
  const { directoryIds, itemIds, directoryIndexes, fileNames } = table;
  const idPrefixes = directoryIds.map((directoryId) => `${directoryId}/`);
  const itemsById = new Map<number, QueueItem>();
  itemIds.forEach((id, index) => {
    const trackId = idPrefixes[directoryIndexes[index]!]! + fileNames[index]!;
    itemsById.set(id, { id, kind: 'track', trackId });
  });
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
