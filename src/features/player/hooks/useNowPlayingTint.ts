import { useArtworkTint } from '../../../components/useArtworkTint';
import type { NowPlaying } from '../../../services/playback/PlaybackService';
import type { ArtworkTint } from '../../../theme/artworkColors';

export function useNowPlayingTint(nowPlaying: NowPlaying | null): ArtworkTint {
  return useArtworkTint(
    nowPlaying?.kind === 'track' ? nowPlaying.track : undefined,
    nowPlaying?.kind === 'station' ? nowPlaying.station.name : '',
  );
}
