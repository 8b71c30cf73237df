import type { Queue } from './Queue';

/** Returns a number from 0 inclusive to 1 exclusive. */
export type RandomSource = () => number;

function shuffleInPlace<Value>(values: Value[], getRandom: RandomSource): void {
  for (let index = values.length - 1; index > 0; index -= 1) {
    const otherIndex = Math.floor(getRandom() * (index + 1));
    const value = values[index]!;
    values[index] = values[otherIndex]!;
    values[otherIndex] = value;
  }
}

/** Puts the current item first and all the others in Fisher-Yates order. */
export function shuffleQueue(queue: Queue, getRandom: RandomSource): Queue {
  const otherItems = [...queue.items];
  const currentItems = otherItems.splice(Math.max(queue.currentIndex, 0), 1);
  shuffleInPlace(otherItems, getRandom);
  return {
    ...queue,
    items: currentItems.concat(otherItems),
    unshuffledItems: queue.unshuffledItems ?? queue.items,
    currentIndex: Math.min(queue.currentIndex, 0),
  };
}

/** Restores the original order and keeps the current item. */
export function unshuffleQueue(queue: Queue): Queue {
  const items = queue.unshuffledItems ?? queue.items;
  const currentItemId = queue.items[queue.currentIndex]?.id;
  return {
    ...queue,
    items,
    unshuffledItems: null,
    currentIndex: items.findIndex((item) => item.id === currentItemId),
  };
}
