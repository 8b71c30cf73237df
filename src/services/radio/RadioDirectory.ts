import type { StoreApi } from 'zustand/vanilla';

import type { Station } from './Station';

export type RadioDirectoryError = 'timeout' | 'failed';

export interface RadioDirectoryStatus {
  isLoading: boolean;
  /** Set during a download. `fraction` is absent when the server states no length. */
  progress: { stationCount: number; fraction?: number } | null;
  /** Why the latest load failed. An empty reply counts as `failed`. */
  error: RadioDirectoryError | null;
  /** True while the stations are an old or partial copy, which `refreshStations` replaces. */
  isOutdated: boolean;
  /** Increases whenever `searchStations` or `getTags` may return something new. */
  revision: number;
}

export const INITIAL_DIRECTORY_STATUS: RadioDirectoryStatus = {
  isLoading: false,
  progress: null,
  error: null,
  isOutdated: false,
  revision: 0,
};

export interface RadioDirectory {
  store: StoreApi<RadioDirectoryStatus>;
  /** Makes stations searchable, downloading only when necessary. Failures go to `store`. */
  loadStations(): Promise<void>;
  /** Downloads regardless of the cache's age and the network type. Failures go to `store`. */
  refreshStations(): Promise<void>;
  /** Returns the stations received so far that contain every word of `query` and have `tag`. */
  searchStations(query: string, tag: string | null): Station[];
  /** Returns the genres to offer, in display order. */
  getTags(): string[];
}
