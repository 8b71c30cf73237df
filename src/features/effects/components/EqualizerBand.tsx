import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '../../../components/AppText';
import { useServices } from '../../../components/ServicesContext';
import { Touchable } from '../../../components/Touchable';
import { useAdjustableProps } from '../../../components/useAdjustableProps';
import { useTranslator } from '../../../components/useTranslator';
import type { EqualizerLayout } from '../../../platform/AudioEffects';
import { BAND_STEP_MB } from '../../../services/effects/fitBandLevels';
import { createStyles } from '../../../theme/createStyles';
import { getLevelAtY, getLevelY, PLOT_HEIGHT, PLOT_INSET } from '../equalizerGeometry';
import { formatFrequency, formatLevel } from '../formatBand';

const DRAG_THRESHOLD = 3;
const HANDLE_SIZE = 16;
const HALO_SIZE = 36;

interface EqualizerBandProps {
  bandIndex: number;
  frequencyHz: number;
  levelMb: number;
  layout: EqualizerLayout;
  width: number;
}

/** A vertical slider. Only its handle drags, so that a swipe elsewhere scrolls the screen. */
export function EqualizerBand(props: EqualizerBandProps): ReactNode {
  const { bandIndex, frequencyHz, levelMb, layout, width } = props;
  const { effects, systemUi } = useServices();
  const translator = useTranslator();
  const styles = useStyles();
  /** During a drag, the handle's y in the plot minus the pointer's y in the window. */
  const [dragOffsetY, setDragOffsetY] = useState<number | null>(null);
  const handleY = getLevelY(levelMb, layout);
  const frequency = formatFrequency(frequencyHz, translator);
  const levelText = formatLevel(levelMb, translator);

  function commitLevel(nextLevelMb: number): void {
    effects.setBandLevel(bandIndex, nextLevelMb);
    void effects.saveLevels();
  }

  const adjustableProps = useAdjustableProps({
    label: translator.translate('effects.band', { frequency }),
    value: levelMb,
    valueText: levelText,
    minimum: layout.minLevelMb,
    maximum: layout.maxLevelMb,
    increment: BAND_STEP_MB,
    onAdjust: commitLevel,
  });

  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ y }, isSuccessful) => isSuccessful && commitLevel(getLevelAtY(y, layout)));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onBegin(({ absoluteY }) => setDragOffsetY(handleY - absoluteY))
    .onStart(() => systemUi.performHapticFeedback())
    .onUpdate(({ absoluteY }) => {
      if (dragOffsetY === null) return;
      effects.setBandLevel(bandIndex, getLevelAtY(absoluteY + dragOffsetY, layout));
    })
    .onEnd(() => void effects.saveLevels())
    .onFinalize(() => setDragOffsetY(null));

  return (
    <Touchable {...adjustableProps} hasInsetRing style={[styles.column, { width }]}>
      <AppText variant="caption" align="center" numberOfLines={1} style={styles.level}>
        {levelText}
      </AppText>
      <View>
        <GestureDetector gesture={tap} touchAction="manipulation">
          <View collapsable={false} style={styles.track} />
        </GestureDetector>
        <GestureDetector gesture={pan}>
          <View collapsable={false} style={[styles.handleTarget, { top: handleY - PLOT_INSET }]}>
            {dragOffsetY !== null && <View style={styles.halo} />}
            <View style={styles.handle} />
          </View>
        </GestureDetector>
      </View>
      <AppText variant="caption" color="textSecondary" align="center" numberOfLines={1}>
        {frequency}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, spacing, typography }) => ({
  column: { paddingVertical: spacing.lg, borderRadius: radius.card },
  level: { fontFamily: typography.button.fontFamily, fontWeight: typography.button.fontWeight },
  track: { height: PLOT_HEIGHT },
  handleTarget: {
    position: 'absolute',
    width: '100%',
    height: 2 * PLOT_INSET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
  halo: {
    position: 'absolute',
    width: HALO_SIZE,
    height: HALO_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.accentFill,
    opacity: 0.35,
  },
}));
