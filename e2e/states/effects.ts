import type { ScreenState } from '../support/ScreenState';

const path = '/effects';

export const SCREEN_STATES: ScreenState[] = [
  { name: 'effects-off', path },
  { name: 'effects-five-bands', path, scenarios: ['playing', 'presets'] },
  { name: 'effects-ten-bands', path, scenarios: ['ten-bands', 'presets'] },
  {
    name: 'effects-ten-bands-narrow',
    path,
    scenarios: ['ten-bands', 'presets'],
    reachState: ({ page }) => page.setViewportSize({ width: 320, height: 640 }),
  },
  { name: 'effects-no-equalizer', path, scenarios: ['no-equalizer', 'presets'] },
  { name: 'effects-no-virtualizer', path, scenarios: ['no-virtualizer', 'presets'] },
  { name: 'effects-unavailable', path, scenarios: ['no-effects'] },
  {
    name: 'effects-edit-presets',
    path,
    scenarios: ['presets'],
    reachState: ({ getControl }) => getControl('effects.editPresets').click(),
  },
  {
    name: 'effects-preset-name-error',
    path,
    async reachState({ getControl, page }) {
      await getControl('effects.savePreset').click();
      await page.getByRole('textbox').press('Enter');
    },
  },
];
