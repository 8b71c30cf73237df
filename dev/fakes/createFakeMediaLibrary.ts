import { createEmitter } from '../../src/lib/createEmitter';
import type {
  Artwork,
  ExternalFile,
  MediaLibrary,
  PermissionStatus,
} from '../../src/platform/MediaLibrary';
import {
  createFakeDeviceStorage,
  type FakeDeviceStorage,
  type FakeFile,
  type FakeVolume,
  type StoredFakeFile,
} from './createFakeDeviceStorage';
import { createFakeUsbStorage, type FakeUsbStorage } from './createFakeUsbStorage';

export type { FakeFile, FakeVolume };

export interface FakeMediaLibraryOptions {
  /** Defaults to `granted`. */
  permission?: PermissionStatus;
  /** The volumes beside `internal`, which always exists. */
  volumes?: readonly FakeVolume[];
  files?: readonly FakeFile[];
}

type FakeExternalFile = ExternalFile & { artwork?: Artwork };
type FaultControls = Pick<
  FakeDeviceStorage,
  'failOperation' | 'stallOperation' | 'operationCounts'
>;

/** File changes notify the index listeners, and mounts the volume listeners, as on a device. */
export interface FakeMediaLibrary extends MediaLibrary, FaultControls {
  usbStorage: FakeUsbStorage;
  /** A change in the system settings, which the app sees when it returns to the foreground. */
  setPermission(status: PermissionStatus): void;
  /** The user's answer to the next dialogs. Defaults to `granted`. */
  setPermissionOutcome(status: PermissionStatus): void;
  getSettingsOpenCount(): number;
  addVolume(volume: FakeVolume): void;
  mountVolume(volumeId: string): void;
  unmountVolume(volumeId: string): void;
  /** null revokes the grant. */
  setUsbGrant(volumeId: string, grantedDirectoryPath: string | null): void;
  /** Returns the track ids. */
  addFiles(files: readonly FakeFile[]): string[];
  updateFile(trackId: string, changes: Partial<FakeFile>): void;
  moveFile(trackId: string, newTrackId: string): void;
  removeFile(trackId: string): void;
  /** Gives every file a new row id, which invalidates its earlier URI. */
  reindexFiles(): void;
  addExternalFile(uri: string, file: FakeExternalFile): void;
  /** Returns the file behind a source URI or a cache copy, or undefined when it is unreadable. */
  findFileByUri(uri: string): StoredFakeFile | undefined;
}

