import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Section } from '../../../components/Section';
import { useServices } from '../../../components/ServicesContext';
import { SliderRow } from '../../../components/SliderRow';
import { useTranslator } from '../../../components/useTranslator';
import type { EqualizerLayout } from '../../../platform/AudioEffects';
import { BAND_STEP_MB } from '../../../services/effects/fitBandLevels';
import { formatFrequency, formatLevel } from '../formatBand';

/** The equalizer for large text, whose labels are too wide for columns: one slider row a band. */
export function EqualizerRows({ layout }: { layout: EqualizerLayout }): ReactNode {
  const { effects } = useServices();
  const translator = useTranslator();
  const { bandLevelsMb, isEnabled } = useStore(effects.store, (state) => state.settings);

  return (
    <Section title={translator.translate('effects.equalizer')}>
      {layout.centerFrequenciesHz.map((frequencyHz, bandIndex) => (
        <SliderRow
          key={bandIndex}
          label={formatFrequency(frequencyHz, translator)}
          value={bandLevelsMb[bandIndex] ?? 0}
          valueText={formatLevel(bandLevelsMb[bandIndex] ?? 0, translator)}
          minimum={layout.minLevelMb}
          maximum={layout.maxLevelMb}
          step={BAND_STEP_MB}
          color={isEnabled ? 'accent' : 'textSecondary'}
          onChange={(levelMb) => effects.setBandLevel(bandIndex, levelMb)}
          onCommit={(levelMb) => {
            effects.setBandLevel(bandIndex, levelMb);
            void effects.saveLevels();
          }}
        />
      ))}
    </Section>
  );
}
