import { joinPath, parseLibraryId } from '../library/libraryIds';
import type { LibraryState } from '../library/LibraryService';
import type { Settings } from '../settings/Settings';

/**
 * A new SD card or USB drive has a new volume id. Repeats each hidden directory and sort order of
 * an unknown volume for the one removable volume that has the same path. The old ids stay.
 */
export function remapDirectorySettings(
  settings: Settings,
  { catalog, volumes }: Pick<LibraryState, 'catalog' | 'volumes'>,
): Settings {
  function listDirectoryIds(directoryId: string): string[] {
    const { volumeId, relativePath } = parseLibraryId(directoryId);
    // Every volume has a root, so an empty path identifies none.
    if (!relativePath || volumeId === 'internal' || volumes.some(({ id }) => id === volumeId)) {
      return [directoryId];
    }
    const matchedIds = volumes
      .filter(({ kind }) => kind !== 'internal')
      .map(({ id }) => joinPath(id, relativePath))
      .filter((id) => catalog.getDirectoryListing(id));
    return matchedIds.length === 1 ? [directoryId, ...matchedIds] : [directoryId];
  }

  const sortOrderEntries = Object.entries(settings.trackSortOrders).flatMap(
    ([directoryId, sortOrder]) =>
      listDirectoryIds(directoryId).map((id) => [id, sortOrder] as const),
  );
  return {
    ...settings,
    hiddenDirectoryIds: settings.hiddenDirectoryIds.flatMap(listDirectoryIds),
    trackSortOrders: { ...Object.fromEntries(sortOrderEntries), ...settings.trackSortOrders },
  };
}
