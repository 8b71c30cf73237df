import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Scheduler } from '../../platform/Scheduler';
import type { StorageService } from '../storage/StorageService';
import type { Playlist, PlaylistItem } from './Playlist';
import { decodePlaylist, encodePlaylist, playlistRecordSchema } from './playlistRecord';
import type { PlaylistState } from './PlaylistService';

/** Holds the playlists and their stored record. It enforces no rule. */
export interface PlaylistRepository {
  store: StoreApi<PlaylistState>;
  /** Track ids from a backup for which no file has been found yet. Stored with the next save. */
  unresolvedTrackIds: Set<string>;
  restoreState(): Promise<void>;
  waitUntilRestored(): Promise<void>;
  getPlaylists(): readonly Playlist[];
  getPlaylist(playlistId: string): Playlist | undefined;
  buildItems(trackIds: readonly string[]): PlaylistItem[];
  buildPlaylist(name: string, trackIds: readonly string[]): Playlist;
  /** Returns a copy of `playlist` with `changes` and the current time as `updatedAtMs`. */
  buildRevision(playlist: Playlist, changes: Partial<Pick<Playlist, 'name' | 'items'>>): Playlist;
  /** Updates the store synchronously and resolves to whether the write succeeded. */
  savePlaylists(playlists: readonly Playlist[]): Promise<boolean>;
}

interface Dependencies {
  storage: StorageService;
  scheduler: Scheduler;
}

export function createPlaylistRepository({ storage, scheduler }: Dependencies): PlaylistRepository {
  const store = createStore<PlaylistState>(() => ({ status: 'loading', playlists: [] }));
  const unresolvedTrackIds = new Set<string>();
  let lastPlaylistId = 0;
  let lastItemId = 0;

  const getPlaylists = (): readonly Playlist[] => store.getState().playlists;
  const buildItem = (trackId: string): PlaylistItem => ({ id: String(++lastItemId), trackId });
  const buildItems = (trackIds: readonly string[]): PlaylistItem[] => trackIds.map(buildItem);

  const record = storage.defineRecord({
    name: 'playlists',
    formatVersion: 1,
    schema: playlistRecordSchema,
    getData: () => ({
      playlists: getPlaylists().map(encodePlaylist),
      unresolvedTrackIds: [...unresolvedTrackIds],
    }),
  });

  let resolveRestoration: () => void;
  const restoration = new Promise<void>((resolve) => (resolveRestoration = resolve));

  return {
    store,
    unresolvedTrackIds,
    getPlaylists,
    buildItems,
    waitUntilRestored: () => restoration,
    getPlaylist: (playlistId) => getPlaylists().find(({ id }) => id === playlistId),

    async restoreState() {
      const data = await record.readData();
      const playlists = data?.playlists.map((stored) => decodePlaylist(stored, buildItem)) ?? [];
      for (const trackId of data?.unresolvedTrackIds ?? []) unresolvedTrackIds.add(trackId);
      lastPlaylistId = Math.max(0, ...playlists.map(({ id }) => Number(id)));
      store.setState({ status: record.isWritable() ? 'ready' : 'unavailable', playlists });
      resolveRestoration();
    },

    buildPlaylist(name, trackIds) {
      const timeMs = scheduler.getTimeMs();
      const id = String(++lastPlaylistId);
      return { id, name, createdAtMs: timeMs, updatedAtMs: timeMs, items: buildItems(trackIds) };
    },

    buildRevision: (playlist, changes) => ({
      ...playlist,
      ...changes,
      updatedAtMs: scheduler.getTimeMs(),
    }),

    savePlaylists(playlists) {
      store.setState({ playlists });
      return record.saveData();
    },
  };
}
