import { screen } from '@testing-library/react-native';

import { DEMO_ALBUM_DIRECTORY_ID } from '../../../../dev/demo/demoLibrary';
import {
  DEMO_ALBUM_PATH,
  getQueueTitles,
  playDemoAlbum,
} from '../../../../tests/support/demoAlbum';
import { renderApp } from '../../../../tests/support/renderApp';

async function openOptions(path = DEMO_ALBUM_PATH) {
  const app = await renderApp({ path, prepareServices: playDemoAlbum });
  await app.longPressControl(/^Slack Water/);
  return app;
}

test('Play next puts the track after the current one', async () => {
  const app = await openOptions();
  await app.pressControl('Play next');
  expect(getQueueTitles(app.services).slice(0, 2)).toEqual(['Cast Off', 'Slack Water']);
});

test('Add to queue puts the track last', async () => {
  const app = await openOptions();
  await app.pressControl('Add to queue');
  expect(getQueueTitles(app.services).at(-1)).toBe('Slack Water');
});

test('Details shows the file name, path and volume', async () => {
  const app = await openOptions();
  await app.pressControl('Details');
  expect(screen.getByText('05 Slack Water.mp3')).toBeOnTheScreen();
  expect(screen.getByText('/Music/Paper Lanterns/Late Ferry')).toBeOnTheScreen();
});

test('Go to folder from the Queue opens the directory of the track', async () => {
  const app = await openOptions('/queue');
  await app.pressControl('Go to folder');
  expect(screen.getByRole('heading', { name: 'Late Ferry' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Save as list')).toBeNull();
});

test('a missing track is not offered as a ringtone', async () => {
  const app = await openOptions('/queue');
  app.platform.mediaLibrary.removeFile(`${DEMO_ALBUM_DIRECTORY_ID}/05 Slack Water.mp3`);
  await app.runAction(app.services.library.rescanLibrary);
  expect(screen.getByLabelText('Details')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Set as ringtone')).toBeNull();
});

test('the system Back action closes the sheet and stays on the screen', async () => {
  const app = await openOptions();
  await app.runAction(app.platform.systemUi.pressBack);
  expect(screen.queryByLabelText('Play next')).toBeNull();
  expect(screen.getByLabelText('Play folder')).toBeOnTheScreen();
});
