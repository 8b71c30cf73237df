import type { ReactNode } from 'react';

import { GradientTile } from '../../../components/GradientTile';
import type { Station } from '../../../services/radio/Station';

export function StationArtwork({ station }: { station: Station }): ReactNode {
  return <GradientTile seedText={station.name} icon="radio-outline" />;
}
