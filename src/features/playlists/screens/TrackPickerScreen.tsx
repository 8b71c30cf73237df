import type { ReactNode } from 'react';

import { PlaylistRoute } from '../components/PlaylistRoute';
import { TrackPicker } from '../components/TrackPicker';

export function TrackPickerScreen(): ReactNode {
  return <PlaylistRoute>{(playlist) => <TrackPicker playlist={playlist} />}</PlaylistRoute>;
}
