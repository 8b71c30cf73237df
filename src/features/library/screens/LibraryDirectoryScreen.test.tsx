import { screen } from '@testing-library/react-native';

import {
  DEMO_ALBUM_PATH,
  getDirectoryPath,
  getQueueTitles,
} from '../../../../tests/support/demoAlbum';
import { renderApp } from '../../../../tests/support/renderApp';
import { createDemoPlatform } from '../../../../tests/support/startServices';

test('pressing a track queues its directory and starts at that track', async () => {
  const app = await renderApp({ path: DEMO_ALBUM_PATH });
  await app.pressControl(/^Salt and Rope/);
  const { items, nowPlaying } = app.services.playback.store.getState();
  expect([items.length, nowPlaying.title]).toEqual([6, 'Salt and Rope']);
});

test('Play folder includes subdirectories in natural order', async () => {
  const app = await renderApp({ path: getDirectoryPath('internal/Music/Paper Lanterns') });
  await app.pressControl('Play folder');
  expect(getQueueTitles(app.services).slice(3, 5)).toEqual(['Last Bus Home', 'Cast Off']);
});

test('adding a directory to the queue does not start playback', async () => {
  const app = await renderApp({ path: DEMO_ALBUM_PATH });
  await app.pressControl(/^Add to queue/);
  const { items, isPlayIntended } = app.services.playback.store.getState();
  expect([items.length, isPlayIntended]).toEqual([6, false]);
});

test('a breadcrumb opens its directory', async () => {
  const app = await renderApp({ path: DEMO_ALBUM_PATH });
  await app.pressControl('Music');
  expect(screen.getByRole('heading', { name: 'Music' })).toBeOnTheScreen();
});

test.each(['100% Hits', 'a%41 & b#c?d=e+f', '~7E (live) [2]'])(
  'a directory named %j opens',
  async (name) => {
    const platform = createDemoPlatform();
    platform.mediaLibrary.addFiles([{ relativePath: `${name}/Only track.mp3` }]);
    const app = await renderApp({ path: '/directories', platform });
    await app.pressControl(`${name}, 1 track`);
    expect(screen.getByText('Only track')).toBeOnTheScreen();
  },
);

test('after sorting by title, playback follows the shown order', async () => {
  const app = await renderApp({ path: DEMO_ALBUM_PATH });
  await app.pressControl('Folder options');
  await app.pressControl(/^Sort by,/);
  await app.pressControl('Title');
  await app.pressControl('Play folder');
  expect(getQueueTitles(app.services).slice(0, 3)).toEqual([
    'Cast Off',
    'Copper Sky',
    'Late Ferry',
  ]);
});

test('with "Show file names" a row shows the file name', async () => {
  await renderApp({
    path: DEMO_ALBUM_PATH,
    prepareServices: ({ settings }) => settings.updateSettings({ showFileNames: true }),
  });
  expect(screen.getByText('01 Cast Off.mp3')).toBeOnTheScreen();
});

test('a directory that does not exist explains itself', async () => {
  await renderApp({ path: getDirectoryPath('internal/Gone') });
  expect(screen.getByText('No music here')).toBeOnTheScreen();
});

test('Back after a breadcrumb goes up, and not down to the directory that was left', async () => {
  const app = await renderApp({ path: '/directories' });
  for (const label of [/^Internal storage,/, /^Music,/, /^Paper Lanterns,/, 'Music', 'Back']) {
    await app.pressControl(label);
  }
  expect(screen.getByRole('heading', { name: 'Internal storage' })).toBeOnTheScreen();
});

test('Go to folder inside that directory adds no screen', async () => {
  const app = await renderApp({ path: DEMO_ALBUM_PATH });
  for (const label of ['Options for Cast Off', 'Go to folder', 'Back'])
    await app.pressControl(label);
  expect(screen.getByText('Music folders')).toBeOnTheScreen();
});
