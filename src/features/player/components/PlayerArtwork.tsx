import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutSize } from '../../../components/useLayoutSize';
import type { NowPlaying } from '../../../services/playback/PlaybackService';
import { useTheme } from '../../../theme/useTheme';
import { NowPlayingArtwork } from './NowPlayingArtwork';
import { SwipeToSkip } from './SwipeToSkip';

const WIDTH_RATIO = 0.79;
const MIN_SIZE = 72;
const MAX_SIZE = 480;
const FULL_RADIUS_SIZE = 240;

/** Takes the room that the controls leave, so it is the first to shrink on a short window. */
export function PlayerArtwork({ nowPlaying }: { nowPlaying: NowPlaying }): ReactNode {
  const { radius, spacing } = useTheme();
  const [area, onLayout] = useLayoutSize();
  const size = area ? Math.min(area.width * WIDTH_RATIO, area.height - spacing.lg, MAX_SIZE) : 0;
  return (
    <View style={{ flex: 1 }} onLayout={onLayout}>
      <View style={[StyleSheet.absoluteFill, { alignItems: 'center', justifyContent: 'center' }]}>
        {size >= MIN_SIZE && (
          <SwipeToSkip>
            <NowPlayingArtwork
              nowPlaying={nowPlaying}
              size={size}
              borderRadius={radius.artwork * Math.min(1, size / FULL_RADIUS_SIZE)}
            />
          </SwipeToSkip>
        )}
      </View>
    </View>
  );
}
