import { z } from 'zod';

import { getNameKey, validateName } from '../../lib/validateName';
import type { Scheduler } from '../../platform/Scheduler';
import type { LibraryService } from '../library/LibraryService';
import type { PlaylistRepository } from './createPlaylistRepository';
import { findLimitError, getTrackIds, MAX_PLAYLIST_COUNT, type Playlist } from './Playlist';
import { resolveTrackIds } from './resolveTrackIds';

export const playlistBackupSchema = z
  .array(
    z.object({
      name: z.string().refine((name) => validateName(name, []) === null),
      trackIds: z.array(z.string().regex(/^[^/]+\/./s)),
    }),
  )
  .max(MAX_PLAYLIST_COUNT);

export type PlaylistBackup = z.infer<typeof playlistBackupSchema>;

/** A backup whose track ids have been matched against this phone's library. */
export interface ResolvedPlaylistBackup {
  playlists: PlaylistBackup;
  unresolvedTrackIds: string[];
}

export interface PlaylistBackupCommands {
  getBackupData(): PlaylistBackup;
  resolveBackupData(backup: PlaylistBackup): Promise<ResolvedPlaylistBackup>;
  /** False when the playlists cannot be stored or the merge would pass a limit. */
  canMergeBackupData(backup: ResolvedPlaylistBackup): boolean;
  /**
   * Synchronously adds each playlist, or appends the tracks that the playlist of the same name
   * lacks. Resolves to whether the result was stored.
   */
  mergeBackupData(backup: ResolvedPlaylistBackup): Promise<boolean>;
}

interface Dependencies {
  library: LibraryService;
  repository: PlaylistRepository;
  scheduler: Scheduler;
}

/** The multiset difference, in the order of `trackIds`. */
function subtractTrackIds(trackIds: readonly string[], existingIds: readonly string[]): string[] {
  const counts = new Map<string, number>();
  for (const trackId of existingIds) counts.set(trackId, (counts.get(trackId) ?? 0) + 1);
  return trackIds.filter((trackId) => {
    const count = counts.get(trackId) ?? 0;
    counts.set(trackId, count - 1);
    return count <= 0;
  });
}

export function createPlaylistBackupCommands(dependencies: Dependencies): PlaylistBackupCommands {
  const { library, repository, scheduler } = dependencies;

  function appendAbsentTracks(playlist: Playlist, trackIds: readonly string[]): Playlist {
    const addedItems = repository.buildItems(subtractTrackIds(trackIds, getTrackIds(playlist)));
    if (addedItems.length === 0) return playlist;
    return repository.buildRevision(playlist, { items: playlist.items.concat(addedItems) });
  }

  function mergePlaylists(backup: PlaylistBackup): Playlist[] {
    const playlists = [...repository.getPlaylists()];
    const nameKeys = playlists.map((playlist) => getNameKey(playlist.name));
    for (const { name, trackIds } of backup) {
      const index = nameKeys.indexOf(getNameKey(name));
      const existing = playlists[index];
      if (existing) {
        playlists[index] = appendAbsentTracks(existing, trackIds);
      } else {
        playlists.push(repository.buildPlaylist(name.trim(), trackIds));
        nameKeys.push(getNameKey(name));
      }
    }
    return playlists;
  }

  return {
    getBackupData: () =>
      repository
        .getPlaylists()
        .map((playlist) => ({ name: playlist.name, trackIds: getTrackIds(playlist) })),

    async resolveBackupData(backup) {
      const trackIds = [...new Set(backup.flatMap((playlist) => playlist.trackIds))];
      const resolvedIds = await resolveTrackIds(
        trackIds,
        library.store.getState().catalog,
        scheduler,
      );
      return {
        playlists: backup.map((playlist) => ({
          name: playlist.name,
          trackIds: playlist.trackIds.map((trackId) => resolvedIds.get(trackId) ?? trackId),
        })),
        unresolvedTrackIds: trackIds.filter((trackId) => !resolvedIds.has(trackId)),
      };
    },

    canMergeBackupData({ playlists }) {
      if (repository.store.getState().status !== 'ready') return false;
      return !findLimitError(mergePlaylists(playlists).map(({ items }) => items.length));
    },

    mergeBackupData({ playlists, unresolvedTrackIds }) {
      for (const trackId of unresolvedTrackIds) repository.unresolvedTrackIds.add(trackId);
      return repository.savePlaylists(mergePlaylists(playlists));
    },
  };
}
