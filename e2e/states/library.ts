import { DEMO_ALBUM_PATH, getDirectoryPath } from '../../tests/support/demoAlbum';
import type { PreviewPage } from '../support/openPreview';
import type { ScreenState } from '../support/ScreenState';

const ROOT = { path: '/directories' };
const ALBUM = { path: DEMO_ALBUM_PATH, scenarios: ['playing'] };

const openTrackOptions = ({ getControl }: PreviewPage) =>
  getControl('common.optionsFor', { name: 'Cast Off' }).click();

export const SCREEN_STATES: ScreenState[] = [
  { name: 'library-root', ...ROOT, scenarios: ['playing', 'usb-unplugged'] },
  { name: 'library-permission', ...ROOT, scenarios: ['first-launch'] },
  { name: 'library-permission-blocked', ...ROOT, scenarios: ['permission-blocked'] },
  { name: 'library-scanning', ...ROOT, scenarios: ['scanning'] },
  { name: 'library-scan-failed', ...ROOT, scenarios: ['scan-failed', 'usb-not-granted'] },
  { name: 'library-no-music', ...ROOT, scenarios: ['no-music'] },
  {
    name: 'library-usb-grant',
    ...ROOT,
    scenarios: ['usb-not-granted'],
    reachState: ({ getControl }) => getControl('library.usbDrive').click(),
  },
  { name: 'library-album', ...ALBUM },
  { name: 'library-subdirectories', path: getDirectoryPath('internal/Music') },
  {
    name: 'library-loose-files',
    path: getDirectoryPath('internal/Download'),
    scenarios: ['playing'],
    settings: { controlsBottom: false },
  },
  { name: 'library-directory-gone', path: getDirectoryPath('internal/Gone') },
  {
    name: 'library-directory-options',
    ...ALBUM,
    reachState: ({ getControl }) => getControl('directories.options').click(),
  },
  {
    name: 'library-sort',
    ...ALBUM,
    async reachState({ getControl }) {
      await getControl('directories.options').click();
      await getControl('directories.sortBy').click();
    },
  },
  { name: 'library-track-options', ...ALBUM, reachState: openTrackOptions },
  {
    name: 'library-track-details',
    ...ALBUM,
    async reachState(preview) {
      await openTrackOptions(preview);
      await preview.getControl('options.details').click();
    },
  },
  {
    name: 'library-selection',
    ...ALBUM,
    async reachState(preview) {
      await openTrackOptions(preview);
      await preview.getControl('options.select').click();
      await preview.getControlByText('Salt and Rope').click();
    },
  },
  {
    name: 'library-snackbar',
    ...ALBUM,
    async reachState({ getControl }) {
      await getControl('directories.options').click();
      await getControl('directories.hide').click();
    },
  },
  { name: 'search-prompt', path: '/directories/search' },
  {
    name: 'search-results',
    path: '/directories/search',
    scenarios: ['playing'],
    reachState: ({ page }) => page.getByRole('searchbox').fill('ferry'),
  },
  {
    name: 'search-no-results',
    path: '/directories/search',
    reachState: ({ page }) => page.getByRole('searchbox').fill('polka'),
  },
];
