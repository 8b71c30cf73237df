import { fireEvent, screen } from '@testing-library/react-native';

import { DEMO_ALBUM_DIRECTORY_ID } from '../../../../dev/demo/demoLibrary';
import {
  DEMO_ALBUM_PATH,
  getQueueTitles,
  playDemoAlbum,
} from '../../../../tests/support/demoAlbum';
import { renderApp } from '../../../../tests/support/renderApp';

async function startSelection(options = { path: DEMO_ALBUM_PATH }) {
  const app = await renderApp(options);
  await app.longPressControl(/^Slack Water/);
  await app.pressControl('Select');
  return app;
}

test('Select checks the row that was long-pressed', async () => {
  await startSelection();
  expect(screen.getByRole('checkbox', { name: /^Slack Water/ })).toBeChecked();
});

test('selected tracks join the queue in the shown order', async () => {
  const app = await startSelection();
  await app.pressControl(/^Copper Sky/);
  await app.pressControl('Actions');
  await app.pressControl('Add to queue');
  expect(getQueueTitles(app.services)).toEqual(['Copper Sky', 'Slack Water']);
});

test('an action ends the selection', async () => {
  const app = await startSelection();
  await app.pressControl('Actions');
  await app.pressControl('Play next');
  expect(screen.queryAllByRole('checkbox')).toEqual([]);
});

test('Select all counts every track', async () => {
  const app = await startSelection();
  await app.pressControl('Select all');
  expect(screen.getByText('6 selected')).toBeOnTheScreen();
});

test('selected tracks go into an existing playlist', async () => {
  const app = await startSelection({
    path: DEMO_ALBUM_PATH,
    prepareServices: ({ playlists }) => playlists.createPlaylist('Run'),
  });
  await app.pressControl('Select all');
  await app.pressControl('Actions');
  await app.pressControl('Add to list');
  await app.pressControl(/^Run/);
  expect(app.services.playlists.store.getState().playlists[0].items).toHaveLength(6);
});

test('Remove takes the selected items out of the Queue', async () => {
  const app = await startSelection({ path: '/queue', prepareServices: playDemoAlbum });
  await app.pressControl(/^Copper Sky/);
  await app.pressControl('Actions');
  await app.pressControl('Remove');
  expect(getQueueTitles(app.services)).toEqual([
    'Cast Off',
    'Salt and Rope',
    'Signal Lamp',
    'Late Ferry',
  ]);
});

test('the system Back action ends the selection', async () => {
  const app = await startSelection();
  await app.runAction(app.platform.systemUi.pressBack);
  expect(screen.queryByText('1 selected')).toBeNull();
});

test('a selected track that a scan removes leaves the count', async () => {
  const app = await startSelection();
  await app.pressControl(/^Copper Sky/);
  app.platform.mediaLibrary.removeFile(`${DEMO_ALBUM_DIRECTORY_ID}/05 Slack Water.mp3`);
  await app.runAction(app.services.library.rescanLibrary);
  expect(screen.getByText('1 selected')).toBeOnTheScreen();
});

async function openPlaylistSheet() {
  const app = await startSelection({
    path: DEMO_ALBUM_PATH,
    prepareServices: ({ playlists }) => playlists.createPlaylist('Run'),
  });
  await app.pressControl('Actions');
  await app.pressControl('Add to list');
  return app;
}

test('cancelling Add to list keeps the selection', async () => {
  const app = await openPlaylistSheet();
  await app.pressKey('Escape');
  expect(screen.getByText('1 selected')).toBeOnTheScreen();
});

test('a double tap on a playlist adds the selection once', async () => {
  const app = await openPlaylistSheet();
  const row = screen.getByLabelText(/^Run/);
  await app.runAction(() => [row, row].forEach((element) => fireEvent.press(element)));
  expect(app.services.playlists.store.getState().playlists[0].items).toHaveLength(1);
});
