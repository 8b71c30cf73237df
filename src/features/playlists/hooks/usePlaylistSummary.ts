import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../../components/ServicesContext';
import { useTranslator } from '../../../components/useTranslator';
import { joinDetails } from '../../../lib/joinDetails';
import type { Playlist } from '../../../services/playlists/Playlist';
import { summarizePlaylist } from '../../../services/playlists/summarizePlaylist';

interface PlaylistSummaryText {
  /** "12 tracks · 48 min · 1 missing". */
  description: string;
  missingCount: number;
  isPlayable: boolean;
}

export function usePlaylistSummary({ items }: Playlist): PlaylistSummaryText {
  const { translate, formatDuration } = useTranslator();
  const catalog = useStore(useServices().library.store, (state) => state.catalog);
  const { missingCount, durationMs } = useMemo(
    () => summarizePlaylist(items, catalog),
    [items, catalog],
  );
  const description = joinDetails(
    translate('common.trackCount', { count: items.length }),
    durationMs > 0 && formatDuration(durationMs),
    missingCount > 0 && translate('playlists.missingCount', { count: missingCount }),
  );
  return { description, missingCount, isPlayable: missingCount < items.length };
}
