import type { ScreenState } from '../support/ScreenState';

const path = '/settings/board';

export const SCREEN_STATES: ScreenState[] = [
  { name: 'board-unsupported', path, scenarios: ['bluetooth-unsupported'] },
  { name: 'board-permission', path, scenarios: ['bluetooth-denied'] },
  {
    name: 'board-permission-blocked',
    path,
    scenarios: ['bluetooth-blocked'],
    reachState: ({ getControl }) => getControl('board.grantAccess').click(),
  },
  { name: 'board-bluetooth-off', path, scenarios: ['bluetooth-off'] },
  { name: 'board-nothing-paired', path, scenarios: ['nothing-paired'] },
  { name: 'board-devices', path },
  {
    name: 'board-all-devices',
    path,
    reachState: ({ getControl }) => getControl('board.showAll').click(),
  },
  { name: 'board-connecting', path, scenarios: ['board-connecting'] },
  { name: 'board-connected', path, scenarios: ['playing', 'board-connected'] },
  { name: 'board-unreachable', path, scenarios: ['board-unreachable'] },
  { name: 'board-dropped', path, scenarios: ['board-dropped'] },
  {
    name: 'board-disconnected',
    path,
    scenarios: ['board-connected'],
    reachState: ({ getControl }) => getControl('board.disconnect').click(),
  },
];
