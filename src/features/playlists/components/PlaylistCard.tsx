import { memo, type ReactNode } from 'react';

import type { Playlist } from '../../../services/playlists/Playlist';
import { useTheme } from '../../../theme/useTheme';
import { openPlaylist } from '../../navigation/routes';
import { usePlaylistSummary } from '../hooks/usePlaylistSummary';
import { CARD_ARTWORK_SIZE, CardRow } from './CardRow';
import { PlaylistArtwork } from './PlaylistArtwork';

interface PlaylistCardProps {
  playlist: Playlist;
  onOpenOptions: (playlistId: string) => void;
}

export const PlaylistCard = memo(function PlaylistCard(props: PlaylistCardProps): ReactNode {
  const { playlist, onOpenOptions } = props;
  const { radius } = useTheme();
  return (
    <CardRow
      title={playlist.name}
      subtitle={usePlaylistSummary(playlist).description}
      leading={
        <PlaylistArtwork playlist={playlist} size={CARD_ARTWORK_SIZE} borderRadius={radius.tile} />
      }
      onPress={() => openPlaylist(playlist.id)}
      onOpenOptions={() => onOpenOptions(playlist.id)}
    />
  );
});
