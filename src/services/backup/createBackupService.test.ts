import { createFakeKeyValueStore } from '../../../dev/fakes/createFakeKeyValueStore';
import { MAX_PRESET_COUNT } from '../effects/EffectsPreset';
import { MAX_PLAYLIST_ITEM_COUNT } from '../playlists/Playlist';
import { createMediaLibrary, startFakeDevice } from '../playlists/testing/startFakeDevice';
import { getRecordKey } from '../storage/loadRecord';
import { MAX_BACKUP_FILE_MB, parseBackup } from './backupFile';
import { createBackup } from './testing/createBackup';

const A = 'internal/Music/a.mp3';
const C = 'internal/Music/c.mp3';
const OLD_B = 'AAAA-1111/Music/b.mp3';
const NEW_B = 'BBBB-2222/Music/b.mp3';

const startPhone = (trackIds = [A, OLD_B, C]) => startFakeDevice(createMediaLibrary(trackIds));

async function exportBackup(app) {
  await app.backup.exportBackup();
  return parseBackup(app.platform.fileStore.exportedFiles.at(-1).text).backup;
}

describe('restoreBackup', () => {
  it('restores everything on a fresh install, and it survives a restart', async () => {
    const app = await startPhone();
    expect(await app.backup.restoreBackup(createBackup())).toBe('restored');
    const { playlists, stations, presets, settings } = createBackup();
    expect(await exportBackup(await app.restartFakeDevice())).toMatchObject({
      playlists,
      settings,
      stations: {
        favourites: stations.favourites,
        customStations: [{ ...stations.customStations[0], id: expect.any(String) }],
      },
      presets: [{ ...presets[0], id: expect.any(String) }],
    });
  });

  it('stores all records in one write', async () => {
    const { backup, platform, storage } = await startPhone();
    const writeCount = platform.keyValueStore.getWriteCount();
    await backup.restoreBackup(createBackup());
    await storage.waitUntilIdle();
    expect(platform.keyValueStore.getWriteCount()).toBe(writeCount + 1);
  });

  it('changes nothing when the same backup is restored again', async () => {
    const app = await startPhone();
    await app.backup.restoreBackup(createBackup());
    const expected = await exportBackup(app);
    await app.backup.restoreBackup(createBackup());
    expect(await exportBackup(app)).toEqual(expected);
  });

  it('appends the absent tracks to a playlist of the same name and keeps the others', async () => {
    const app = await startPhone();
    await app.playlists.createPlaylist('CAFÉ', [C, OLD_B]);
    await app.playlists.createPlaylist('Run', [A]);
    await app.backup.restoreBackup(createBackup());
    expect(app.getContents()).toEqual({ CAFÉ: [C, OLD_B, A], Run: [A] });
  });

  it('keeps the directories hidden on this phone', async () => {
    const { backup, settings } = await startPhone();
    await settings.updateSettings({ hiddenDirectoryIds: ['internal/Notes'] });
    await backup.restoreBackup(createBackup());
    expect(settings.store.getState().settings.hiddenDirectoryIds).toEqual([
      'internal/Notes',
      'internal/Ringtones',
    ]);
  });

  const presets = Array.from({ length: MAX_PRESET_COUNT }, (_, index) => ({
    ...createBackup().presets[0],
    id: `id${index}`,
    name: `Preset ${index}`,
    bassBoost: index,
  }));
  const playlists = [{ name: 'Long', trackIds: Array(MAX_PLAYLIST_ITEM_COUNT + 1).fill(A) }];

  it.each([
    ['presets', { presets }],
    ['playlists', { playlists }],
  ])('changes nothing when the %s would pass their limit', async (_description, changes) => {
    const app = await startPhone();
    await app.effects.mergePresets(createBackup().presets).saved;
    const expected = await exportBackup(app);
    expect(await app.backup.restoreBackup(createBackup(changes))).toBe('overLimit');
    expect(await exportBackup(app)).toEqual(expected);
  });

  it('stores nothing when the write fails', async () => {
    const app = await startPhone();
    const expected = await exportBackup(app);
    app.platform.keyValueStore.setWritesFailing(true);
    expect(await app.backup.restoreBackup(createBackup())).toBe('writeFailed');
    expect(await exportBackup(await app.restartFakeDevice())).toEqual(expected);
  });
});

describe('tracks on a new phone', () => {
  it('finds a track by its path on a volume with another id', async () => {
    const app = await startPhone([A, NEW_B]);
    await app.backup.restoreBackup(createBackup());
    expect(app.getContents()).toEqual({ Café: [A, NEW_B] });
  });

  it.each([
    ['only the file name matches', ['internal/Other/b.mp3']],
    ['two volumes hold the path', [NEW_B, 'internal/Music/b.mp3']],
  ])('keeps an item as missing when %s', async (_description, trackIds) => {
    const app = await startPhone([A, ...trackIds]);
    await app.backup.restoreBackup(createBackup());
    expect(app.getContents()).toEqual({ Café: [A, OLD_B] });
  });

  it('finds a track that is copied to the phone after the restore and a restart', async () => {
    const firstRun = await startPhone([A]);
    await firstRun.backup.restoreBackup(createBackup());
    const app = await firstRun.restartFakeDevice();
    const [copiedId] = app.platform.mediaLibrary.addFiles([{ relativePath: 'Music/b.mp3' }]);
    await app.rescanLibrary();
    expect(app.getContents()).toEqual({ Café: [A, copiedId] });
  });
});

describe('files', () => {
  it('exportBackup writes no incomplete backup while the playlists are unreadable', async () => {
    const keyValueStore = createFakeKeyValueStore();
    keyValueStore.unreadableKeys.add(getRecordKey('playlists'));
    const { backup, platform } = await startFakeDevice(createMediaLibrary([A]), keyValueStore);
    expect(await backup.exportBackup()).toBe('unavailable');
    expect(platform.fileStore.exportedFiles).toEqual([]);
  });

  it('exportBackup reports a failed write', async () => {
    const { backup, platform } = await startPhone();
    platform.fileStore.setWritesFailing(true);
    expect(await backup.exportBackup()).toBe('writeFailed');
  });

  it('pickBackup refuses a file over the size limit without reading it', async () => {
    const { backup, platform } = await startPhone();
    const sizeBytes = MAX_BACKUP_FILE_MB * 1024 * 1024 + 1;
    platform.fileStore.setPickedFile({ path: null, content: '', sizeBytes });
    platform.fileStore.setReadsFailing(true);
    expect(await backup.pickBackup()).toEqual({ error: 'tooLarge' });
  });
});
