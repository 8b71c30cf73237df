import { screen } from '@testing-library/react-native';

import { DEMO_ALBUM_DIRECTORY_ID } from '../../../../dev/demo/demoLibrary';
import { renderApp } from '../../../../tests/support/renderApp';
import { createDemoPlatform } from '../../../../tests/support/startServices';
import { getTrackIds } from '../../../services/playlists/Playlist';

const [CAST_OFF, COPPER_SKY, SALT] = ['01 Cast Off', '02 Copper Sky', '03 Salt and Rope'].map(
  (name) => `${DEMO_ALBUM_DIRECTORY_ID}/${name}.mp3`,
);
const GONE = 'internal/Music/Gone.mp3';

async function renderLists(trackIds = [CAST_OFF, COPPER_SKY, SALT]) {
  const app = await renderApp({
    path: '/playlists',
    prepareServices: ({ playlists }) => playlists.createPlaylist('Run', trackIds),
  });
  const getItems = () => getTrackIds(app.services.playlists.store.getState().playlists[0]);
  return { ...app, getItems };
}

async function renderPlaylist(trackIds?) {
  const app = await renderLists(trackIds);
  await app.pressControl(/^Run, /);
  return app;
}

describe('Lists', () => {
  it('explains the permission when it is denied', async () => {
    const platform = createDemoPlatform();
    platform.mediaLibrary.setPermission('denied');
    await renderApp({ path: '/playlists', platform });
    expect(screen.getByLabelText('Grant access')).toBeOnTheScreen();
  });

  it('shows a duplicate name as an inline error', async () => {
    const app = await renderLists();
    await app.pressControl('New list');
    await app.typeText('Name', ' RUN ');
    await app.pressControl('Create');
    expect(screen.getByText('You already have a list with this name.')).toBeOnTheScreen();
  });

  it('shows the new name after a rename', async () => {
    const app = await renderLists();
    await app.pressControl('Options for Run');
    await app.pressControl('Rename');
    await app.typeText('Name', 'Walk');
    await app.pressControl('Save');
    expect(screen.getByLabelText(/^Walk, 3 tracks/)).toBeOnTheScreen();
  });

  it('keeps the playlist when its deletion is cancelled', async () => {
    const app = await renderLists();
    await app.pressControl('Options for Run');
    await app.pressControl('Delete list');
    await app.pressControl('Cancel');
    expect(app.getItems()).toHaveLength(3);
  });

  it('counts the missing tracks on the card', async () => {
    await renderLists([CAST_OFF, GONE]);
    expect(screen.getByLabelText(/^Run, 2 tracks .* 1 missing$/)).toBeOnTheScreen();
  });
});

describe('a playlist', () => {
  it('plays from the pressed row when a track appears twice', async () => {
    const app = await renderPlaylist([CAST_OFF, COPPER_SKY, CAST_OFF]);
    await app.pressControl('Cast Off, Paper Lanterns');
    expect(app.services.playback.store.getState()).toMatchObject({
      currentIndex: 2,
      isPlayIntended: true,
      source: { kind: 'playlist', name: 'Run' },
    });
  });

  it('plays shuffled from the Shuffle button', async () => {
    const app = await renderPlaylist();
    await app.pressControl('Shuffle list');
    expect(app.services.playback.store.getState()).toMatchObject({
      isShuffled: true,
      isPlayIntended: true,
    });
  });

  it('disables Play when every track is missing', async () => {
    await renderPlaylist([GONE]);
    expect(screen.getByLabelText('Play list')).toBeDisabled();
  });

  it('moves a track with "Move down"', async () => {
    const app = await renderPlaylist();
    await app.pressControl('Options for Cast Off');
    await app.pressControl('Move down');
    expect(app.getItems()).toEqual([COPPER_SKY, CAST_OFF, SALT]);
  });

  it('restores a removed track with Undo', async () => {
    const app = await renderPlaylist();
    await app.pressControl('Options for Copper Sky');
    await app.pressControl('Remove');
    expect(app.getItems()).toEqual([CAST_OFF, SALT]);
    await app.pressControl('Undo');
    expect(app.getItems()).toEqual([CAST_OFF, COPPER_SKY, SALT]);
  });

  it('removes the selected tracks', async () => {
    const app = await renderPlaylist();
    await app.pressControl('Options for Cast Off');
    await app.pressControl('Select');
    await app.pressControl(/^Salt and Rope,/);
    await app.pressControl('Actions');
    await app.pressControl('Remove');
    expect(app.getItems()).toEqual([COPPER_SKY]);
  });

  it('removes only the missing tracks with "Remove missing tracks"', async () => {
    const app = await renderPlaylist([GONE, SALT]);
    await app.pressControl('List options');
    await app.pressControl('Remove missing tracks');
    expect(app.getItems()).toEqual([SALT]);
  });

  it('returns to Lists when it is deleted', async () => {
    const app = await renderPlaylist();
    await app.pressControl('List options');
    await app.pressControl('Delete list');
    await app.pressControl('Delete');
    expect(screen.getByText('No lists yet')).toBeOnTheScreen();
  });

  it('mounts fewer than 100 of 10,000 rows', async () => {
    await renderPlaylist(Array(10_000).fill(SALT));
    expect(screen.getAllByLabelText(/^Salt and Rope,/).length).toBeLessThan(100);
  });
});

describe('Add tracks', () => {
  it('adds the tracks selected in two directories in the order of selection', async () => {
    const app = await renderPlaylist([]);
    await app.pressControl('Add tracks');
    await app.pressControl(/Download/);
    await app.pressControl(/^voice note 2,/);
    await app.pressControl('Up one folder');
    await app.pressControl(/Internal storage/);
    await app.pressControl(/Music/);
    await app.pressControl(/Paper Lanterns/);
    await app.pressControl(/Late Ferry/);
    await app.pressControl(/^Cast Off,/);
    await app.pressControl('Add 2 tracks');
    expect(app.getItems()).toEqual(['internal/Download/voice note 2.wav', CAST_OFF]);
  });

  it('selects the tracks of subdirectories with "Select all"', async () => {
    const app = await renderPlaylist([]);
    await app.pressControl('Add tracks');
    await app.pressControl(/Internal storage/);
    await app.pressControl('Select all');
    expect(screen.getByLabelText('Add 18 tracks')).toBeEnabled();
  });
});
