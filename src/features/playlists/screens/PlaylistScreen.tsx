import type { ReactNode } from 'react';

import { PlaylistContent } from '../components/PlaylistContent';
import { PlaylistRoute } from '../components/PlaylistRoute';

export function PlaylistScreen(): ReactNode {
  return (
    <PlaylistRoute>
      {(playlist) => <PlaylistContent key={playlist.id} playlist={playlist} />}
    </PlaylistRoute>
  );
}
