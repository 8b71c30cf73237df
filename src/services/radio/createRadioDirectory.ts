import { createStore } from 'zustand/vanilla';

import { createIcecastDirectory, type IcecastDependencies } from './createIcecastDirectory';
import { createShoutcastDirectory } from './createShoutcastDirectory';
import type { RadioDirectory, RadioDirectoryStatus } from './RadioDirectory';

/** Reports an error only when both sources fail. When Icecast alone fails, it offers a refresh. */
function mergeDirectories(icecast: RadioDirectory, shoutcast: RadioDirectory): RadioDirectory {
  function getStatus(): RadioDirectoryStatus {
    const icecastStatus = icecast.store.getState();
    const shoutcastStatus = shoutcast.store.getState();
    return {
      isLoading: icecastStatus.isLoading || shoutcastStatus.isLoading,
      progress: icecastStatus.progress,
      error: shoutcastStatus.error && icecastStatus.error,
      isOutdated: icecastStatus.isOutdated || icecastStatus.error !== null,
      revision: icecastStatus.revision + shoutcastStatus.revision,
    };
  }

  const sources = [icecast, shoutcast];
  const store = createStore(getStatus);
  for (const source of sources) source.store.subscribe(() => store.setState(getStatus()));

  return {
    store,
    async loadStations() {
      await Promise.all(sources.map((source) => source.loadStations()));
    },
    async refreshStations() {
      await Promise.all(sources.map((source) => source.refreshStations()));
    },
    searchStations: (query, tag) =>
      icecast.searchStations(query, tag).concat(shoutcast.searchStations(query, tag)),
    getTags: () => [...new Set(sources.flatMap((source) => source.getTags()))],
  };
}

/** The Icecast directory, merged with SHOUTcast's when the build supplies `shoutcastKey`. */
export function createRadioDirectory(
  dependencies: IcecastDependencies,
  shoutcastKey?: string,
): RadioDirectory {
  const icecast = createIcecastDirectory(dependencies);
  if (!shoutcastKey) return icecast;
  return mergeDirectories(icecast, createShoutcastDirectory(dependencies, shoutcastKey));
}
