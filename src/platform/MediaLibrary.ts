import type { AudioTags } from '../lib/AudioTags';
import type { Unsubscribe } from '../lib/createEmitter';
import type { UsbStorage } from './UsbStorage';

/** `blocked` means that Android no longer shows the permission dialog. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export const VOLUME_KINDS = ['internal', 'sd', 'usb'] as const;
export type VolumeKind = (typeof VOLUME_KINDS)[number];

export interface MountedVolume {
  /** `internal`, or the file system UUID of a removable volume. Never contains a slash. */
  id: string;
  kind: VolumeKind;
  /** The system's description, such as "SanDisk USB drive". */
  label: string;
  /** The USB directory that the user granted: empty for the root, null without a grant. */
  grantedDirectoryPath: string | null;
}

export interface MediaFile extends AudioTags {
  /** Relative to the volume, without a leading slash. */
  relativePath: string;
  sizeBytes: number;
  lastModifiedMs: number;
}

export interface MediaIndexPage {
  files: MediaFile[];
  /** The `afterRowId` of the next page; null on the last page. */
  lastRowId: number | null;
}

export interface ExternalFile extends AudioTags {
  fileName: string;
  sizeBytes: number;
}

export interface Artwork {
  uri: string;
  /** `#rrggbb`. */
  dominantColor: string;
}

export interface ArtworkRequest {
  sourceUri: string;
  /** Differs whenever the file's content may differ. */
  cacheKey: string;
  sizePx: number;
}

/** The device's volumes, and Android's media index of the internal and SD volumes. */
export interface MediaLibrary {
  usbStorage: UsbStorage;
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  openPermissionSettings(): Promise<void>;
  listMountedVolumes(): Promise<MountedVolume[]>;
  /** Reports that a volume was mounted, ejected or removed. */
  addVolumeListener(listener: () => void): Unsubscribe;
  /** Reports every change of the media index, often in bursts. */
  addIndexListener(listener: () => void): Unsubscribe;
  /** Pass 0 for the first page. Rejects without the permission or the volume. */
  readIndexPage(volumeId: string, afterRowId: number, maxCount: number): Promise<MediaIndexPage>;
  /**
   * The URI holds a row id, which a reindex changes, so it must not be stored. A file that the index
   * does not list yet has a `file://` URI, and an absent one null.
   */
  findIndexedUri(volumeId: string, relativePath: string): Promise<string | null>;
  /** Asks the file system instead of the index. Omits files that a `.nomedia` file excludes. */
  filterExistingPaths(volumeId: string, relativePaths: string[]): Promise<string[]>;
  /** Resolves to null when the file has no artwork. */
  readArtwork(request: ArtworkRequest): Promise<Artwork | null>;
  /** Reads a file that another app shared. Needs no permission; rejects when it is unreadable. */
  readExternalFile(uri: string): Promise<ExternalFile>;
}
