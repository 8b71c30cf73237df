import type { PlaylistItem } from './Playlist';

/**
 * Undoes the removal that turned `itemsBefore` into `itemsAfter`, and keeps the edits that have led
 * to `currentItems` since. Each removed item returns to its former index.
 */
export function reinsertItems(
  currentItems: readonly PlaylistItem[],
  itemsBefore: readonly PlaylistItem[],
  itemsAfter: readonly PlaylistItem[],
): PlaylistItem[] {
  const retainedIds = new Set(itemsAfter.concat(currentItems).map((item) => item.id));
  const items: PlaylistItem[] = [];
  let currentIndex = 0;
  for (const item of itemsBefore) {
    const nextItem = retainedIds.has(item.id) ? currentItems[currentIndex++] : item;
    if (nextItem) items.push(nextItem);
  }
  return items.concat(currentItems.slice(currentIndex));
}
