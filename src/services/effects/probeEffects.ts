import { clampNumber } from '../../lib/clampNumber';
import type { AudioEffects, EffectType, EqualizerLayout } from '../../platform/AudioEffects';
import { MAX_BAND_LEVEL_MB } from './EffectsPreset';
import { BAND_STEP_MB } from './fitBandLevels';

export interface EffectCapabilities {
  /** The device's bands, with its range limited to whole decibels within ±15 dB. */
  equalizerLayout: EqualizerLayout | null;
  isAvailable: Record<EffectType, boolean>;
}

/** Never rejects: an effect whose probe fails is reported as unavailable. */
export async function probeEffects(audioEffects: AudioEffects): Promise<EffectCapabilities> {
  const [equalizerLayout, bassBoost, virtualizer] = await Promise.all([
    audioEffects.getEqualizerLayout().then(limitLayout, () => null),
    audioEffects.isStrengthSupported('bassBoost').catch(() => false),
    audioEffects.isStrengthSupported('virtualizer').catch(() => false),
  ]);
  return {
    equalizerLayout,
    isAvailable: { equalizer: equalizerLayout !== null, bassBoost, virtualizer },
  };
}

function limitLayout(layout: EqualizerLayout): EqualizerLayout | null {
  const minLevelMb = limitLevel(layout.minLevelMb);
  const maxLevelMb = limitLevel(layout.maxLevelMb);
  if (layout.centerFrequenciesHz.length === 0 || minLevelMb >= maxLevelMb) return null;
  return { ...layout, minLevelMb, maxLevelMb };
}

function limitLevel(levelMb: number): number {
  const wholeLevelMb = Math.trunc(levelMb / BAND_STEP_MB) * BAND_STEP_MB;
  return clampNumber(wholeLevelMb, -MAX_BAND_LEVEL_MB, MAX_BAND_LEVEL_MB);
}
