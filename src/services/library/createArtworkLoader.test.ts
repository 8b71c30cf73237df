import { MAX_CACHED_ARTWORK_COUNT } from './createArtworkLoader';
import { startLibrary } from './testing/startLibrary';

const ARTWORK = { uri: 'file:///artwork.jpg', dominantColor: '#aa3311' };
const files = Array.from({ length: MAX_CACHED_ARTWORK_COUNT + 1 }, (_, index) => ({
  relativePath: `${index}.mp3`,
  artwork: ARTWORK,
}));
const trackIds = files.map(({ relativePath }) => `internal/${relativePath}`);
const [TRACK_ID] = trackIds;

let library;
let mediaLibrary;

beforeEach(async () => {
  ({ library, mediaLibrary } = await startLibrary({
    files: [...files, { relativePath: 'x.mp3' }],
  }));
});

test('a scan reads no artwork', () => {
  expect(mediaLibrary.operationCounts.readArtwork).toBe(0);
  expect(library.getCachedArtwork(TRACK_ID, 'small')).toBeUndefined();
});

test('loaded artwork is cached for its size only', async () => {
  await library.loadArtwork(TRACK_ID, 'small');
  expect(library.getCachedArtwork(TRACK_ID, 'small')).toEqual(ARTWORK);
  expect(library.getCachedArtwork(TRACK_ID, 'large')).toBeUndefined();
});

test('a track without artwork is cached as null', async () => {
  await library.loadArtwork('internal/x.mp3', 'small');
  expect(library.getCachedArtwork('internal/x.mp3', 'small')).toBeNull();
});

test('concurrent requests for one track share one read', async () => {
  await Promise.all([1, 2, 3].map(() => library.loadArtwork(TRACK_ID, 'small')));
  expect(mediaLibrary.operationCounts.readArtwork).toBe(1);
});

test('a failed read gives null and is tried again', async () => {
  const stopFailing = mediaLibrary.failOperation('readArtwork');
  expect(await library.loadArtwork(TRACK_ID, 'small')).toBeNull();
  stopFailing();
  expect(await library.loadArtwork(TRACK_ID, 'small')).toEqual(ARTWORK);
});

test('a changed file is read again', async () => {
  await library.loadArtwork(TRACK_ID, 'small');
  mediaLibrary.updateFile(TRACK_ID, { artwork: undefined });
  await library.rescanLibrary();
  expect(await library.loadArtwork(TRACK_ID, 'small')).toBeNull();
});

test('a full cache drops its least recently used entry', async () => {
  for (const trackId of trackIds) await library.loadArtwork(trackId, 'small');
  const droppedIds = trackIds.filter((id) => library.getCachedArtwork(id, 'small') === undefined);
  expect(droppedIds).toEqual([TRACK_ID]);
});

test('the newest of many waiting requests finishes before the older ones', async () => {
  const finishedIds = [];
  await Promise.all(
    trackIds
      .slice(0, 20)
      .map((id) => library.loadArtwork(id, 'small').then(() => finishedIds.push(id))),
  );
  expect(finishedIds.indexOf(trackIds[19])).toBeLessThan(finishedIds.indexOf(trackIds[10]));
});
