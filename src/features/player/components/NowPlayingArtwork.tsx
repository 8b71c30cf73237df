import type { ReactNode } from 'react';

import { Artwork } from '../../../components/Artwork';
import { GradientTile } from '../../../components/GradientTile';
import type { NowPlaying } from '../../../services/playback/PlaybackService';

interface NowPlayingArtworkProps {
  nowPlaying: NowPlaying;
  size: number;
  borderRadius: number;
}

export function NowPlayingArtwork(props: NowPlayingArtworkProps): ReactNode {
  const { nowPlaying, size, borderRadius } = props;
  return nowPlaying.kind === 'track' ? (
    <Artwork track={nowPlaying.track} size={size} borderRadius={borderRadius} />
  ) : (
    <GradientTile
      seedText={nowPlaying.station.name}
      icon="radio"
      size={size}
      style={{ borderRadius }}
    />
  );
}
