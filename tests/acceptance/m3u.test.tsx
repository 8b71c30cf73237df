import { screen } from '@testing-library/react-native';

import { DEMO_ALBUM_DIRECTORY_ID } from '../../dev/demo/demoLibrary';
import { getTrackIds } from '../../src/services/playlists/Playlist';
import { renderApp } from '../support/renderApp';

async function importContent(content) {
  const app = await renderApp({ path: '/playlists' });
  app.platform.fileStore.setPickedFile({ path: 'Download/From PC.m3u', content });
  await app.pressControl('Import a list');
  return app;
}

it('importing a Windows M3U reports the match count and lists the other entries', async () => {
  await importContent('\uFEFF#EXTM3U\r\nD:\\Late Ferry\\01 CAST OFF.mp3\r\nD:\\Gone.mp3\r\n');

  expect(screen.getByText('Found 1 of 2 tracks')).toBeOnTheScreen();
  expect(screen.getByLabelText('D:\\Gone.mp3, Entry 2 · Not in your folders')).toBeOnTheScreen();
});

it('"Open list" in the report shows the imported tracks', async () => {
  const app = await importContent('01 Cast Off.mp3');
  await app.pressControl('Open list');

  expect(screen.getByLabelText('Cast Off, Paper Lanterns')).toBeOnTheScreen();
});

it('importing a Latin-1 file names the encoding as the cause', async () => {
  await importContent(Buffer.from('04 Marée basse.flac', 'latin1'));

  expect(screen.getByText('This file is not saved as UTF-8')).toBeOnTheScreen();
});

it('importing a file over 20 MB states the limit', async () => {
  await importContent('#'.repeat(20 * 1024 * 1024 + 1));

  expect(screen.getByText(/larger than 20 MB/)).toBeOnTheScreen();
});

it('cancelling the file picker stays on Lists', async () => {
  const app = await renderApp({ path: '/playlists' });
  await app.pressControl('Import a list');

  expect(screen.getByText('No lists yet')).toBeOnTheScreen();
});

it('an exported list imports again with the same tracks', async () => {
  const trackIds = ['03 Salt and Rope', '01 Cast Off', '03 Salt and Rope'].map(
    (name) => `${DEMO_ALBUM_DIRECTORY_ID}/${name}.mp3`,
  );
  const app = await renderApp({
    path: '/playlists',
    prepareServices: ({ playlists }) => playlists.createPlaylist('Run', trackIds),
  });
  await app.pressControl('Options for Run');
  await app.pressControl('Export as M3U');
  const [{ fileName, text }] = app.platform.fileStore.exportedFiles;
  app.platform.fileStore.setPickedFile({ path: fileName, content: text });
  await app.pressControl(/^Import a list/);

  expect(screen.getByText('Imported “Run (2)”')).toBeOnTheScreen();
  expect(app.services.playlists.store.getState().playlists.map(getTrackIds)).toEqual([
    trackIds,
    trackIds,
  ]);
});
