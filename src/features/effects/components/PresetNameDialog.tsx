import type { ReactNode } from 'react';

import { NameDialog } from '../../../components/NameDialog';
import { useServices } from '../../../components/ServicesContext';
import { useTranslator } from '../../../components/useTranslator';
import { MAX_NAME_LENGTH, validateName } from '../../../lib/validateName';
import type { EffectsPreset } from '../../../services/effects/EffectsPreset';
import { getPresetNames } from '../../../services/effects/presetEdits';

const ERROR_KEYS = {
  empty: 'effects.nameEmpty',
  tooLong: 'effects.nameTooLong',
  duplicate: 'effects.nameDuplicate',
} as const;

interface PresetNameDialogProps {
  /** The preset to rename. Without it, the dialog saves the current levels as a new preset. */
  preset?: EffectsPreset;
  onClose: () => void;
}

export function PresetNameDialog({ preset, onClose }: PresetNameDialogProps): ReactNode {
  const { effects } = useServices();
  const { translate } = useTranslator();

  async function submitName(name: string): Promise<string | undefined> {
    const otherPresets = effects.getPresets().filter((other) => other.id !== preset?.id);
    const error = validateName(name, [translate('effects.flat'), ...getPresetNames(otherPresets)]);
    if (error) return translate(ERROR_KEYS[error], { limit: MAX_NAME_LENGTH });
    await (preset ? effects.renamePreset(preset.id, name) : effects.createPreset(name));
    return undefined;
  }

  return (
    <NameDialog
      title={translate(preset ? 'effects.renamePreset' : 'effects.savePreset')}
      initialName={preset?.name}
      submitLabel={translate(preset ? 'common.rename' : 'common.save')}
      onSubmit={submitName}
      onClose={onClose}
    />
  );
}
