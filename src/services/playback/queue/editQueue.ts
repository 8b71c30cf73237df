import type { Queue, QueueItem, QueueSource } from './Queue';

type Items = readonly QueueItem[];

export function findItemIndex(items: Items, itemId: number | undefined): number {
  return items.findIndex((item) => item.id === itemId);
}

export function getCurrentItem(queue: Queue): QueueItem | undefined {
  return queue.items[queue.currentIndex];
}

export function createQueue(items: Items, currentIndex: number, source: QueueSource): Queue {
  return { items, unshuffledItems: null, currentIndex, source, isEdited: false };
}

/** Applies `edit` to both orders, so that turning shuffle off loses no edit. */
function editBothOrders(queue: Queue, edit: (items: Items) => Items): Queue {
  const items = edit(queue.items);
  const currentIndex = findItemIndex(items, getCurrentItem(queue)?.id);
  return {
    ...queue,
    items,
    unshuffledItems: queue.unshuffledItems && edit(queue.unshuffledItems),
    currentIndex: items.length > 0 ? Math.max(currentIndex, 0) : -1,
    source: items.length > 0 ? queue.source : null,
    isEdited: items.length > 0,
  };
}

/** Inserts at the start when `precedingItemId` is undefined. */
function insertAfter(items: Items, precedingItemId: number | undefined, newItems: Items): Items {
  const index = findItemIndex(items, precedingItemId) + 1;
  return items.slice(0, index).concat(newItems, items.slice(index));
}

export function insertItemsNext(queue: Queue, newItems: Items): Queue {
  return editBothOrders(queue, (items) => insertAfter(items, getCurrentItem(queue)?.id, newItems));
}

export function appendItems(queue: Queue, newItems: Items): Queue {
  return editBothOrders(queue, (items) => items.concat(newItems));
}

/** In the unshuffled order too, the item follows its new predecessor in play order. */
export function moveItem(queue: Queue, fromIndex: number, toIndex: number): Queue {
  const movedItem = queue.items[fromIndex];
  if (!movedItem || !queue.items[toIndex] || fromIndex === toIndex) return queue;
  const precedingItem = queue.items[fromIndex < toIndex ? toIndex : toIndex - 1];
  return editBothOrders(queue, (items) => {
    const otherItems = items.filter((item) => item.id !== movedItem.id);
    return insertAfter(otherItems, precedingItem?.id, [movedItem]);
  });
}

/** A removed current item is succeeded by the next remaining one, or else by the first. */
export function removeItems(queue: Queue, itemIds: ReadonlySet<number>): Queue {
  if (!queue.items.some((item) => itemIds.has(item.id))) return queue;
  const currentIndex = queue.items.findIndex(
    (item, index) => index >= queue.currentIndex && !itemIds.has(item.id),
  );
  return editBothOrders({ ...queue, currentIndex }, (items) =>
    items.filter((item) => !itemIds.has(item.id)),
  );
}

/** `replaceItem` must keep the item's id. Returns `queue` itself when it replaces nothing. */
export function replaceItems(queue: Queue, replaceItem: (item: QueueItem) => QueueItem): Queue {
  const items = queue.items.map(replaceItem);
  if (items.every((item, index) => item === queue.items[index])) return queue;
  return { ...queue, items, unshuffledItems: queue.unshuffledItems?.map(replaceItem) ?? null };
}
