import { shallow } from 'zustand/vanilla/shallow';

import type { WorkSlicer } from '../createWorkSlicer';
import type { StoredVolume } from '../libraryRecord';
import type { TrackMoves } from '../LibraryService';
import { matchMovedFiles } from './matchMovedFiles';
import { findMissingFiles, packMissingFiles } from './missingFiles';

export type ScannedVolume = Omit<StoredVolume, 'missingDirectories'>;

interface ReconcileContext {
  slicer: WorkSlicer;
  storedVolumes: readonly StoredVolume[];
  isVolumeAvailable(volumeId: string): boolean;
  /** Returns null while any source of references is unknown. */
  collectReferencedIds(): ReadonlySet<string> | null;
}

/**
 * Compares `scannedVolumes` with their stored state. A referenced track that was not found is
 * either followed to its new path or kept as missing. An unchanged volume keeps its identity.
 */
export async function reconcileVolumes(
  scannedVolumes: readonly ScannedVolume[],
  context: ReconcileContext,
): Promise<{ volumes: StoredVolume[]; moves: TrackMoves }> {
  const { storedVolumes, slicer } = context;
  const moveTargets = storedVolumes
    .filter(({ id }) => !scannedVolumes.some((volume) => volume.id === id))
    .map((volume): ScannedVolume => volume)
    .concat(scannedVolumes)
    .filter(({ id }) => context.isVolumeAvailable(id));
  const volumes: StoredVolume[] = [];
  const moves = new Map<string, string>();

  for (const scanned of scannedVolumes) {
    const previous = storedVolumes.find(({ id }) => id === scanned.id);
    if (!previous) {
      volumes.push({ ...scanned, missingDirectories: [] });
      continue;
    }
    let missingFiles = await findMissingFiles(previous, scanned.directories, slicer);
    const referencedIds = missingFiles.length > 0 ? context.collectReferencedIds() : null;
    if (referencedIds) {
      missingFiles = missingFiles.filter(({ trackId }) => referencedIds.has(trackId));
      const matches = await matchMovedFiles(missingFiles, moveTargets, slicer);
      matches.forEach((newTrackId, trackId) => moves.set(trackId, newTrackId));
      missingFiles = missingFiles.filter(({ trackId }) => !moves.has(trackId));
    }
    const missingDirectories = await packMissingFiles(
      missingFiles,
      previous.missingDirectories,
      slicer,
    );
    const volume = { ...scanned, missingDirectories };
    volumes.push(isSameVolume(previous, volume) ? previous : volume);
  }
  return { volumes, moves };
}

function isSameVolume(left: StoredVolume, right: StoredVolume): boolean {
  return (
    left.kind === right.kind &&
    left.label === right.label &&
    shallow(left.directories, right.directories) &&
    shallow(left.missingDirectories, right.missingDirectories)
  );
}
