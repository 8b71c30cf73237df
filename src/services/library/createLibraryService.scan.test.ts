import { generateLibrary } from '../../../dev/generateLibrary';
import { INDEX_CHANGE_DELAY_MS } from './createLibraryService';
import { MAX_TRACK_COUNT } from './LibraryService';
import { createFiles, restoreLibrary, SD_VOLUME, startLibrary } from './testing/startLibrary';

const TRACK_IDS = ['internal/Music/a.mp3', 'SD-1/Music/b.mp3'];
const startWithTwoVolumes = () =>
  startLibrary({ volumes: [SD_VOLUME], files: createFiles(...TRACK_IDS) });

test('a scan takes the seven formats in any letter case and nothing else', async () => {
  const names = ['1.MP3', '2.m4a', '3.aac', '4.Flac', '5.ogg', '6.opus', '7.wav', '8.wma', 'mp3'];
  const { getCatalog } = await startLibrary({
    files: names.map((name) => ({ relativePath: name })),
  });
  const { tracks } = getCatalog().getDirectoryListing('internal');
  expect(tracks.map((track) => track.fileName)).toEqual(names.slice(0, 7));
});

test('a blank title falls back to the file name', async () => {
  const { library } = await startLibrary({ files: [{ relativePath: 'Demo 1.mp3', title: '  ' }] });
  expect(library.getTrack('internal/Demo 1.mp3').title).toBe('Demo 1');
});

test('a scan reports a running count', async () => {
  const { library, mediaLibrary, settlePromises } = await restoreLibrary();
  mediaLibrary.addFiles(generateLibrary(4500));
  const counts = new Set();
  library.store.subscribe(({ scan }) => counts.add(scan.trackCount));
  library.enableScanning();
  await settlePromises();
  expect([...counts]).toEqual([0, 2000, 4000, 4500]);
});

test('an empty device ends its first scan with hasScanned', async () => {
  const { getState } = await startLibrary();
  expect(getState()).toMatchObject({ hasScanned: true, scan: { phase: 'idle', error: null } });
});

test('a rescan after a reindex with new row ids writes nothing and keeps the catalog', async () => {
  const context = await startLibrary({ files: generateLibrary(500) });
  const { catalog, volumes } = context.getState();
  const writeCount = context.keyValueStore.getWriteCount();
  context.mediaLibrary.reindexFiles();
  await context.library.rescanLibrary();
  await context.storage.waitUntilIdle();
  expect(context.keyValueStore.getWriteCount()).toBe(writeCount);
  expect(context.getCatalog()).toBe(catalog);
  expect(context.getState().volumes).toBe(volumes);
});

test('a file that exists but has left the index stays listed and playable', async () => {
  const { library, mediaLibrary, getCatalog } = await startWithTwoVolumes();
  const catalog = getCatalog();
  mediaLibrary.updateFile(TRACK_IDS[1], { isIndexed: false });
  await library.rescanLibrary();
  expect(getCatalog()).toBe(catalog);
  expect(await library.getPlayableUri(TRACK_IDS[1])).toBe('file:///storage/SD-1/Music/b.mp3');
});

test('edited tags show under the same id, and other tracks keep their identity', async () => {
  const { library, mediaLibrary } = await startWithTwoVolumes();
  const otherTrack = library.getTrack(TRACK_IDS[1]);
  mediaLibrary.updateFile(TRACK_IDS[0], { title: 'Edited' });
  await library.rescanLibrary();
  expect(library.getTrack(TRACK_IDS[0]).title).toBe('Edited');
  expect(library.getTrack(TRACK_IDS[1])).toBe(otherTrack);
});

test('a burst of index changes causes one scan and leaves no timer', async () => {
  const { mediaLibrary, scheduler, getCatalog } = await startLibrary();
  for (const name of ['a', 'b', 'c']) mediaLibrary.addFiles([{ relativePath: `${name}.mp3` }]);
  await scheduler.advanceTime(INDEX_CHANGE_DELAY_MS);
  expect(getCatalog().getTrackCount()).toBe(3);
  expect([mediaLibrary.operationCounts.list, scheduler.getTimerCount()]).toEqual([2, 0]);
});

