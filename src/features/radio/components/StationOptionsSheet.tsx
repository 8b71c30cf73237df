import type { ReactNode } from 'react';

import { OptionsSheet, type SheetOption } from '../../../components/OptionsSheet';
import { useTranslator } from '../../../components/useTranslator';
import { formatStationDescription } from '../../../services/radio/formatStationDescription';
import type { Station } from '../../../services/radio/Station';
import { StationArtwork } from './StationArtwork';

interface StationOptionsSheetProps {
  station: Station;
  options: readonly SheetOption[];
  onClose: () => void;
}

export function StationOptionsSheet(props: StationOptionsSheetProps): ReactNode {
  const { station, options, onClose } = props;
  return (
    <OptionsSheet
      title={station.name}
      subtitle={formatStationDescription(station, useTranslator())}
      leading={<StationArtwork station={station} />}
      options={options}
      onClose={onClose}
    />
  );
}
