import { Linking } from 'react-native';

import { createAndroidMediaLibrary } from './createAndroidMediaLibrary';
import {
  createFakeNativeMediaLibrary,
  createNativeIndexRow,
} from './testing/createFakeNativeMediaLibrary';

const nativeModule = createFakeNativeMediaLibrary();
globalThis.expo.modules.MediaLibrary = nativeModule;

const mediaLibrary = createAndroidMediaLibrary();

async function readFile(columns) {
  nativeModule.readIndexRows.mockResolvedValueOnce([createNativeIndexRow(columns)]);
  return (await mediaLibrary.readIndexPage('internal', 0, 10)).files[0];
}

test.each([
  ['undetermined', true, 'undetermined'],
  ['granted', true, 'granted'],
  ['denied', true, 'denied'],
  ['denied', false, 'blocked'],
])('status=%s with canAskAgain=%s maps to %s', async (status, canAskAgain, expectedStatus) => {
  nativeModule.getPermission.mockResolvedValueOnce({ status, canAskAgain });
  nativeModule.requestPermission.mockResolvedValueOnce({ status, canAskAgain });
  expect(await mediaLibrary.getPermissionStatus()).toBe(expectedStatus);
  expect(await mediaLibrary.requestPermission()).toBe(expectedStatus);
});

test("openPermissionSettings opens the app's system settings", async () => {
  await mediaLibrary.openPermissionSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('a row maps to a file with its modification time in milliseconds', async () => {
  expect(await readFile()).toEqual({
    relativePath: 'Music/song.mp3',
    title: 'Song',
    artist: 'Band',
    album: 'Home',
    durationMs: 180_000,
    trackNo: 3,
    sizeBytes: 4_000_000,
    lastModifiedMs: 1_700_000_000_000,
  });
});

test('<unknown> and null map to absent tags', async () => {
  const { artist, album } = await readFile({ artist: '<unknown>', album: null });
  expect([artist, album]).toEqual([undefined, undefined]);
});

test.each([
  [2007, 2, 7],
  [0, undefined, undefined],
])('track=%s maps to discNo=%s and trackNo=%s', async (track, discNo, trackNo) => {
  expect(await readFile({ track })).toMatchObject({ discNo, trackNo });
});

test.each([
  [2, 9],
  [3, null],
])('two rows with maxCount=%s give lastRowId=%s', async (maxCount, expectedRowId) => {
  const rows = [4, 9].map((rowId) => createNativeIndexRow({ rowId }));
  nativeModule.readIndexRows.mockResolvedValueOnce(rows);
  expect((await mediaLibrary.readIndexPage('SD-1', 3, maxCount)).lastRowId).toBe(expectedRowId);
  expect(nativeModule.readIndexRows).toHaveBeenLastCalledWith('SD-1', 3, maxCount);
});

test('readArtwork passes the request as positional arguments', async () => {
  await mediaLibrary.readArtwork({ sourceUri: 'content://media/1', cacheKey: 'key', sizePx: 192 });
  expect(nativeModule.readArtwork).toHaveBeenCalledWith('content://media/1', 'key', 192);
});

test('readExternalFile maps null tags to absent ones', async () => {
  const file = { fileName: 'memo.m4a', sizeBytes: 9 };
  nativeModule.readExternalFile.mockResolvedValueOnce({ ...file, title: null, durationMs: null });
  expect(await mediaLibrary.readExternalFile('content://files/1')).toEqual(file);
});

test.each([
  ['addVolumeListener', 'onVolumesChange'],
  ['addIndexListener', 'onIndexChange'],
])('%s receives %s until it unsubscribes', async (methodName, eventName) => {
  const listener = jest.fn();
  const unsubscribe = mediaLibrary[methodName](listener);
  // jest-expo copies the fake into an event emitter, which is the receiver of each call.
  await mediaLibrary.listMountedVolumes();
  const emitter = nativeModule.listMountedVolumes.mock.contexts.at(-1);

  emitter.emit(eventName);
  unsubscribe();
  emitter.emit(eventName);

  expect(listener).toHaveBeenCalledTimes(1);
});
