import type { UsbDirectoryEntry, UsbStorage } from '../../src/platform/UsbStorage';
import type { FakeDeviceStorage, StoredFakeFile } from './createFakeDeviceStorage';

export type FakePickerOutcome = 'grant' | 'cancel' | 'otherVolume' | 'error';

export interface FakeUsbStorage extends UsbStorage {
  /** Defaults to `grant`, which grants the root of the requested volume. */
  setPickerOutcome(outcome: FakePickerOutcome): void;
  getCachedUris(): string[];
}

export function createFakeUsbStorage(device: FakeDeviceStorage): FakeUsbStorage {
  const cachedUris = new Set<string>();
  let pickerOutcome: FakePickerOutcome = 'grant';
  let copyCount = 0;

  function assertGranted(volumeId: string, relativePath: string): void {
    const { grantedDirectoryPath } = device.getVolume(volumeId);
    if (grantedDirectoryPath === null || !relativePath.startsWith(grantedDirectoryPath)) {
      throw new Error(`No grant for relativePath=${relativePath} on volumeId=${volumeId}`);
    }
  }

  async function openFile(operation: 'readTags' | 'copy', uri: string): Promise<StoredFakeFile> {
    const file = device.filesByUri.get(uri);
    if (!file) throw new Error(`No file at uri=${uri}`);
    await device.runOperation(operation, file.volumeId);
    assertGranted(file.volumeId, file.relativePath);
    return device.getFile(`${file.volumeId}/${file.relativePath}`);
  }

  return {
    setPickerOutcome: (outcome) => void (pickerOutcome = outcome),
    getCachedUris: () => [...cachedUris],

    async pickDirectory(volumeId) {
      if (pickerOutcome === 'error') throw new Error('No activity handles the directory picker');
      if (pickerOutcome === 'grant') device.getVolume(volumeId).grantedDirectoryPath = '';
      return pickerOutcome !== 'cancel';
    },
    async listDirectory(volumeId, directoryPath) {
      await device.runOperation('list', volumeId);
      assertGranted(volumeId, directoryPath);
      const prefix = directoryPath ? `${volumeId}/${directoryPath}/` : `${volumeId}/`;
      const entries = new Map<string, UsbDirectoryEntry>();
      device.files.forEach(({ sizeBytes, lastModifiedMs }, trackId) => {
        if (!trackId.startsWith(prefix)) return;
        const [name = '', childName] = trackId.slice(prefix.length).split('/');
        entries.set(name, { name, isDirectory: !!childName, sizeBytes, lastModifiedMs });
      });
      return [...entries.values()];
    },
    async getFileUri(volumeId, relativePath) {
      assertGranted(volumeId, relativePath);
      const uri = `content://documents/${encodeURIComponent(`${volumeId}:${relativePath}`)}`;
      const file = device.files.get(`${volumeId}/${relativePath}`);
      if (file) device.filesByUri.set(uri, file);
      return uri;
    },
    async readTags(uri) {
      const { title, artist, album, durationMs, discNo, trackNo } = await openFile('readTags', uri);
      return { title, artist, album, durationMs, discNo, trackNo };
    },
    async copyToCache(uri, fileName) {
      const file = await openFile('copy', uri);
      copyCount += 1;
      const cachedUri = `file:///cache/usb/${copyCount}-${encodeURIComponent(fileName)}`;
      cachedUris.add(cachedUri);
      device.filesByUri.set(cachedUri, file);
      return cachedUri;
    },
    async pruneCache(retainedUris) {
      for (const uri of [...cachedUris]) {
        if (retainedUris.includes(uri)) continue;
        cachedUris.delete(uri);
        device.filesByUri.delete(uri);
      }
    },
  };
}
