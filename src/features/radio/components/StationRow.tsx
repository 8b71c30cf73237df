import { memo, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { ListRow, type RowAction } from '../../../components/list/ListRow';
import { useServices } from '../../../components/ServicesContext';
import { useTranslator } from '../../../components/useTranslator';
import type { PlaybackState } from '../../../services/playback/PlaybackService';
import { formatStationDescription } from '../../../services/radio/formatStationDescription';
import type { Station } from '../../../services/radio/Station';
import { useFavouriteAction } from '../hooks/useFavouriteAction';
import { FavouriteButton } from './FavouriteButton';
import { StationArtwork } from './StationArtwork';

interface StationRowProps {
  station: Station;
  /** False leaves the width to an options button and a drag handle. */
  hasStar?: boolean;
  onPress: (station: Station) => void;
  onOpenOptions?: (station: Station, listActions: RowAction[]) => void;
}

export function getStationKey(station: Station): string {
  return station.id;
}

function isStationCurrent({ nowPlaying }: PlaybackState, stationId: string): boolean {
  return nowPlaying?.kind === 'station' && nowPlaying.station.id === stationId;
}

/** Each row selects its own state, so that a station change re-renders two rows. */
export const StationRow = memo(function StationRow(props: StationRowProps): ReactNode {
  const { station, hasStar = true, onPress, onOpenOptions } = props;
  const { playback } = useServices();
  const translator = useTranslator();
  const favouriteAction = useFavouriteAction(station);
  const isCurrent = useStore(playback.store, (state) => isStationCurrent(state, station.id));
  const isPlaying = useStore(playback.store, (state) => isCurrent && state.status === 'playing');

  return (
    <ListRow
      title={station.name}
      subtitle={formatStationDescription(station, translator)}
      leading={<StationArtwork station={station} />}
      // The screen reader reaches the star through the row's action.
      trailing={hasStar && <FavouriteButton station={station} importantForAccessibility="no" />}
      accessibilityActions={[favouriteAction]}
      isCurrent={isCurrent}
      isPlaying={isPlaying}
      onPress={() => onPress(station)}
      onOpenOptions={onOpenOptions && ((listActions) => onOpenOptions(station, listActions))}
    />
  );
});
