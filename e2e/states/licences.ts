import type { ScreenState } from '../support/ScreenState';

export const SCREEN_STATES: ScreenState[] = [
  { name: 'licences-list', path: '/settings/licences' },
  {
    name: 'licences-text',
    path: '/settings/licences',
    reachState: ({ page }) => page.getByRole('button', { name: 'AndroidSVG' }).click(),
  },
];
