import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../../components/ServicesContext';
import type { Track } from '../../../services/library/Track';
import type { Playlist } from '../../../services/playlists/Playlist';
import { selectMosaicTracks } from '../../../services/playlists/summarizePlaylist';

export function useMosaicTracks({ items }: Playlist): Track[] {
  const catalog = useStore(useServices().library.store, (state) => state.catalog);
  return useMemo(() => selectMosaicTracks(items, catalog), [items, catalog]);
}
