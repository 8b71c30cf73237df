import fc from 'fast-check';

import {
  appendItems,
  createQueue,
  getCurrentItem,
  insertItemsNext,
  moveItem,
  removeItems,
} from './editQueue';
import { findPlayableIndex } from './findPlayableIndex';
import { shuffleQueue, unshuffleQueue } from './shuffleQueue';

fc.configureGlobal({ seed: 20270110, numRuns: 300 });

const getIds = (items) => items.map((item) => item.id);
const sortIds = (items) => getIds(items).sort((first, second) => first - second);

/** Every item has the same track, since only item ids may tell them apart. */
function createItems(count, firstId = 0) {
  return Array.from({ length: count }, (_, index) => ({
    id: firstId + index,
    kind: 'track',
    trackId: 'internal/a.mp3',
  }));
}

function createPlainQueue(length, currentIndex) {
  return createQueue(createItems(length), currentIndex, { kind: 'all' });
}

const queues = fc
  .record({
    length: fc.integer({ min: 1, max: 20 }),
    index: fc.nat(),
    isShuffled: fc.boolean(),
    randomValues: fc.array(fc.nat(999), { minLength: 20, maxLength: 20 }),
  })
  .map(({ length, index, isShuffled, randomValues }) => {
    const queue = createPlainQueue(length, 0);
    const values = [...randomValues];
    const ordered = isShuffled ? shuffleQueue(queue, () => values.pop() / 1000) : queue;
    return { ...ordered, currentIndex: index % length };
  });

test('shuffleQueue puts the current item first and keeps every item once', () => {
  fc.assert(
    fc.property(queues, fc.nat(999), (queue, randomValue) => {
      const shuffled = shuffleQueue(queue, () => randomValue / 1000);

      expect(shuffled.currentIndex).toBe(0);
      expect(shuffled.items[0]).toBe(getCurrentItem(queue));
      expect(sortIds(shuffled.items)).toEqual(sortIds(queue.items));
    }),
  );
});

test('shuffleQueue maps the 6 possible draws for 3 other items to 6 different orders', () => {
  const orders = new Set();
  for (const firstDraw of [0, 1 / 3, 2 / 3]) {
    for (const secondDraw of [0, 1 / 2]) {
      const draws = [firstDraw, secondDraw];
      orders.add(getIds(shuffleQueue(createPlainQueue(4, 2), () => draws.shift()).items).join());
    }
  }

  expect(orders.size).toBe(6);
});

test('unshuffleQueue restores the original order at the current item', () => {
  fc.assert(
    fc.property(queues, (queue) => {
      const unshuffled = unshuffleQueue(queue);

      expect(getIds(unshuffled.items)).toEqual(sortIds(queue.items));
      expect(getCurrentItem(unshuffled)).toBe(getCurrentItem(queue));
    }),
  );
});

test('insertItemsNext puts the items after the current one in both orders', () => {
  fc.assert(
    fc.property(queues, (queue) => {
      const edited = insertItemsNext(queue, createItems(2, 100));

      for (const { items, currentIndex } of [edited, unshuffleQueue(edited)]) {
        const expectedIds = [getCurrentItem(queue).id, 100, 101];
        expect(getIds(items.slice(currentIndex, currentIndex + 3))).toEqual(expectedIds);
      }
    }),
  );
});

test('appendItems puts the items last in both orders', () => {
  fc.assert(
    fc.property(queues, (queue) => {
      const edited = appendItems(queue, createItems(2, 100));

      expect(getIds(edited.items)).toEqual([...getIds(queue.items), 100, 101]);
      expect(getIds(unshuffleQueue(edited).items)).toEqual([...sortIds(queue.items), 100, 101]);
    }),
  );
});

test('moveItem matches an array splice and keeps the current item', () => {
  fc.assert(
    fc.property(queues, fc.nat(), fc.nat(), (queue, first, second) => {
      const [fromIndex, toIndex] = [first % queue.items.length, second % queue.items.length];
      const expectedIds = getIds(queue.items);
      expectedIds.splice(toIndex, 0, ...expectedIds.splice(fromIndex, 1));

      const edited = moveItem(queue, fromIndex, toIndex);

      expect(getIds(edited.items)).toEqual(expectedIds);
      expect(getCurrentItem(edited)).toBe(getCurrentItem(queue));
      expect(sortIds(unshuffleQueue(edited).items)).toEqual(sortIds(queue.items));
    }),
  );
});

test('an item moved behind the current one under shuffle stays there when shuffle is turned off', () => {
  const shuffled = shuffleQueue(createPlainQueue(5, 1), () => 0.99);

  const edited = moveItem(shuffled, 4, 1);

  expect(getIds(unshuffleQueue(edited).items)).toEqual([0, 1, 4, 2, 3]);
});

test('removeItems removes exactly the given ids and selects the first remaining item from the current', () => {
  fc.assert(
    fc.property(queues, fc.array(fc.nat(20)), (queue, itemIds) => {
      const isKept = (item) => !itemIds.includes(item.id);
      const keptItems = queue.items.filter(isKept);

      const edited = removeItems(queue, new Set(itemIds));

      expect(edited.items).toEqual(keptItems);
      expect(getIds(unshuffleQueue(edited).items)).toEqual(sortIds(keptItems));
      expect(getCurrentItem(edited)).toBe(
        queue.items.slice(queue.currentIndex).find(isKept) ?? keptItems[0],
      );
    }),
  );
});

test.each([
  { direction: 1, shouldWrap: false, playableIds: [0, 4], expectedIndex: 4 },
  { direction: 1, shouldWrap: false, playableIds: [0], expectedIndex: -1 },
  { direction: 1, shouldWrap: true, playableIds: [0], expectedIndex: 0 },
  { direction: -1, shouldWrap: true, playableIds: [3], expectedIndex: 3 },
  { direction: -1, shouldWrap: true, playableIds: [2], expectedIndex: 2 },
  { direction: 1, shouldWrap: true, playableIds: [], expectedIndex: -1 },
])('findPlayableIndex from index 2 of 5 with %j', ({ playableIds, expectedIndex, ...options }) => {
  const isPlayable = (item) => playableIds.includes(item.id);

  expect(findPlayableIndex(createPlainQueue(5, 2), { ...options, isPlayable })).toBe(expectedIndex);
});
