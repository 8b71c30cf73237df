import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '../../../components/Icon';
import { useServices } from '../../../components/ServicesContext';
import { Slider } from '../../../components/Slider';
import { useTranslator } from '../../../components/useTranslator';
import { useTheme } from '../../../theme/useTheme';

export function VolumeSlider(): ReactNode {
  const { iconSize, spacing } = useTheme();
  const { volume } = useServices();
  const { translate, formatNumber } = useTranslator();
  const { step, maxStep } = useStore(volume.store);
  return (
    <View style={{ flexDirection: 'row', alignItems: 'center', gap: spacing.md }}>
      <Icon
        name={step === 0 ? 'volume-mute' : 'volume-low'}
        size={iconSize.trailing}
        color="textSecondary"
      />
      <Slider
        label={translate('player.volume')}
        color="textSecondary"
        value={step}
        minimum={0}
        maximum={maxStep}
        step={1}
        valueText={formatNumber(step / maxStep, { style: 'percent' })}
        style={{ flex: 1 }}
        onChange={volume.setVolumeStep}
        onCommit={volume.setVolumeStep}
      />
      <Icon name="volume-high" size={iconSize.trailing} color="textSecondary" />
    </View>
  );
}
