import { useStore } from 'zustand';

import type { Track } from '../services/library/Track';
import { useServices } from './ServicesContext';

export function useTrack(trackId: string): Track {
  return useStore(useServices().library.store, (state) => state.catalog.getTrack(trackId));
}
