import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { useServices } from '../../../components/ServicesContext';
import { useLayoutSize } from '../../../components/useLayoutSize';
import { useTranslator } from '../../../components/useTranslator';
import type { EqualizerLayout } from '../../../platform/AudioEffects';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/useTheme';
import { getColumnWidth, getLevelY } from '../equalizerGeometry';
import { formatFrequency, formatLevel, formatSignedLevel } from '../formatBand';
import { EqualizerBand } from './EqualizerBand';
import { EqualizerCurve } from './EqualizerCurve';

/** The bands scroll sideways when they do not fit at a full touch target each. */
export function EqualizerGraph({ layout }: { layout: EqualizerLayout }): ReactNode {
  const { effects } = useServices();
  const translator = useTranslator();
  const styles = useStyles();
  const { estimateTextWidth, touchTarget } = useTheme();
  const { bandLevelsMb, isEnabled } = useStore(effects.store, (state) => state.settings);
  const [viewport, onLayout] = useLayoutSize();

  const frequenciesHz = layout.centerFrequenciesHz;
  const labels = frequenciesHz.map((frequencyHz) => formatFrequency(frequencyHz, translator));
  labels.push(formatLevel(layout.minLevelMb, translator));
  const labelWidths = labels.map((label) => estimateTextWidth(label, 'caption'));
  const minWidth = Math.max(touchTarget, ...labelWidths);
  const columnWidth = getColumnWidth(viewport?.width ?? 0, frequenciesHz.length, minWidth);
  const isScrollable = viewport !== undefined && minWidth * frequenciesHz.length > viewport.width;

  return (
    <Card role="group" aria-label={translator.translate('effects.equalizer')}>
      <View style={styles.graph}>
        <LevelAxis layout={layout} />
        <ScrollView horizontal persistentScrollbar onLayout={onLayout}>
          <View aria-hidden style={styles.curve}>
            <EqualizerCurve {...{ bandLevelsMb, layout, columnWidth, isEnabled }} />
          </View>
          {frequenciesHz.map((frequencyHz, bandIndex) => (
            <EqualizerBand
              key={bandIndex}
              bandIndex={bandIndex}
              frequencyHz={frequencyHz}
              levelMb={bandLevelsMb[bandIndex] ?? 0}
              layout={layout}
              width={columnWidth}
            />
          ))}
        </ScrollView>
      </View>
      {isScrollable && (
        <AppText variant="caption" color="textSecondary" align="center" style={styles.hint}>
          {translator.translate('effects.scrollHint')}
        </AppText>
      )}
    </Card>
  );
}

function LevelAxis({ layout }: { layout: EqualizerLayout }): ReactNode {
  const translator = useTranslator();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.axis}>
      {[layout.maxLevelMb, 0, layout.minLevelMb].map((levelMb, index) => (
        <AppText
          key={index}
          variant="caption"
          color="textSecondary"
          style={[styles.axisLabel, { top: getLevelY(levelMb, layout) }]}
        >
          {formatSignedLevel(levelMb, translator)}
        </AppText>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ estimateTextWidth, spacing, typography }) => {
  const { lineHeight } = typography.caption;
  const plotTop = spacing.lg + lineHeight;
  return {
    graph: { flexDirection: 'row' },
    curve: { position: 'absolute', top: plotTop },
    axis: { width: estimateTextWidth('+15', 'caption') + spacing.md, marginTop: plotTop },
    axisLabel: { position: 'absolute', right: 0, marginTop: -lineHeight / 2 },
    hint: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
  };
});
