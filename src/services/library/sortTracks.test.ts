import { sortTracks } from './sortTracks';

function sortFileNames(tracks) {
  return sortTracks(tracks).map((track) => track.fileName);
}

test('one album sorts by disc, with a default of 1, then by track number', () => {
  const tracks = [
    { fileName: 'a.mp3', album: 'Home', discNo: 2, trackNo: 1 },
    { fileName: 'b.mp3', album: 'Home', trackNo: 10 },
    { fileName: 'c.mp3', album: 'Home', discNo: 1, trackNo: 2 },
  ];
  expect(sortFileNames(tracks)).toEqual(['c.mp3', 'b.mp3', 'a.mp3']);
});

test.each([
  ['a track has no number', { album: 'Home' }],
  ['the albums differ', { album: 'Away', trackNo: 1 }],
])('tracks sort by file name when %s', (_, tags) => {
  const tracks = [
    { fileName: 'b.mp3', ...tags },
    { fileName: 'a.mp3', album: 'Home', trackNo: 2 },
  ];
  expect(sortFileNames(tracks)).toEqual(['a.mp3', 'b.mp3']);
});

test.each([
  [['2 b.mp3', '10 a.mp3']],
  [['apple.mp3', 'Banana.mp3', 'cherry.mp3']],
  [['Intro.mp3', 'Intro 2.mp3']],
  [['Éclair.mp3', 'Forêt.mp3']],
])('untagged files sort naturally as %j', (expectedNames) => {
  const tracks = [...expectedNames].reverse().map((fileName) => ({ fileName }));
  expect(sortFileNames(tracks)).toEqual(expectedNames);
});

test('equal track numbers sort by file name', () => {
  const tracks = ['b.mp3', 'a.mp3'].map((fileName) => ({ fileName, trackNo: 1 }));
  expect(sortFileNames(tracks)).toEqual(['a.mp3', 'b.mp3']);
});

test('sortTracks leaves its input unchanged', () => {
  const tracks = [2, 1].map((trackNo) => ({ fileName: `${trackNo}.mp3`, trackNo }));
  sortTracks(tracks);
  expect(tracks[0].trackNo).toBe(2);
});
