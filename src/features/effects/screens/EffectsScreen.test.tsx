import { fireEvent, screen } from '@testing-library/react-native';

import { TEN_BAND_LAYOUT } from '../../../../dev/fakes/createFakeAudioEffects';
import { renderApp } from '../../../../tests/support/renderApp';
import { createDemoPlatform, startServices } from '../../../../tests/support/startServices';
import { EFFECT_TYPES, type EffectType } from '../../../platform/AudioEffects';

const path = '/effects';
const car = {
  id: 'car',
  name: 'Car',
  bandLevelsMb: [600, 0, 0, 0, 0],
  bassBoost: 450,
  virtualizer: 0,
};

function renderWithPreset() {
  return renderApp({ path, prepareServices: ({ effects }) => effects.mergePresets([car]) });
}

function renderWithFailingEffects(effectTypes: readonly EffectType[]) {
  const platform = createDemoPlatform();
  platform.audioEffects.setFailingEffects(effectTypes);
  return renderApp({ path, platform });
}

function getSlider(name: string) {
  return screen.getByRole('slider', { name });
}

function incrementSlider(name: string) {
  fireEvent(getSlider(name), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
}

describe('bands and sliders', () => {
  it('shows one slider for each of ten bands', async () => {
    const platform = createDemoPlatform();
    platform.audioEffects.setEqualizerLayout(TEN_BAND_LAYOUT);
    await renderApp({ path, platform });
    expect(screen.getAllByRole('slider', { name: /Hz band$/ })).toHaveLength(10);
  });

  it('the increment action raises a band by 1 dB on the device', async () => {
    const { platform, runAction } = await renderApp({ path });
    await runAction(() => incrementSlider('3.6 kHz band'));
    expect(getSlider('3.6 kHz band')).toHaveAccessibilityValue({ text: '+1 dB' });
    const { equalizer } = platform.audioEffects.getAttachedEffects();
    expect(equalizer?.bandLevelsMb).toEqual([0, 0, 0, 100, 0]);
  });

  it('ArrowDown lowers the focused band by 1 dB', async () => {
    const { pressKey, runAction } = await renderApp({ path });
    await runAction(() => fireEvent(getSlider('60 Hz band'), 'focus'));
    await pressKey('ArrowDown');
    expect(getSlider('60 Hz band')).toHaveAccessibilityValue({ text: '−1 dB' });
  });

  it('with large text the row of a band adjusts that band', async () => {
    const { platform, runAction } = await renderApp({
      path,
      prepareServices: ({ settings }) => settings.updateSettings({ textScale: 2 }),
    });
    await runAction(() => incrementSlider('230 Hz'));
    const { equalizer } = platform.audioEffects.getAttachedEffects();
    expect(equalizer?.bandLevelsMb).toEqual([0, 100, 0, 0, 0]);
  });

  it('stores an adjusted band and strength', async () => {
    const { platform, runAction } = await renderApp({ path });
    await runAction(() => incrementSlider('Bass boost'));
    await runAction(() => incrementSlider('60 Hz band'));
    const { effects } = await startServices({
      ...createDemoPlatform(),
      keyValueStore: platform.keyValueStore,
    });
    const expected = { bandLevelsMb: [100, 0, 0, 0, 0], bassBoost: 50 };
    expect(effects.store.getState().settings).toMatchObject(expected);
  });

  it('the switch releases the attached effects', async () => {
    const { platform, pressControl } = await renderWithPreset();
    await pressControl('Car');
    await pressControl('Use effects');
    expect(screen.getByRole('switch', { name: 'Use effects' })).not.toBeChecked();
    expect(platform.audioEffects.getAttachedEffects()).toEqual({});
  });
});

describe('presets', () => {
  it('pressing a preset shows its levels', async () => {
    const { pressControl } = await renderWithPreset();
    await pressControl('Car');
    expect(getSlider('60 Hz band')).toHaveAccessibilityValue({ text: '+6 dB' });
    expect(getSlider('Bass boost')).toHaveAccessibilityValue({ text: '450' });
  });

  it('saving adds a selected chip', async () => {
    const { pressControl, typeText } = await renderApp({ path });
    await pressControl('Save preset');
    await typeText('Name', 'Gym');
    await pressControl('Save');
    expect(screen.getByRole('radio', { name: 'Gym' })).toBeChecked();
  });

  it.each([
    [' ', 'Enter a name.'],
    ['flat', 'You already have a preset with this name.'],
    ['CAR', 'You already have a preset with this name.'],
  ])('saving as "%s" shows "%s"', async (name, message) => {
    const { pressControl, typeText } = await renderWithPreset();
    await pressControl('Save preset');
    await typeText('Name', name);
    await pressControl('Save');
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('renaming changes the name of the preset', async () => {
    const { pressControl, services, typeText } = await renderWithPreset();
    await pressControl('Edit presets');
    await pressControl('Rename Car');
    await typeText('Name', 'Van');
    await pressControl('Rename');
    expect(services.effects.getPresets()).toEqual([{ ...car, name: 'Van' }]);
  });

  it('deleting removes the chip until Undo is pressed', async () => {
    const { pressControl } = await renderWithPreset();
    await pressControl('Edit presets');
    await pressControl('Delete Car');
    expect(screen.queryByRole('radio', { name: 'Car' })).toBeNull();
    await pressControl('Undo');
    expect(screen.getByRole('radio', { name: 'Car' })).toBeOnTheScreen();
  });
});

describe('unavailable effects', () => {
  it('disables only the slider of the unavailable effect', async () => {
    await renderWithFailingEffects(['virtualizer']);
    expect(getSlider('Virtualizer')).toBeDisabled();
    expect(getSlider('Bass boost')).toBeEnabled();
  });

  it('Retry shows the bands once the equalizer has recovered', async () => {
    const { platform, pressControl } = await renderWithFailingEffects(['equalizer']);
    expect(screen.getByText('Equalizer not available')).toBeOnTheScreen();
    platform.audioEffects.setFailingEffects([]);
    await pressControl('Retry');
    expect(getSlider('60 Hz band')).toBeOnTheScreen();
  });

  it('shows an explanation and no switch on a device without effects', async () => {
    await renderWithFailingEffects(EFFECT_TYPES);
    expect(screen.getByText('Effects not available')).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).toBeNull();
  });
});
