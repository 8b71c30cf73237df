import { MAX_USB_COPY_BYTES } from './createUsbCopyCache';
import { isExternalTrackId } from './libraryIds';
import { createFiles, startLibrary, USB_VOLUME } from './testing/startLibrary';

const [A, B, C] = ['USB-1/a.mp3', 'USB-1/b.mp3', 'USB-1/c.mp3'];

let context;
let library;
let mediaLibrary;

beforeEach(async () => {
  const files = createFiles('internal/song.mp3', A, B, C);
  context = await startLibrary({ volumes: [USB_VOLUME], files });
  ({ library, mediaLibrary } = context);
});

const getPath = (uri) => mediaLibrary.findFileByUri(uri)?.relativePath;
const getCachedPaths = () => mediaLibrary.usbStorage.getCachedUris().map(getPath);

test('an indexed track resolves to a valid URI after a reindex', async () => {
  await library.getPlayableUri('internal/song.mp3');
  mediaLibrary.reindexFiles();
  expect(getPath(await library.getPlayableUri('internal/song.mp3'))).toBe('song.mp3');
});

test('a file that was deleted since the scan has no playable URI', async () => {
  mediaLibrary.removeFile('internal/song.mp3');
  expect(await library.getPlayableUri('internal/song.mp3')).toBeNull();
});

describe('a USB track', () => {
  it('plays from one reused cache copy', async () => {
    const uris = [await library.getPlayableUri(A), await library.getPlayableUri(A)];
    const [cachedUri] = mediaLibrary.usbStorage.getCachedUris();
    expect(uris).toEqual([cachedUri, cachedUri]);
  });

  it('keeps only the copies of the requested and the retained track', async () => {
    await library.getPlayableUri(A);
    await library.getPlayableUri(B, A);
    await library.getPlayableUri(C, B);
    expect(getCachedPaths()).toEqual(['b.mp3', 'c.mp3']);
  });

  it('is not copied when a later request supersedes it', async () => {
    const resumeCopies = mediaLibrary.stallOperation('copy');
    const first = library.getPlayableUri(A);
    await context.settlePromises();
    const requests = [first, library.getPlayableUri(B), library.getPlayableUri(C)];
    resumeCopies();
    expect((await Promise.all(requests)).map(Boolean)).toEqual([false, false, true]);
    expect([mediaLibrary.operationCounts.copy, getCachedPaths()]).toEqual([2, ['c.mp3']]);
  });

  it('plays from the drive when it is over the size limit', async () => {
    mediaLibrary.updateFile(A, { sizeBytes: MAX_USB_COPY_BYTES + 1 });
    await library.rescanLibrary();
    expect(await library.getPlayableUri(A)).toBe(await library.getSourceUri(A));
  });

  it('plays from the drive when the copy fails', async () => {
    mediaLibrary.failOperation('copy');
    expect(await library.getPlayableUri(A)).toBe(await library.getSourceUri(A));
  });

  it('has no URI and leaves no copy after an unplug during the copy', async () => {
    const resumeCopies = mediaLibrary.stallOperation('copy');
    const request = library.getPlayableUri(A);
    await context.settlePromises();
    mediaLibrary.unmountVolume('USB-1');
    await context.settlePromises();
    resumeCopies();
    expect([await request, getCachedPaths()]).toEqual([null, []]);
  });

  it('has its copy deleted on release', async () => {
    await library.getPlayableUri(A);
    await library.releasePlayableUris();
    expect(getCachedPaths()).toEqual([]);
  });

  it('has its copy deleted on the next start after a kill', async () => {
    await library.getPlayableUri(A);
    await (await context.restartLibrary()).settlePromises();
    expect(getCachedPaths()).toEqual([]);
  });
});

describe('an external file', () => {
  const URI = 'content://files/My%20Memo.m4a';

  it('plays without the permission, titled by its file name', async () => {
    const denied = await startLibrary({ permission: 'denied' });
    denied.mediaLibrary.addExternalFile(URI, { fileName: 'My Memo.m4a', sizeBytes: 9 });
    const { id } = await denied.library.openExternalFile(URI);
    expect(isExternalTrackId(id)).toBe(true);
    expect(denied.library.getTrack(id)).toMatchObject({ title: 'My Memo', isMissing: false });
    expect(await denied.library.getPlayableUri(id)).toBe(URI);
  });

  it('gives a notice when it is unreadable', async () => {
    expect(await library.openExternalFile(URI)).toBeNull();
    expect(context.getNoticeKey()).toBe('library.externalFileUnreadable');
  });
});
