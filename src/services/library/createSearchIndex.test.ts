import { createSearchIndex } from './createSearchIndex';

const { searchTracks } = createSearchIndex([
  { title: 'Ave Maria', artist: 'Beyoncé', album: 'Halo', fileName: '01.mp3' },
  { title: 'Halo', artist: 'Beyoncé', fileName: '02.mp3' },
  { title: 'Ёлка', artist: 'Зима', fileName: 'take-3.flac' },
  { title: '月亮代表我的心', artist: '邓丽君', fileName: '04.mp3' },
]);

test.each([
  ['halo', ['Halo', 'Ave Maria']],
  ['beyonce halo', ['Halo', 'Ave Maria']],
  ['  MARIA   beyon ', ['Ave Maria']],
  ['елка зима', ['Ёлка']],
  ['代表', ['月亮代表我的心']],
  ['take-3', ['Ёлка']],
  ['halo зима', []],
  ['.*', []],
  [' ', []],
])('the query %j finds %j', (query, expectedTitles) => {
  expect(searchTracks(query, 10).map((track) => track.title)).toEqual(expectedTitles);
});

test('maxCount=1 keeps a late title match over an earlier album match', () => {
  expect(searchTracks('halo', 1).map((track) => track.title)).toEqual(['Halo']);
});
