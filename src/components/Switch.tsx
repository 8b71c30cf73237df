import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The drawing alone, for a row that is itself the control. The on state has a check. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles();
  const { durationMs, iconSize } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View
        style={[
          styles.thumb,
          isOn && styles.thumbOn,
          {
            transform: [{ translateX: isOn ? 20 : 0 }, { scale: isOn ? 1 : 0.72 }],
            transitionProperty: 'transform',
            transitionDuration: isMotionReduced ? 0 : durationMs.press,
          },
        ]}
      >
        {isOn && <Icon name="checkmark" size={iconSize.small} color="accent" />}
      </Animated.View>
    </View>
  );
}

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function Switch({ label, isOn, onChange, isDisabled }: SwitchProps): ReactNode {
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      hasInsetRing
      style={useStyles().target}
      onPress={() => onChange(!isOn)}
    >
      <SwitchIndicator isOn={isOn} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, spacing, touchTarget }) => ({
  target: {
    minHeight: touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
  },
  track: {
    width: 48,
    height: 28,
    justifyContent: 'center',
    paddingLeft: 1,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  trackOn: { borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  thumbOn: { backgroundColor: colors.background },
}));
