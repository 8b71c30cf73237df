import { z } from 'zod';

import { SD_VOLUME, startLibrary, USB_VOLUME } from './testing/startLibrary';

const TRACK_ID = 'internal/Music/song.mp3';
const FILE = { relativePath: 'Music/song.mp3', title: 'Song', sizeBytes: 900, durationMs: 60_000 };

let context;
let library;
let mediaLibrary;
let referencedIds;
let moves;

beforeEach(async () => {
  context = await startLibrary({ volumes: [SD_VOLUME, USB_VOLUME], files: [FILE] });
  ({ library, mediaLibrary } = context);
  referencedIds = [TRACK_ID];
  moves = [];
  library.addTrackReferenceSource(() => referencedIds);
  library.addTrackMoveListener((trackMoves) => moves.push(...trackMoves));
});

async function removeAndRescan() {
  mediaLibrary.removeFile(TRACK_ID);
  await library.rescanLibrary();
  await context.storage.waitUntilIdle();
}

describe('a deleted file', () => {
  it('keeps its title across a restart while it is referenced', async () => {
    await removeAndRescan();
    const track = (await context.restartLibrary()).library.getTrack(TRACK_ID);
    expect(track).toMatchObject({ title: 'Song', isMissing: true });
  });

  it('leaves the directory tree', async () => {
    await removeAndRescan();
    expect(context.getCatalog().getDirectoryListing('internal/Music')).toBeUndefined();
  });

  it('causes no change on the next rescan', async () => {
    await removeAndRescan();
    const catalog = context.getCatalog();
    await library.rescanLibrary();
    expect(context.getCatalog()).toBe(catalog);
  });

  it('is pruned once nothing refers to it', async () => {
    await removeAndRescan();
    referencedIds = [];
    await library.rescanLibrary();
    expect(context.getCatalog().getKnownTrackIds()).toEqual([]);
  });

  it('is kept while the references are unknown', async () => {
    referencedIds = null;
    await removeAndRescan();
    expect(library.getTrack(TRACK_ID).title).toBe('Song');
  });

  it('is listed once when it returns', async () => {
    await removeAndRescan();
    mediaLibrary.addFiles([FILE]);
    await library.rescanLibrary();
    expect(context.getCatalog().getKnownTrackIds()).toEqual([TRACK_ID]);
    expect(library.getTrack(TRACK_ID).isMissing).toBe(false);
  });
});

describe('a move', () => {
  it.each(['internal/Other/song.mp3', 'SD-1/song.mp3', 'USB-1/Car/song.mp3'])(
    'to %s is reported once',
    async (newTrackId) => {
      mediaLibrary.moveFile(TRACK_ID, newTrackId);
      await library.rescanLibrary();
      expect(moves).toEqual([[TRACK_ID, newTrackId]]);
    },
  );

  it('shares one write with the records that its listeners save', async () => {
    const definition = { name: 'queue', formatVersion: 1, schema: z.number(), getData: () => 1 };
    const record = context.storage.defineRecord(definition);
    await record.readData();
    library.addTrackMoveListener(() => void record.saveData());
    const writtenKeys = [];
    context.keyValueStore.setWriteListener((entries) =>
      writtenKeys.push(entries.map(([key]) => key).sort()),
    );
    mediaLibrary.moveFile(TRACK_ID, 'SD-1/song.mp3');
    await library.rescanLibrary();
    await context.storage.waitUntilIdle();
    expect(writtenKeys).toEqual([['foldtone/library', 'foldtone/queue']]);
  });

  it.each([
    ['two files match', [{ relativePath: 'A/song.mp3' }, { relativePath: 'B/song.mp3' }]],
    ['the name differs', [{ relativePath: 'A/other.mp3' }]],
    ['the size differs', [{ relativePath: 'A/song.mp3', sizeBytes: 901 }]],
    ['the duration differs', [{ relativePath: 'A/song.mp3', durationMs: 65_000 }]],
  ])('is not reported when %s', async (_, candidates) => {
    mediaLibrary.addFiles(candidates.map((candidate) => ({ ...FILE, ...candidate })));
    await removeAndRescan();
    expect(moves).toEqual([]);
  });

  it('is not reported for a file that exists but is not indexed yet', async () => {
    mediaLibrary.addFiles([{ ...FILE, volumeId: 'SD-1' }]);
    mediaLibrary.updateFile(TRACK_ID, { isIndexed: false });
    await library.rescanLibrary();
    expect(moves).toEqual([]);
  });

  it('is not reported for a track on an unmounted volume', async () => {
    referencedIds = mediaLibrary.addFiles([{ ...FILE, volumeId: 'SD-1' }]);
    await library.rescanLibrary();
    mediaLibrary.unmountVolume('SD-1');
    await library.rescanLibrary();
    expect(moves).toEqual([]);
  });
});

describe('a track of a forgotten volume', () => {
  const OLD_ID = 'SD-1/Music/old.mp3';
  const OLD_FILE = { ...FILE, relativePath: 'Music/old.mp3' };

  async function addNewCard() {
    mediaLibrary.addVolume({ id: 'SD-2', kind: 'sd' });
    mediaLibrary.addFiles([{ ...OLD_FILE, volumeId: 'SD-2' }]);
    await library.rescanLibrary();
  }

  async function forgetOldCard() {
    library.forgetVolume('SD-1');
    await context.settlePromises();
  }

  beforeEach(async () => {
    referencedIds = mediaLibrary.addFiles([{ ...OLD_FILE, volumeId: 'SD-1' }]);
    await library.rescanLibrary();
    mediaLibrary.unmountVolume('SD-1');
    await context.settlePromises();
  });

  it('moves to its copy on a volume that is already mounted', async () => {
    await addNewCard();
    await forgetOldCard();
    expect(moves).toEqual([[OLD_ID, 'SD-2/Music/old.mp3']]);
  });

  it('moves to its copy on a volume that is mounted later', async () => {
    await forgetOldCard();
    await addNewCard();
    expect(moves).toEqual([[OLD_ID, 'SD-2/Music/old.mp3']]);
  });
});
