import { getBaseName, getParentPath, isExternalTrackId, joinPath } from '../../library/libraryIds';
import { findItemIndex } from '../queue/editQueue';
import type { Queue, QueueItem } from '../queue/Queue';
import type { MusicQueueRecord, StationQueueRecord } from './playbackRecords';

type TrackItem = Extract<QueueItem, { kind: 'track' }>;

/** The grant for a file that another app opened ends with the process. */
function isStorableTrack(item: QueueItem): item is TrackItem {
  return item.kind === 'track' && !isExternalTrackId(item.trackId);
}

/** Falls back to the first item when `itemId` was not stored. */
function findCurrentIndex(items: readonly QueueItem[], itemId: number | undefined): number {
  return items.length > 0 ? Math.max(findItemIndex(items, itemId), 0) : -1;
}

export function encodeMusicQueue(queue: Queue): MusicQueueRecord {
  const items = (queue.unshuffledItems ?? queue.items).filter(isStorableTrack);
  const indexesByDirectoryId = new Map<string, number>();
  const directoryIndexes = items.map(({ trackId }) => {
    const directoryId = getParentPath(trackId);
    const index = indexesByDirectoryId.get(directoryId) ?? indexesByDirectoryId.size;
    indexesByDirectoryId.set(directoryId, index);
    return index;
  });
  return {
    directoryIds: [...indexesByDirectoryId.keys()],
    itemIds: items.map(({ id }) => id),
    directoryIndexes,
    fileNames: items.map(({ trackId }) => getBaseName(trackId)),
    shuffledItemIds:
      queue.unshuffledItems && queue.items.filter(isStorableTrack).map(({ id }) => id),
    source: items.length > 0 && queue.source?.kind !== 'external' ? queue.source : null,
    isEdited: queue.isEdited,
  };
}

function orderItems(items: readonly QueueItem[], itemIds: readonly number[]): QueueItem[] {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  return itemIds.map((itemId) => itemsById.get(itemId)!);
}

/** `record` must have passed its schema, which checks that the columns and ids agree. */
export function decodeMusicQueue(record: MusicQueueRecord, currentItemId?: number): Queue {
  const { directoryIds, directoryIndexes, fileNames, shuffledItemIds, source, isEdited } = record;
  const unshuffledItems = record.itemIds.map((id, index): QueueItem => {
    const trackId = joinPath(directoryIds[directoryIndexes[index]!]!, fileNames[index]!);
    return { id, kind: 'track', trackId };
  });
  const items = shuffledItemIds ? orderItems(unshuffledItems, shuffledItemIds) : unshuffledItems;
  return {
    items,
    unshuffledItems: shuffledItemIds && unshuffledItems,
    currentIndex: findCurrentIndex(items, currentItemId),
    source,
    isEdited,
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
