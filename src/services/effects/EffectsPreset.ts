import { z } from 'zod';

import { MAX_EFFECT_STRENGTH } from '../../platform/AudioEffects';

export const MAX_BAND_LEVEL_MB = 1500;
export const MAX_PRESET_COUNT = 100;
export const FLAT_PRESET_ID = 'flat';
const MAX_BAND_COUNT = 64;

const strengthSchema = z.int().min(0).max(MAX_EFFECT_STRENGTH);

export const effectLevelsSchema = z.object({
  /** One level a band of the device that stored them; empty means flat. */
  bandLevelsMb: z.array(z.int().min(-MAX_BAND_LEVEL_MB).max(MAX_BAND_LEVEL_MB)).max(MAX_BAND_COUNT),
  bassBoost: strengthSchema,
  virtualizer: strengthSchema,
});

export const effectsPresetSchema = effectLevelsSchema.extend({
  id: z.string().min(1),
  name: z.string().trim().min(1),
});

export const effectsPresetsSchema = z.array(effectsPresetSchema).max(MAX_PRESET_COUNT);

export type EffectLevels = z.infer<typeof effectLevelsSchema>;
export type EffectsPreset = z.infer<typeof effectsPresetSchema>;

export const FLAT_LEVELS: EffectLevels = { bandLevelsMb: [], bassBoost: 0, virtualizer: 0 };
