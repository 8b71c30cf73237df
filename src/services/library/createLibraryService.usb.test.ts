import { TAG_PUBLISH_INTERVAL_MS } from './scan/readUsbTags';
import { createFiles, startLibrary } from './testing/startLibrary';

const FIRST_ID = 'USB-1/Car/01.mp3';
const SECOND_ID = 'USB-1/Home/02.mp3';

let context;
let library;
let mediaLibrary;

beforeEach(async () => {
  context = await startLibrary({
    volumes: [{ id: 'USB-1', kind: 'usb' }],
    files: [
      { volumeId: 'USB-1', relativePath: 'Car/01.mp3', title: 'First' },
      { volumeId: 'USB-1', relativePath: 'Home/02.mp3', title: 'Second' },
    ],
  });
  ({ library, mediaLibrary } = context);
});

const getTitles = () => [FIRST_ID, SECOND_ID].map((id) => library.getTrack(id).title);
const getUsbVolume = () => context.getState().volumes[1];

async function startStalledTagRead() {
  const resumeReads = mediaLibrary.stallOperation('readTags');
  void library.requestUsbGrant('USB-1');
  await context.settlePromises();
  return resumeReads;
}

describe('the grant', () => {
  it('is needed by a new drive', () => {
    expect(getUsbVolume()).toMatchObject({ needsGrant: true, isAvailable: false });
  });

  it('starts one scan, which reads the tags', async () => {
    await library.requestUsbGrant('USB-1');
    expect(getTitles()).toEqual(['First', 'Second']);
    expect(mediaLibrary.operationCounts.readTags).toBe(2);
  });

  it.each([
    ['cancel', undefined],
    ['otherVolume', 'library.wrongUsbDirectory'],
    ['error', 'library.pickerFailed'],
  ])('is still needed after the picker outcome %s, with the notice %s', async (outcome, key) => {
    mediaLibrary.usbStorage.setPickerOutcome(outcome);
    await library.requestUsbGrant('USB-1');
    expect([getUsbVolume().needsGrant, context.getNoticeKey()]).toEqual([true, key]);
  });

  it('is needed again after it is revoked, and the titles are kept', async () => {
    await library.requestUsbGrant('USB-1');
    mediaLibrary.setUsbGrant('USB-1', null);
    await library.rescanLibrary();
    expect([getUsbVolume().needsGrant, getTitles()]).toEqual([true, ['First', 'Second']]);
  });

  it('of one directory lists that directory under the same ids', async () => {
    mediaLibrary.setUsbGrant('USB-1', 'Car');
    await library.rescanLibrary();
    expect(context.getCatalog().getVisibleTrackIds()).toEqual([FIRST_ID]);
  });
});

describe('tags', () => {
  it('are preceded by playable tracks under their file names', async () => {
    await startStalledTagRead();
    expect([getTitles(), getUsbVolume().trackCount]).toEqual([['01', '02'], 2]);
    expect(context.getState().scan.phase).toBe('readingTags');
  });

  it('show while the remaining files are still being read', async () => {
    const resumeReads = await startStalledTagRead();
    await context.scheduler.advanceTime(TAG_PUBLISH_INTERVAL_MS);
    resumeReads();
    mediaLibrary.stallOperation('readTags');
    await context.settlePromises();
    expect(getTitles()).toEqual(['First', '02']);
  });

  it('are completed on remount after an unplug during the read', async () => {
    const resumeReads = await startStalledTagRead();
    mediaLibrary.unmountVolume('USB-1');
    resumeReads();
    await context.settlePromises();
    mediaLibrary.mountVolume('USB-1');
    await context.settlePromises();
    expect(getTitles()).toEqual(['First', 'Second']);
  });

  it('are completed after a scan of another volume interrupts them', async () => {
    const resumeReads = await startStalledTagRead();
    mediaLibrary.addVolume({ id: 'SD-1', kind: 'sd' });
    await context.settlePromises();
    resumeReads();
    await context.settlePromises();
    expect(getTitles()).toEqual(['First', 'Second']);
  });

  it('are read on the next scan after a failed read', async () => {
    const stopFailing = mediaLibrary.failOperation('readTags');
    await library.requestUsbGrant('USB-1');
    stopFailing();
    await library.rescanLibrary();
    expect(getTitles()).toEqual(['First', 'Second']);
  });
});

describe('a rescan', () => {
  beforeEach(() => library.requestUsbGrant('USB-1'));

  it('of an unchanged drive reads no tag and keeps the catalog', async () => {
    const catalog = context.getCatalog();
    await library.rescanLibrary();
    expect(mediaLibrary.operationCounts.readTags).toBe(2);
    expect(context.getCatalog()).toBe(catalog);
  });

  it('reads the tags of the changed file only', async () => {
    mediaLibrary.updateFile(FIRST_ID, { title: 'Edited' });
    await library.rescanLibrary();
    expect([getTitles(), mediaLibrary.operationCounts.readTags]).toEqual([['Edited', 'Second'], 3]);
  });

  it('skips dot files, the recycle bin and directories with .nomedia', async () => {
    mediaLibrary.addFiles(createFiles('USB-1/Car/._01.mp3', 'USB-1/$RECYCLE.BIN/old.mp3'));
    mediaLibrary.addFiles(createFiles('USB-1/Game/.nomedia', 'USB-1/Game/Sounds/hit.wav'));
    await library.rescanLibrary();
    expect(context.getCatalog().getVisibleTrackIds()).toEqual([FIRST_ID, SECOND_ID]);
  });

  it('keeps the tracks of an unreadable directory and reports it', async () => {
    const { listDirectory } = mediaLibrary.usbStorage;
    mediaLibrary.usbStorage.listDirectory = (volumeId, path) =>
      path === 'Car' ? Promise.reject(new Error('I/O error')) : listDirectory(volumeId, path);
    await library.rescanLibrary();
    expect(context.getCatalog().getVisibleTrackIds()).toEqual([FIRST_ID, SECOND_ID]);
    expect(context.getState().scan.error).toBe('readFailed');
  });

  it('loses nothing when the drive is unplugged during the listing', async () => {
    const resumeListing = mediaLibrary.stallOperation('list');
    const rescan = library.rescanLibrary();
    await context.settlePromises();
    mediaLibrary.unmountVolume('USB-1');
    resumeListing();
    await rescan;
    expect([getTitles(), context.getState().scan.error]).toEqual([['First', 'Second'], null]);
  });
});

test('a name that starts with an ellipsis is listed, and a macOS companion file is not', async () => {
  const expectedIds = ['USB-1/Car/...And Justice/01.mp3', FIRST_ID, 'USB-1/Car/Z/...Baby.mp3'];
  mediaLibrary.addFiles(createFiles(...expectedIds, 'USB-1/Car/._01.mp3'));
  await library.requestUsbGrant('USB-1');
  expect(context.getCatalog().getDirectoryTrackIds('USB-1/Car').sort()).toEqual(expectedIds);
});
