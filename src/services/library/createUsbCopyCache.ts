import type { UsbStorage } from '../../platform/UsbStorage';
import type { Track } from './Track';

export const MAX_USB_COPY_BYTES = 64 * 1024 * 1024;

/**
 * Android can kill a process that holds a file open on an unplugged drive, so USB tracks play from
 * a copy in the cache directory.
 */
export interface UsbCopyCache {
  /** Skips the waiting copies of all other tracks, and deletes their finished ones. */
  retainTracks(trackIds: readonly string[]): Promise<void>;
  /**
   * Resolves to `sourceUri` for an oversized file and after a failed copy, such as on a full device,
   * and to null once `track` is no longer retained.
   */
  getCopyUri(track: Track, sourceUri: string): Promise<string | null>;
}

export function createUsbCopyCache(usbStorage: UsbStorage): UsbCopyCache {
  const copies = new Map<string, { uri: string; track: Track }>();
  let retainedTrackIds: readonly string[] = [];
  // An earlier process may have left copies behind.
  let hasStaleFiles = true;
  let lastTask: Promise<unknown> = Promise.resolve();

  /** Runs one task at a time. `task` must not reject. */
  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task);
    lastTask = result;
    return result;
  }

  async function pruneCopies(): Promise<void> {
    for (const trackId of [...copies.keys()]) {
      if (retainedTrackIds.includes(trackId)) continue;
      copies.delete(trackId);
      hasStaleFiles = true;
    }
    if (!hasStaleFiles) return;
    try {
      await usbStorage.pruneCache([...copies.values()].map(({ uri }) => uri));
      hasStaleFiles = false;
    } catch {
      // `hasStaleFiles` stays set, so the next call tries again.
    }
  }

  async function copyTrack(track: Track, sourceUri: string): Promise<string | null> {
    if (!retainedTrackIds.includes(track.id)) return null;
    const copy = copies.get(track.id);
    if (copy?.track.lastModifiedMs === track.lastModifiedMs) return copy.uri;
    try {
      const uri = await usbStorage.copyToCache(sourceUri, track.fileName);
      if (copy) hasStaleFiles = true;
      copies.set(track.id, { uri, track });
      return retainedTrackIds.includes(track.id) ? uri : null;
    } catch {
      return sourceUri;
    }
  }

  return {
    retainTracks(trackIds) {
      retainedTrackIds = trackIds;
      return enqueueTask(pruneCopies);
    },
    async getCopyUri(track, sourceUri) {
      if (track.sizeBytes > MAX_USB_COPY_BYTES) return sourceUri;
      return enqueueTask(() => copyTrack(track, sourceUri));
    },
  };
}
