import { Directory, File, Paths } from 'expo-file-system';

import { createMp3Bytes } from '../../lib/testing/createMp3Bytes';
import { createAndroidUsbStorage } from './createAndroidUsbStorage';
import { createFakeNativeMediaLibrary } from './testing/createFakeNativeMediaLibrary';

// jest-expo replaces the whole legacy API; the contract needs its real JavaScript.
jest.unmock('expo-file-system/legacy');

const nativeModule = createFakeNativeMediaLibrary();
globalThis.expo.modules.MediaLibrary = nativeModule;

// jest-expo creates a native module for each caller, so the test takes those that the library holds.
const FILE_SYSTEM_SOURCE = '../../../node_modules/expo-file-system/src';
const fileSystem = jest.requireActual(`${FILE_SYSTEM_SOURCE}/ExpoFileSystem`).default;
const legacyFileSystem = jest.requireActual(
  `${FILE_SYSTEM_SOURCE}/legacy/ExponentFileSystem`,
).default;

const TREE_URI = 'content://com.android.externalstorage.documents/tree/1234-ABCD%3A';
const usbStorage = createAndroidUsbStorage();

function createSourceUri() {
  const file = new File(Paths.document, 'source.flac');
  file.write('audio');
  return file.uri;
}

const listCachedUris = () => new Directory(Paths.cache, 'usb').list().map(({ uri }) => uri);

beforeEach(() => fileSystem.__resetMockFileSystem());

describe('pickDirectory', () => {
  it("opens at the volume's root and saves the picked tree", async () => {
    fileSystem.pickDirectoryAsync.mockResolvedValueOnce({ uri: TREE_URI });
    expect(await usbStorage.pickDirectory('1234-ABCD')).toBe(true);
    expect(fileSystem.pickDirectoryAsync).toHaveBeenCalledWith(
      'content://com.android.externalstorage.documents/root/1234-ABCD',
    );
    expect(nativeModule.saveUsbGrant).toHaveBeenCalledWith(
      '1234-ABCD',
      expect.stringContaining(TREE_URI),
    );
  });

  it('returns false when the picker is cancelled', async () => {
    fileSystem.pickDirectoryAsync.mockRejectedValueOnce({ code: 'ERR_PICKER_CANCELLED' });
    expect(await usbStorage.pickDirectory('1234-ABCD')).toBe(false);
  });
});

test('readTags parses base64 ranges from the legacy reader', async () => {
  const bytes = createMp3Bytes({ TIT2: 'Пісня' }, 400);
  legacyFileSystem.readAsStringAsync = async (_uri, { encoding, position, length }) =>
    bytes.subarray(position, position + length).toString(encoding);
  const tags = await usbStorage.readTags(`${TREE_URI}/document/a`, 'a.mp3', bytes.length);
  expect(tags.title).toBe('Пісня');
});

describe('the cache', () => {
  it('holds a copy with the content and the extension of the source', async () => {
    const copy = new File(await usbStorage.copyToCache(createSourceUri(), '100% #1.flac'));
    expect([copy.extension, await copy.text()]).toEqual(['.flac', 'audio']);
  });

  it('reads from a document URI with its encoding unchanged', async () => {
    const uri = `${TREE_URI}/document/1234-ABCD%3AMy%20Music%2F100%25%20%231%20(%C3%A9).mp3`;
    const copySpy = jest.spyOn(File.prototype, 'copy').mockResolvedValueOnce(undefined);
    await usbStorage.copyToCache(uri, 'a.mp3');
    expect(copySpy.mock.contexts.at(-1).uri).toBe(uri);
  });

  it('holds no file after a copy that fails midway', async () => {
    jest.spyOn(File.prototype, 'copy').mockImplementationOnce(async (destination) => {
      destination.write('aud');
      throw new Error('unplugged');
    });
    await expect(usbStorage.copyToCache(createSourceUri(), 'a.flac')).rejects.toThrow('unplugged');
    expect(listCachedUris()).toEqual([]);
  });

  it('keeps only the retained copies after pruneCache', async () => {
    await usbStorage.copyToCache(createSourceUri(), 'a.flac');
    const retainedUri = await usbStorage.copyToCache(createSourceUri(), 'b.flac');
    await usbStorage.pruneCache([retainedUri]);
    expect(listCachedUris()).toEqual([retainedUri]);
  });

  it('can be pruned before the first copy', async () => {
    await expect(usbStorage.pruneCache([])).resolves.toBeUndefined();
  });
});
