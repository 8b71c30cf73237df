import { createStore, type StoreApi } from 'zustand/vanilla';

import { clampNumber } from '../../lib/clampNumber';
import type { AppLifecycle } from '../../platform/AppLifecycle';
import type { SystemVolume, VolumeLevel } from '../../platform/SystemVolume';

export interface VolumeService {
  store: StoreApi<VolumeLevel>;
  setVolumeStep(step: number): void;
  /** Moves the media volume by one system step. */
  stepVolume(direction: 1 | -1): void;
}

interface Dependencies {
  systemVolume: SystemVolume;
  appLifecycle: AppLifecycle;
}

export function createVolumeService({ systemVolume, appLifecycle }: Dependencies): VolumeService {
  const store = createStore<VolumeLevel>(() => systemVolume.getLevel());

  function setVolumeStep(step: number): void {
    systemVolume.setStep(clampNumber(Math.round(step), 0, store.getState().maxStep));
    // Android may refuse the step, for example above the safe headphone level.
    store.setState(systemVolume.getLevel());
  }

  systemVolume.addLevelListener((level) => store.setState(level));
  appLifecycle.addForegroundListener((isForeground) => {
    if (isForeground) store.setState(systemVolume.getLevel());
  });

  return {
    store,
    setVolumeStep,
    stepVolume: (direction) => setVolumeStep(systemVolume.getLevel().step + direction),
  };
}
