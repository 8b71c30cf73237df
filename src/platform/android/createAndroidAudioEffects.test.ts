import { createAndroidAudioEffects } from './createAndroidAudioEffects';
import { createFakeNativeAudioEffects } from './testing/createFakeNativeAudioEffects';

function createAdapter() {
  const nativeEffects = createFakeNativeAudioEffects();
  Object.assign(globalThis.expo.modules, { AudioEffects: nativeEffects });
  return { nativeEffects, audioEffects: createAndroidAudioEffects() };
}

describe('createAndroidAudioEffects', () => {
  it('converts centre frequencies from millihertz to hertz', async () => {
    const { audioEffects } = createAdapter();
    expect(await audioEffects.getEqualizerLayout()).toEqual({
      centerFrequenciesHz: [60, 230, 910, 3600, 14000],
      minLevelMb: -1500,
      maxLevelMb: 1500,
    });
  });

  it('reports strength support separately for each effect', async () => {
    const { audioEffects, nativeEffects } = createAdapter();
    nativeEffects.isVirtualizerStrengthSupported.mockResolvedValue(false);
    expect(await audioEffects.isStrengthSupported('bassBoost')).toBe(true);
    expect(await audioEffects.isStrengthSupported('virtualizer')).toBe(false);
  });

  it('passes band levels with the audio session id', async () => {
    const { audioEffects, nativeEffects } = createAdapter();
    await audioEffects.setBandLevels(7, [600, 0, 0, 0, -300]);
    expect(nativeEffects.setBandLevels).toHaveBeenCalledWith(7, [600, 0, 0, 0, -300]);
  });

  it.each([
    ['bassBoost', 'setBassBoostStrength'],
    ['virtualizer', 'setVirtualizerStrength'],
  ] as const)('setStrength for %s calls %s', async (effectType, methodName) => {
    const { audioEffects, nativeEffects } = createAdapter();
    await audioEffects.setStrength(7, effectType, 450);
    expect(nativeEffects[methodName]).toHaveBeenCalledWith(7, 450);
  });

  it.each([
    ['equalizer', 'releaseEqualizer'],
    ['bassBoost', 'releaseBassBoost'],
    ['virtualizer', 'releaseVirtualizer'],
  ] as const)('releaseEffect for %s calls %s', async (effectType, methodName) => {
    const { audioEffects, nativeEffects } = createAdapter();
    await audioEffects.releaseEffect(effectType);
    expect(nativeEffects[methodName]).toHaveBeenCalledTimes(1);
  });

  it('rejects when the native equalizer cannot be created', async () => {
    const { audioEffects, nativeEffects } = createAdapter();
    nativeEffects.getEqualizerLayout.mockRejectedValue(new Error('Effect library not loaded'));
    await expect(audioEffects.getEqualizerLayout()).rejects.toThrow('Effect library not loaded');
  });
});
