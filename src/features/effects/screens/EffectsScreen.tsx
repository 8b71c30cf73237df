import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Banner } from '../../../components/Banner';
import { EmptyState } from '../../../components/EmptyState';
import { Screen, ScrollContent } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { useServices } from '../../../components/ServicesContext';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { Switch } from '../../../components/Switch';
import { useTranslator } from '../../../components/useTranslator';
import { useTheme } from '../../../theme/useTheme';
import { EditPresetsButton } from '../components/EditPresetsButton';
import { EqualizerGraph } from '../components/EqualizerGraph';
import { EqualizerRows } from '../components/EqualizerRows';
import { PresetChips } from '../components/PresetChips';
import { StrengthSlider } from '../components/StrengthSlider';

export function EffectsScreen(): ReactNode {
  const { effects } = useServices();
  const { translate } = useTranslator();
  const isReady = useStore(effects.store, (state) => state.isReady);
  const isEnabled = useStore(effects.store, (state) => state.settings.isEnabled);
  const hasEffects = useStore(effects.store, (state) =>
    Object.values(state.isAvailable).includes(true),
  );

  const actions = isReady && hasEffects && (
    <>
      <EditPresetsButton />
      <Switch label={translate('effects.enable')} isOn={isEnabled} onChange={effects.setEnabled} />
    </>
  );

  return (
    <Screen hasBackButton title={translate('effects.title')} actions={actions}>
      {isReady ? (
        <ScrollContent>
          {hasEffects ? (
            <EffectControls isEnabled={isEnabled} />
          ) : (
            <EmptyState
              icon="options-outline"
              title={translate('effects.allUnavailable')}
              message={translate('effects.unavailableReason')}
              action={{ label: translate('common.retry'), onPress: effects.retryEffects }}
            />
          )}
        </ScrollContent>
      ) : (
        <SkeletonRows />
      )}
    </Screen>
  );
}

function EffectControls({ isEnabled }: { isEnabled: boolean }): ReactNode {
  const { effects } = useServices();
  const { translate } = useTranslator();
  const layout = useStore(effects.store, (state) => state.equalizerLayout);
  const isAvailable = useStore(effects.store, (state) => state.isAvailable);
  const Equalizer = useTheme().isLargeText ? EqualizerRows : EqualizerGraph;

  return (
    <>
      <PresetChips />
      {layout && isAvailable.equalizer && <Equalizer layout={layout} />}
      {!isAvailable.equalizer && (
        <UnavailableBanner title={translate('effects.equalizerUnavailable')} />
      )}
      <Section
        title={translate('effects.enhance')}
        footnote={translate(isEnabled ? 'effects.headphonesHint' : 'effects.offHint')}
      >
        <StrengthSlider effectType="bassBoost" />
        <StrengthSlider effectType="virtualizer" />
      </Section>
      {isAvailable.equalizer && !(isAvailable.bassBoost && isAvailable.virtualizer) && (
        <UnavailableBanner title={translate('effects.someUnavailable')} />
      )}
    </>
  );
}

function UnavailableBanner({ title }: { title: string }): ReactNode {
  const { effects } = useServices();
  const { translate } = useTranslator();
  return (
    <Banner
      icon="information-circle-outline"
      title={title}
      message={translate('effects.unavailableReason')}
      action={{ label: translate('common.retry'), onPress: effects.retryEffects }}
    />
  );
}
