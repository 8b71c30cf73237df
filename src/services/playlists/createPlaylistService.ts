import { createTextIndex } from '../../lib/createTextIndex';
import { validateName } from '../../lib/validateName';
import type { FileStore } from '../../platform/FileStore';
import type { Scheduler } from '../../platform/Scheduler';
import { isExternalTrackId } from '../library/libraryIds';
import type { LibraryService } from '../library/LibraryService';
import type { NoticeService } from '../notices/createNoticeService';
import type { StorageService } from '../storage/StorageService';
import { connectLibrary } from './connectLibrary';
import { createM3uCommands } from './createM3uCommands';
import { createPlaylistBackupCommands } from './createPlaylistBackupCommands';
import { createPlaylistRepository } from './createPlaylistRepository';
import { findLimitError, type Playlist, type PlaylistItem } from './Playlist';
import type { PlaylistResult, PlaylistService } from './PlaylistService';
import { reinsertItems } from './reinsertItems';
import { summarizePlaylist } from './summarizePlaylist';

interface Dependencies {
  fileStore: FileStore;
  library: LibraryService;
  notices: NoticeService;
  scheduler: Scheduler;
  storage: StorageService;
}

/** The grant of a file that another app opened ends with the process. */
function omitExternalTracks(trackIds: readonly string[]): string[] {
  return trackIds.filter((trackId) => !isExternalTrackId(trackId));
}

export function createPlaylistService(dependencies: Dependencies): PlaylistService {
  const { library, notices, scheduler } = dependencies;
  const repository = createPlaylistRepository(dependencies);
  const { store, getPlaylist, getPlaylists, waitUntilRestored } = repository;
  connectLibrary({ ...dependencies, repository });

  // Undo can bring these back, so the library must keep the titles of the missing ones.
  let lastRemovedItems: readonly PlaylistItem[] = [];
  library.addTrackReferenceSource(() => lastRemovedItems.map((item) => item.trackId));

  function revisePlaylist(playlist: Playlist, changes: Partial<Playlist>): Playlist {
    const revision = repository.buildRevision(playlist, changes);
    void repository.savePlaylists(
      getPlaylists().map((other) => (other === playlist ? revision : other)),
    );
    return revision;
  }

  function getOtherPlaylists(playlistId?: string): Playlist[] {
    return getPlaylists().filter(({ id }) => id !== playlistId);
  }

  /** Checks a playlist of `itemCount` items that is new, or that replaces `playlistId`. */
  function findError(
    name: string,
    itemCount: number,
    playlistId?: string,
  ): PlaylistResult['error'] {
    if (store.getState().status !== 'ready') return 'unavailable';
    const others = getOtherPlaylists(playlistId);
    const otherNames = others.map((other) => other.name);
    const otherCounts = others.map((other) => other.items.length);
    return validateName(name, otherNames) ?? findLimitError([...otherCounts, itemCount]);
  }

  function insertPlaylist(name: string, trackIds: readonly string[]): PlaylistResult {
    const error = findError(name, trackIds.length);
    if (error) return { error };
    const playlist = repository.buildPlaylist(name.trim(), trackIds);
    void repository.savePlaylists([...getPlaylists(), playlist]);
    return { playlist };
  }

  function confirmAddition(name: string, count: number): void {
    if (count === 0) return;
    notices.showNotice({ messageKey: 'playlists.tracksAdded', params: { name, count } });
  }

  function removeMatchingItems(playlistId: string, isMatch: (item: PlaylistItem) => boolean): void {
    const playlist = getPlaylist(playlistId);
    if (!playlist) return;
    const keptItems: PlaylistItem[] = [];
    const removedItems: PlaylistItem[] = [];
    for (const item of playlist.items) (isMatch(item) ? removedItems : keptItems).push(item);
    const count = removedItems.length;
    if (count === 0) return;
    lastRemovedItems = removedItems;
    revisePlaylist(playlist, { items: keptItems });

    const undoRemoval = (): void => {
      const current = getPlaylist(playlistId);
      if (!current) return;
      revisePlaylist(current, { items: reinsertItems(current.items, playlist.items, keptItems) });
    };
    notices.showNotice({
      messageKey: 'playlists.tracksRemoved',
      params: { name: playlist.name, count },
      action: { labelKey: 'common.undo', onPress: undoRemoval },
    });
  }

  return {
    ...createM3uCommands({ ...dependencies, repository, insertPlaylist }),
    ...createPlaylistBackupCommands({ ...dependencies, repository }),
    store,
    getPlaylist,
    restoreState: repository.restoreState,

    summarizeItems: (items) =>
      summarizePlaylist(items, library.store.getState().catalog, scheduler),
    searchPlaylists(query) {
      const index = createTextIndex<Playlist>();
      for (const playlist of getPlaylists()) index.addEntry(playlist, playlist.name);
      return index.searchEntries(query, Infinity);
    },

    async createPlaylist(name, trackIds = []) {
      await waitUntilRestored();
      const result = insertPlaylist(name, omitExternalTracks(trackIds));
      if (result.playlist) confirmAddition(result.playlist.name, result.playlist.items.length);
      return result;
    },

    async renamePlaylist(playlistId, name) {
      await waitUntilRestored();
      const playlist = getPlaylist(playlistId);
      if (!playlist) return { error: 'notFound' };
      const error = findError(name, playlist.items.length, playlistId);
      return error ? { error } : { playlist: revisePlaylist(playlist, { name: name.trim() }) };
    },

    async deletePlaylist(playlistId) {
      await waitUntilRestored();
      if (getPlaylist(playlistId)) void repository.savePlaylists(getOtherPlaylists(playlistId));
    },

    async addTracks(playlistId, trackIds) {
      await waitUntilRestored();
      const playlist = getPlaylist(playlistId);
      if (!playlist) return { error: 'notFound' };
      const addedIds = omitExternalTracks(trackIds);
      const error = findError(playlist.name, playlist.items.length + addedIds.length, playlistId);
      if (error) return { error };
      confirmAddition(playlist.name, addedIds.length);
      const items = playlist.items.concat(repository.buildItems(addedIds));
      return { playlist: revisePlaylist(playlist, { items }) };
    },

    async moveItem(playlistId, fromIndex, toIndex) {
      await waitUntilRestored();
      const playlist = getPlaylist(playlistId);
      if (!playlist?.items[fromIndex] || !playlist.items[toIndex] || fromIndex === toIndex) return;
      const items = [...playlist.items];
      items.splice(toIndex, 0, ...items.splice(fromIndex, 1));
      revisePlaylist(playlist, { items });
    },

    async removeItems(playlistId, itemIds) {
      await waitUntilRestored();
      const removedIds = new Set(itemIds);
      removeMatchingItems(playlistId, (item) => removedIds.has(item.id));
    },

    async removeMissingItems(playlistId) {
      await waitUntilRestored();
      const { catalog } = library.store.getState();
      removeMatchingItems(
        playlistId,
        (item) => catalog.getPlayableDurationMs(item.trackId) === null,
      );
    },
  };
}
