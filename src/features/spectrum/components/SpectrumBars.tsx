import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useServices } from '../../../components/ServicesContext';
import { useLayoutSize } from '../../../components/useLayoutSize';
import {
  advanceBars,
  BAR_COUNT,
  BARS_HEIGHT,
  createBarsPath,
  getBarWidth,
  SILENT_BARS,
} from '../spectrumGeometry';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const FRAME_INTERVAL_MS = 50;
const SETTLE_DURATION_MS = 400;

interface SpectrumBarsProps {
  color: string;
  /** While false, the bars rest and request no frames. */
  isVisible: boolean;
}

/** Frames go to a shared value, so that none of them causes a React render. */
export function SpectrumBars({ color, isVisible }: SpectrumBarsProps): ReactNode {
  const { spectrum } = useServices();
  const [size, onLayout] = useLayoutSize();
  const width = size?.width ?? 0;
  const animatedBars = useSharedValue(SILENT_BARS);
  const animatedProps = useAnimatedProps(() => ({ d: createBarsPath(animatedBars.get(), width) }));

  useEffect(() => {
    if (!isVisible) return;
    let bars = SILENT_BARS;

    function animateBars(targetBars: number[], durationMs: number): void {
      bars = targetBars;
      animatedBars.set(withTiming(bars, { duration: durationMs, easing: Easing.linear }));
    }

    const unsubscribe = spectrum.addConsumer({
      bandCount: BAR_COUNT,
      intervalMs: FRAME_INTERVAL_MS,
      runsInBackground: false,
      onFrame: (bandLevels) => animateBars(advanceBars(bars, bandLevels), FRAME_INTERVAL_MS),
      onIdle: () => animateBars(SILENT_BARS, SETTLE_DURATION_MS),
    });
    return () => {
      unsubscribe();
      animatedBars.set(SILENT_BARS);
    };
  }, [animatedBars, isVisible, spectrum]);

  return (
    <View aria-hidden testID="spectrum-bars" style={styles.container} onLayout={onLayout}>
      <Svg width="100%" height={BARS_HEIGHT}>
        <AnimatedPath
          animatedProps={animatedProps}
          fill="none"
          stroke={color}
          strokeWidth={getBarWidth(width)}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', height: BARS_HEIGHT, pointerEvents: 'none' },
});
