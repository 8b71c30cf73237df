import { MAX_CACHED_TRACK_COUNT } from './createTrackCache';
import { MIN_INDEXED_TRACK_COUNT } from './packedDirectory';
import { SD_VOLUME, startLibrary } from './testing/startLibrary';

const getTrackId = (index) => `SD-1/Mix/${index}.mp3`;

function startWithTracks(trackCount) {
  const files = Array.from({ length: trackCount }, (_, index) => ({
    volumeId: SD_VOLUME.id,
    relativePath: `Mix/${index}.mp3`,
    artist: `Artist ${index}`,
    durationMs: 1000 + index,
  }));
  return startLibrary({ volumes: [SD_VOLUME], files });
}

describe.each([MIN_INDEXED_TRACK_COUNT - 1, MIN_INDEXED_TRACK_COUNT])(
  'in a directory of %i tracks',
  (trackCount) => {
    it('getTrack equals the track of the listing', async () => {
      const catalog = (await startWithTracks(trackCount)).getCatalog();
      const { tracks } = catalog.getDirectoryListing('SD-1/Mix');
      expect(tracks.map(({ id }) => catalog.getTrack(id))).toEqual(tracks);
    });

    it("getPlayableDurationMs gives a track's duration", async () => {
      const catalog = (await startWithTracks(trackCount)).getCatalog();
      expect(catalog.getPlayableDurationMs(getTrackId(7))).toBe(1007);
    });

    it('getPlayableDurationMs gives null for an unknown file name', async () => {
      const catalog = (await startWithTracks(trackCount)).getCatalog();
      expect(catalog.getPlayableDurationMs(getTrackId(trackCount))).toBeNull();
    });
  },
);

test('getPlayableDurationMs gives null on an unmounted volume', async () => {
  const { mediaLibrary, settlePromises, getCatalog } = await startWithTracks(1);
  mediaLibrary.unmountVolume(SD_VOLUME.id);
  await settlePromises();
  expect(getCatalog().getPlayableDurationMs(getTrackId(0))).toBeNull();
});

test('a track keeps its identity when another track of its directory changes', async () => {
  const { library, mediaLibrary } = await startWithTracks(2);
  const track = library.getTrack(getTrackId(0));
  mediaLibrary.updateFile(getTrackId(1), { title: 'New' });
  await library.rescanLibrary();
  expect(library.getTrack(getTrackId(0))).toBe(track);
});

test('a track is released after MAX_CACHED_TRACK_COUNT other lookups', async () => {
  const { library } = await startWithTracks(MAX_CACHED_TRACK_COUNT + 1);
  const track = library.getTrack(getTrackId(0));
  for (let index = 1; index <= MAX_CACHED_TRACK_COUNT; index += 1) {
    library.getTrack(getTrackId(index));
  }
  expect(library.getTrack(getTrackId(0))).not.toBe(track);
  expect(library.getTrack(getTrackId(0))).toEqual(track);
});
