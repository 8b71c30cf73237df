export const MAX_PLAYLIST_COUNT = 1_000;
export const MAX_PLAYLIST_ITEM_COUNT = 100_000;
/** Over all playlists. */
export const MAX_TOTAL_ITEM_COUNT = 250_000;

export interface PlaylistItem {
  /** Distinguishes repeats of one track. Not stored: it is valid until the process ends. */
  id: string;
  trackId: string;
}

export interface Playlist {
  id: string;
  name: string;
  createdAtMs: number;
  updatedAtMs: number;
  items: readonly PlaylistItem[];
}

export type PlaylistLimitError = 'tooManyPlaylists' | 'playlistFull' | 'tooManyItems';

/** `itemCounts` holds the length of each playlist. */
export function findLimitError(itemCounts: readonly number[]): PlaylistLimitError | undefined {
  if (itemCounts.length > MAX_PLAYLIST_COUNT) return 'tooManyPlaylists';
  if (itemCounts.some((count) => count > MAX_PLAYLIST_ITEM_COUNT)) return 'playlistFull';
  const totalCount = itemCounts.reduce((sum, count) => sum + count, 0);
  return totalCount > MAX_TOTAL_ITEM_COUNT ? 'tooManyItems' : undefined;
}

export function getTrackIds(playlist: Playlist): string[] {
  return playlist.items.map((item) => item.trackId);
}
