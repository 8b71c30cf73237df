/** The module of modules/media-library. Install it as `globalThis.expo.modules.MediaLibrary`. */
export function createFakeNativeMediaLibrary() {
  const grantedResponse = { status: 'granted', canAskAgain: true };
  return {
    getPermission: jest.fn(async () => grantedResponse),
    requestPermission: jest.fn(async () => grantedResponse),
    listMountedVolumes: jest.fn(async () => [
      { id: 'internal', kind: 'internal', label: 'Internal storage', grantedDirectoryPath: null },
    ]),
    readIndexRows: jest.fn(async () => [createNativeIndexRow()]),
    findIndexedUri: jest.fn(async () => 'content://media/external/audio/media/1'),
    filterExistingPaths: jest.fn(async () => []),
    saveUsbGrant: jest.fn(async () => undefined),
    listUsbDirectory: jest.fn(async () => []),
    getUsbFileUri: jest.fn(async () => 'content://com.android.externalstorage.documents/tree/A'),
    readArtwork: jest.fn(async () => null),
    readExternalFile: jest.fn(async () => ({ fileName: 'memo.m4a', sizeBytes: 9 })),
  };
}

export function createNativeIndexRow(columns = {}) {
  return {
    rowId: 1,
    relativePath: 'Music/song.mp3',
    title: 'Song',
    artist: 'Band',
    album: 'Home',
    durationMs: 180_000,
    track: 3,
    sizeBytes: 4_000_000,
    modifiedSeconds: 1_700_000_000,
    ...columns,
  };
}
