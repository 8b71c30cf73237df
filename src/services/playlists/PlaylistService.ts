import type { StoreApi } from 'zustand/vanilla';

import type { NameError } from '../../lib/validateName';
import type { M3uCommands } from './createM3uCommands';
import type { PlaylistBackupCommands } from './createPlaylistBackupCommands';
import type { Playlist, PlaylistLimitError, PlaylistItem } from './Playlist';
import type { PlaylistSummary } from './summarizePlaylist';

export interface PlaylistState {
  /** `unavailable`: the stored playlists could not be read, so every edit is refused. */
  status: 'loading' | 'ready' | 'unavailable';
  /** In order of creation. An unchanged playlist keeps its identity. */
  playlists: readonly Playlist[];
}

export type PlaylistError = NameError | PlaylistLimitError | 'notFound' | 'unavailable';

export type PlaylistResult =
  { playlist: Playlist; error?: undefined } | { playlist?: undefined; error: PlaylistError };

/** Commands resolve once the store has changed; the storage service reports a failed write. */
export interface PlaylistService extends M3uCommands, PlaylistBackupCommands {
  store: StoreApi<PlaylistState>;
  restoreState(): Promise<void>;
  getPlaylist(playlistId: string): Playlist | undefined;
  /** Playlists whose name holds every word of `query`, ignoring case and accents. */
  searchPlaylists(query: string): Playlist[];
  /** Works in slices, so that a long playlist does not delay its screen. */
  summarizeItems(items: readonly PlaylistItem[]): Promise<PlaylistSummary>;

  /** Confirms with a notice when `trackIds` is not empty. */
  createPlaylist(name: string, trackIds?: readonly string[]): Promise<PlaylistResult>;
  renamePlaylist(playlistId: string, name: string): Promise<PlaylistResult>;
  deletePlaylist(playlistId: string): Promise<void>;

  /** Appends all of `trackIds`, repeats included, or none. Confirms with a notice. */
  addTracks(playlistId: string, trackIds: readonly string[]): Promise<PlaylistResult>;
  moveItem(playlistId: string, fromIndex: number, toIndex: number): Promise<void>;
  /** Shows a notice with Undo. */
  removeItems(playlistId: string, itemIds: readonly string[]): Promise<void>;
  /** Shows a notice with Undo. */
  removeMissingItems(playlistId: string): Promise<void>;
}
