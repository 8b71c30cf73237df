import { useState } from 'react';

import { clampNumber } from '../lib/clampNumber';
import { useKeyBindings } from './keyboard/useKeyBindings';
import type { TouchableProps } from './Touchable';

export interface AdjustableOptions {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  /** The change for one key press or one screen-reader swipe. */
  increment: number;
  /** The value as a screen reader says it. */
  valueText: string;
  isDisabled?: boolean;
  onAdjust: (value: number) => void;
}

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Returns the props that make a `Touchable` a slider for screen readers and keyboards. */
export function useAdjustableProps(options: AdjustableOptions): TouchableProps {
  const { label, value, minimum, maximum, increment, valueText, isDisabled, onAdjust } = options;
  const [isFocused, setFocused] = useState(false);
  const increaseValue = (): void => onAdjust(clampNumber(value + increment, minimum, maximum));
  const decreaseValue = (): void => onAdjust(clampNumber(value - increment, minimum, maximum));

  useKeyBindings(
    {
      ArrowRight: increaseValue,
      ArrowUp: increaseValue,
      ArrowLeft: decreaseValue,
      ArrowDown: decreaseValue,
      Home: () => onAdjust(minimum),
      End: () => onAdjust(maximum),
    },
    isFocused && !isDisabled,
  );

  return {
    label,
    role: 'slider',
    feedback: 'none',
    disabled: isDisabled,
    // Android's accessibility values are integers.
    'aria-valuemin': Math.round(minimum),
    'aria-valuemax': Math.round(maximum),
    'aria-valuenow': Math.round(value),
    'aria-valuetext': valueText,
    accessibilityActions: isDisabled ? undefined : ADJUST_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) =>
      nativeEvent.actionName === 'increment' ? increaseValue() : decreaseValue(),
    onFocus: () => setFocused(true),
    onBlur: () => setFocused(false),
  };
}
