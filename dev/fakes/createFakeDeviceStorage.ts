import type { AudioTags } from '../../src/lib/AudioTags';
import type { Artwork, MediaFile, MountedVolume } from '../../src/platform/MediaLibrary';

export interface FakeFile extends AudioTags {
  /** Defaults to `internal`. */
  volumeId?: string;
  relativePath: string;
  /** Defaults to a value that no other file has. */
  sizeBytes?: number;
  lastModifiedMs?: number;
  artwork?: Artwork;
  /** False for a file that the media index does not list yet. */
  isIndexed?: boolean;
}

export type StoredFakeFile = FakeFile & MediaFile & { volumeId: string; rowId: number };

export interface FakeVolume extends Pick<MountedVolume, 'id' | 'kind'> {
  label?: string;
  /** Defaults to true. */
  isMounted?: boolean;
  /** Defaults to null: a USB volume starts without a grant. */
  grantedDirectoryPath?: string | null;
}

export type FakeOperation = 'list' | 'readTags' | 'copy' | 'readArtwork';

/** The volumes and files behind the fake media library and the fake USB storage. */
export interface FakeDeviceStorage {
  volumes: Map<string, Required<FakeVolume>>;
  /** By track id, in row id order. */
  files: Map<string, StoredFakeFile>;
  /** The source file of each URI that was handed out. */
  filesByUri: Map<string, StoredFakeFile>;
  operationCounts: Record<FakeOperation, number>;
  putVolume(volume: FakeVolume): void;
  putFile(file: FakeFile): string;
  getVolume(volumeId: string): Required<FakeVolume>;
  getFile(trackId: string): StoredFakeFile;
  /** Counts the operation, waits while it is stalled, and rejects as the device would. */
  runOperation(operation: FakeOperation, volumeId: string): Promise<void>;
  /** Makes `operation` reject, on one volume or on all, until the returned function is called. */
  failOperation(operation: FakeOperation, volumeId?: string): () => void;
  /** Holds `operation` until the returned function is called. */
  stallOperation(operation: FakeOperation): () => void;
}

const DEFAULT_SIZE_BYTES = 4_000_000;
const DEFAULT_DURATION_MS = 180_000;
const DEFAULT_LAST_MODIFIED_MS = Date.UTC(2024, 0, 1);

export function createFakeDeviceStorage(): FakeDeviceStorage {
  const volumes: FakeDeviceStorage['volumes'] = new Map();
  const files: FakeDeviceStorage['files'] = new Map();
  const operationCounts = { list: 0, readTags: 0, copy: 0, readArtwork: 0 };
  const failures = new Set<{ operation: FakeOperation; volumeId?: string }>();
  const stalls = new Map<FakeOperation, Promise<void>>();
  let lastRowId = 0;

  function getVolume(volumeId: string): Required<FakeVolume> {
    const volume = volumes.get(volumeId);
    if (!volume) throw new Error(`Unknown volumeId=${volumeId}`);
    return volume;
  }

  return {
    volumes,
    files,
    filesByUri: new Map(),
    operationCounts,
    getVolume,
    putVolume(volume) {
      volumes.set(volume.id, { label: '', isMounted: true, grantedDirectoryPath: null, ...volume });
    },
    putFile(file) {
      const volumeId = getVolume(file.volumeId ?? 'internal').id;
      const trackId = `${volumeId}/${file.relativePath}`;
      lastRowId += 1;
      files.delete(trackId);
      files.set(trackId, {
        sizeBytes: DEFAULT_SIZE_BYTES + lastRowId,
        durationMs: DEFAULT_DURATION_MS,
        lastModifiedMs: DEFAULT_LAST_MODIFIED_MS,
        ...file,
        volumeId,
        rowId: lastRowId,
      });
      return trackId;
    },
    getFile(trackId) {
      const file = files.get(trackId);
      if (!file) throw new Error(`No file for trackId=${trackId}`);
      return file;
    },
    async runOperation(operation, volumeId) {
      operationCounts[operation] += 1;
      await stalls.get(operation);
      if (!getVolume(volumeId).isMounted) throw new Error(`Not mounted: volumeId=${volumeId}`);
      for (const failure of failures) {
        if (failure.operation === operation && (failure.volumeId ?? volumeId) === volumeId) {
          throw new Error(`I/O error in operation=${operation} on volumeId=${volumeId}`);
        }
      }
    },
    failOperation(operation, volumeId) {
      const failure = { operation, volumeId };
      failures.add(failure);
      return () => void failures.delete(failure);
    },
    stallOperation(operation) {
      let resolveStall: () => void;
      stalls.set(operation, new Promise((resolve) => (resolveStall = resolve)));
      return () => {
        stalls.delete(operation);
        resolveStall();
      };
    },
  };
}