describe('a volume that fails to scan', () => {
  let context;
  let stopFailing;

  beforeEach(async () => {
    context = await startWithTwoVolumes();
    context.mediaLibrary.addFiles(createFiles('SD-1/new.mp3'));
    stopFailing = context.mediaLibrary.failOperation('list', 'internal');
    await context.library.rescanLibrary();
  });

  it('keeps its tracks', () => {
    expect(context.library.getTrack(TRACK_IDS[0]).isMissing).toBe(false);
  });

  it('does not stop the other volumes', () => {
    expect(context.library.getTrack('SD-1/new.mp3').isMissing).toBe(false);
  });

  it('is reported in the state', () => {
    expect(context.getState().scan.error).toBe('readFailed');
  });

  it('has its error cleared by a successful rescan', async () => {
    stopFailing();
    await context.library.rescanLibrary();
    expect(context.getState().scan.error).toBeNull();
  });
});

test('a volume that reads as empty while it is unplugged keeps its tracks', async () => {
  const { library, mediaLibrary, getCatalog, getState } = await startWithTwoVolumes();
  const { readIndexPage } = mediaLibrary;
  mediaLibrary.readIndexPage = async (volumeId, ...page) => {
    if (volumeId === 'internal') return readIndexPage(volumeId, ...page);
    mediaLibrary.unmountVolume(volumeId);
    mediaLibrary.filterExistingPaths = async () => [];
    return { files: [], lastRowId: null };
  };
  await library.rescanLibrary();
  expect(getCatalog().getKnownTrackIds().sort()).toEqual([...TRACK_IDS].sort());
  expect(getState().scan.error).toBeNull();
});

test('an endless index is refused at the track limit, and the library is kept', async () => {
  const { library, mediaLibrary, getCatalog, getState } = await startWithTwoVolumes();
  mediaLibrary.readIndexPage = async (_volumeId, afterRowId, maxCount) => ({
    files: Array.from({ length: maxCount }, (_, index) => ({
      relativePath: `${afterRowId + index}.mp3`,
    })),
    lastRowId: afterRowId + maxCount,
  });
  mediaLibrary.unmountVolume('SD-1');
  await library.rescanLibrary();
  expect(getState().scan.error).toBe('trackLimitExceeded');
  expect(getState().scan.trackCount).toBeLessThanOrEqual(MAX_TRACK_COUNT);
  expect(getCatalog().getVisibleTrackIds()).toEqual([TRACK_IDS[0]]);
});

test('50,000 tracks survive a restart under the 2 MB value limit, before any scan', async () => {
  const files = generateLibrary(50_000);
  const { getCatalog, restartLibrary } = await startLibrary({ files });
  const restarted = await restartLibrary();
  const changedFiles = files.filter(({ relativePath, ...fields }) => {
    const track = restarted.library.getTrack(`internal/${relativePath}`);
    return track.isMissing || Object.keys(fields).some((key) => track[key] !== fields[key]);
  });
  expect(changedFiles).toEqual([]);
  expect(restarted.getCatalog().getVisibleTrackIds()).toEqual(getCatalog().getVisibleTrackIds());
});

test('a damaged library record is reported, then rebuilt by the scan', async () => {
  const { mediaLibrary } = await startWithTwoVolumes();
  const volume = { ...SD_VOLUME, label: '', directories: [null], missingDirectories: [] };
  const text = JSON.stringify({ formatVersion: 1, data: { volumes: [volume] } });
  const context = await restoreLibrary(mediaLibrary, new Map([['foldtone/library', text]]));
  expect(context.getNoticeKey()).toBe('storage.recordDamaged');
  context.library.enableScanning();
  await context.settlePromises();
  expect(context.getCatalog().getVisibleTrackIds()).toEqual(TRACK_IDS);
});
