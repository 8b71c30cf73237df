import type { LibraryCatalog } from '../library/LibraryCatalog';
import type { Track } from '../library/Track';
import type { PlaylistItem } from './Playlist';

export interface PlaylistSummary {
  missingCount: number;
  /** Of the tracks that are not missing. */
  durationMs: number;
}

const MOSAIC_TILE_COUNT = 4;
const MAX_EXAMINED_ITEM_COUNT = 200;

export function summarizePlaylist(
  items: readonly PlaylistItem[],
  catalog: LibraryCatalog,
): PlaylistSummary {
  const summary = { missingCount: 0, durationMs: 0 };
  for (const { trackId } of items) {
    const track = catalog.getTrack(trackId);
    if (track.isMissing) summary.missingCount += 1;
    else summary.durationMs += track.durationMs;
  }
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
