import { memo, useState, type ReactNode } from 'react';

import type { RowAction } from '../../../components/list/ListRow';
import { useServices } from '../../../components/ServicesContext';
import type { Station } from '../../../services/radio/Station';
import { StationOptionsSheet } from '../../radio/components/StationOptionsSheet';
import { StationRow } from '../../radio/components/StationRow';
import { useFavouriteAction } from '../../radio/hooks/useFavouriteAction';

interface QueueStationRowProps {
  itemId: number;
  station: Station;
}

export const QueueStationRow = memo(function QueueStationRow(
  props: QueueStationRowProps,
): ReactNode {
  const { itemId, station } = props;
  const { playback } = useServices();
  const favouriteAction = useFavouriteAction(station);
  const [listActions, setListActions] = useState<RowAction[]>();

  return (
    <>
      <StationRow
        station={station}
        hasStar={false}
        onPress={() => playback.playItem(itemId)}
        onOpenOptions={(_station, actions) => setListActions(actions)}
      />
      {listActions && (
        <StationOptionsSheet
          station={station}
          options={[favouriteAction, ...listActions]}
          onClose={() => setListActions(undefined)}
        />
      )}
    </>
  );
});
