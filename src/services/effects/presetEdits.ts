import { createUniqueName, getNameKey, validateName } from '../../lib/validateName';
import {
  type EffectLevels,
  type EffectsPreset,
  FLAT_PRESET_ID,
  MAX_PRESET_COUNT,
} from './EffectsPreset';

type Presets = readonly EffectsPreset[];

export function getLevels({ bandLevelsMb, bassBoost, virtualizer }: EffectLevels): EffectLevels {
  return { bandLevelsMb, bassBoost, virtualizer };
}

export function getPresetNames(presets: Presets): string[] {
  return presets.map((preset) => preset.name);
}

export function assertValidPresetName(name: string, otherPresets: Presets): void {
  const error = validateName(name, getPresetNames(otherPresets));
  if (error) throw new RangeError(`Preset name is invalid: error=${error}`);
}

/** A preset's levels never change, so an equal id means the same preset, even after a rename. */
function isSamePreset(first: EffectsPreset, second: EffectsPreset): boolean {
  if (first.id === second.id) return true;
  return (
    getNameKey(first.name) === getNameKey(second.name) &&
    JSON.stringify(getLevels(first)) === JSON.stringify(getLevels(second))
  );
}

/** Skips each preset that already exists, and numbers a name that is taken. */
export function insertPresets(presets: Presets, additions: Presets, index: number): Presets {
  const result = [...presets];
  for (const addition of additions) {
    if (addition.id === FLAT_PRESET_ID) continue;
    if (result.some((preset) => isSamePreset(preset, addition))) continue;
    if (result.length >= MAX_PRESET_COUNT) {
      throw new RangeError(`Preset count would exceed MAX_PRESET_COUNT=${MAX_PRESET_COUNT}`);
    }
    const name = createUniqueName(addition.name, getPresetNames(result));
    result.splice(index + result.length - presets.length, 0, { ...addition, name });
  }
  return result;
}
