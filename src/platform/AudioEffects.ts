export const EFFECT_TYPES = ['equalizer', 'bassBoost', 'virtualizer'] as const;
export const MAX_EFFECT_STRENGTH = 1000;

export type EffectType = (typeof EFFECT_TYPES)[number];
export type StrengthEffectType = Exclude<EffectType, 'equalizer'>;

export interface EqualizerLayout {
  /** One frequency a band, in ascending order. */
  centerFrequenciesHz: number[];
  /** In millibels: 100 mB is 1 dB. */
  minLevelMb: number;
  maxLevelMb: number;
}

/** Every method rejects when the device lacks the effect or its audio engine reports an error. */
export interface AudioEffects {
  /** Needs no player and changes no sound. */
  getEqualizerLayout(): Promise<EqualizerLayout>;
  /** Resolves to whether the effect has an adjustable strength. Needs no player. */
  isStrengthSupported(effectType: StrengthEffectType): Promise<boolean>;
  /** Attaches the equalizer to `audioSessionId`, which must not be 0, and enables it. */
  setBandLevels(audioSessionId: number, bandLevelsMb: readonly number[]): Promise<void>;
  /** Attaches the effect to `audioSessionId`, which must not be 0, and enables it. */
  setStrength(
    audioSessionId: number,
    effectType: StrengthEffectType,
    strength: number,
  ): Promise<void>;
  /** Disables and detaches the effect. Has no effect when it is not attached, and never rejects. */
  releaseEffect(effectType: EffectType): Promise<void>;
}