export function createFakeMediaLibrary(options: FakeMediaLibraryOptions = {}): FakeMediaLibrary {
  const device = createFakeDeviceStorage();
  const volumeEmitter = createEmitter();
  const indexEmitter = createEmitter();
  const externalFiles = new Map<string, FakeExternalFile>();
  let permission = options.permission ?? 'granted';
  let permissionOutcome: PermissionStatus = 'granted';
  let settingsOpenCount = 0;
  let indexedFiles: StoredFakeFile[] | undefined;

  device.putVolume({ id: 'internal', kind: 'internal', label: 'Internal shared storage' });
  options.volumes?.forEach(device.putVolume);
  options.files?.forEach(device.putFile);

  function isIndexed(file: StoredFakeFile): boolean {
    return file.isIndexed !== false && device.getVolume(file.volumeId).kind !== 'usb';
  }

  function reportIndexChange(): void {
    indexedFiles = undefined;
    indexEmitter.emitEvent();
  }

  function assertPermission(): void {
    if (permission !== 'granted') throw new Error(`SecurityException: permission=${permission}`);
  }

  function setMounted(volumeId: string, isMounted: boolean): void {
    device.getVolume(volumeId).isMounted = isMounted;
    volumeEmitter.emitEvent();
  }

  function findFileByUri(uri: string): StoredFakeFile | undefined {
    const file = device.filesByUri.get(uri);
    if (!file || uri.startsWith('file:///cache/')) return file;
    const isCurrent = device.files.get(`${file.volumeId}/${file.relativePath}`) === file;
    return isCurrent && device.getVolume(file.volumeId).isMounted ? file : undefined;
  }

  return {
    usbStorage: createFakeUsbStorage(device),
    operationCounts: device.operationCounts,
    failOperation: device.failOperation,
    stallOperation: device.stallOperation,
    findFileByUri,
    setPermission: (status) => void (permission = status),
    setPermissionOutcome: (status) => void (permissionOutcome = status),
    getSettingsOpenCount: () => settingsOpenCount,
    mountVolume: (volumeId) => setMounted(volumeId, true),
    unmountVolume: (volumeId) => setMounted(volumeId, false),
    addExternalFile: (uri, file) => void externalFiles.set(uri, file),
    addVolume(volume) {
      device.putVolume(volume);
      volumeEmitter.emitEvent();
    },
    setUsbGrant(volumeId, grantedDirectoryPath) {
      device.getVolume(volumeId).grantedDirectoryPath = grantedDirectoryPath;
    },
    addFiles(files) {
      const trackIds = files.map(device.putFile);
      reportIndexChange();
      return trackIds;
    },
    updateFile(trackId, changes) {
      const file = device.getFile(trackId);
      Object.assign(file, { lastModifiedMs: file.lastModifiedMs + 2000 }, changes);
      reportIndexChange();
    },
    moveFile(trackId, newTrackId) {
      const [volumeId, ...segments] = newTrackId.split('/');
      device.putFile({ ...device.getFile(trackId), volumeId, relativePath: segments.join('/') });
      device.files.delete(trackId);
      reportIndexChange();
    },
    removeFile(trackId) {
      if (!device.files.delete(trackId)) throw new Error(`No file for trackId=${trackId}`);
      reportIndexChange();
    },
    reindexFiles() {
      [...device.files.values()].reverse().forEach(device.putFile);
      reportIndexChange();
    },

    addVolumeListener: volumeEmitter.addListener,
    addIndexListener: indexEmitter.addListener,
    getPermissionStatus: async () => permission,
    openPermissionSettings: async () => void (settingsOpenCount += 1),
    async requestPermission() {
      if (permission === 'undetermined' || permission === 'denied') permission = permissionOutcome;
      return permission;
    },
    async listMountedVolumes() {
      return [...device.volumes.values()]
        .filter((volume) => volume.isMounted)
        .map(({ isMounted: _, ...volume }) => volume);
    },
    async readIndexPage(volumeId, afterRowId, maxCount) {
      await device.runOperation('list', volumeId);
      assertPermission();
      indexedFiles ??= [...device.files.values()].filter(isIndexed);
      const files: StoredFakeFile[] = [];
      for (let index = findFirstRowAfter(indexedFiles, afterRowId); ; index += 1) {
        const file = indexedFiles[index];
        if (!file) return { files, lastRowId: null };
        if (file.volumeId === volumeId) files.push({ ...file });
        if (files.length === maxCount) return { files, lastRowId: file.rowId };
      }
    },
    async findIndexedUri(volumeId, relativePath) {
      assertPermission();
      const file = device.files.get(`${volumeId}/${relativePath}`);
      if (!file || !device.getVolume(volumeId).isMounted) return null;
      const uri = isIndexed(file)
        ? `content://media/external/audio/media/${file.rowId}`
        : `file:///storage/${volumeId}/${encodeURI(relativePath)}`;
      device.filesByUri.set(uri, file);
      return uri;
    },
    async filterExistingPaths(volumeId, relativePaths) {
      if (!device.getVolume(volumeId).isMounted) throw new Error(`Not mounted: ${volumeId}`);
      return relativePaths.filter((path) => device.files.has(`${volumeId}/${path}`));
    },
    async readArtwork({ sourceUri }) {
      const file = findFileByUri(sourceUri);
      await device.runOperation('readArtwork', file?.volumeId ?? 'internal');
      return (file ?? externalFiles.get(sourceUri))?.artwork ?? null;
    },
    async readExternalFile(uri) {
      const file = externalFiles.get(uri);
      if (!file) throw new Error(`No file at uri=${uri}`);
      return file;
    },
  };
}

/** A binary search, so that paging through a large library takes linear time. */
function findFirstRowAfter(files: readonly StoredFakeFile[], rowId: number): number {
  let lowIndex = 0;
  let highIndex = files.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if ((files[middleIndex]?.rowId ?? Infinity) <= rowId) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}
