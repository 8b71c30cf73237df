import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ScrollScreen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { useServices } from '../../../components/ServicesContext';
import { SliderRow } from '../../../components/SliderRow';
import { useSetting } from '../../../components/useSetting';
import { useTranslator } from '../../../components/useTranslator';
import { TEXT_SCALE_RANGE } from '../../../services/settings/Settings';
import { createTypography, resolveTextScale } from '../../../theme/typography';
import { useTheme } from '../../../theme/useTheme';

const STEP_PERCENT = 10;

/** Only the preview follows a drag, so that the slider does not move under the finger. */
export function TextSizeScreen(): ReactNode {
  const { settings } = useServices();
  const { spacing, typeface } = useTheme();
  const { translate, formatNumber } = useTranslator();
  const { fontScale } = useWindowDimensions();
  const storedPercent = Math.round(useSetting('textScale') * 100);
  const [dragPercent, setDragPercent] = useState<number>();
  const textScale = (dragPercent ?? storedPercent) / 100;
  const preview = createTypography(typeface, resolveTextScale(textScale, fontScale));

  function saveTextScale(percent: number): void {
    void settings.updateSettings({ textScale: percent / 100 });
    setDragPercent(undefined);
  }

  return (
    <ScrollScreen title={translate('settings.textSize')} hasBackButton>
      <Section footnote={translate('settings.textSizeFootnote')}>
        <SliderRow
          label={translate('settings.textSize')}
          value={storedPercent}
          minimum={TEXT_SCALE_RANGE.minimum * 100}
          maximum={TEXT_SCALE_RANGE.maximum * 100}
          step={STEP_PERCENT}
          valueText={formatNumber(textScale, { style: 'percent' })}
          onChange={setDragPercent}
          onCommit={saveTextScale}
        />
      </Section>
      <Section title={translate('settings.preview')}>
        <View style={{ gap: spacing.sm, padding: spacing.lg }}>
          <AppText style={preview.title}>{translate('settings.previewTitle')}</AppText>
          <AppText style={preview.body}>{translate('settings.previewBody')}</AppText>
          <AppText color="textSecondary" style={preview.subtitle}>
            {translate('common.trackCount', { count: 12 })}
          </AppText>
        </View>
      </Section>
    </ScrollScreen>
  );
}
