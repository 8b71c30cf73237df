import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '../theme/useTheme';
import { FocusScope } from './keyboard/FocusScope';
import { useKeyBindings } from './keyboard/useKeyBindings';
import { useDismissAction } from './useDismissAction';

/** Inside an overlay, the arrows move focus between its controls and Space presses one. */
const RELEASED_KEYS = {
  ArrowUp: null,
  ArrowDown: null,
  ArrowLeft: null,
  ArrowRight: null,
  Space: null,
};
const SCRIM_OPACITY = 0.6;

export function Scrim({ onPress }: { onPress?: () => void }): ReactNode {
  const { colors, durationMs } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      aria-hidden
      style={{
        ...StyleSheet.absoluteFill,
        backgroundColor: colors.scrim,
        opacity: SCRIM_OPACITY,
        animationName: { from: { opacity: 0 } },
        animationDuration: isMotionReduced ? 0 : durationMs.push,
      }}
    >
      <Pressable
        accessible={false}
        focusable={false}
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onPress={onPress}
      />
    </Animated.View>
  );
}

interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * The layer under sheets and dialogs; it holds focus and closes on Back and Esc. It uses a portal,
 * since a React Native `Modal` is another window, whose keys the app does not receive.
 */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  useKeyBindings(RELEASED_KEYS);
  useDismissAction(onClose);
  return (
    <Portal>
      <FocusScope role="dialog" aria-modal aria-label={label} style={StyleSheet.absoluteFill}>
        {children}
      </FocusScope>
    </Portal>
  );
}
