import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { createStyles } from '../../theme/createStyles';

const BARS = [
  { restingScale: 0.6, durationMs: 420 },
  { restingScale: 1, durationMs: 560 },
  { restingScale: 0.4, durationMs: 340 },
];
const BAR_KEYFRAMES = {
  from: { transform: [{ scaleY: 0.25 }] },
  to: { transform: [{ scaleY: 1 }] },
};

/** Three bars that mark the current row. They move only while audio plays. */
export function PlayingIndicator({ isPlaying }: { isPlaying: boolean }): ReactNode {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  // A hidden screen stays mounted, and its animations would still request every frame.
  const isScreenFocused = useIsFocused();
  return (
    <View style={styles.bars}>
      {BARS.map(({ restingScale, durationMs }) =>
        isPlaying && isScreenFocused && !isMotionReduced ? (
          <Animated.View
            key={durationMs}
            style={[
              styles.bar,
              {
                animationName: BAR_KEYFRAMES,
                animationDuration: durationMs,
                animationDirection: 'alternate',
                animationIterationCount: 'infinite',
                animationTimingFunction: 'ease-in-out',
              },
            ]}
          />
        ) : (
          <View key={durationMs} style={[styles.bar, { transform: [{ scaleY: restingScale }] }]} />
        ),
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, textScale }) => ({
  bars: { flexDirection: 'row', gap: 2, height: 13 * textScale },
  bar: {
    width: 3 * textScale,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
    transformOrigin: 'bottom',
  },
}));
