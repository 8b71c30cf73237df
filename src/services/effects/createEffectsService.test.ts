import {
  createFakeAudioEffects,
  FIVE_BAND_LAYOUT,
} from '../../../dev/fakes/createFakeAudioEffects';
import { AUDIO_SESSION_ID, createEffectsFixture } from './testing/createEffectsFixture';

async function createAdjustedFixture(options?: Parameters<typeof createEffectsFixture>[0]) {
  const fixture = await createEffectsFixture(options);
  fixture.effects.setBandLevel(0, 600);
  fixture.effects.setStrength('bassBoost', 450);
  await fixture.settlePromises();
  return fixture;
}

function getAdjustedEffects(audioSessionId: number) {
  return {
    equalizer: { audioSessionId, bandLevelsMb: [600, 0, 0, 0, 0] },
    bassBoost: { audioSessionId, strength: 450 },
  };
}

describe('applying levels', () => {
  it('attaches no effect on a fresh install', async () => {
    const { audioEffects } = await createEffectsFixture();
    expect(audioEffects.getAttachedEffects()).toEqual({});
  });

  it('applies adjusted levels without a write', async () => {
    const { audioEffects, keyValueStore } = await createAdjustedFixture();
    expect(audioEffects.getAttachedEffects()).toEqual(getAdjustedEffects(AUDIO_SESSION_ID));
    expect(keyValueStore.getWriteCount()).toBe(0);
  });

  it('applies saved levels at the next start', async () => {
    const { effects, keyValueStore } = await createAdjustedFixture();
    await effects.saveLevels();
    const { audioEffects } = await createEffectsFixture({ keyValueStore });
    expect(audioEffects.getAttachedEffects()).toEqual(getAdjustedEffects(AUDIO_SESSION_ID));
  });

  it('skips the intermediate levels of a fast drag', async () => {
    const { audioEffects, effects, settlePromises } = await createAdjustedFixture();
    const setBandLevels = jest.spyOn(audioEffects, 'setBandLevels');
    for (let levelMb = 100; levelMb <= 1500; levelMb += 100) effects.setBandLevel(1, levelMb);
    await settlePromises();
    expect(setBandLevels.mock.calls.map(([, levels]) => levels[1])).toEqual([100, 1500]);
  });

  it('releases every effect when turned off', async () => {
    const { audioEffects, effects, settlePromises } = await createAdjustedFixture();
    await effects.setEnabled(false);
    await settlePromises();
    expect(audioEffects.getAttachedEffects()).toEqual({});
  });

  it('applies the previous levels when turned on again', async () => {
    const { audioEffects, effects, settlePromises } = await createAdjustedFixture();
    await effects.setEnabled(false);
    await effects.setEnabled(true);
    await settlePromises();
    expect(audioEffects.getAttachedEffects()).toEqual(getAdjustedEffects(AUDIO_SESSION_ID));
  });

  it('releases an effect at strength 0', async () => {
    const { audioEffects, effects, settlePromises } = await createAdjustedFixture();
    effects.setStrength('bassBoost', 0);
    await settlePromises();
    expect(audioEffects.getAttachedEffects().bassBoost).toBeUndefined();
  });

  it('clamps a strength above 1000', async () => {
    const { effects } = await createEffectsFixture();
    effects.setStrength('virtualizer', 1200);
    expect(effects.store.getState().settings.virtualizer).toBe(1000);
  });
});

describe('audio session', () => {
  it.each([
    ['another id', async () => 3],
    ['id 0', async () => 0],
    ['a rejection', () => Promise.reject(new Error('The player is not initialized'))],
  ])('after %s attaches to the id read when playback starts', async (_name, getInitialId) => {
    const getAudioSessionId = jest.fn(getInitialId);
    const fixture = await createAdjustedFixture({ getAudioSessionId });
    getAudioSessionId.mockResolvedValue(9);
    fixture.playbackStore.setState({ status: 'playing' });
    await fixture.settlePromises();
    expect(fixture.audioEffects.getAttachedEffects()).toEqual(getAdjustedEffects(9));
  });
});

describe('device capabilities', () => {
  it.each([
    [2400, 1500],
    [1250, 1200],
  ])('limits a device range of ±%i mB to ±%i mB', async (deviceLevelMb, expectedLevelMb) => {
    const audioEffects = createFakeAudioEffects();
    const range = { minLevelMb: -deviceLevelMb, maxLevelMb: deviceLevelMb };
    audioEffects.setEqualizerLayout({ ...FIVE_BAND_LAYOUT, ...range });
    const { effects } = await createEffectsFixture({ audioEffects });
    expect(effects.store.getState().equalizerLayout).toMatchObject({
      minLevelMb: -expectedLevelMb,
      maxLevelMb: expectedLevelMb,
    });
  });

  it('reports only the effect that the device lacks as unavailable', async () => {
    const audioEffects = createFakeAudioEffects();
    audioEffects.setFailingEffects(['virtualizer']);
    const { effects } = await createEffectsFixture({ audioEffects });
    expect(effects.store.getState().isAvailable).toEqual({
      equalizer: true,
      bassBoost: true,
      virtualizer: false,
    });
  });

  it('releases an effect whose setter throws and keeps the others attached', async () => {
    const { audioEffects, effects, settlePromises } = await createAdjustedFixture();
    audioEffects.setFailingEffects(['equalizer']);
    effects.setBandLevel(1, 300);
    await settlePromises();
    expect(effects.store.getState().isAvailable.equalizer).toBe(false);
    expect(Object.keys(audioEffects.getAttachedEffects())).toEqual(['bassBoost']);
  });

  it('retryEffects applies the stored levels to an effect that has recovered', async () => {
    const previous = await createAdjustedFixture();
    await previous.effects.saveLevels();
    const audioEffects = createFakeAudioEffects();
    audioEffects.setFailingEffects(['equalizer']);
    const fixture = await createEffectsFixture({ ...previous, audioEffects });
    audioEffects.setFailingEffects([]);
    await fixture.effects.retryEffects();
    await fixture.settlePromises();
    expect(audioEffects.getAttachedEffects()).toEqual(getAdjustedEffects(AUDIO_SESSION_ID));
  });
});
