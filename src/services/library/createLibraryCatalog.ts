import { createLruCache } from '../../lib/createLruCache';
import type { Settings, TrackSortOrder } from '../settings/Settings';
import type { TrackCache } from './createTrackCache';
import {
  findFileByPath,
  getDirectoryTracks,
  getPackedTrackIds,
  readTrack,
} from './directoryTracks';
import {
  type DirectoryNode,
  flattenTree,
  getDirectoryTree,
  getNodeId,
  selectTopDirectories,
  summarizeDirectory,
} from './directoryTree';
import type { DirectoryListing, DirectorySummary, LibraryCatalog } from './LibraryCatalog';
import { parseLibraryId } from './libraryIds';
import type { StoredVolume } from './libraryRecord';
import { applySortOrder, isSingleAlbum } from './sortTracks';
import type { Track } from './Track';

const MAX_CACHED_LISTING_COUNT = 16;

export interface CatalogSource extends Pick<Settings, 'hiddenDirectoryIds' | 'trackSortOrders'> {
  storedVolumes: readonly StoredVolume[];
  /** The readable entries of `storedVolumes`, in display order. */
  availableVolumes: readonly StoredVolume[];
  externalTracks: ReadonlyMap<string, Track>;
}

/** The catalog with the tree behind it, for the library's own use. */
export interface TreeCatalog extends LibraryCatalog {
  rootNodes: readonly DirectoryNode[];
}

export function createLibraryCatalog(source: CatalogSource, trackCache: TrackCache): TreeCatalog {
  const { storedVolumes, availableVolumes, hiddenDirectoryIds, trackSortOrders } = source;
  const availableVolumesById = new Map(availableVolumes.map((volume) => [volume.id, volume]));
  const trees = new Map(
    availableVolumes.map((volume) => [volume.id, getDirectoryTree(volume, hiddenDirectoryIds)]),
  );
  const rootNodes = [...trees.values()].flatMap((tree) => tree.get('') ?? []);
  const getStoredTrack = trackCache.memoizeReader((trackId) =>
    readTrack(trackId, storedVolumes, availableVolumes),
  );
  const listings = createLruCache<DirectoryNode, DirectoryListing>(MAX_CACHED_LISTING_COUNT);
  let topDirectories: DirectorySummary[] | undefined;

  function findNode(directoryId: string): DirectoryNode | undefined {
    const { volumeId, relativePath } = parseLibraryId(directoryId);
    return trees.get(volumeId)?.get(relativePath);
  }

  function getSortOrder(node: DirectoryNode): TrackSortOrder {
    return trackSortOrders[getNodeId(node)] ?? 'trackOrder';
  }

  function getTrackIds(root: DirectoryNode): string[] {
    return flattenTree(root).flatMap((node) => {
      if (!node.directory) return [];
      return getSortOrder(node) === 'trackOrder'
        ? getPackedTrackIds(node.volumeId, node.directory)
        : getListing(node).tracks.map((track) => track.id);
    });
  }

  function getListing(node: DirectoryNode): DirectoryListing {
    const listing = listings.getValue(node) ?? createListing(node);
    listings.setValue(node, listing);
    return listing;
  }

  function createListing(node: DirectoryNode): DirectoryListing {
    const breadcrumbs: DirectorySummary[] = [];
    for (let ancestor = node.parent; ancestor; ancestor = ancestor.parent) {
      breadcrumbs.unshift(summarizeDirectory(ancestor));
    }
    const ownTracks = node.directory ? getDirectoryTracks(node.volumeId, node.directory) : [];
    const tracks = applySortOrder(ownTracks, getSortOrder(node));
    return {
      ...summarizeDirectory(node),
      breadcrumbs,
      directories: node.children.map(summarizeDirectory),
      tracks,
      sortOrder: getSortOrder(node),
      totalDurationMs: node.durationMs,
      isSingleAlbum: isSingleAlbum(tracks),
    };
  }

  return {
    rootNodes,
    getTrack: (trackId) => source.externalTracks.get(trackId) ?? getStoredTrack(trackId),
    getPlayableDurationMs(trackId) {
      const { volumeId, relativePath } = parseLibraryId(trackId);
      const volume = availableVolumesById.get(volumeId);
      if (!volume) return source.externalTracks.get(trackId)?.durationMs ?? null;
      return findFileByPath(volume.directories, relativePath)?.durationMs ?? null;
    },
    getDirectoryListing(directoryId) {
      const node = findNode(directoryId);
      return node && getListing(node);
    },
    getTopDirectories() {
      topDirectories ??= rootNodes.flatMap(selectTopDirectories).map(summarizeDirectory);
      return topDirectories;
    },
    getDirectoryTrackIds(directoryId) {
      const node = findNode(directoryId);
      return node ? getTrackIds(node) : [];
    },
    getVisibleTrackIds: () => rootNodes.flatMap(getTrackIds),
    getTrackCount: () => rootNodes.reduce((count, node) => count + node.trackCount, 0),
    getKnownTrackIds: () =>
      storedVolumes.flatMap(({ id, directories, missingDirectories }) =>
        directories
          .concat(missingDirectories)
          .flatMap((directory) => getPackedTrackIds(id, directory)),
      ),
  };
}
