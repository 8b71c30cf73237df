import { z } from 'zod';

import { effectLevelsSchema, FLAT_LEVELS, FLAT_PRESET_ID } from './EffectsPreset';

export const effectsSettingsSchema = effectLevelsSchema.extend({
  isEnabled: z.boolean(),
  /** null after a level was adjusted. The id of a deleted preset stays, so Undo selects it again. */
  currentPresetId: z.string().nullable(),
});

export type EffectsSettings = z.infer<typeof effectsSettingsSchema>;

export const DEFAULT_EFFECTS_SETTINGS: EffectsSettings = {
  ...FLAT_LEVELS,
  isEnabled: false,
  currentPresetId: FLAT_PRESET_ID,
};
