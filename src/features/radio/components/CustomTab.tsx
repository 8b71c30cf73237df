import { type ReactNode, useCallback, useState } from 'react';
import { useStore } from 'zustand';

import { EmptyState } from '../../../components/EmptyState';
import { VirtualList } from '../../../components/list/VirtualList';
import { ScrollContent } from '../../../components/Screen';
import { useServices } from '../../../components/ServicesContext';
import { useTranslator } from '../../../components/useTranslator';
import type { Station } from '../../../services/radio/Station';
import { usePlaySavedStation } from '../hooks/usePlaySavedStation';
import { GutterView } from './GutterView';
import { ListHeading } from './ListHeading';
import { StationOptionsSheet } from './StationOptionsSheet';
import { getStationKey, StationRow } from './StationRow';

interface CustomTabProps {
  /** Scrolls with the content. */
  controls?: ReactNode;
  onAdd: () => void;
  onEdit: (station: Station) => void;
}

export function CustomTab({ controls, onAdd, onEdit }: CustomTabProps): ReactNode {
  const { radio } = useServices();
  const { translate } = useTranslator();
  const stations = useStore(radio.store, (state) => state.customStations);
  const playStation = usePlaySavedStation('custom');
  const [optionsStation, setOptionsStation] = useState<Station>();

  const openOptions = useCallback((station: Station) => setOptionsStation(station), []);
  const renderItem = useCallback(
    (station: Station) => (
      <StationRow station={station} onPress={playStation} onOpenOptions={openOptions} />
    ),
    [openOptions, playStation],
  );

  if (stations.length === 0) {
    return (
      <ScrollContent>
        {controls}
        <EmptyState
          icon="link-outline"
          title={translate('radio.noCustomTitle')}
          message={translate('radio.noCustomMessage')}
          action={{ label: translate('radio.addStream'), icon: 'add', onPress: onAdd }}
        />
      </ScrollContent>
    );
  }

  const header = (
    <>
      {controls && <GutterView>{controls}</GutterView>}
      <ListHeading text={translate('radio.stationCount', { count: stations.length })} />
    </>
  );
  return (
    <>
      <VirtualList
        items={stations}
        getItemKey={getStationKey}
        renderItem={renderItem}
        header={header}
      />
      {optionsStation && (
        <StationOptionsSheet
          station={optionsStation}
          options={[
            {
              icon: 'create-outline',
              label: translate('common.edit'),
              onPress: () => onEdit(optionsStation),
            },
            {
              icon: 'trash-outline',
              label: translate('common.delete'),
              isDestructive: true,
              onPress: () => void radio.deleteCustomStation(optionsStation.id),
            },
          ]}
          onClose={() => setOptionsStation(undefined)}
        />
      )}
    </>
  );
}
