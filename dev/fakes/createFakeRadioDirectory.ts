import { createStore } from 'zustand/vanilla';

import type { Scheduler } from '../../src/platform/Scheduler';
import { createStationIndex } from '../../src/services/radio/createStationIndex';
import { DOWNLOAD_TIMEOUT_MS } from '../../src/services/radio/downloadText';
import {
  INITIAL_DIRECTORY_STATUS,
  type RadioDirectory,
  type RadioDirectoryStatus,
} from '../../src/services/radio/RadioDirectory';
import { FAKE_STATIONS } from './fakeStations';

/** `loading` stays in the middle of a download; `outdated` serves an old copy until a refresh. */
export type FakeDirectoryOutcome = 'success' | 'failed' | 'timeout' | 'loading' | 'outdated';

export interface FakeRadioDirectory extends RadioDirectory {
  /** Decides how each later load ends. */
  setOutcome(outcome: FakeDirectoryOutcome): void;
  getLoadCount(): number;
}

export function createFakeRadioDirectory(scheduler: Scheduler): FakeRadioDirectory {
  const store = createStore<RadioDirectoryStatus>(() => INITIAL_DIRECTORY_STATUS);
  const index = createStationIndex();
  let outcome: FakeDirectoryOutcome = 'success';
  let loadCount = 0;

  function setStatus(changes: Partial<RadioDirectoryStatus>): void {
    const revision = store.getState().revision + 1;
    store.setState({ ...INITIAL_DIRECTORY_STATUS, revision, ...changes });
  }

  async function loadStations(): Promise<void> {
    loadCount += 1;
    if (outcome === 'failed') return setStatus({ error: 'failed' });
    if (outcome === 'timeout') {
      setStatus({ isLoading: true });
      await new Promise<void>((resolve) => scheduler.startTimer(DOWNLOAD_TIMEOUT_MS, resolve));
      return setStatus({ error: 'timeout' });
    }
    if (outcome === 'loading') {
      return setStatus({ isLoading: true, progress: { stationCount: 5120, fraction: 0.38 } });
    }
    if (index.stations.length === 0) index.addStations(FAKE_STATIONS);
    setStatus({ isOutdated: outcome === 'outdated' });
  }

  return {
    store,
    loadStations,
    refreshStations() {
      if (outcome === 'outdated') outcome = 'success';
      return loadStations();
    },
    searchStations: index.searchStations,
    getTags: index.getTags,
    setOutcome: (nextOutcome) => void (outcome = nextOutcome),
    getLoadCount: () => loadCount,
  };
}
