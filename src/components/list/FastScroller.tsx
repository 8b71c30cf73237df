import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  ReduceMotion,
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampNumber } from '../../lib/clampNumber';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { useTranslator } from '../useTranslator';
import type { ListViewport } from './useListViewport';

const THUMB_SIZE = 48;
const HIDE_DELAY_MS = 1500;

export interface FastScrollerProps<Item> {
  items: readonly Item[];
  getScrollLabel: ((item: Item) => string) | undefined;
  viewport: ListViewport;
  scrollToOffset: (offset: number) => void;
}

/** A thumb that slides in while the list scrolls, and drags through the whole list. */
export function FastScroller<Item>(props: FastScrollerProps<Item>): ReactNode {
  const { items, getScrollLabel, viewport, scrollToOffset } = props;
  const { scrollOffset, height, contentHeight } = viewport;
  const styles = useStyles();
  const { iconSize, durationMs } = useTheme();
  const { formatNumber } = useTranslator();
  /** From 0 at the top to 1 at the bottom; null unless the thumb is dragged. */
  const dragProgress = useSharedValue<number | null>(null);
  const dragStartProgress = useSharedValue(0);
  const visibility = useSharedValue(0);
  const [labelProgress, setLabelProgress] = useState<number | null>(null);

  const maxOffset = useDerivedValue(() => Math.max(1, contentHeight.get() - height.get()));
  const trackLength = useDerivedValue(() => Math.max(1, height.get() - THUMB_SIZE));
  const progress = useDerivedValue(
    () => dragProgress.get() ?? clampNumber(scrollOffset.get() / maxOffset.get(), 0, 1),
  );

  useAnimatedReaction(
    () => ({ offset: scrollOffset.get(), isDragged: dragProgress.get() !== null }),
    (current, previous) => {
      if (!previous) return;
      const timing = { duration: durationMs.press };
      const hide = withDelay(HIDE_DELAY_MS, withTiming(0, timing), ReduceMotion.Never);
      const show = withTiming(1, timing);
      visibility.set(current.isDragged ? show : withSequence(ReduceMotion.Never, show, hide));
    },
  );

  // The JavaScript thread scrolls, so that the list never moves faster than it renders rows.
  const scrollToProgress = useCallback(
    (newProgress: number, offset: number) => {
      setLabelProgress(newProgress);
      scrollToOffset(offset);
    },
    [scrollToOffset],
  );

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('fast-scroller')
        .minDistance(0)
        .onStart(() => dragStartProgress.set(progress.get()))
        .onUpdate(({ translationY }) => {
          const newProgress = clampNumber(
            dragStartProgress.get() + translationY / trackLength.get(),
            0,
            1,
          );
          dragProgress.set(newProgress);
          scheduleOnRN(scrollToProgress, newProgress, newProgress * maxOffset.get());
        })
        .onFinalize(() => {
          dragProgress.set(null);
          scheduleOnRN(setLabelProgress, null);
        }),
    [dragProgress, dragStartProgress, maxOffset, progress, scrollToProgress, trackLength],
  );

  // While hidden, the thumb is outside the list, where it takes no touch from a row's buttons.
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: (1 - visibility.get()) * THUMB_SIZE },
      { translateY: progress.get() * trackLength.get() },
    ],
  }));

  const labelIndex = labelProgress === null ? -1 : Math.round(labelProgress * (items.length - 1));
  const labelItem = items[labelIndex];
  return (
    <Animated.View aria-hidden style={[styles.scroller, positionStyle]}>
      {labelItem !== undefined && (
        <View style={styles.label}>
          <AppText variant="header" color="onAccentFill" numberOfLines={1}>
            {getScrollLabel?.(labelItem) ?? formatNumber(labelIndex + 1)}
          </AppText>
        </View>
      )}
      <GestureDetector gesture={gesture}>
        <View testID="fast-scroller" collapsable={false} style={styles.thumbTarget}>
          <View style={styles.thumb}>
            <Icon name="chevron-expand" size={iconSize.small} color="onAccentFill" />
          </View>
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  scroller: { position: 'absolute', top: 0, right: 0, flexDirection: 'row' },
  thumbTarget: { width: THUMB_SIZE, height: THUMB_SIZE, alignItems: 'flex-end' },
  thumb: {
    width: 20,
    height: THUMB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radius.input,
    borderBottomLeftRadius: radius.input,
    backgroundColor: colors.accentFill,
  },
  label: {
    minWidth: THUMB_SIZE,
    maxWidth: 220,
    marginRight: spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.accentFill,
  },
}));
