import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../../theme/useTheme';

const SIZE = 176;
const STROKE_WIDTH = 10;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

/** Draws `fraction`, from 0 to 1, clockwise from the top, around centred children. */
export function ProgressRing(props: { fraction: number; children: ReactNode }): ReactNode {
  const { fraction, children } = props;
  const { colors, isHighContrast } = useTheme();
  const circle = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };
  const track = isHighContrast
    ? { stroke: colors.outline, strokeWidth: 2 }
    : { stroke: colors.surfaceVariant };

  return (
    <View style={styles.ring}>
      <View style={styles.drawing}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...circle} {...track} />
          {fraction > 0 && (
            <Circle
              {...circle}
              stroke={colors.accent}
              strokeLinecap="round"
              strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2.5 * STROKE_WIDTH,
  },
  drawing: { ...StyleSheet.absoluteFill, transform: [{ rotate: '-90deg' }] },
});
