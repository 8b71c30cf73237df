import { useCallback } from 'react';

import { useServices } from '../../../components/ServicesContext';
import type { Station } from '../../../services/radio/Station';
import { createRadioSource } from '../radioTabLabels';

/** Returns a stable function that plays a station with the rest of its tab as the queue. */
export function usePlaySavedStation(tab: 'favourites' | 'custom'): (station: Station) => void {
  const { playback, radio } = useServices();
  return useCallback(
    (station) => {
      const { favourites, customStations } = radio.store.getState();
      const stations = tab === 'favourites' ? favourites : customStations;
      const startIndex = stations.findIndex(({ id }) => id === station.id);
      playback.playStations(stations, startIndex, createRadioSource(tab));
    },
    [playback, radio, tab],
  );
}
