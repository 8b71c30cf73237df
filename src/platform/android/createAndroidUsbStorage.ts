import { Directory, File, Paths } from 'expo-file-system';
import { readAsStringAsync } from 'expo-file-system/legacy';

import { getNativeMediaLibrary } from '../../../modules/media-library';
import type { UsbStorage } from '../UsbStorage';
import { pickDirectory } from './pickDirectory';

const VOLUME_ROOT_URI = 'content://com.android.externalstorage.documents/root';

/** `FileHandle` is not an option: on a content URI it blocks JavaScript and leaks its descriptor. */
async function readRange(uri: string, position: number, length: number): Promise<Uint8Array> {
  const binary = atob(await readAsStringAsync(uri, { encoding: 'base64', position, length }));
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index += 1) bytes[index] = binary.charCodeAt(index);
  return bytes;
}

function getCacheDirectory(): Directory {
  return new Directory(Paths.cache, 'usb');
}

export function createAndroidUsbStorage(): UsbStorage {
  const nativeModule = getNativeMediaLibrary();
  let copyCount = 0;

  return {
    async pickDirectory(volumeId) {
      const directory = await pickDirectory(`${VOLUME_ROOT_URI}/${encodeURIComponent(volumeId)}`);
      if (directory) await nativeModule.saveUsbGrant(volumeId, directory.uri);
      return directory !== null;
    },
    listDirectory: (volumeId, path) => nativeModule.listUsbDirectory(volumeId, path),
    getFileUri: (volumeId, relativePath) => nativeModule.getUsbFileUri(volumeId, relativePath),
    async readTags(uri, fileName, sizeBytes) {
      // Most users never connect a drive, so the parser is evaluated on first use.
      const { readAudioTags } = await import('../../lib/readAudioTags');
      return readAudioTags({
        fileName,
        sizeBytes,
        readRange: (position, length) => readRange(uri, position, length),
      });
    },
    async copyToCache(uri, fileName) {
      const cacheDirectory = getCacheDirectory();
      cacheDirectory.create({ idempotent: true });
      copyCount += 1;
      // The player takes the extension as a hint for the format.
      const copy = new File(cacheDirectory, `${copyCount}${/\.\w+$/.exec(fileName)?.[0] ?? ''}`);
      try {
        await new File(uri).copy(copy, { overwrite: true });
        return copy.uri;
      } catch (error) {
        if (copy.exists) copy.delete();
        throw error;
      }
    },
    async pruneCache(retainedUris) {
      const cacheDirectory = getCacheDirectory();
      if (!cacheDirectory.exists) return;
      const retainedNames = retainedUris.map((uri) => Paths.basename(uri));
      for (const entry of cacheDirectory.list()) {
        if (!retainedNames.includes(entry.name)) entry.delete();
      }
    },
  };
}
