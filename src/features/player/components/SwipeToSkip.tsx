import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '../../../components/ServicesContext';

const ACTIVATION_DISTANCE = 16;
const SKIP_DISTANCE = 64;
const FADE_DISTANCE = 320;

/** A swipe to the left plays the next item, and one to the right the previous. */
export function SwipeToSkip(props: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const { skipToNext, skipToPrevious } = useServices().playback;
  const offset = useSharedValue(0);
  const pan = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX }, isSuccessful) => {
      if (!isSuccessful || Math.abs(translationX) < SKIP_DISTANCE) return;
      scheduleOnRN(translationX < 0 ? skipToNext : skipToPrevious);
    })
    .onFinalize(() => offset.set(withSpring(0, { overshootClamping: true })));
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.abs(offset.get()) / FADE_DISTANCE,
    transform: [{ translateX: offset.get() }],
  }));
  return (
    <GestureDetector gesture={pan}>
      <Animated.View style={[props.style, animatedStyle]}>{props.children}</Animated.View>
    </GestureDetector>
  );
}
