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
