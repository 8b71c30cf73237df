import type { ScreenState } from '../support/ScreenState';

const path = '/settings/shortcuts';

export const SCREEN_STATES: ScreenState[] = [
  { name: 'keyboard-shortcuts', path },
  {
    name: 'keyboard-shortcuts-lists',
    path,
    reachState: ({ getControl }) => getControl('keyboard.leaveList').focus(),
  },
];
