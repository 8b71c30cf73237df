import { getNativeAudioEffects } from '../../../modules/audio-effects';
import type { AudioEffects } from '../AudioEffects';

export function createAndroidAudioEffects(): AudioEffects {
  const nativeEffects = getNativeAudioEffects();
  return {
    async getEqualizerLayout() {
      const { centerFrequenciesMilliHz, ...levelRange } = await nativeEffects.getEqualizerLayout();
      return {
        ...levelRange,
        centerFrequenciesHz: centerFrequenciesMilliHz.map((milliHz) => Math.round(milliHz / 1000)),
      };
    },
    isStrengthSupported: (effectType) =>
      effectType === 'bassBoost'
        ? nativeEffects.isBassBoostStrengthSupported()
        : nativeEffects.isVirtualizerStrengthSupported(),
    setBandLevels: (audioSessionId, bandLevelsMb) =>
      nativeEffects.setBandLevels(audioSessionId, bandLevelsMb),
    setStrength: (audioSessionId, effectType, strength) =>
      effectType === 'bassBoost'
        ? nativeEffects.setBassBoostStrength(audioSessionId, strength)
        : nativeEffects.setVirtualizerStrength(audioSessionId, strength),
    releaseEffect(effectType) {
      switch (effectType) {
        case 'equalizer':
          return nativeEffects.releaseEqualizer();
        case 'bassBoost':
          return nativeEffects.releaseBassBoost();
        case 'virtualizer':
          return nativeEffects.releaseVirtualizer();
      }
    },
  };
}
