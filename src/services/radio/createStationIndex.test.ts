import { createStationIndex, MAX_OFFERED_TAG_COUNT } from './createStationIndex';
import { GENRES } from './genres';
import { createTestStation, getNames } from './testing/createTestStation';

const index = createStationIndex();
index.addStations([
  createTestStation('Blue Room', { tags: ['blues', 'jazz', 'cadena'] }),
  createTestStation('Jazz Café', { tags: ['jazz', 'cadena'] }),
  createTestStation('Jazzercise', { tags: ['pop'] }),
]);

test.each([
  ['CAFE', null, ['Jazz Café']],
  ['jazz', null, ['Jazz Café', 'Jazzercise', 'Blue Room']],
  ['room jazz', null, ['Blue Room']],
  ['', 'jazz', ['Blue Room', 'Jazz Café']],
  ['jazz', 'pop', ['Jazzercise']],
  [' ', null, []],
])('the query "%s" with the tag %s finds %j', (query, tag, expected) => {
  expect(getNames(index.searchStations(query, tag))).toEqual(expected);
});

test('getTags lists the known genres that have stations, in display order', () => {
  expect(index.getTags()).toEqual(['pop', 'jazz', 'blues']);
});

test('getTags keeps the most frequent genres when there are too many', () => {
  const frequentGenres = GENRES.slice(-MAX_OFFERED_TAG_COUNT);
  const fullIndex = createStationIndex();
  fullIndex.addStations([
    createTestStation('A', { tags: GENRES }),
    createTestStation('B', { tags: frequentGenres }),
  ]);
  expect(fullIndex.getTags()).toEqual(frequentGenres);
});
