import { createFakeKeyValueStore } from '../../../dev/fakes/createFakeKeyValueStore';
import { createMediaLibrary, startFakeDevice } from './testing/startFakeDevice';

const INTERNAL = 'internal/Music/a.mp3';
const SD = '1234-ABCD/Music/b.mp3';
const MOVED = 'internal/Archive/a.mp3';
const CONTENTS = { Run: [INTERNAL, SD, INTERNAL] };

async function startWithPlaylist() {
  const app = await startFakeDevice(createMediaLibrary([INTERNAL, SD]));
  await app.playlists.createPlaylist('Run', CONTENTS.Run);
  return { ...app, mediaLibrary: app.platform.mediaLibrary };
}

it('keeps a 10,000-item playlist in a 50,000-track library across a restart', async () => {
  const libraryIds = Array.from(
    { length: 50_000 },
    (_, index) => `internal/Music/Исполнитель ${index % 4000}/曲 ${index}.mp3`,
  );
  const trackIds = Array.from(
    { length: 10_000 },
    (_, index) => libraryIds[(index * 7919) % 50_000],
  );
  const app = await startFakeDevice(createMediaLibrary(libraryIds));
  await app.playlists.createPlaylist('Long', trackIds);

  // With the scan failing, the tracks can only come from storage.
  app.platform.mediaLibrary.failOperation('list');
  const restarted = await app.restartFakeDevice();

  expect(restarted.getContents()).toEqual({ Long: trackIds });
  expect(trackIds.filter((id) => restarted.library.getTrack(id).isMissing)).toEqual([]);
});

it('keeps the items of an SD card that mounts after the first scan', async () => {
  const app = await startWithPlaylist();
  app.mediaLibrary.unmountVolume('1234-ABCD');
  const restarted = await app.restartFakeDevice();
  expect([restarted.getContents(), restarted.library.getTrack(SD).isMissing]).toEqual([
    CONTENTS,
    true,
  ]);

  app.mediaLibrary.mountVolume('1234-ABCD');
  await restarted.rescanLibrary();
  expect([restarted.getContents(), restarted.library.getTrack(SD).isMissing]).toEqual([
    CONTENTS,
    false,
  ]);
});

it.each([
  ['a reindex with new row ids', (media) => media.reindexFiles()],
  ['edited tags', (media) => media.updateFile(INTERNAL, { title: 'New', sizeBytes: 1 })],
  ['a failed scan', (media) => media.failOperation('list')],
  ['a deleted file', (media) => media.removeFile(INTERNAL)],
  ['a revoked permission', (media) => media.setPermission('denied')],
])('leaves the playlists unchanged after %s', async (_description, changeDevice) => {
  const app = await startWithPlaylist();
  const { playlists } = app.playlists.store.getState();
  changeDevice(app.mediaLibrary);
  await app.rescanLibrary();
  expect(app.playlists.store.getState().playlists).toBe(playlists);
  expect((await app.restartFakeDevice()).getContents()).toEqual(CONTENTS);
});

it('keeps the title of an item whose file was deleted', async () => {
  const app = await startWithPlaylist();
  app.mediaLibrary.updateFile(INTERNAL, { title: 'Amber Hills' });
  await app.rescanLibrary();
  app.mediaLibrary.removeFile(INTERNAL);
  await app.rescanLibrary();
  const { library } = await app.restartFakeDevice();
  expect(library.getTrack(INTERNAL)).toMatchObject({ title: 'Amber Hills', isMissing: true });
});

it('points every item of a moved file at its new path', async () => {
  const app = await startWithPlaylist();
  app.mediaLibrary.moveFile(INTERNAL, MOVED);
  await app.rescanLibrary();
  expect((await app.restartFakeDevice()).getContents()).toEqual({ Run: [MOVED, SD, MOVED] });
});

it('loses no playlist when the process is killed after any write of a scan', async () => {
  const app = await startWithPlaylist();
  await app.storage.waitUntilIdle();
  const { keyValueStore } = app.platform;
  const snapshots = [new Map(keyValueStore.values)];
  keyValueStore.setWriteListener(() => snapshots.push(new Map(keyValueStore.values)));
  app.mediaLibrary.moveFile(INTERNAL, MOVED);
  app.mediaLibrary.addFiles([{ relativePath: 'Music/new.mp3' }]);
  await app.rescanLibrary();

  expect(snapshots.length).toBeGreaterThan(1);
  for (const snapshot of snapshots) {
    const restarted = await startFakeDevice(app.mediaLibrary, createFakeKeyValueStore(snapshot));
    expect(restarted.getContents()).toEqual({ Run: [MOVED, SD, MOVED] });
  }
});

it('restores the state of the last edit when the process is killed after any write', async () => {
  const app = await startWithPlaylist();
  await app.storage.waitUntilIdle();
  const { playlists, platform } = app;
  const [{ id, items }] = playlists.store.getState().playlists;
  const checkpoints = [];
  platform.keyValueStore.setWriteListener(() =>
    checkpoints.push({
      values: new Map(platform.keyValueStore.values),
      expected: app.getContents(),
    }),
  );

  const edits = [
    // Grows the record past one chunk, and shrinks it again with the deletion.
    () => playlists.createPlaylist('Long', Array(40_000).fill(SD)),
    () => playlists.moveItem(id, 0, 1),
    () => playlists.removeItems(id, [items[0].id]),
    () => playlists.renamePlaylist(id, 'Walk'),
    () => playlists.deletePlaylist(playlists.searchPlaylists('Long')[0].id),
  ];
  for (const applyEdit of edits) {
    await applyEdit();
    await app.storage.waitUntilIdle();
  }

  expect(checkpoints).toHaveLength(edits.length);
  for (const { values, expected } of checkpoints) {
    const restarted = await startFakeDevice(app.mediaLibrary, createFakeKeyValueStore(values));
    expect(restarted.getContents()).toEqual(expected);
  }
});

test('Undo of Remove missing after a rescan restores the title', async () => {
  const app = await startFakeDevice(createMediaLibrary([]));
  const [trackId] = app.platform.mediaLibrary.addFiles([{ relativePath: 'a.mp3', title: 'Song' }]);
  await app.rescanLibrary();
  const { playlist } = await app.playlists.createPlaylist('Run', [trackId]);
  app.platform.mediaLibrary.removeFile(trackId);
  await app.rescanLibrary();
  await app.playlists.removeMissingItems(playlist.id);
  await app.rescanLibrary();
  app.getNotice().action.onPress();
  expect(app.getContents()).toEqual({ Run: [trackId] });
  expect(app.library.getTrack(trackId).title).toBe('Song');
});
