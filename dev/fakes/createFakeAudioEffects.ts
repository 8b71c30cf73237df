import {
  type AudioEffects,
  type EffectType,
  type EqualizerLayout,
  MAX_EFFECT_STRENGTH,
  type StrengthEffectType,
} from '../../src/platform/AudioEffects';

export const FIVE_BAND_LAYOUT: EqualizerLayout = {
  centerFrequenciesHz: [60, 230, 910, 3600, 14000],
  minLevelMb: -1500,
  maxLevelMb: 1500,
};

export const TEN_BAND_LAYOUT: EqualizerLayout = {
  centerFrequenciesHz: [31, 62, 125, 250, 500, 1000, 2000, 4000, 8000, 16000],
  minLevelMb: -1200,
  maxLevelMb: 1200,
};

interface AttachedEffects {
  equalizer?: { audioSessionId: number; bandLevelsMb: number[] };
  bassBoost?: { audioSessionId: number; strength: number };
  virtualizer?: { audioSessionId: number; strength: number };
}

export interface FakeAudioEffects extends AudioEffects {
  getAttachedEffects(): AttachedEffects;
  setEqualizerLayout(layout: EqualizerLayout): void;
  /** Makes every call for these effects reject, as on a device that lacks them. */
  setFailingEffects(effectTypes: readonly EffectType[]): void;
}

export function createFakeAudioEffects(): FakeAudioEffects {
  const attachedEffects: AttachedEffects = {};
  let layout = FIVE_BAND_LAYOUT;
  let failingEffects: readonly EffectType[] = [];

  function assertSupported(effectType: EffectType): void {
    if (failingEffects.includes(effectType)) {
      throw new Error(`Cannot initialize effectType=${effectType}`);
    }
  }

  function assertInteger(name: string, value: number, minimum: number, maximum: number): void {
    if (!Number.isInteger(value) || value < minimum || value > maximum) {
      throw new RangeError(`${name}=${value} is not an integer from ${minimum} to ${maximum}`);
    }
  }

  return {
    getAttachedEffects: () => ({ ...attachedEffects }),
    setEqualizerLayout(nextLayout) {
      layout = nextLayout;
    },
    setFailingEffects(effectTypes) {
      failingEffects = effectTypes;
    },
    async getEqualizerLayout() {
      assertSupported('equalizer');
      return layout;
    },
    async isStrengthSupported(effectType: StrengthEffectType) {
      assertSupported(effectType);
      return true;
    },
    async setBandLevels(audioSessionId, bandLevelsMb) {
      assertSupported('equalizer');
      assertInteger('audioSessionId', audioSessionId, 1, Infinity);
      const bandCount = layout.centerFrequenciesHz.length;
      assertInteger('bandLevelsMb.length', bandLevelsMb.length, bandCount, bandCount);
      for (const levelMb of bandLevelsMb) {
        assertInteger('levelMb', levelMb, layout.minLevelMb, layout.maxLevelMb);
      }
      attachedEffects.equalizer = { audioSessionId, bandLevelsMb: [...bandLevelsMb] };
    },
    async setStrength(audioSessionId, effectType, strength) {
      assertSupported(effectType);
      assertInteger('audioSessionId', audioSessionId, 1, Infinity);
      assertInteger('strength', strength, 0, MAX_EFFECT_STRENGTH);
      attachedEffects[effectType] = { audioSessionId, strength };
    },
    async releaseEffect(effectType) {
      delete attachedEffects[effectType];
    },
  };
}
