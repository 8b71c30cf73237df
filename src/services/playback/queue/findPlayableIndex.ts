import type { Queue, QueueItem } from './Queue';

interface SearchOptions {
  direction: 1 | -1;
  /** A wrapping search ends with the current item itself. */
  shouldWrap: boolean;
  isPlayable: (item: QueueItem) => boolean;
}

/** Returns the index of the nearest playable item after or before the current one, or -1. */
export function findPlayableIndex(
  { items, currentIndex }: Pick<Queue, 'items' | 'currentIndex'>,
  { direction, shouldWrap, isPlayable }: SearchOptions,
): number {
  for (let distance = 1; distance <= items.length; distance += 1) {
    const offsetIndex = currentIndex + direction * distance;
    const index = shouldWrap ? (offsetIndex + items.length) % items.length : offsetIndex;
    const item = items[index];
    if (!item) break;
    if (isPlayable(item)) return index;
  }
  return -1;
}
