import type { MediaLibrary, MountedVolume } from '../../../platform/MediaLibrary';
import type { Scheduler } from '../../../platform/Scheduler';
import type { VolumeAccess } from '../createVolumeAccess';
import type { VolumeTable } from '../createVolumeTable';
import { createWorkSlicer } from '../createWorkSlicer';
import { MAX_TRACK_COUNT, type ScanError, type ScanState } from '../LibraryService';
import { listVolumeFiles } from './listVolumeFiles';
import { packListing } from './packListing';
import { readUsbTags } from './readUsbTags';
import { reconcileVolumes, type ScannedVolume } from './reconcileVolumes';

const TAG_SAVE_INTERVAL_MS = 30_000;

export interface LibraryScanner {
  /** Resolves when no scan is left to run. Volumes that are not available are skipped. */
  scanVolumes(volumeIds: readonly string[]): Promise<void>;
  /** Discards the running scan of a volume, whose results are unreliable after an unmount. */
  interruptVolume(volumeId: string): void;
  /** Drops the unreferenced tracks of a volume that is not available. */
  clearVolume(volumeId: string): Promise<void>;
}

interface Dependencies {
  mediaLibrary: MediaLibrary;
  scheduler: Scheduler;
  access: VolumeAccess;
  table: VolumeTable;
  updateScanState(changes: Partial<ScanState>): void;
}

class TrackLimitError extends Error {}

function countTracks(volumes: readonly ScannedVolume[]): number {
  const directories = volumes.flatMap((volume) => volume.directories);
  return directories.reduce((count, directory) => count + directory.trackCount, 0);
}

