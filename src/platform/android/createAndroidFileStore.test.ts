import { Directory, File, Paths } from 'expo-file-system';

import { CACHE_CHUNK_BYTES } from '../FileStore';
import { createAndroidFileStore } from './createAndroidFileStore';

// jest-expo backs the native module with the in-memory file system that expo-file-system ships.
// It creates an instance for each caller, so the test takes the one that the library holds.
const nativeModule = jest.requireActual(
  '../../../node_modules/expo-file-system/src/ExpoFileSystem',
).default;
const fileStore = createAndroidFileStore();
const exportedFile = { fileName: 'Run.m3u', mimeType: 'audio/x-mpegurl', text: '#EXTM3U\n' };

function createCodedError(code) {
  return Object.assign(new Error(code), { code });
}

async function writeCacheFile(...chunks) {
  const writer = await fileStore.openCacheWriter('stations');
  for (const chunk of chunks) await writer.appendText(chunk);
  await writer.commitFile();
  return writer;
}

async function readChunks() {
  const chunks = [];
  await fileStore.readCacheFile('stations', (chunk) => void chunks.push(chunk));
  return chunks;
}

beforeEach(() => nativeModule.__resetMockFileSystem());

describe('pickFile', () => {
  it('returns the size and text of the picked file', async () => {
    const file = new File(Paths.document, 'Run.m3u');
    file.write('é.mp3');
    nativeModule.pickFileAsync.mockResolvedValueOnce({ uri: file.uri });
    const picked = await fileStore.pickFile();
    expect([picked.sizeBytes, await picked.readText()]).toEqual([6, 'é.mp3']);
  });

  it.each([
    ['com.android.externalstorage.documents/document/primary%3AMusic%2FA%20B.m3u', 'Music/A B.m3u'],
    ['com.android.providers.downloads.documents/document/msf%3A42', null],
  ])('maps content://%s to the path %s', async (location, expectedPath) => {
    nativeModule.pickFileAsync.mockResolvedValueOnce({ uri: `content://${location}` });
    expect((await fileStore.pickFile()).path).toBe(expectedPath);
  });

  it('returns null when the picker is cancelled', async () => {
    nativeModule.pickFileAsync.mockRejectedValueOnce(createCodedError('ERR_PICKER_CANCELLED'));
    expect(await fileStore.pickFile()).toBeNull();
  });
});

describe('exportFile', () => {
  it('writes the text into the picked directory', async () => {
    nativeModule.pickDirectoryAsync.mockResolvedValueOnce({ uri: Paths.document.uri });
    expect(await fileStore.exportFile(exportedFile)).toBe(true);
    expect(await new File(Paths.document, 'Run.m3u').text()).toBe('#EXTM3U\n');
  });

  it('returns false when the picker is cancelled', async () => {
    nativeModule.pickDirectoryAsync.mockRejectedValueOnce(createCodedError('ERR_PICKER_CANCELLED'));
    expect(await fileStore.exportFile(exportedFile)).toBe(false);
  });

  it('rejects when the picker fails for another reason', async () => {
    nativeModule.pickDirectoryAsync.mockRejectedValueOnce(createCodedError('ERR_UNEXPECTED'));
    await expect(fileStore.exportFile(exportedFile)).rejects.toThrow('ERR_UNEXPECTED');
  });

  it('leaves no file when the write fails', async () => {
    nativeModule.pickDirectoryAsync.mockResolvedValueOnce({ uri: Paths.document.uri });
    const write = jest.spyOn(nativeModule.FileSystemFile.prototype, 'write');
    write.mockImplementationOnce(() => {
      throw new Error('ENOSPC');
    });
    await expect(fileStore.exportFile(exportedFile)).rejects.toThrow('ENOSPC');
    expect(new Directory(Paths.document).list()).toEqual([]);
  });
});

describe('cache files', () => {
  it('replaces the old content with the appended chunks on commit', async () => {
    await writeCacheFile('old');
    await writeCacheFile('new ', 'text');
    expect(await readChunks()).toEqual(['new text']);
  });

  it('keeps the old content when a writer is discarded', async () => {
    await writeCacheFile('old');
    const writer = await fileStore.openCacheWriter('stations');
    await writer.appendText('partial');
    await writer.discardFile();
    expect(await readChunks()).toEqual(['old']);
  });

  it('keeps the committed file when discardFile follows commitFile', async () => {
    await (await writeCacheFile('text')).discardFile();
    expect(await readChunks()).toEqual(['text']);
  });

  it('rejects an append after the system evicted the temporary file', async () => {
    const writer = await fileStore.openCacheWriter('stations');
    new File(Paths.cache, 'stations.tmp').delete();
    await expect(writer.appendText('tail')).rejects.toThrow('fileName=stations');
  });

  it('decodes a character that spans two chunks', async () => {
    const prefix = 'a'.repeat(CACHE_CHUNK_BYTES - 1);
    await writeCacheFile(`${prefix}é`);
    expect(await readChunks()).toEqual([prefix, 'é']);
  });

  it('reports a modification time only after the commit', async () => {
    const writer = await fileStore.openCacheWriter('stations');
    expect(await fileStore.getCacheModifiedTimeMs('stations')).toBeNull();
    await writer.commitFile();
    expect(await fileStore.getCacheModifiedTimeMs('stations')).toBeGreaterThan(0);
  });
});
