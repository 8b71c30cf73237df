import type { Scheduler } from '../../platform/Scheduler';
import type { LibraryCatalog } from '../library/LibraryCatalog';
import { parseLibraryId } from '../library/libraryIds';
import { createPathMatcher } from './createPathMatcher';
import { forEachInSlices } from './forEachInSlices';

/** Adds the ids whose relative path, in any letter case, ends exactly one known id. */
async function addSuffixMatches(
  resolvedIds: Map<string, string>,
  trackIds: readonly string[],
  knownIds: readonly string[],
  scheduler: Scheduler,
): Promise<void> {
  const matcher = createPathMatcher();
  await forEachInSlices(knownIds, scheduler, (id) => matcher.addTrack(id, id));
  await forEachInSlices(trackIds, scheduler, (trackId) => {
    const { relativePath } = parseLibraryId(trackId);
    const match = matcher.matchPath(`/${relativePath}`);
    const [matchedId, otherId] = match.trackIds;
    const isWholePath = match.segmentCount === relativePath.split('/').length;
    if (matchedId && !otherId && isWholePath) resolvedIds.set(trackId, matchedId);
  });
}

/**
 * Maps track ids from another phone, whose volume ids differ, to known tracks. A known id maps to
 * itself. Otherwise the one volume that has the relative path wins, and then the one track that
 * ends in it. An id without a unique match is left out.
 */
export async function resolveTrackIds(
  trackIds: readonly string[],
  catalog: LibraryCatalog,
  scheduler: Scheduler,
): Promise<Map<string, string>> {
  const knownIds = catalog.getKnownTrackIds();
  const knownIdSet = new Set<string>();
  const volumeIdSet = new Set<string>();
  await forEachInSlices(knownIds, scheduler, (id) => {
    knownIdSet.add(id);
    volumeIdSet.add(parseLibraryId(id).volumeId);
  });
  const volumeIds = [...volumeIdSet];

  const resolvedIds = new Map<string, string>();
  const unmatchedIds: string[] = [];
  await forEachInSlices(trackIds, scheduler, (trackId) => {
    const { relativePath } = parseLibraryId(trackId);
    const [matchedId, otherId] = knownIdSet.has(trackId)
      ? [trackId]
      : volumeIds.map((id) => `${id}/${relativePath}`).filter((id) => knownIdSet.has(id));
    if (matchedId && !otherId) resolvedIds.set(trackId, matchedId);
    // A bare file name says too little to be matched inside another directory.
    else if (!matchedId && relativePath.includes('/')) unmatchedIds.push(trackId);
  });
  if (unmatchedIds.length > 0)
    await addSuffixMatches(resolvedIds, unmatchedIds, knownIds, scheduler);
  return resolvedIds;
}
