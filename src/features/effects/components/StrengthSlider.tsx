import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../../components/ServicesContext';
import { SliderRow } from '../../../components/SliderRow';
import { useTranslator } from '../../../components/useTranslator';
import { MAX_EFFECT_STRENGTH, type StrengthEffectType } from '../../../platform/AudioEffects';

const LABEL_KEYS = { bassBoost: 'effects.bassBoost', virtualizer: 'effects.virtualizer' } as const;

export function StrengthSlider({ effectType }: { effectType: StrengthEffectType }): ReactNode {
  const { effects } = useServices();
  const { translate, formatNumber } = useTranslator();
  const strength = useStore(effects.store, (state) => state.settings[effectType]);
  const isEnabled = useStore(effects.store, (state) => state.settings.isEnabled);
  const isAvailable = useStore(effects.store, (state) => state.isAvailable[effectType]);

  return (
    <SliderRow
      label={translate(LABEL_KEYS[effectType])}
      value={isAvailable ? strength : 0}
      valueText={isAvailable ? formatNumber(strength) : translate('effects.notAvailable')}
      minimum={0}
      maximum={MAX_EFFECT_STRENGTH}
      step={10}
      increment={50}
      color={isEnabled ? 'accent' : 'textSecondary'}
      isDisabled={!isAvailable}
      onChange={(value) => effects.setStrength(effectType, value)}
      onCommit={(value) => {
        effects.setStrength(effectType, value);
        void effects.saveLevels();
      }}
    />
  );
}
