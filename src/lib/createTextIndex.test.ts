import fc from 'fast-check';

import { createTextIndex } from './createTextIndex';

function createIndex(texts) {
  const index = createTextIndex();
  texts.forEach(([primaryText, secondaryText], value) =>
    index.addEntry(value, primaryText, secondaryText),
  );
  return index;
}

test('entries rank by all, some, then no query words in the primary text', () => {
  const index = createIndex([
    ['other', 'red sky'],
    ['red', 'sky'],
    ['sky red', ''],
  ]);
  expect(index.searchEntries('red sky', 10)).toEqual([2, 1, 0]);
});

test('a word does not match across the primary and secondary text', () => {
  expect(createIndex([['red', 'sky']]).searchEntries('redsky', 10)).toEqual([]);
});

test('an entry added after a search is found by the next one', () => {
  const index = createIndex([['red']]);
  index.searchEntries('re', 10);
  index.addEntry(1, 'reed');
  expect(index.searchEntries('ree', 10)).toEqual([1]);
});

test('each keystroke gives the same result as on a new index', () => {
  const text = fc.string({ unit: fc.constantFrom('a', 'b', 'É', ' '), maxLength: 6 });
  const texts = fc.array(fc.tuple(text, text), { maxLength: 30 });
  const property = fc.property(texts, fc.array(text), fc.nat(5), (entries, queries, maxCount) => {
    const index = createIndex(entries);
    for (const query of queries) {
      for (let length = 0; length <= query.length; length += 1) {
        const prefix = query.slice(0, length);
        const expected = createIndex(entries).searchEntries(prefix, maxCount);
        expect(index.searchEntries(prefix, maxCount)).toEqual(expected);
      }
    }
  });
  fc.assert(property, { seed: 1 });
});
