import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../../components/ServicesContext';
import type { LibrarySearchResult } from '../../../services/library/LibraryService';
import type { Playlist } from '../../../services/playlists/Playlist';

export const MAX_TRACK_RESULT_COUNT = 200;

export interface SearchResults extends LibrarySearchResult {
  query: string;
  playlists: Playlist[];
}

/** Returns the latest finished search, whose `query` may lag behind; undefined while indexing. */
export function useLibrarySearch(query: string): SearchResults | undefined {
  const { library, playlists } = useServices();
  const catalog = useStore(library.store, (state) => state.catalog);
  const allPlaylists = useStore(playlists.store, (state) => state.playlists);
  const [results, setResults] = useState<SearchResults>();

  useEffect(() => {
    let isCurrent = true;
    void library.searchLibrary(query, MAX_TRACK_RESULT_COUNT).then((result) => {
      if (isCurrent) setResults({ ...result, query, playlists: playlists.searchPlaylists(query) });
    });
    return () => {
      isCurrent = false;
    };
  }, [library, playlists, query, catalog, allPlaylists]);

  useEffect(() => library.releaseSearchIndex, [library]);

  return results;
}
