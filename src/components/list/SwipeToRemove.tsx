import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { useTranslator } from '../useTranslator';

const ACTIVATION_DISTANCE = 16;
const REMOVAL_DISTANCE = 120;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_PROJECTION_SECONDS = 0.1;

interface SwipeToRemoveProps {
  /** Undefined disables the gesture. */
  onRemove: (() => void) | undefined;
  /** Must be opaque, since it covers the Remove panel. */
  children: ReactNode;
}

export function SwipeToRemove({ onRemove, children }: SwipeToRemoveProps): ReactNode {
  const styles = useStyles();
  const { iconSize, durationMs, isLargeText } = useTheme();
  const { translate } = useTranslator();
  const { width } = useWindowDimensions();
  const translationX = useSharedValue(0);

  const gesture = useMemo(() => {
    const timing = { duration: durationMs.tab };
    return Gesture.Pan()
      .enabled(onRemove !== undefined)
      .activeOffsetX(-ACTIVATION_DISTANCE)
      .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .onUpdate((event) => translationX.set(Math.min(0, event.translationX)))
      .onEnd((event, isCompleted) => {
        const projectedX = event.translationX + event.velocityX * FLICK_PROJECTION_SECONDS;
        if (!onRemove || !isCompleted || projectedX > -REMOVAL_DISTANCE) {
          translationX.set(withTiming(0, timing));
          return;
        }
        translationX.set(
          withTiming(-width, timing, (isFinished) => {
            if (isFinished) scheduleOnRN(onRemove);
          }),
        );
      });
  }, [durationMs, onRemove, translationX, width]);

  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translationX.get() }] }));
  const panelStyle = useAnimatedStyle(() => ({ opacity: translationX.get() < 0 ? 1 : 0 }));

  return (
    <View style={styles.container}>
      <Animated.View aria-hidden style={[styles.panel, panelStyle]}>
        <Icon name="trash-outline" size={iconSize.trailing} color="error" />
        {!isLargeText && (
          <AppText variant="button" color="error">
            {translate('common.remove')}
          </AppText>
        )}
      </Animated.View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={rowStyle}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  container: { overflow: 'hidden' },
  panel: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.errorContainer,
  },
}));
