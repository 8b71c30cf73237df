import { type ReactNode, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { useServices } from '../../../components/ServicesContext';
import { useTranslator } from '../../../components/useTranslator';
import { FLAT_PRESET_ID, MAX_PRESET_COUNT } from '../../../services/effects/EffectsPreset';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/useTheme';
import { PresetNameDialog } from './PresetNameDialog';

export function PresetChips(): ReactNode {
  const { effects, notices } = useServices();
  const { translate } = useTranslator();
  const styles = useStyles();
  const { spacing } = useTheme();
  const chipStyle = { maxWidth: useWindowDimensions().width - 2 * spacing.gutter };
  const presets = useStore(effects.store, (state) => state.presets);
  const currentPresetId = useStore(effects.store, (state) => state.settings.currentPresetId);
  const [isDialogOpen, setDialogOpen] = useState(false);

  function openSaveDialog(): void {
    if (presets.length < MAX_PRESET_COUNT) return setDialogOpen(true);
    const params = { limit: MAX_PRESET_COUNT };
    notices.showNotice({ messageKey: 'effects.presetLimit', params, isError: true });
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={[styles.row, styles.content]}
      >
        <View role="radiogroup" aria-label={translate('effects.presets')} style={styles.row}>
          {[{ id: FLAT_PRESET_ID, name: translate('effects.flat') }, ...presets].map((preset) => (
            <Chip
              key={preset.id}
              label={preset.name}
              isSelected={preset.id === currentPresetId}
              style={chipStyle}
              onPress={() => effects.selectPreset(preset.id)}
            />
          ))}
        </View>
        <Button
          isCompact
          icon="add"
          label={translate('effects.savePreset')}
          style={chipStyle}
          onPress={openSaveDialog}
        />
      </ScrollView>
      {isDialogOpen && <PresetNameDialog onClose={() => setDialogOpen(false)} />}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  // The row runs to the screen's edges, and its padding leaves room for the focus ring.
  scrollView: {
    flexGrow: 0,
    marginHorizontal: -spacing.gutter,
    marginTop: -spacing.xs,
    marginBottom: -spacing.lg,
  },
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs + 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
