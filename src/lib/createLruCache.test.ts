import { createLruCache } from './createLruCache';

function createFullCache() {
  const cache = createLruCache(2);
  cache.setValue('a', 1);
  cache.setValue('b', 2);
  return cache;
}

const getValues = (cache) => ['a', 'b', 'c'].map(cache.getValue);

test('setValue on a full cache evicts the oldest entry', () => {
  const cache = createFullCache();
  cache.setValue('c', 3);
  expect(getValues(cache)).toEqual([undefined, 2, 3]);
});

test('getValue protects an entry from the next eviction', () => {
  const cache = createFullCache();
  cache.getValue('a');
  cache.setValue('c', 3);
  expect(getValues(cache)).toEqual([1, undefined, 3]);
});

test('setValue with an existing key evicts nothing', () => {
  const cache = createFullCache();
  cache.setValue('b', null);
  expect(getValues(cache)).toEqual([1, null, undefined]);
});
