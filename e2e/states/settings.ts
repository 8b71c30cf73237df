import type { ScreenState } from '../support/ScreenState';

export const SCREEN_STATES: ScreenState[] = [
  { name: 'settings-top', path: '/settings', scenarios: ['playing'] },
  {
    name: 'settings-bottom',
    path: '/settings',
    reachState: ({ getControl }) => getControl('settings.about').scrollIntoViewIfNeeded(),
  },
  {
    name: 'settings-theme',
    path: '/settings',
    reachState: ({ getControl }) => getControl('settings.theme').click(),
  },
  {
    name: 'settings-language',
    path: '/settings',
    reachState: ({ getControl }) => getControl('settings.language').click(),
  },
  {
    name: 'settings-accent',
    path: '/settings/accent',
    reachState: ({ getControl }) => getControl('settings.swatchPink').click(),
  },
  {
    name: 'settings-accent-refused',
    path: '/settings/accent',
    async reachState({ getControl }) {
      await getControl('settings.hexCode').fill('#F5A623');
      const refusal = getControl('settings.useReadableShade');
      if (!(await refusal.isVisible())) await getControl('settings.hexCode').fill('#23409A');
      await refusal.scrollIntoViewIfNeeded();
    },
  },
  { name: 'settings-text-size', path: '/settings/text-size' },
  { name: 'settings-hidden-empty', path: '/settings/hidden' },
  {
    name: 'settings-hidden',
    path: '/settings/hidden',
    settings: { hiddenDirectoryIds: ['internal/Download', 'internal/Music/Tide Tables'] },
  },
  { name: 'settings-about', path: '/settings/about' },
];