/** Runs one scan at a time. Requests that arrive meanwhile are merged into the next one. */
export function createLibraryScanner(dependencies: Dependencies): LibraryScanner {
  const { mediaLibrary, scheduler, access, table, updateScanState } = dependencies;
  const slicer = createWorkSlicer(scheduler);
  const unlistedVolumeIds = new Set<string>();
  const untaggedVolumeIds = new Set<string>();
  const interruptedVolumeIds = new Set<string>();
  const errorsByVolumeId = new Map<string, ScanError>();
  let runningScan: Promise<void> | undefined;
  let listedTrackCount = 0;

  async function commitVolumes(scannedVolumes: readonly ScannedVolume[]): Promise<void> {
    // A forgotten volume is never scanned again, so each commit looks for its referenced tracks.
    const forgottenVolumes = table
      .getVolumes()
      .filter(
        ({ id, directories }) =>
          directories.length === 0 && !scannedVolumes.some((other) => other.id === id),
      );
    const { volumes, moves } = await reconcileVolumes([...scannedVolumes, ...forgottenVolumes], {
      slicer,
      storedVolumes: table.getVolumes(),
      isVolumeAvailable: (volumeId) => access.findAvailableVolume(volumeId) !== undefined,
      collectReferencedIds: table.collectReferencedIds,
    });
    table.replaceVolumes(volumes, moves);
    table.saveVolumes();
  }

  /** Resolves to undefined when the volume cannot be read, which leaves its tracks as they are. */
  async function listVolume(
    volume: MountedVolume,
    otherTrackCount: number,
  ): Promise<ScannedVolume | undefined> {
    const { id, kind, label } = volume;
    const previousDirectories = table.findVolume(id)?.directories ?? [];
    let trackCount = otherTrackCount;

    function reportFiles(fileCount: number): void {
      if (interruptedVolumeIds.has(id)) throw new Error(`Scan interrupted: volumeId=${id}`);
      trackCount += fileCount;
      if (trackCount > MAX_TRACK_COUNT) {
        throw new TrackLimitError(`trackCount=${trackCount} exceeds limit=${MAX_TRACK_COUNT}`);
      }
      listedTrackCount += fileCount;
      updateScanState({ trackCount: listedTrackCount });
    }

    errorsByVolumeId.delete(id);
    try {
      const context = { mediaLibrary, slicer, volume, previousDirectories, reportFiles };
      const { filesByDirectoryPath, isIncomplete } = await listVolumeFiles(context);
      if (isIncomplete) errorsByVolumeId.set(id, 'readFailed');
      const directories = await packListing(filesByDirectoryPath, previousDirectories, slicer);
      return { id, kind, label, directories };
    } catch (error) {
      errorsByVolumeId.set(
        id,
        error instanceof TrackLimitError ? 'trackLimitExceeded' : 'readFailed',
      );
      return undefined;
    }
  }

  /** Commits `volumes` together, so that a track that moved between them is never missing. */
  async function listVolumes(volumes: readonly MountedVolume[]): Promise<void> {
    const scannedVolumes: ScannedVolume[] = [];
    for (const volume of volumes) {
      const otherVolumes = table
        .getVolumes()
        .filter(({ id }) => id !== volume.id && !scannedVolumes.some((other) => other.id === id));
      const scanned = await listVolume(volume, countTracks([...otherVolumes, ...scannedVolumes]));
      if (scanned) scannedVolumes.push(scanned);
    }
    // An unplugged volume can read as empty before the system reports the unmount.
    await access.refreshAccess();
    const validVolumes = scannedVolumes.filter(({ id }) => !interruptedVolumeIds.has(id));
    await commitVolumes(validVolumes);
    for (const { id, kind } of validVolumes) if (kind === 'usb') untaggedVolumeIds.add(id);
  }

  async function listRequestedVolumes(): Promise<void> {
    const volumes = access.getAvailableVolumes().filter(({ id }) => unlistedVolumeIds.has(id));
    unlistedVolumeIds.clear();
    interruptedVolumeIds.clear();
    listedTrackCount = 0;
    updateScanState({ phase: 'listing', trackCount: 0, error: null });
    // Listing a USB volume is slow, so the indexed volumes are published first.
    await listVolumes(volumes.filter(({ kind }) => kind !== 'usb'));
    for (const volume of volumes) if (volume.kind === 'usb') await listVolumes([volume]);
  }

  /** Gives way to a requested listing, and continues afterwards. */
  async function fillTags(volumeId: string): Promise<void> {
    const volume = table.findVolume(volumeId);
    if (volume) {
      let saveTimeMs = scheduler.getTimeMs() + TAG_SAVE_INTERVAL_MS;
      updateScanState({ phase: 'readingTags', trackCount: 0 });
      const directories = await readUsbTags(volume, {
        usbStorage: mediaLibrary.usbStorage,
        scheduler,
        isInterrupted: () => unlistedVolumeIds.size > 0 || !access.findAvailableVolume(volumeId),
        publishProgress(publishedDirectories, trackCount) {
          table.replaceVolumes([{ ...volume, directories: publishedDirectories }]);
          updateScanState({ trackCount });
          if (scheduler.getTimeMs() < saveTimeMs) return;
          saveTimeMs = scheduler.getTimeMs() + TAG_SAVE_INTERVAL_MS;
          table.saveVolumes();
        },
      });
      // The durations are known now, so tracks that moved here from any volume can be matched.
      const otherVolumes = table
        .getVolumes()
        .filter(({ id }) => id !== volumeId && access.findAvailableVolume(id));
      await commitVolumes([...otherVolumes, { ...volume, directories }]);
    }
    if (unlistedVolumeIds.size === 0) untaggedVolumeIds.delete(volumeId);
  }

  function getScanError(): ScanError | null {
    const errors = access.getAvailableVolumes().map(({ id }) => errorsByVolumeId.get(id));
    return errors.find((error) => error !== undefined) ?? null;
  }

  async function runScans(): Promise<void> {
    try {
      while (unlistedVolumeIds.size > 0 || untaggedVolumeIds.size > 0) {
        const [untaggedVolumeId] = untaggedVolumeIds;
        if (unlistedVolumeIds.size > 0) await listRequestedVolumes();
        else if (untaggedVolumeId) await fillTags(untaggedVolumeId);
      }
    } finally {
      runningScan = undefined;
      updateScanState({ phase: 'idle', error: getScanError() });
    }
  }

  return {
    async scanVolumes(volumeIds) {
      for (const volumeId of volumeIds) unlistedVolumeIds.add(volumeId);
      if (unlistedVolumeIds.size > 0) runningScan ??= runScans();
      await runningScan;
    },
    interruptVolume(volumeId) {
      interruptedVolumeIds.add(volumeId);
      errorsByVolumeId.delete(volumeId);
      if (!runningScan) updateScanState({ error: getScanError() });
    },
    async clearVolume(volumeId) {
      const volume = table.findVolume(volumeId);
      if (!volume || access.findAvailableVolume(volumeId)) return;
      await commitVolumes([{ ...volume, directories: [] }]);
    },
  };
}
