import { formatBackup, parseBackup } from '../src/services/backup/backupFile';
import { createBackup } from '../src/services/backup/testing/createBackup';
import { MAX_PRESET_COUNT } from '../src/services/effects/EffectsPreset';
import { MAX_QUEUE_LENGTH } from '../src/services/playback/PlaybackService';
import {
  MAX_PLAYLIST_COUNT,
  MAX_PLAYLIST_ITEM_COUNT,
  MAX_TOTAL_ITEM_COUNT,
} from '../src/services/playlists/Playlist';
import {
  createMediaLibrary,
  startFakeDevice,
} from '../src/services/playlists/testing/startFakeDevice';

const TRACK_ID = 'internal/Music/a.mp3';
const SOURCE = { kind: 'all' };

let app;
beforeEach(async () => {
  app = await startFakeDevice(createMediaLibrary([TRACK_ID]));
});

test('playTracks past MAX_QUEUE_LENGTH keeps the queue and names the limit', () => {
  app.playback.playTracks([TRACK_ID], { source: SOURCE });
  app.playback.playTracks(Array(MAX_QUEUE_LENGTH + 1).fill(TRACK_ID), { source: SOURCE });
  expect(app.playback.store.getState().items).toHaveLength(1);
  expect(app.getNotice()).toMatchObject({ params: { limit: MAX_QUEUE_LENGTH }, isError: true });
});

test('createPlaylist past MAX_PLAYLIST_ITEM_COUNT creates nothing', async () => {
  const trackIds = Array(MAX_PLAYLIST_ITEM_COUNT + 1).fill(TRACK_ID);
  expect(await app.playlists.createPlaylist('Long', trackIds)).toEqual({ error: 'playlistFull' });
  expect(app.getContents()).toEqual({});
});

test('restoreBackup past MAX_TOTAL_ITEM_COUNT is refused before any track is matched', async () => {
  const trackIds = Array(Math.ceil((MAX_TOTAL_ITEM_COUNT + 1) / 3)).fill(TRACK_ID);
  const playlists = ['A', 'B', 'C'].map((name) => ({ name, trackIds }));
  const resolveBackupData = jest.spyOn(app.playlists, 'resolveBackupData');
  expect(await app.backup.restoreBackup(createBackup({ playlists }))).toBe('overLimit');
  expect(resolveBackupData).not.toHaveBeenCalled();
});

test('parseBackup past MAX_PLAYLIST_COUNT names the playlists field', () => {
  const playlists = Array(MAX_PLAYLIST_COUNT + 1).fill({ name: 'A', trackIds: [] });
  expect(parseBackup(formatBackup(createBackup({ playlists })))).toEqual({
    error: 'invalidField',
    fieldPath: 'playlists',
  });
});

test('createPreset past MAX_PRESET_COUNT rejects and stores nothing', async () => {
  for (let index = 0; index < MAX_PRESET_COUNT; index += 1) {
    await app.effects.createPreset(`Preset ${index}`);
  }
  await expect(app.effects.createPreset('One more')).rejects.toThrow(/MAX_PRESET_COUNT/);
  expect(app.effects.getPresets()).toHaveLength(MAX_PRESET_COUNT);
});

test('a title of 501 characters is cut to 500', async () => {
  app.platform.mediaLibrary.updateFile(TRACK_ID, { title: 'a'.repeat(501) });
  await app.rescanLibrary();
  expect(app.library.getTrack(TRACK_ID).title).toHaveLength(500);
});
