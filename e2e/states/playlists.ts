import type { PreviewPage } from '../support/openPreview';
import type { ScreenState } from '../support/ScreenState';

const WITH_PLAYLISTS = { path: '/playlists', scenarios: ['playlists', 'playing'] };
const IN_PLAYLIST = { ...WITH_PLAYLISTS, path: '/playlists/1' };
const IN_PICKER = { path: '/playlists/add-tracks?playlistId=1', scenarios: ['playlists'] };

const openOptions = ({ getControl }: PreviewPage): Promise<void> =>
  getControl('playlists.options').click();
const startImport = ({ getControl }: PreviewPage): Promise<void> =>
  getControl('playlists.importAction').click();

export const SCREEN_STATES: ScreenState[] = [
  { name: 'playlists', ...WITH_PLAYLISTS },
  { name: 'playlists-empty', path: '/playlists' },
  { name: 'playlists-permission', path: '/playlists', scenarios: ['first-launch'] },
  { name: 'playlists-unreadable', path: '/playlists', scenarios: ['playlists-unreadable'] },
  {
    name: 'playlists-name-error',
    ...WITH_PLAYLISTS,
    async reachState({ page, getControl }) {
      await getControl('playlists.newPlaylist').click();
      await page.getByRole('textbox').fill('run');
      await page.keyboard.press('Enter');
    },
  },
  { name: 'playlists-detail', ...IN_PLAYLIST },
  { name: 'playlists-detail-empty', ...WITH_PLAYLISTS, path: '/playlists/5' },
  { name: 'playlists-detail-not-found', path: '/playlists/9' },
  {
    name: 'playlists-detail-scrolled',
    path: '/playlists/4',
    scenarios: ['playlists', 'usb-unplugged'],
    async reachState({ page, getControlByText }) {
      await getControlByText('Cast Off').focus();
      await page.keyboard.press('End');
    },
  },
  {
    name: 'playlists-options',
    ...IN_PLAYLIST,
    scenarios: ['playlists', 'usb-unplugged'],
    reachState: openOptions,
  },
  {
    name: 'playlists-delete',
    ...IN_PLAYLIST,
    async reachState(preview) {
      await openOptions(preview);
      await preview.getControl('playlists.deleteAction').click();
    },
  },
  {
    name: 'playlists-add-sheet',
    ...IN_PLAYLIST,
    async reachState(preview) {
      await openOptions(preview);
      await preview.getControl('options.addToPlaylist').click();
    },
  },
  { name: 'playlists-picker', ...IN_PICKER },
  {
    name: 'playlists-picker-selection',
    ...IN_PICKER,
    async reachState({ page, getControlByText }) {
      await page.getByText('Download', { exact: true }).click();
      await getControlByText('voice note 2').click();
    },
  },
  {
    name: 'playlists-import',
    path: '/playlists',
    scenarios: ['m3u-file'],
    reachState: startImport,
  },
  {
    name: 'playlists-import-error',
    path: '/playlists',
    scenarios: ['empty-file'],
    reachState: startImport,
  },
];
