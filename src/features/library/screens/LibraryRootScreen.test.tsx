import { screen } from '@testing-library/react-native';

import { DEMO_USB_VOLUME_ID } from '../../../../dev/demo/demoLibrary';
import { renderApp } from '../../../../tests/support/renderApp';
import { createDemoPlatform } from '../../../../tests/support/startServices';

function renderRoot(configureLibrary = (_mediaLibrary) => {}) {
  const platform = createDemoPlatform();
  configureLibrary(platform.mediaLibrary);
  return renderApp({ path: '/directories', platform });
}

test('after a permanent denial, Grant access opens the system settings', async () => {
  const app = await renderRoot((mediaLibrary) => mediaLibrary.setPermission('blocked'));
  await app.pressControl('Grant access');
  expect(app.platform.mediaLibrary.getSettingsOpenCount()).toBe(1);
});

test('a permission revoked in the background brings the explanation back', async () => {
  const { platform, runAction } = await renderRoot();
  platform.mediaLibrary.setPermission('denied');
  await runAction(() => platform.appLifecycle.setForeground(true));
  expect(screen.getByText('Let Foldtone find your music')).toBeOnTheScreen();
});

test('an unplugged drive shows as not available', async () => {
  const app = await renderRoot();
  await app.runAction(() => app.platform.mediaLibrary.unmountVolume(DEMO_USB_VOLUME_ID));
  expect(screen.getByLabelText('USB drive, Not available')).toBeOnTheScreen();
});

test('choosing a new drive in the picker lists its tracks', async () => {
  const app = await renderRoot((library) => library.setUsbGrant(DEMO_USB_VOLUME_ID, null));
  await app.pressControl('USB drive, Tap to allow access');
  await app.pressControl('Choose drive');
  expect(screen.getByLabelText('USB drive, 4 tracks')).toBeOnTheScreen();
});

test('Rescan reports the track count', async () => {
  const app = await renderRoot();
  await app.pressControl('Rescan');
  expect(screen.getByText('Scan finished: 31 tracks')).toBeOnTheScreen();
});

test('a failed scan shows its cause', async () => {
  await renderRoot((mediaLibrary) => mediaLibrary.failOperation('list', 'internal'));
  expect(screen.getByText(/could not be read/)).toBeOnTheScreen();
});

async function hideDownloadDirectory() {
  const app = await renderRoot();
  await app.pressControl('Options for Download');
  await app.pressControl('Hide folder');
  return app;
}

test('a hidden directory leaves the root', async () => {
  await hideDownloadDirectory();
  expect(screen.queryByLabelText(/^Download, \d/)).toBeNull();
});

test('a hidden directory returns through Settings', async () => {
  const app = await hideDownloadDirectory();
  await app.pressControl('Settings');
  await app.pressControl(/^Hidden folders/);
  await app.pressControl('Show Download again');
  await app.pressControl('Folders');
  expect(screen.getByLabelText(/^Download, \d/)).toBeOnTheScreen();
});
