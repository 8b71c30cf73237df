import type { Scheduler } from '../../platform/Scheduler';
import type { LibraryCatalog } from '../library/LibraryCatalog';
import type { Track } from '../library/Track';
import { forEachInSlices } from './forEachInSlices';
import type { PlaylistItem } from './Playlist';

export interface PlaylistSummary {
  missingCount: number;
  /** Of the tracks that are not missing. */
  durationMs: number;
}

const MOSAIC_TILE_COUNT = 4;
const MAX_EXAMINED_ITEM_COUNT = 200;

/** Each edit repeats the summary, so the lookups are kept for as long as their catalog. */
const durationCaches = new WeakMap<LibraryCatalog, Map<string, number | null>>();

export async function summarizePlaylist(
  items: readonly PlaylistItem[],
  catalog: LibraryCatalog,
  scheduler: Scheduler,
): Promise<PlaylistSummary> {
  const durationsMs = durationCaches.get(catalog) ?? new Map<string, number | null>();
  durationCaches.set(catalog, durationsMs);
  const summary = { missingCount: 0, durationMs: 0 };
  await forEachInSlices(items, scheduler, ({ trackId }) => {
    let durationMs = durationsMs.get(trackId);
    if (durationMs === undefined) {
      durationMs = catalog.getPlayableDurationMs(trackId);
      durationsMs.set(trackId, durationMs);
    }
    if (durationMs === null) summary.missingCount += 1;
    else summary.durationMs += durationMs;
  });
  return summary;
}

/** Returns one available track from each of four albums, or else from the first album only. */
export function selectMosaicTracks(
  items: readonly PlaylistItem[],
  catalog: LibraryCatalog,
): Track[] {
  const trackByAlbum = new Map<string, Track>();
  for (const { trackId } of items.slice(0, MAX_EXAMINED_ITEM_COUNT)) {
    const track = catalog.getTrack(trackId);
    const album = track.album ?? track.directoryPath;
    if (!track.isMissing && !trackByAlbum.has(album)) trackByAlbum.set(album, track);
    if (trackByAlbum.size === MOSAIC_TILE_COUNT) return [...trackByAlbum.values()];
  }
  return [...trackByAlbum.values()].slice(0, 1);
}
