import { useStore } from 'zustand';

import { useServices } from '../../../components/ServicesContext';
import type { PlaybackState } from '../../../services/playback/PlaybackService';

export function usePlayback<Name extends keyof PlaybackState>(name: Name): PlaybackState[Name] {
  return useStore(useServices().playback.store, (state) => state[name]);
}
