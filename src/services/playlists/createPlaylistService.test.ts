import { createFakeKeyValueStore } from '../../../dev/fakes/createFakeKeyValueStore';
import { getRecordKey } from '../storage/loadRecord';
import { MAX_PLAYLIST_COUNT, MAX_PLAYLIST_ITEM_COUNT, MAX_TOTAL_ITEM_COUNT } from './Playlist';
import { createMediaLibrary, startFakeDevice } from './testing/startFakeDevice';

const [A, B, C, D] = ['a', 'b', 'c', 'd'].map((name) => `internal/Music/${name}.mp3`);

async function startWithPlaylist(trackIds = [A, B, C]) {
  const app = await startFakeDevice(createMediaLibrary([A, B, C, D]));
  const { playlist } = await app.playlists.createPlaylist('Run', trackIds);
  return { ...app, id: playlist.id, itemIds: playlist.items.map((item) => item.id) };
}

describe('names', () => {
  it('createPlaylist trims the name', async () => {
    const { playlists } = await startWithPlaylist();
    expect((await playlists.createPlaylist('  Walk ')).playlist.name).toBe('Walk');
  });

  it.each([
    [' ', 'empty'],
    ['a'.repeat(81), 'tooLong'],
    ['RUN', 'duplicate'],
  ])('createPlaylist(%j) returns the error %s', async (name, error) => {
    const { playlists } = await startWithPlaylist();
    expect(await playlists.createPlaylist(name)).toEqual({ error });
  });

  it('renamePlaylist accepts the current name in another case', async () => {
    const { playlists, id, getContents } = await startWithPlaylist();
    await playlists.renamePlaylist(id, 'RUN');
    expect(getContents()).toEqual({ RUN: [A, B, C] });
  });

  it('renamePlaylist refuses the name of another playlist', async () => {
    const { playlists, id } = await startWithPlaylist();
    await playlists.createPlaylist('Walk');
    expect(await playlists.renamePlaylist(id, 'walk')).toEqual({ error: 'duplicate' });
  });

  it('searchPlaylists matches words in any order without accents', async () => {
    const { playlists } = await startWithPlaylist();
    const { playlist } = await playlists.createPlaylist('Café morning');
    expect(playlists.searchPlaylists('MORN cafe')).toEqual([playlist]);
  });
});

describe('edits', () => {
  it('addTracks appends a track that is already in the playlist', async () => {
    const { playlists, id, getContents } = await startWithPlaylist();
    await playlists.addTracks(id, [A]);
    expect(getContents().Run).toEqual([A, B, C, A]);
  });

  it('addTracks leaves out a file that another app opened', async () => {
    const { playlists, id, getContents } = await startWithPlaylist();
    await playlists.addTracks(id, ['external/1/x.mp3', D]);
    expect(getContents().Run).toEqual([A, B, C, D]);
  });

  it.each([
    [0, 2, [B, C, A]],
    [2, 0, [C, A, B]],
    [0, -1, [A, B, C]],
    [2, 3, [A, B, C]],
  ])('moveItem(%i, %i) gives the expected order', async (fromIndex, toIndex, expected) => {
    const { playlists, id, getContents } = await startWithPlaylist();
    await playlists.moveItem(id, fromIndex, toIndex);
    expect(getContents().Run).toEqual(expected);
  });

  it('removeItems removes one of two items with the same track', async () => {
    const { playlists, id, itemIds, getContents } = await startWithPlaylist([A, B, A]);
    await playlists.removeItems(id, [itemIds[0]]);
    expect(getContents().Run).toEqual([B, A]);
  });

  it('removeMissingItems removes only the tracks whose files are gone', async () => {
    const app = await startWithPlaylist();
    app.platform.mediaLibrary.removeFile(B);
    await app.rescanLibrary();
    await app.playlists.removeMissingItems(app.id);
    expect(app.getContents().Run).toEqual([A, C]);
  });

  it('deletePlaylist leaves the other playlists', async () => {
    const { playlists, id, getContents } = await startWithPlaylist();
    await playlists.createPlaylist('Walk', [D]);
    await playlists.deletePlaylist(id);
    expect(getContents()).toEqual({ Walk: [D] });
  });
});

describe('Undo', () => {
  it('returns the removed items to their indexes', async () => {
    const { playlists, id, itemIds, getContents, getNotice } = await startWithPlaylist();
    await playlists.removeItems(id, [itemIds[0], itemIds[2]]);
    getNotice().action.onPress();
    expect(getContents().Run).toEqual([A, B, C]);
  });

  it('keeps the edits made since the removal', async () => {
    const { playlists, id, itemIds, getContents, getNotice } = await startWithPlaylist();
    await playlists.removeItems(id, [itemIds[1]]);
    const { action } = getNotice();
    await playlists.moveItem(id, 0, 1);
    await playlists.addTracks(id, [D]);
    action.onPress();
    expect(getContents().Run).toEqual([C, B, A, D]);
  });

  it('restores an item once when pressed twice', async () => {
    const { playlists, id, itemIds, getContents, getNotice } = await startWithPlaylist();
    await playlists.removeItems(id, [itemIds[1]]);
    getNotice().action.onPress();
    getNotice().action.onPress();
    expect(getContents().Run).toEqual([A, B, C]);
  });
});

describe('limits', () => {
  it('addTracks adds nothing when the playlist would pass its limit', async () => {
    const { playlists, id, getContents } = await startWithPlaylist();
    const result = await playlists.addTracks(id, Array(MAX_PLAYLIST_ITEM_COUNT - 2).fill(D));
    expect([result.error, getContents().Run]).toEqual(['playlistFull', [A, B, C]]);
  });

  it('createPlaylist refuses items past the total limit', async () => {
    const { playlists } = await startWithPlaylist();
    const trackIds = Array(Math.ceil(MAX_TOTAL_ITEM_COUNT / 3)).fill(D);
    await playlists.createPlaylist('1', trackIds);
    await playlists.createPlaylist('2', trackIds);
    expect(await playlists.createPlaylist('3', trackIds)).toEqual({ error: 'tooManyItems' });
  });

  it('createPlaylist refuses a playlist past the count limit', async () => {
    const { playlists } = await startWithPlaylist();
    const names = Array.from({ length: MAX_PLAYLIST_COUNT }, (_, index) => String(index));
    const results = await Promise.all(names.map((name) => playlists.createPlaylist(name)));
    expect(results.flatMap((result) => result.error ?? [])).toEqual(['tooManyPlaylists']);
  });
});

describe('storage', () => {
  it('gives a playlist created after a restart a new id', async () => {
    const app = await startWithPlaylist();
    const { playlists } = await app.restartFakeDevice();
    expect((await playlists.createPlaylist('Walk')).playlist.id).not.toBe(app.id);
  });

  it('stores an edit whose first write failed on the retry', async () => {
    const app = await startWithPlaylist();
    app.platform.keyValueStore.setWritesFailing(true);
    await app.playlists.addTracks(app.id, [D]);
    await app.storage.waitUntilIdle();
    app.platform.keyValueStore.setWritesFailing(false);
    await app.platform.scheduler.advanceTime(60_000);
    expect((await app.restartFakeDevice()).getContents().Run).toEqual([A, B, C, D]);
  });

  it('refuses edits while the stored playlists are unreadable', async () => {
    const keyValueStore = createFakeKeyValueStore();
    keyValueStore.unreadableKeys.add(getRecordKey('playlists'));
    const { playlists } = await startFakeDevice(createMediaLibrary([A]), keyValueStore);
    expect(await playlists.createPlaylist('Run')).toEqual({ error: 'unavailable' });
  });
});
