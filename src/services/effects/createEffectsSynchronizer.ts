import { type AudioEffects, EFFECT_TYPES, type EffectType } from '../../platform/AudioEffects';
import type { EffectsSettings } from './EffectsSettings';

export interface EffectsTarget {
  /** null while the player has no audio session. */
  audioSessionId: number | null;
  settings: EffectsSettings;
  isAvailable: Record<EffectType, boolean>;
}

interface Dependencies {
  audioEffects: AudioEffects;
  getTarget: () => EffectsTarget;
  onEffectFailure: (effectType: EffectType) => void;
}

/**
 * Returns a function that brings the native effects to the current target. One native call is in
 * flight at a time, so the intermediate values of a fast drag are skipped.
 */
export function createEffectsSynchronizer(dependencies: Dependencies): () => void {
  const { audioEffects, getTarget, onEffectFailure } = dependencies;
  /** The session id and the levels of each attached effect, serialized for comparison. */
  const appliedKeys = new Map<EffectType, string>();
  let isRunning = false;
  let isStale = false;

  async function releaseEffect(effectType: EffectType): Promise<void> {
    if (appliedKeys.delete(effectType)) await audioEffects.releaseEffect(effectType);
  }

  async function synchronizeEffect(effectType: EffectType): Promise<void> {
    const { audioSessionId, settings, isAvailable } = getTarget();
    const value = effectType === 'equalizer' ? settings.bandLevelsMb : settings[effectType];
    if (!audioSessionId || !settings.isEnabled || !isAvailable[effectType] || value === 0) {
      return releaseEffect(effectType);
    }

    const key = JSON.stringify([audioSessionId, value]);
    if (appliedKeys.get(effectType) === key) return;
    appliedKeys.set(effectType, key);
    try {
      await (effectType === 'equalizer'
        ? audioEffects.setBandLevels(audioSessionId, settings.bandLevelsMb)
        : audioEffects.setStrength(audioSessionId, effectType, settings[effectType]));
    } catch {
      await releaseEffect(effectType);
      onEffectFailure(effectType);
    }
  }

  async function runUntilCurrent(): Promise<void> {
    isRunning = true;
    while (isStale) {
      isStale = false;
      for (const effectType of EFFECT_TYPES) await synchronizeEffect(effectType);
    }
    isRunning = false;
  }

  return function synchronizeEffects() {
    isStale = true;
    if (!isRunning) void runUntilCurrent();
  };
}
