import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampNumber } from '../lib/clampNumber';
import { createStyles } from '../theme/createStyles';
import type { ThemeColors } from '../theme/palettes';
import { useTheme } from '../theme/useTheme';
import { Touchable } from './Touchable';
import { type AdjustableOptions, useAdjustableProps } from './useAdjustableProps';
import { useLayoutSize } from './useLayoutSize';

interface SliderProps extends Omit<AdjustableOptions, 'increment' | 'onAdjust'> {
  /** A drag snaps to multiples of `step`. */
  step: number;
  /** Defaults to `step`. */
  increment?: number;
  /** Called at each step of a drag. */
  onChange?: (value: number) => void;
  /** Called when a drag ends, and for each tap, key press and screen-reader swipe. */
  onCommit: (value: number) => void;
  color?: keyof ThemeColors;
  /** Replaces the fill with a gradient, for colour pickers. */
  gradient?: { trackColors: readonly [string, string, ...string[]]; thumbColor: string };
  style?: StyleProp<ViewStyle>;
}

const THUMB_SIZE = 14;
const GRADIENT_THUMB_SIZE = 26;
const DRAG_THRESHOLD = 8;

export function Slider(props: SliderProps): ReactNode {
  const { value, minimum, maximum, step, onChange, onCommit, gradient, isDisabled } = props;
  const styles = useStyles();
  const color = useTheme().colors[isDisabled ? 'outline' : (props.color ?? 'accent')];
  const adjustableProps = useAdjustableProps({ increment: step, ...props, onAdjust: onCommit });
  const [size, onLayout] = useLayoutSize();
  const thumbSize = gradient ? GRADIENT_THUMB_SIZE : THUMB_SIZE;
  const travelWidth = Math.max(1, (size?.width ?? 0) - thumbSize);
  const range = Math.max(maximum - minimum, step);
  const dragValue = useSharedValue<number | null>(null);

  function commitValue(committedValue: number): void {
    onCommit(committedValue);
    // Waiting a frame lets the new `value` arrive first, so that the thumb does not jump back.
    requestAnimationFrame(() => dragValue.set(null));
  }

  function getValueAt(x: number): number {
    'worklet';
    const stepCount = Math.round((((x - thumbSize / 2) / travelWidth) * range) / step);
    return clampNumber(minimum + stepCount * step, minimum, maximum);
  }

  const pan = Gesture.Pan()
    .enabled(!isDisabled)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => {
      const nextValue = getValueAt(x);
      if (nextValue === dragValue.get()) return;
      dragValue.set(nextValue);
      if (onChange) scheduleOnRN(onChange, nextValue);
    })
    .onEnd(({ x }) => scheduleOnRN(commitValue, getValueAt(x)));
  const tap = Gesture.Tap()
    .enabled(!isDisabled)
    .onEnd(({ x }) => scheduleOnRN(commitValue, getValueAt(x)));

  function getThumbOffset(shownValue: number): number {
    'worklet';
    return clampNumber((shownValue - minimum) / range, 0, 1) * travelWidth;
  }
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: getThumbOffset(dragValue.get() ?? value) + thumbSize / 2 }],
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: getThumbOffset(dragValue.get() ?? value) }],
  }));

  return (
    <Touchable {...adjustableProps} style={[styles.control, props.style]}>
      <GestureDetector gesture={Gesture.Race(pan, tap)}>
        <View style={styles.target} onLayout={onLayout} collapsable={false}>
          {gradient ? (
            <LinearGradient
              colors={gradient.trackColors}
              start={{ x: 0, y: 0 }}
              end={{ x: 1, y: 0 }}
              style={styles.gradientTrack}
            />
          ) : (
            <View style={styles.track}>
              <View style={styles.remainder} />
              <Animated.View style={[styles.fill, { backgroundColor: color }, fillStyle]} />
            </View>
          )}
          <Animated.View
            style={[
              styles.thumb,
              gradient && styles.gradientThumb,
              {
                width: thumbSize,
                height: thumbSize,
                backgroundColor: gradient?.thumbColor ?? color,
              },
              thumbStyle,
            ]}
          />
        </View>
      </GestureDetector>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, isHighContrast, radius, touchTarget }) => ({
  control: { borderRadius: radius.input },
  target: { height: touchTarget, justifyContent: 'center' },
  track: { height: 4, borderRadius: radius.pill, overflow: 'hidden' },
  remainder: { flex: 1, backgroundColor: colors.text, opacity: isHighContrast ? 0.5 : 0.24 },
  fill: { position: 'absolute', right: '100%', width: '100%', height: '100%' },
  gradientTrack: { height: 16, borderRadius: radius.pill },
  thumb: { position: 'absolute', left: 0, borderRadius: radius.pill },
  gradientThumb: { borderWidth: 3, borderColor: colors.text },
}));
