import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../../components/ServicesContext';
import { useTranslator } from '../../../components/useTranslator';
import { joinDetails } from '../../../lib/joinDetails';
import type { Playlist } from '../../../services/playlists/Playlist';
import type { PlaylistSummary } from '../../../services/playlists/summarizePlaylist';

interface PlaylistSummaryText {
  /** "12 tracks · 48 min · 1 missing". */
  description: string;
  missingCount: number;
  isPlayable: boolean;
}

const PENDING_SUMMARY: PlaylistSummary = { missingCount: 0, durationMs: 0 };

/** The track count shows at once, and the rest when the summary is ready. */
export function usePlaylistSummary({ id, items }: Playlist): PlaylistSummaryText {
  const { library, playlists } = useServices();
  const { translate, formatDuration } = useTranslator();
  const catalog = useStore(library.store, (state) => state.catalog);
  const [latest, setLatest] = useState<{ playlistId: string; summary: PlaylistSummary }>();

  useEffect(() => {
    let isCurrent = true;
    void playlists
      .summarizeItems(items)
      .then((summary) => isCurrent && setLatest({ playlistId: id, summary }));
    return () => {
      isCurrent = false;
    };
  }, [playlists, id, items, catalog]);

  // A recycled card still holds the summary of another playlist.
  const { missingCount, durationMs } = latest?.playlistId === id ? latest.summary : PENDING_SUMMARY;
  const description = joinDetails(
    translate('common.trackCount', { count: items.length }),
    durationMs > 0 && formatDuration(durationMs),
    missingCount > 0 && translate('playlists.missingCount', { count: missingCount }),
  );
  return { description, missingCount, isPlayable: missingCount < items.length };
}
