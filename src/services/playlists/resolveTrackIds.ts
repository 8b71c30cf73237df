import type { Scheduler } from '../../platform/Scheduler';
import type { LibraryCatalog } from '../library/LibraryCatalog';
import { parseLibraryId } from '../library/libraryIds';
import { createPathMatcher } from './createPathMatcher';
import { forEachInSlices } from './forEachInSlices';

/**
 * Maps track ids from another phone, whose volume ids differ, to the one known track that ends in
 * the same relative path. A known id maps to itself; an id without a unique match is left out.
 */
export async function resolveTrackIds(
  trackIds: readonly string[],
  catalog: LibraryCatalog,
  scheduler: Scheduler,
): Promise<Map<string, string>> {
  const matcher = createPathMatcher();
  await forEachInSlices(catalog.getKnownTrackIds(), scheduler, (id) => matcher.addTrack(id, id));

  const resolvedIds = new Map<string, string>();
  await forEachInSlices(trackIds, scheduler, (trackId) => {
    const match = matcher.matchPath(trackId);
    const [matchedId, otherId] = match.trackIds;
    const isWholePath =
      match.segmentCount >= parseLibraryId(trackId).relativePath.split('/').length;
    if (matchedId && !otherId && isWholePath) resolvedIds.set(trackId, matchedId);
  });
  return resolvedIds;
}
