import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RadioDirectory, RadioDirectoryStatus } from './RadioDirectory';
import type { Station } from './Station';

export interface StationSearchState {
  query: string;
  tag: string | null;
  /** The matches; null while there is neither a query nor a tag. */
  stations: Station[] | null;
  tags: string[];
  directoryStatus: RadioDirectoryStatus;
}

export interface StationSearch {
  store: StoreApi<StationSearchState>;
  loadDirectory(): Promise<void>;
  refreshDirectory(): Promise<void>;
  setQuery(query: string): void;
  setTag(tag: string | null): void;
}

/** Keeps the results of one query and tag current while the directory loads. */
export function createStationSearch(directory: RadioDirectory): StationSearch {
  const store = createStore<StationSearchState>(() => ({
    query: '',
    tag: null,
    stations: null,
    tags: directory.getTags(),
    directoryStatus: directory.store.getState(),
  }));

  function applyFilter(query: string, tag: string | null): void {
    // The directory is also told about an empty filter, which cancels a pending remote search.
    const matches = directory.searchStations(query, tag);
    store.setState({ query, tag, stations: query.trim() === '' && tag === null ? null : matches });
  }

  directory.store.subscribe((directoryStatus, previous) => {
    if (directoryStatus.revision !== previous.revision) {
      store.setState({ tags: directory.getTags() });
      applyFilter(store.getState().query, store.getState().tag);
    }
    store.setState({ directoryStatus: directory.store.getState() });
  });

  return {
    store,
    loadDirectory: () => directory.loadStations(),
    refreshDirectory: () => directory.refreshStations(),
    setQuery: (query) => applyFilter(query, store.getState().tag),
    setTag: (tag) => applyFilter(store.getState().query, tag),
  };
}
