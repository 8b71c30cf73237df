import type { ReactNode, Ref } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { ButtonRow } from './ButtonRow';
import { Chip } from './Chip';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { useLayoutSize } from './useLayoutSize';

export interface Segment<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  isDisabled?: boolean;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  selectedSegmentRef?: Ref<View>;
}

const ICON_AND_PADDING_WIDTH = 28;

/** Equal segments with a sliding indicator, or wrapping chips when the labels do not fit. */
export function SegmentedControl<Value extends string>(
  props: SegmentedControlProps<Value>,
): ReactNode {
  const { label, segments, value, onChange } = props;
  const styles = useStyles();
  const { durationMs, iconSize, spacing, estimateTextWidth } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [size, onLayout] = useLayoutSize();
  const windowWidth = useWindowDimensions().width;
  const segmentWidth = (size?.width ?? windowWidth - 2 * spacing.gutter) / segments.length;
  const doLabelsFit = segments.every(
    (segment) => estimateTextWidth(segment.label, 'button') + ICON_AND_PADDING_WIDTH < segmentWidth,
  );
  const selectedIndex = segments.findIndex((segment) => segment.value === value);

  function getSegmentProps(segment: Segment<Value>): TouchableProps {
    return {
      role: 'tab',
      ref: segment.value === value ? props.selectedSegmentRef : undefined,
      label: segment.label,
      'aria-selected': segment.value === value,
      'aria-checked': undefined,
      disabled: segment.isDisabled,
      onPress: () => onChange(segment.value),
    };
  }

  if (!doLabelsFit) {
    return (
      <ButtonRow role="tablist" aria-label={label} onLayout={onLayout}>
        {segments.map((segment, index) => (
          <Chip
            key={segment.value}
            icon={segment.icon}
            isSelected={index === selectedIndex}
            {...getSegmentProps(segment)}
          />
        ))}
      </ButtonRow>
    );
  }
  return (
    <View role="tablist" aria-label={label} style={styles.track} onLayout={onLayout}>
      <Animated.View
        style={{
          ...styles.indicatorSlot,
          width: `${100 / segments.length}%`,
          transform: [{ translateX: `${100 * selectedIndex}%` }],
          transitionProperty: 'transform',
          transitionDuration: isMotionReduced ? 0 : durationMs.tab,
        }}
      >
        <View style={styles.indicator} />
      </Animated.View>
      {segments.map((segment, index) => {
        const isSelected = index === selectedIndex;
        const icon = isSelected ? 'checkmark' : segment.icon;
        const color = isSelected ? 'onAccentFill' : 'textSecondary';
        return (
          <Touchable key={segment.value} style={styles.segment} {...getSegmentProps(segment)}>
            {icon && <Icon name={icon} size={iconSize.small} color={color} />}
            <AppText variant="button" color={color} align="center">
              {segment.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, contrastBorder, radius, spacing }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceVariant,
    ...contrastBorder,
  },
  indicatorSlot: { position: 'absolute', top: 0, bottom: 0, left: 0, padding: spacing.xs },
  indicator: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.accentFill },
  segment: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.pill,
  },
}));
