import { type ReactNode, type Ref, useState } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '../theme/useTheme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.96;

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader says. */
  label: string;
  /** `highlight` suits rows and bare icons; `scale` suits filled buttons and cards. */
  feedback?: 'highlight' | 'scale' | 'none';
  /** Draws the focus ring inside the bounds, for controls that touch a clipping edge. */
  hasInsetRing?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

/** The base of every control: a label, a role, press feedback and the keyboard focus ring. */
export function Touchable(props: TouchableProps): ReactNode {
  const { label, feedback = 'highlight', hasInsetRing, style, ...pressableProps } = props;
  const { colors, focusRing, durationMs } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [isFocused, setFocused] = useState(false);
  const [isPressed, setPressed] = useState(false);

  const sharedProps: PressableProps = {
    role: 'button',
    'aria-label': label,
    ...pressableProps,
    onFocus(event) {
      setFocused(true);
      props.onFocus?.(event);
    },
    onBlur(event) {
      setFocused(false);
      props.onBlur?.(event);
    },
    onPressIn(event) {
      setPressed(true);
      props.onPressIn?.(event);
    },
    onPressOut(event) {
      setPressed(false);
      props.onPressOut?.(event);
    },
  };
  const ringStyle = isFocused && {
    ...focusRing,
    ...(hasInsetRing && { outlineOffset: -Number(focusRing.outlineWidth) }),
  };

  if (feedback !== 'scale') {
    const highlight = isPressed && feedback === 'highlight' && { backgroundColor: colors.pressed };
    return <Pressable {...sharedProps} style={[style, highlight, ringStyle]} />;
  }
  return (
    <AnimatedPressable
      {...sharedProps}
      style={[
        style,
        ringStyle,
        {
          opacity: isPressed ? 0.85 : 1,
          transform: [{ scale: isPressed && !isMotionReduced ? PRESSED_SCALE : 1 }],
          transitionProperty: 'transform',
          transitionDuration: durationMs.press,
        },
      ]}
    />
  );
}
