import type { Settings, TrackSortOrder } from '../settings/Settings';
import {
  createUnknownTrack,
  findStoredTrack,
  getDirectoryTracks,
  getPackedTrackIds,
} from './directoryTracks';
import {
  buildDirectoryTree,
  type DirectoryNode,
  flattenTree,
  getNodeId,
  selectTopDirectories,
  summarizeDirectory,
} from './directoryTree';
import type { DirectoryListing, DirectorySummary, LibraryCatalog } from './LibraryCatalog';
import { parseLibraryId } from './libraryIds';
import type { StoredVolume } from './libraryRecord';
import { applySortOrder, isSingleAlbum } from './sortTracks';
import type { Track } from './Track';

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

export function createLibraryCatalog(source: CatalogSource): TreeCatalog {
  const { storedVolumes, availableVolumes, hiddenDirectoryIds, trackSortOrders } = source;
  const volumesById = new Map(storedVolumes.map((volume) => [volume.id, volume]));
  const trees = new Map(
    availableVolumes.map((volume) => [volume.id, buildDirectoryTree(volume, hiddenDirectoryIds)]),
  );
  const rootNodes = [...trees.values()].flatMap((tree) => tree.get('') ?? []);
  const tracksById = new Map<string, Track>();
  const listings = new Map<DirectoryNode, DirectoryListing>();
  let topDirectories: DirectorySummary[] | undefined;

  function findNode(directoryId: string): DirectoryNode | undefined {
    const { volumeId, relativePath } = parseLibraryId(directoryId);
    return trees.get(volumeId)?.get(relativePath);
  }

  function lookUpTrack(trackId: string): Track {
    const { volumeId, relativePath } = parseLibraryId(trackId);
    const volume = volumesById.get(volumeId);
    const storedTrack = volume && findStoredTrack(volume, relativePath, trees.has(volumeId));
    const track = storedTrack ?? createUnknownTrack(trackId);
    tracksById.set(trackId, track);
    return track;
  }

  function getSortOrder(node: DirectoryNode): TrackSortOrder {
    return trackSortOrders[getNodeId(node)] ?? 'trackOrder';
  }

  function getSortedTracks(node: DirectoryNode): Track[] {
    if (!node.directory) return [];
    const tracks = [...getDirectoryTracks(node.volumeId, node.directory, false).values()];
    return applySortOrder(tracks, getSortOrder(node));
  }

  function getTrackIds(root: DirectoryNode): string[] {
    return flattenTree(root).flatMap((node) =>
      node.directory && getSortOrder(node) === 'trackOrder'
        ? getPackedTrackIds(node.volumeId, node.directory)
        : getSortedTracks(node).map((track) => track.id),
    );
  }

  function createListing(node: DirectoryNode): DirectoryListing {
    const breadcrumbs: DirectorySummary[] = [];
    for (let ancestor = node.parent; ancestor; ancestor = ancestor.parent) {
      breadcrumbs.unshift(summarizeDirectory(ancestor));
    }
    const tracks = getSortedTracks(node);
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
    getTrack: (trackId) =>
      source.externalTracks.get(trackId) ?? tracksById.get(trackId) ?? lookUpTrack(trackId),
    getDirectoryListing(directoryId) {
      const node = findNode(directoryId);
      if (node && !listings.has(node)) listings.set(node, createListing(node));
      return node && listings.get(node);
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
