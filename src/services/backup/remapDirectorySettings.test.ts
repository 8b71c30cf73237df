import { createMediaLibrary, startFakeDevice } from '../playlists/testing/startFakeDevice';
import { DEFAULT_SETTINGS } from '../settings/Settings';
import { createBackup } from './testing/createBackup';

async function restoreSettings(trackIds, changes) {
  const { backup, settings } = await startFakeDevice(createMediaLibrary(trackIds));
  await backup.restoreBackup(createBackup({ settings: { ...DEFAULT_SETTINGS, ...changes } }));
  return settings.store.getState().settings;
}

test("a restore hides an old card's directory on the new card too", async () => {
  const settings = await restoreSettings(['NEW/Notes/a.mp3'], {
    hiddenDirectoryIds: ['OLD/Notes'],
  });
  expect(settings.hiddenDirectoryIds).toEqual(['OLD/Notes', 'NEW/Notes']);
});

test("a restore applies an old card's sort order to the new card", async () => {
  const trackSortOrders = { 'OLD/Talks': 'newest' };
  const settings = await restoreSettings(['NEW/Talks/a.mp3'], { trackSortOrders });
  expect(settings.trackSortOrders['NEW/Talks']).toBe('newest');
});

test.each([
  ['the old card is still known', 'OLD/Notes', ['OLD/b.mp3', 'NEW/Notes/a.mp3']],
  ['two cards have the path', 'OLD/Notes', ['NEW/Notes/a.mp3', 'OTHER/Notes/a.mp3']],
  ['only the internal storage has the path', 'OLD/Notes', ['internal/Notes/a.mp3']],
  ["the hidden directory is the old card's root", 'OLD', ['NEW/a.mp3']],
])('a restore hides nothing more when %s', async (_description, directoryId, trackIds) => {
  const settings = await restoreSettings(trackIds, { hiddenDirectoryIds: [directoryId] });
  expect(settings.hiddenDirectoryIds).toEqual([directoryId]);
});
