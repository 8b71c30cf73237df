import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Track } from '../services/library/Track';
import { useTheme } from '../theme/useTheme';
import { GradientTile } from './GradientTile';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { useArtwork } from './useArtwork';

interface ArtworkProps {
  track: Track;
  size?: number;
  borderRadius?: number;
  placeholderIcon?: IconName;
}

const MAX_SMALL_ARTWORK_SIZE = 64;

/** Tracks of one album share the colours of their placeholder. */
export function getArtworkSeed(track: Track): string {
  return track.album ?? track.title;
}

/** A track's artwork, or a gradient tile when it has none, or a warning tile when it is missing. */
export function Artwork(props: ArtworkProps): ReactNode {
  const { colors, radius } = useTheme();
  const { track, size = 48, borderRadius = radius.thumbnail } = props;
  const artwork = useArtwork(track, size > MAX_SMALL_ARTWORK_SIZE ? 'large' : 'small');
  const shape = { width: size, height: size, borderRadius };

  if (track.isMissing) {
    return <IconTile icon="alert-circle-outline" color="textSecondary" size={size} style={shape} />;
  }
  if (artwork === null) {
    const icon = props.placeholderIcon ?? 'musical-notes';
    return <GradientTile seedText={getArtworkSeed(track)} icon={icon} size={size} style={shape} />;
  }
  return (
    <View aria-hidden style={[shape, { backgroundColor: colors.surfaceVariant }]}>
      {artwork && (
        // The file is already in the app's cache, so a disk copy would double it.
        <Image source={artwork.uri} recyclingKey={artwork.uri} cachePolicy="memory" style={shape} />
      )}
    </View>
  );
}
