import type { NativeAudioEffects } from '../../../../modules/audio-effects';

export function createFakeNativeAudioEffects(): jest.Mocked<NativeAudioEffects> {
  return {
    getEqualizerLayout: jest.fn().mockResolvedValue({
      centerFrequenciesMilliHz: [60_000, 230_000, 910_000, 3_600_000, 14_000_000],
      minLevelMb: -1500,
      maxLevelMb: 1500,
    }),
    isBassBoostStrengthSupported: jest.fn().mockResolvedValue(true),
    isVirtualizerStrengthSupported: jest.fn().mockResolvedValue(true),
    setBandLevels: jest.fn().mockResolvedValue(undefined),
    setBassBoostStrength: jest.fn().mockResolvedValue(undefined),
    setVirtualizerStrength: jest.fn().mockResolvedValue(undefined),
    releaseEqualizer: jest.fn().mockResolvedValue(undefined),
    releaseBassBoost: jest.fn().mockResolvedValue(undefined),
    releaseVirtualizer: jest.fn().mockResolvedValue(undefined),
  };
}
