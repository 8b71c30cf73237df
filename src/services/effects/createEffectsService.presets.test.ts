import { createFakeAudioEffects, TEN_BAND_LAYOUT } from '../../../dev/fakes/createFakeAudioEffects';
import { FLAT_PRESET_ID, MAX_PRESET_COUNT } from './EffectsPreset';
import { getPresetNames } from './presetEdits';
import { createEffectsFixture } from './testing/createEffectsFixture';

const levels = { bandLevelsMb: [900, 0, -900, 0, 900], bassBoost: 450, virtualizer: 200 };
const car = { ...levels, id: 'car', name: 'Car' };
const night = { ...levels, id: 'night', name: 'Night', bassBoost: 0 };

async function createPresetFixture(options?: Parameters<typeof createEffectsFixture>[0]) {
  const fixture = await createEffectsFixture(options);
  await fixture.effects.mergePresets([car, night]).saved;
  return { ...fixture, getNames: () => getPresetNames(fixture.effects.getPresets()) };
}

describe('selectPreset', () => {
  it('sets the levels of the preset and turns the effects on', async () => {
    const { effects } = await createPresetFixture();
    await effects.selectPreset('car');
    const expected = { ...levels, isEnabled: true, currentPresetId: 'car' };
    expect(effects.store.getState().settings).toEqual(expected);
  });

  it('with Flat sets every level to 0', async () => {
    const { effects } = await createPresetFixture();
    await effects.selectPreset('car');
    await effects.selectPreset(FLAT_PRESET_ID);
    const expected = { bandLevelsMb: [0, 0, 0, 0, 0], bassBoost: 0, virtualizer: 0 };
    expect(effects.store.getState().settings).toMatchObject(expected);
  });

  it('interpolates a five-band preset on a ten-band device', async () => {
    const audioEffects = createFakeAudioEffects();
    audioEffects.setEqualizerLayout(TEN_BAND_LAYOUT);
    const { effects, settlePromises } = await createPresetFixture({ audioEffects });
    await effects.selectPreset('car');
    await settlePromises();
    expect(audioEffects.getAttachedEffects().equalizer?.bandLevelsMb).toEqual([
      900, 500, 100, -300, -700, -700, -300, 100, 500, 900,
    ]);
  });

  it('followed by an adjustment clears the selection and leaves the preset unchanged', async () => {
    const { effects } = await createPresetFixture();
    await effects.selectPreset('car');
    effects.setBandLevel(0, 100);
    expect(effects.store.getState().settings.currentPresetId).toBeNull();
    expect(effects.getPresets()[0]).toEqual(car);
  });
});

describe('editing presets', () => {
  it('createPreset stores the current levels under the trimmed name', async () => {
    const { effects, keyValueStore } = await createEffectsFixture();
    effects.setBandLevel(4, 700);
    await effects.createPreset(' Gym ');
    const restarted = await createEffectsFixture({ keyValueStore });
    const { presets, settings } = restarted.effects.store.getState();
    expect(presets).toMatchObject([
      { id: settings.currentPresetId, name: 'Gym', bandLevelsMb: [0, 0, 0, 0, 700] },
    ]);
  });

  it.each([' ', 'car', 'a'.repeat(81)])('createPreset rejects name="%s"', async (name) => {
    const { effects } = await createPresetFixture();
    await expect(effects.createPreset(name)).rejects.toThrow('Preset name is invalid');
  });

  it('renamePreset accepts the current name in another case', async () => {
    const { effects, getNames } = await createPresetFixture();
    await effects.renamePreset('car', 'CAR');
    expect(getNames()).toEqual(['CAR', 'Night']);
  });

  it('renamePreset rejects the name of another preset', async () => {
    const { effects } = await createPresetFixture();
    await expect(effects.renamePreset('car', 'Night')).rejects.toThrow('error=duplicate');
  });

  it('deletePreset removes the preset and keeps the current levels', async () => {
    const { effects, getNames } = await createPresetFixture();
    await effects.selectPreset('car');
    await effects.deletePreset('car');
    expect(getNames()).toEqual(['Night']);
    expect(effects.store.getState().settings).toMatchObject(levels);
  });

  it('Undo restores a deleted preset at its index', async () => {
    const { effects, notices } = await createPresetFixture();
    await effects.deletePreset('car');
    notices.store.getState().notice?.action?.onPress();
    expect(effects.getPresets()).toEqual([car, night]);
  });
});

describe('mergePresets', () => {
  it('skips a preset with an existing name and equal levels', async () => {
    const { effects } = await createPresetFixture();
    expect(effects.mergePresets([{ ...car, id: 'other' }]).addedCount).toBe(0);
  });

  it('adds a preset with an existing name and other levels once, under a numbered name', async () => {
    const { effects, getNames } = await createPresetFixture();
    const backup = [{ ...car, id: 'other', bassBoost: 1 }];
    effects.mergePresets(backup);
    effects.mergePresets(backup);
    expect(getNames()).toEqual(['Car', 'Night', 'Car (2)']);
  });

  it('throws and changes nothing past the preset limit', async () => {
    const { effects, getNames } = await createPresetFixture();
    const backup = Array.from({ length: MAX_PRESET_COUNT - 1 }, (_, index) => ({
      ...levels,
      id: `id${index}`,
      name: `Preset ${index}`,
    }));
    expect(() => effects.mergePresets(backup)).toThrow(RangeError);
    expect(getNames()).toEqual(['Car', 'Night']);
  });
});
