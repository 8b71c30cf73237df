import type { WorkSlicer } from '../createWorkSlicer';
import { joinPath } from '../libraryIds';
import type { StoredVolume } from '../libraryRecord';
import { getFileNames, unpackDirectory, type UnpackedFile } from '../packedDirectory';
import type { MissingFile } from './missingFiles';

/** The media index and the USB tag reader measure the same file slightly differently. */
const DURATION_TOLERANCE_MS = 1000;

function getMatchKey(file: UnpackedFile): string {
  return `${file.sizeBytes}/${file.fileName}`;
}

/** Maps each missing track with exactly one match by name, size and duration to that match. */
export async function matchMovedFiles(
  missingFiles: readonly MissingFile[],
  volumes: readonly Pick<StoredVolume, 'id' | 'directories'>[],
  slicer: WorkSlicer,
): Promise<Map<string, string>> {
  const moves = new Map<string, string>();
  if (missingFiles.length === 0) return moves;

  const missingNames = new Set(missingFiles.map(({ file }) => file.fileName));
  const candidates = new Map<string, { trackId: string; file: UnpackedFile }[]>();
  for (const volume of volumes) {
    for (const directory of volume.directories) {
      await slicer.countWork(directory.trackCount);
      if (!getFileNames(directory).some((fileName) => missingNames.has(fileName))) continue;
      for (const file of unpackDirectory(directory)) {
        const key = getMatchKey(file);
        const trackId = `${joinPath(volume.id, directory.path)}/${file.fileName}`;
        candidates.set(key, [...(candidates.get(key) ?? []), { trackId, file }]);
      }
    }
  }

  for (const { trackId, file } of missingFiles) {
    const [match, secondMatch] = (candidates.get(getMatchKey(file)) ?? []).filter(
      ({ file: { hasUnreadTags, durationMs } }) =>
        hasUnreadTags || Math.abs(durationMs - file.durationMs) <= DURATION_TOLERANCE_MS,
    );
    // A candidate whose duration is still unknown postpones the decision until its tags are read.
    if (match && !secondMatch && !match.file.hasUnreadTags) moves.set(trackId, match.trackId);
  }
  return moves;
}
