import { createStore } from 'zustand/vanilla';

import type { CancelTimer } from '../../platform/Scheduler';
import { classifyDownloadError, type DownloadDependencies, downloadText } from './downloadText';
import { GENRES } from './genres';
import { parseShoutcastStations } from './parseShoutcastStations';
import {
  INITIAL_DIRECTORY_STATUS,
  type RadioDirectory,
  type RadioDirectoryStatus,
} from './RadioDirectory';
import type { Station } from './Station';

export const SHOUTCAST_API_URL = 'https://api.shoutcast.com/legacy';
export const SHOUTCAST_DEBOUNCE_MS = 400;
const MAX_RESULT_COUNT = 200;
const MAX_REPLY_BYTE_COUNT = 1024 * 1024;

/** SHOUTcast searches on its server: `searchStations` starts a request, and `store` reports its end. */
export function createShoutcastDirectory(
  dependencies: DownloadDependencies,
  apiKey: string,
  apiUrl = SHOUTCAST_API_URL,
): RadioDirectory {
  const store = createStore<RadioDirectoryStatus>(() => INITIAL_DIRECTORY_STATUS);
  let searchUrl: string | undefined;
  let stations: Station[] = [];
  let cancelDebounceTimer: CancelTimer | undefined;

  function buildSearchUrl(query: string, tag: string | null): string | undefined {
    const parameters = new URLSearchParams({ k: apiKey, limit: String(MAX_RESULT_COUNT) });
    if (query) parameters.set('search', query);
    else if (tag) parameters.set('genre', tag);
    else return undefined;
    return `${apiUrl}/${query ? 'stationsearch' : 'genresearch'}?${parameters.toString()}`;
  }

  async function fetchStations(url: string): Promise<Station[]> {
    let xml = '';
    const onText = (text: string): void => void (xml += text);
    await downloadText(dependencies, { url, maxByteCount: MAX_REPLY_BYTE_COUNT, onText });
    return parseShoutcastStations(xml);
  }

  async function runSearch(): Promise<void> {
    cancelDebounceTimer?.();
    const url = searchUrl;
    if (!url) return;
    store.setState({ isLoading: true, error: null });
    const result = await fetchStations(url).then(
      (matches) => ({ matches, error: null }),
      (error: unknown) => ({ matches: [], error: classifyDownloadError(error) }),
    );
    if (url !== searchUrl) return;
    stations = result.matches;
    store.setState(({ revision }) => ({
      isLoading: false,
      error: result.error,
      revision: revision + 1,
    }));
  }

  function scheduleSearch(url: string | undefined): void {
    searchUrl = url;
    stations = [];
    cancelDebounceTimer?.();
    if (url) {
      const { scheduler } = dependencies;
      cancelDebounceTimer = scheduler.startTimer(SHOUTCAST_DEBOUNCE_MS, () => void runSearch());
    }
    store.setState({ isLoading: url !== undefined, error: null });
  }

  return {
    store,
    loadStations: async () => (store.getState().error ? runSearch() : undefined),
    refreshStations: runSearch,
    getTags: () => [...GENRES],
    searchStations(query, tag) {
      const keywords = query.trim();
      const url = buildSearchUrl(keywords, tag);
      if (url !== searchUrl) scheduleSearch(url);
      // The keyword search takes no genre.
      return keywords && tag ? stations.filter(({ tags }) => tags.includes(tag)) : stations;
    },
  };
}
