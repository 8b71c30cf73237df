import { shallow } from 'zustand/vanilla/shallow';

import type { MediaLibrary } from '../../../platform/MediaLibrary';
import type { WorkSlicer } from '../createWorkSlicer';
import { parseLibraryId } from '../libraryIds';
import type { StoredVolume } from '../libraryRecord';
import type { TrackMoves } from '../LibraryService';
import { matchMovedFiles } from './matchMovedFiles';
import { findMissingFiles, type MissingFile, packMissingFiles } from './missingFiles';

export type ScannedVolume = Omit<StoredVolume, 'missingDirectories'>;

interface ReconcileContext {
  mediaLibrary: MediaLibrary;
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
      const matches = await findMoves(scanned, missingFiles, moveTargets, context);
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

async function findMoves(
  volume: ScannedVolume,
  missingFiles: readonly MissingFile[],
  targets: readonly ScannedVolume[],
  context: ReconcileContext,
): Promise<TrackMoves> {
  if (!context.isVolumeAvailable(volume.id)) return new Map();
  const moves = await matchMovedFiles(missingFiles, targets, context.slicer);
  if (moves.size === 0 || volume.kind === 'usb') return moves;

  // The media index fills late after a mount. A file that still exists has a copy, not a new path.
  const paths = [...moves.keys()].map((trackId) => parseLibraryId(trackId).relativePath);
  const existingPaths = await context.mediaLibrary
    .filterExistingPaths(volume.id, paths)
    .catch(() => paths);
  for (const path of existingPaths) moves.delete(`${volume.id}/${path}`);
  return moves;
}

function isSameVolume(left: StoredVolume, right: StoredVolume): boolean {
  return (
    left.kind === right.kind &&
    left.label === right.label &&
    shallow(left.directories, right.directories) &&
    shallow(left.missingDirectories, right.missingDirectories)
  );
}
