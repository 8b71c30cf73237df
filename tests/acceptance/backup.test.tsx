import { screen } from '@testing-library/react-native';

import { DEMO_ALBUM_DIRECTORY_ID } from '../../dev/demo/demoLibrary';
import { formatBackup } from '../../src/services/backup/backupFile';
import { createBackup } from '../../src/services/backup/testing/createBackup';
import { renderApp } from '../support/renderApp';

const path = '/settings/backup';

function getUserData({ playlists, radio, effects, settings }) {
  const omitId = ({ id: _id, ...fields }) => fields;
  const { favourites, customStations } = radio.getBackupData();
  return {
    playlists: playlists.getBackupData(),
    favourites,
    customStations: customStations.map(omitId),
    presets: effects.getPresets().map(omitId),
    settings: settings.store.getState().settings,
  };
}

async function pickContent(content) {
  const app = await renderApp({ path });
  app.platform.fileStore.setPickedFile({ path: null, content });
  await app.pressControl('Restore from a file');
  return app;
}

it('a backup saved on one phone restores whole on a fresh install', async () => {
  const { stations, presets } = createBackup();
  const oldPhone = await renderApp({
    path,
    async prepareServices({ playlists, radio, effects, settings }) {
      await playlists.createPlaylist('Run', [`${DEMO_ALBUM_DIRECTORY_ID}/01 Cast Off.mp3`]);
      await radio.toggleFavourite(stations.favourites[0]);
      await radio.saveCustomStation({ name: 'Campus', streamUrl: 'https://example.test/live' });
      await effects.mergePresets(presets).saved;
      await settings.updateSettings({ theme: 'dark', fadeInMs: 2500 });
    },
  });
  await oldPhone.pressControl('Save a backup');
  const expected = getUserData(oldPhone.services);
  screen.unmount();

  const newPhone = await pickContent(oldPhone.platform.fileStore.exportedFiles[0].text);
  await newPhone.pressControl('Restore');

  expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  expect(expected.customStations).toHaveLength(1);
  expect(getUserData(newPhone.services)).toEqual(expected);
});

it('picking a backup shows what it holds and changes nothing yet', async () => {
  const app = await pickContent(formatBackup(createBackup()));

  expect(screen.getByLabelText('Restore this backup?')).toHaveTextContent(
    /Lists1.*Tracks in lists2/,
  );
  expect(app.services.playlists.getBackupData()).toEqual([]);
});

it('picking a backup with an invalid value names the field and offers no restore', async () => {
  await pickContent(formatBackup(createBackup()).replace('"dark"', '"sepia"'));

  expect(screen.getByText(/invalid value at “settings\.theme”/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Restore')).toBeNull();
});

it('saving to a full volume shows an error', async () => {
  const app = await renderApp({ path });
  app.platform.fileStore.setWritesFailing(true);
  await app.pressControl('Save a backup');

  expect(screen.getByText('No backup was saved')).toBeOnTheScreen();
});
