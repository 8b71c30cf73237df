import { router } from 'expo-router';
import { useCallback, useEffect, useMemo, useRef, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';

import { useFocusView } from '../../../components/keyboard/useFocusView';
import { Scrim } from '../../../components/Overlay';
import { HEADER_HEIGHT } from '../../../components/ScreenHeader';
import { useServices } from '../../../components/ServicesContext';
import { SheetHandle } from '../../../components/SheetHandle';
import { useTranslator } from '../../../components/useTranslator';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/useTheme';
import { QueueContent } from '../components/QueueContent';
import { QueueHeader } from '../components/QueueHeader';

const DRAG_ACTIVATION_DISTANCE = 12;
const CLOSE_DISTANCE = 120;
const CLOSE_VELOCITY = 800;
/** From this window height, the Player's header stays in view above the sheet. */
const MIN_HEIGHT_WITH_VISIBLE_HEADER = 700;

function leaveQueue(): void {
  router.back();
}

/**
 * A full-height sheet that only its header drags, so that it never competes with a row's gestures.
 * The navigator keeps focus out of the screens below, while the snackbar's Undo stays reachable.
 */
export function QueueScreen(): ReactNode {
  const styles = useStyles();
  const { colors, durationMs, spacing } = useTheme();
  const { translate } = useTranslator();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isEmpty = useStore(useServices().playback.store, (state) => state.items.length === 0);
  const topGap = height >= MIN_HEIGHT_WITH_VISIBLE_HEADER ? HEADER_HEIGHT : spacing.sm;
  const focusView = useFocusView();
  const headerRef = useRef<View>(null);
  const translationY = useSharedValue(height);

  const openSheet = useCallback(() => {
    'worklet';
    translationY.set(withTiming(0, { duration: durationMs.push }));
  }, [durationMs, translationY]);

  const closeSheet = useCallback(() => {
    'worklet';
    translationY.set(
      withTiming(height, { duration: durationMs.push }, (isFinished) => {
        if (isFinished) scheduleOnRN(leaveQueue);
      }),
    );
  }, [durationMs, height, translationY]);

  useEffect(() => openSheet(), [openSheet]);
  // Otherwise the list focuses its current row.
  useEffect(() => {
    if (isEmpty) focusView(headerRef);
  }, [focusView, isEmpty]);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('queue-header')
        .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
        .onUpdate((event) => translationY.set(Math.max(0, event.translationY)))
        .onEnd((event) => {
          if (event.translationY > CLOSE_DISTANCE || event.velocityY > CLOSE_VELOCITY) closeSheet();
          else openSheet();
        }),
    [closeSheet, openSheet, translationY],
  );
  const sheetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translationY.get() }] }));

  return (
    <View style={[styles.screen, { paddingTop: insets.top + topGap }]}>
      <Scrim onPress={() => closeSheet()} />
      <Animated.View
        role="dialog"
        aria-label={translate('queue.title')}
        style={[styles.sheet, { paddingBottom: insets.bottom }, sheetStyle]}
      >
        <GestureDetector gesture={gesture}>
          <View ref={headerRef} collapsable={false}>
            <SheetHandle onClose={() => closeSheet()} />
            <QueueHeader />
          </View>
        </GestureDetector>
        <QueueContent autoFocus backgroundColor={colors.surface} />
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles(({ colors, contrastBorder, radius }) => ({
  screen: { flex: 1, alignItems: 'center', overflow: 'hidden' },
  sheet: {
    flex: 1,
    width: '100%',
    maxWidth: 720,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    overflow: 'hidden',
    ...contrastBorder,
  },
}));
