import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '../../../components/IconButton';
import { MenuRow } from '../../../components/MenuRow';
import { useServices } from '../../../components/ServicesContext';
import { Sheet } from '../../../components/Sheet';
import { useTranslator } from '../../../components/useTranslator';
import type { EffectsPreset } from '../../../services/effects/EffectsPreset';
import { PresetNameDialog } from './PresetNameDialog';

/** Opens a sheet that renames and deletes the user's presets. Absent while there are none. */
export function EditPresetsButton(): ReactNode {
  const { effects } = useServices();
  const { translate } = useTranslator();
  const presets = useStore(effects.store, (state) => state.presets);
  const [isSheetOpen, setSheetOpen] = useState(false);
  const [renamedPreset, setRenamedPreset] = useState<EffectsPreset>();
  const title = translate('effects.editPresets');
  if (presets.length === 0) return null;

  function deletePreset(preset: EffectsPreset): void {
    // The sheet would cover the snackbar that offers Undo.
    setSheetOpen(false);
    void effects.deletePreset(preset.id);
  }

  function renderActions(preset: EffectsPreset): ReactNode {
    return (
      <View style={styles.actions}>
        <IconButton
          icon="create-outline"
          color="textSecondary"
          label={translate('effects.renameNamed', { name: preset.name })}
          onPress={() => setRenamedPreset(preset)}
        />
        <IconButton
          icon="trash-outline"
          color="error"
          label={translate('effects.deleteNamed', { name: preset.name })}
          onPress={() => deletePreset(preset)}
        />
      </View>
    );
  }

  return (
    <>
      <IconButton icon="create-outline" label={title} onPress={() => setSheetOpen(true)} />
      {isSheetOpen && (
        <Sheet title={title} onClose={() => setSheetOpen(false)}>
          {presets.map((preset) => (
            <MenuRow key={preset.id} label={preset.name} trailing={renderActions(preset)} />
          ))}
        </Sheet>
      )}
      {renamedPreset && (
        <PresetNameDialog preset={renamedPreset} onClose={() => setRenamedPreset(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row' } });
