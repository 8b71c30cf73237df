import { memo, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { GradientTile } from '../../../components/GradientTile';
import { ListRow, type RowAction } from '../../../components/list/ListRow';
import { OptionsSheet } from '../../../components/OptionsSheet';
import { useServices } from '../../../components/ServicesContext';
import { joinDetails } from '../../../lib/joinDetails';
import type { Station } from '../../../services/radio/Station';

interface QueueStationRowProps {
  itemId: number;
  station: Station;
}

export const QueueStationRow = memo(function QueueStationRow({
  itemId,
  station,
}: QueueStationRowProps): ReactNode {
  const { playback } = useServices();
  const isCurrent = useStore(playback.store, (state) => state.currentItemId === itemId);
  const isPlaying = useStore(playback.store, (state) => isCurrent && state.status === 'playing');
  const [options, setOptions] = useState<RowAction[]>();
  const tile = <GradientTile seedText={station.name} icon="radio-outline" />;

  return (
    <>
      <ListRow
        title={station.name}
        subtitle={joinDetails(...station.tags)}
        leading={tile}
        isCurrent={isCurrent}
        isPlaying={isPlaying}
        onPress={() => playback.playItem(itemId)}
        onOpenOptions={setOptions}
      />
      {options && (
        <OptionsSheet
          title={station.name}
          leading={tile}
          options={options}
          onClose={() => setOptions(undefined)}
        />
      )}
    </>
  );
});
