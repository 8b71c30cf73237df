import type { AudioTags } from '../lib/AudioTags';

export interface UsbDirectoryEntry {
  name: string;
  isDirectory: boolean;
  sizeBytes: number;
  lastModifiedMs: number;
}

/** USB volumes through the storage access framework. Reads reject without the volume or a grant. */
export interface UsbStorage {
  /** Opens the system's directory picker and persists the grant. Resolves to false on cancel. */
  pickDirectory(volumeId: string): Promise<boolean>;
  listDirectory(volumeId: string, directoryPath: string): Promise<UsbDirectoryEntry[]>;
  getFileUri(volumeId: string, relativePath: string): Promise<string>;
  /** Resolves to no tags for malformed content, and rejects only when a read fails. */
  readTags(uri: string, fileName: string, sizeBytes: number): Promise<AudioTags>;
  /** Resolves to the URI of a complete copy. Cannot be cancelled; a failure leaves no file. */
  copyToCache(uri: string, fileName: string): Promise<string>;
  /** Deletes every copy except `retainedUris`. Must not overlap `copyToCache`. */
  pruneCache(retainedUris: readonly string[]): Promise<void>;
}
