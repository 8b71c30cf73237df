import { generateLibrary } from '../../../dev/generateLibrary';
import { createFiles, SD_VOLUME, startLibrary } from './testing/startLibrary';

const ALBUM_ID = 'internal/Music/Band/Home';
const files = [
  ...createFiles('internal/Music/Band/single.mp3', 'internal/Music/Disc 10/x.mp3'),
  ...createFiles('internal/Music/disc 2/x.mp3', 'SD-1/Android/media/app/note.opus'),
  { relativePath: 'Music/Band/Home/a.mp3', title: 'Mid', trackNo: 3, lastModifiedMs: 2000 },
  { relativePath: 'Music/Band/Home/b.mp3', title: 'Zed', trackNo: 1, lastModifiedMs: 1000 },
  { relativePath: 'Music/Band/Home/c.mp3', title: 'Ace', trackNo: 2, lastModifiedMs: 3000 },
];

let context;
beforeEach(async () => {
  context = await startLibrary({ volumes: [SD_VOLUME], files });
});

const getListing = (directoryId) => context.getCatalog().getDirectoryListing(directoryId);
const getNames = (directories) => directories.map((directory) => directory.name);

describe('a directory listing', () => {
  it('has its subdirectories in natural order', () => {
    expect(getNames(getListing('internal/Music').directories)).toEqual([
      'Band',
      'disc 2',
      'Disc 10',
    ]);
  });

  it('counts tracks and duration recursively, and subdirectories directly', () => {
    expect(getListing('internal/Music')).toMatchObject({
      directoryCount: 3,
      trackCount: 6,
      totalDurationMs: 6 * 180_000,
      artworkTrackId: 'internal/Music/Band/single.mp3',
    });
  });

  it('has breadcrumbs from the volume to the parent', () => {
    const ids = getListing(ALBUM_ID).breadcrumbs.map(({ id }) => id);
    expect(ids).toEqual(['internal', 'internal/Music', 'internal/Music/Band']);
  });

  it('is a single album only when every track has a number', () => {
    expect(getListing(ALBUM_ID).isSingleAlbum).toBe(true);
    expect(getListing('internal/Music/Band').isSingleAlbum).toBe(false);
  });

  it('is undefined for an unknown directory', () => {
    expect(getListing('internal/Podcasts')).toBeUndefined();
  });
});

test.each([
  ['trackOrder', 'bca'],
  ['fileName', 'abc'],
  ['title', 'cab'],
  ['newest', 'cab'],
])('sortOrder=%s shows and plays the files as %s', (sortOrder, names) => {
  context.library.setTrackSortOrder(ALBUM_ID, sortOrder);
  const expectedIds = [...names].map((name) => `${ALBUM_ID}/${name}.mp3`);
  expect(getListing(ALBUM_ID).tracks.map(({ id }) => id)).toEqual(expectedIds);
  expect(context.getCatalog().getDirectoryTrackIds(ALBUM_ID)).toEqual(expectedIds);
});

test("play order has subdirectories before a directory's tracks, and internal before SD", () => {
  expect(context.getCatalog().getVisibleTrackIds()).toEqual([
    `${ALBUM_ID}/b.mp3`,
    `${ALBUM_ID}/c.mp3`,
    `${ALBUM_ID}/a.mp3`,
    'internal/Music/Band/single.mp3',
    'internal/Music/disc 2/x.mp3',
    'internal/Music/Disc 10/x.mp3',
    'SD-1/Android/media/app/note.opus',
  ]);
});

test('the top directories are the contents of Music, then the ends of single-child chains', () => {
  const names = getNames(context.getCatalog().getTopDirectories());
  expect(names).toEqual(['Band', 'disc 2', 'Disc 10', 'app']);
});

test('getTrack gives a missing track titled by its file name for an unknown id', () => {
  expect(context.library.getTrack('GONE/Old/My.Song.mp3')).toMatchObject({
    title: 'My.Song',
    directoryPath: 'Old',
    isMissing: true,
  });
});

describe('a hidden directory', () => {
  beforeEach(() => context.library.setDirectoryHidden('internal/Music/Band', true));

  it('leaves the tree, the counts and the play order with its subdirectories', () => {
    expect(getListing(ALBUM_ID)).toBeUndefined();
    expect(context.getState().volumes[0].trackCount).toBe(2);
    expect(context.getCatalog().getVisibleTrackIds()).toHaveLength(3);
  });

  it('leaves the search results', async () => {
    expect(await context.library.searchLibrary('home', 9)).toEqual({ tracks: [], directories: [] });
  });

  it('still serves its tracks by id', () => {
    expect(context.library.getTrack(`${ALBUM_ID}/a.mp3`).isMissing).toBe(false);
    expect(context.getCatalog().getKnownTrackIds()).toContain(`${ALBUM_ID}/a.mp3`);
  });

  it('returns when it is shown again', () => {
    context.library.setDirectoryHidden('internal/Music/Band', false);
    expect(context.getCatalog().getTrackCount()).toBe(7);
  });
});

describe('searchLibrary', () => {
  it('finds directories by name', async () => {
    const { directories } = await context.library.searchLibrary('DISC', 9);
    expect(getNames(directories)).toEqual(['disc 2', 'Disc 10']);
  });

  it('does not rebuild its index for a new sort order', async () => {
    context.mediaLibrary.addFiles(generateLibrary(2000));
    await context.library.rescanLibrary();
    await context.library.searchLibrary('', 9);
    const yieldToEventLoop = jest.spyOn(context.scheduler, 'yieldToEventLoop');
    context.library.setTrackSortOrder(ALBUM_ID, 'title');
    await context.library.searchLibrary('home', 9);
    expect(yieldToEventLoop).not.toHaveBeenCalled();
  });

  it('finds a track that was added after the index was built', async () => {
    await context.library.searchLibrary('', 9);
    const [trackId] = context.mediaLibrary.addFiles([{ relativePath: 'n.mp3', title: 'Nöel' }]);
    await context.library.rescanLibrary();
    const { tracks } = await context.library.searchLibrary('noel', 9);
    expect(tracks).toEqual([context.library.getTrack(trackId)]);
  });
});
