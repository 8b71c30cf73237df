import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '../theme/useTheme';

/** Fills its parent with `color` fading down to the background, and cross-fades on a change. */
export function TintGradient({ color }: { color: string }): ReactNode {
  const { colors, durationMs } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [layers, setLayers] = useState({ previousColor: color, color });
  if (layers.color !== color) setLayers({ previousColor: layers.color, color });

  // Opaque stops, since alpha stops band on Android.
  const renderGradient = (topColor: string): ReactNode => (
    <LinearGradient
      colors={[topColor, colors.background]}
      locations={[0, 0.9]}
      style={StyleSheet.absoluteFill}
    />
  );

  return (
    <View style={StyleSheet.absoluteFill}>
      {renderGradient(layers.previousColor)}
      <Animated.View
        key={layers.color}
        style={{
          ...StyleSheet.absoluteFill,
          animationName: { from: { opacity: 0 } },
          animationDuration: isMotionReduced ? 0 : durationMs.tint,
        }}
      >
        {renderGradient(layers.color)}
      </Animated.View>
    </View>
  );
}
