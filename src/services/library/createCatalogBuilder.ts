import { shallow } from 'zustand/vanilla/shallow';

import { VOLUME_KINDS } from '../../platform/MediaLibrary';
import type { Settings } from '../settings/Settings';
import { type CatalogSource, createLibraryCatalog, type TreeCatalog } from './createLibraryCatalog';
import { createTrackCache } from './createTrackCache';
import type { VolumeAccess } from './createVolumeAccess';
import type { StoredVolume } from './libraryRecord';
import type { Volume } from './LibraryService';
import type { Track } from './Track';

export interface CatalogState {
  catalog: TreeCatalog;
  volumes: Volume[];
}

/** Derives the catalog and the volume list, and reuses each while its inputs are unchanged. */
export type CatalogBuilder = (
  storedVolumes: readonly StoredVolume[],
  settings: Settings,
) => CatalogState;

function compareVolumes(
  left: Pick<Volume, 'id' | 'kind'>,
  right: Pick<Volume, 'id' | 'kind'>,
): number {
  const kindOrder = VOLUME_KINDS.indexOf(left.kind) - VOLUME_KINDS.indexOf(right.kind);
  return kindOrder || (left.id < right.id ? -1 : 1);
}

function listVolumes(source: CatalogSource, catalog: TreeCatalog, access: VolumeAccess): Volume[] {
  const mountedVolumes = access.getMountedVolumes();
  const unmountedVolumes = source.storedVolumes.filter(
    ({ id, directories }) =>
      directories.length > 0 && !mountedVolumes.some((volume) => volume.id === id),
  );
  return [...mountedVolumes, ...unmountedVolumes]
    .sort(compareVolumes)
    .map(({ id, kind, label }) => {
      const isMounted = mountedVolumes.some((volume) => volume.id === id);
      const isAvailable = access.findAvailableVolume(id) !== undefined;
      const needsGrant = kind === 'usb' && isMounted && !isAvailable;
      const trackCount = catalog.rootNodes.find((root) => root.volumeId === id)?.trackCount ?? 0;
      return { id, kind, label, isMounted, needsGrant, isAvailable, trackCount };
    });
}

function isSameSource(left: CatalogSource, right: CatalogSource): boolean {
  return (
    shallow(left.storedVolumes, right.storedVolumes) &&
    shallow(left.availableVolumes, right.availableVolumes) &&
    shallow(left.hiddenDirectoryIds, right.hiddenDirectoryIds) &&
    shallow(left.trackSortOrders, right.trackSortOrders)
  );
}

export function createCatalogBuilder(
  access: VolumeAccess,
  externalTracks: ReadonlyMap<string, Track>,
): CatalogBuilder {
  const trackCache = createTrackCache();
  let previous: (CatalogState & { source: CatalogSource }) | undefined;

  return (storedVolumes, { hiddenDirectoryIds, trackSortOrders }) => {
    const source: CatalogSource = {
      storedVolumes,
      availableVolumes: storedVolumes
        .filter(({ id }) => access.findAvailableVolume(id))
        .sort(compareVolumes),
      externalTracks,
      hiddenDirectoryIds,
      trackSortOrders,
    };
    const catalog =
      previous && isSameSource(previous.source, source)
        ? previous.catalog
        : createLibraryCatalog(source, trackCache);
    let volumes = listVolumes(source, catalog, access);
    if (previous && JSON.stringify(previous.volumes) === JSON.stringify(volumes)) {
      volumes = previous.volumes;
    }
    previous = { source, catalog, volumes };
    return { catalog, volumes };
  };
}
