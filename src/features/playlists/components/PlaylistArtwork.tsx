import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Artwork } from '../../../components/Artwork';
import { GradientTile } from '../../../components/GradientTile';
import type { Playlist } from '../../../services/playlists/Playlist';
import { useTheme } from '../../../theme/useTheme';
import { useMosaicTracks } from '../hooks/useMosaicTracks';

interface PlaylistArtworkProps {
  playlist: Playlist;
  size?: number;
  borderRadius?: number;
}

/** A mosaic of four albums, the artwork of one, or a gradient tile when no track is available. */
export function PlaylistArtwork(props: PlaylistArtworkProps): ReactNode {
  const { radius } = useTheme();
  const { playlist, size = 48, borderRadius = radius.thumbnail } = props;
  const [firstTrack, ...otherTracks] = useMosaicTracks(playlist);

  if (!firstTrack) {
    return (
      <GradientTile
        seedText={playlist.name}
        icon="musical-notes"
        size={size}
        style={{ borderRadius }}
      />
    );
  }
  if (otherTracks.length === 0) {
    return <Artwork track={firstTrack} size={size} borderRadius={borderRadius} />;
  }
  const tracks = [firstTrack, ...otherTracks];
  return (
    <View aria-hidden style={{ borderRadius, overflow: 'hidden' }}>
      {[tracks.slice(0, 2), tracks.slice(2)].map((rowTracks, rowIndex) => (
        <View key={rowIndex} style={{ flexDirection: 'row' }}>
          {rowTracks.map((track) => (
            <Artwork key={track.id} track={track} size={size / 2} borderRadius={0} />
          ))}
        </View>
      ))}
    </View>
  );
}
