import { useMemo, useState } from 'react';

import type { Track } from '../services/library/Track';
import { type ArtworkTint, createArtworkTint, getTileGradient } from '../theme/artworkColors';
import { useTheme } from '../theme/useTheme';
import { getArtworkSeed } from './Artwork';
import { useArtwork } from './useArtwork';

/** Tints by the artwork of `track`, or without a track by the gradient tile of `seedText`. */
export function useArtworkTint(track: Track | undefined, seedText = ''): ArtworkTint {
  const { colors, colorScheme } = useTheme();
  const artwork = useArtwork(track, 'small');
  const [tileColor] = getTileGradient(track ? getArtworkSeed(track) : seedText);

  // The previous colour stays while the artwork loads, so that a track change fades only once.
  const [color, setColor] = useState(artwork?.dominantColor ?? colors.outline);
  const loadedColor = artwork === undefined ? color : (artwork?.dominantColor ?? tileColor);
  if (loadedColor !== color) setColor(loadedColor);

  return useMemo(() => createArtworkTint(color, colors, colorScheme), [color, colors, colorScheme]);
}
