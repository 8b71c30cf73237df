import { type ReactNode, useCallback, useState } from 'react';
import { useStore } from 'zustand';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import type { RowAction } from '../../../components/list/ListRow';
import { ReorderList } from '../../../components/list/ReorderList';
import { ScrollContent } from '../../../components/Screen';
import { useServices } from '../../../components/ServicesContext';
import { useTranslator } from '../../../components/useTranslator';
import type { Station } from '../../../services/radio/Station';
import { usePlaySavedStation } from '../hooks/usePlaySavedStation';
import { GutterView } from './GutterView';
import { ListHeading } from './ListHeading';
import { StationOptionsSheet } from './StationOptionsSheet';
import { getStationKey, StationRow } from './StationRow';

interface FavouritesTabProps {
  /** Scrolls with the content. */
  controls?: ReactNode;
  /** Absent while offline. */
  onOpenSearch?: () => void;
}

export function FavouritesTab({ controls, onOpenSearch }: FavouritesTabProps): ReactNode {
  const { radio } = useServices();
  const { translate } = useTranslator();
  const favourites = useStore(radio.store, (state) => state.favourites);
  const playStation = usePlaySavedStation('favourites');
  const [isReorderRequested, setReorderRequested] = useState(false);
  const [sheet, setSheet] = useState<{ station: Station; options: RowAction[] }>();
  const canReorder = favourites.length > 1;
  const isReordering = canReorder && isReorderRequested;

  const openOptions = useCallback(
    (station: Station, options: RowAction[]) => setSheet({ station, options }),
    [],
  );
  const renderItem = useCallback(
    (station: Station) => (
      <StationRow
        station={station}
        hasStar={!isReordering}
        onPress={playStation}
        onOpenOptions={isReordering ? openOptions : undefined}
      />
    ),
    [isReordering, openOptions, playStation],
  );

  function removeFavourite(index: number): void {
    const station = favourites[index];
    if (station) void radio.toggleFavourite(station);
  }

  if (favourites.length === 0) {
    return (
      <ScrollContent>
        {controls}
        <EmptyState
          icon="star-outline"
          title={translate('radio.noFavouritesTitle')}
          message={translate('radio.noFavouritesMessage')}
          action={onOpenSearch && { label: translate('radio.findStations'), onPress: onOpenSearch }}
        />
      </ScrollContent>
    );
  }

  const header = (
    <>
      {controls && <GutterView>{controls}</GutterView>}
      <ListHeading text={translate('radio.stationCount', { count: favourites.length })}>
        {canReorder && (
          <Button
            isCompact
            variant="text"
            icon={isReordering ? 'checkmark' : 'swap-vertical'}
            label={translate(isReordering ? 'common.done' : 'radio.reorder')}
            onPress={() => setReorderRequested(!isReordering)}
          />
        )}
      </ListHeading>
    </>
  );
  return (
    <>
      <ReorderList
        items={favourites}
        getItemKey={getStationKey}
        renderItem={renderItem}
        header={header}
        isReorderEnabled={isReordering}
        onMove={(fromIndex, toIndex) => void radio.moveFavourite(fromIndex, toIndex)}
        onRemove={removeFavourite}
      />
      {sheet && <StationOptionsSheet {...sheet} onClose={() => setSheet(undefined)} />}
    </>
  );
}
