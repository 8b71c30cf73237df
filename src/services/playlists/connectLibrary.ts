import type { Scheduler } from '../../platform/Scheduler';
import type { LibraryCatalog } from '../library/LibraryCatalog';
import type { LibraryService, TrackMoves } from '../library/LibraryService';
import type { PlaylistRepository } from './createPlaylistRepository';
import { getTrackIds, type Playlist } from './Playlist';
import { resolveTrackIds } from './resolveTrackIds';

interface Dependencies {
  library: LibraryService;
  repository: PlaylistRepository;
  scheduler: Scheduler;
}

function replaceTrackIds(playlist: Playlist, moves: TrackMoves): Playlist {
  if (!playlist.items.some((item) => moves.has(item.trackId))) return playlist;
  const items = playlist.items.map((item) => {
    const trackId = moves.get(item.trackId);
    return trackId === undefined ? item : { ...item, trackId };
  });
  return { ...playlist, items };
}

/** Keeps items pointing at their files. A library change never adds, removes or reorders an item. */
export function connectLibrary({ library, repository, scheduler }: Dependencies): void {
  const { store, getPlaylists, unresolvedTrackIds } = repository;
  let examinedCatalog: LibraryCatalog | undefined;

  function applyMoves(moves: TrackMoves): void {
    const previous = getPlaylists();
    const playlists = previous.map((playlist) => replaceTrackIds(playlist, moves));
    if (playlists.some((playlist, index) => playlist !== previous[index])) {
      void repository.savePlaylists(playlists);
    }
  }

  /** A backup can be restored before the music has been copied to the phone. */
  async function resolveRestoredItems(catalog: LibraryCatalog): Promise<void> {
    const resolvedIds = await resolveTrackIds([...unresolvedTrackIds], catalog, scheduler);
    for (const trackId of resolvedIds.keys()) unresolvedTrackIds.delete(trackId);
    applyMoves(resolvedIds);
  }

  library.addTrackMoveListener(applyMoves);
  library.addTrackReferenceSource(() =>
    store.getState().status === 'ready' ? getPlaylists().flatMap(getTrackIds) : null,
  );
  library.store.subscribe(({ catalog, scan }) => {
    if (unresolvedTrackIds.size === 0 || scan.phase !== 'idle' || catalog === examinedCatalog)
      return;
    examinedCatalog = catalog;
    void resolveRestoredItems(catalog);
  });
}
