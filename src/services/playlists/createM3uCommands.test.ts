import fc from 'fast-check';

import { createFakeMediaLibrary } from '../../../dev/fakes/createFakeMediaLibrary';
import { getTrackIds, MAX_PLAYLIST_ITEM_COUNT } from './Playlist';
import { createMediaLibrary, startFakeDevice } from './testing/startFakeDevice';

const A = 'internal/Music/a.mp3';
const CAFE = 'internal/Music/Café.mp3';

async function importContent(content, file = {}) {
  const app = await startFakeDevice(createMediaLibrary([A, CAFE]));
  app.platform.fileStore.setPickedFile({ path: 'Download/Run.m3u', content, ...file });
  return { ...app, result: await app.playlists.importPlaylist('Imported') };
}

async function exportPlaylist(app, name, trackIds) {
  const { playlist } = await app.playlists.createPlaylist(name, trackIds);
  await app.playlists.exportPlaylist(playlist.id);
  return app.platform.fileStore.exportedFiles.at(-1);
}

describe('importPlaylist', () => {
  it('creates a playlist of the matches and lists the other entries', async () => {
    const { result, getContents } = await importContent('a.mp3\ngone.mp3\nCafé.mp3\na.mp3');
    expect(getContents()).toEqual({ Run: [A, CAFE, A] });
    expect(result).toMatchObject({
      entryCount: 4,
      unmatchedEntries: [{ position: 2, entryUri: 'gone.mp3', reason: 'notFound' }],
    });
  });

  it('creates no playlist when no entry matches', async () => {
    expect((await importContent('gone.mp3')).getContents()).toEqual({});
  });

  it.each([
    ['the #PLAYLIST directive', '#EXTM3U\r\n#PLAYLIST: Mix \r\na.mp3', 'Run.m3u', 'Mix'],
    ['the file name', 'a.mp3', 'Lists/Vol. 2.m3u8', 'Vol. 2'],
    [
      'the file when #PLAYLIST is not UTF-8',
      Buffer.from('#PLAYLIST:Fête\na.mp3', 'latin1'),
      'Run.m3u',
      'Run',
    ],
    ['fallbackName', 'a.mp3', null, 'Imported'],
  ])('names the playlist after %s', async (_source, content, path, expectedName) => {
    expect((await importContent(content, { path })).result.playlist.name).toBe(expectedName);
  });

  it('numbers the name when a playlist already has it', async () => {
    const { playlists } = await importContent('a.mp3');
    expect((await playlists.importPlaylist('Imported')).playlist.name).toBe('Run (2)');
  });

  it('names the encoding as the cause of an unmatched Latin-1 entry', async () => {
    const { result } = await importContent(Buffer.from('a.mp3\nCafé.mp3', 'latin1'));
    expect(result.unmatchedEntries).toMatchObject([{ position: 2, reason: 'notUtf8' }]);
  });

  it.each([
    ['a UTF-16 file', Buffer.from('\uFEFFa.mp3', 'utf16le'), {}, 'notUtf8'],
    ['an HLS file', '#EXTM3U\n#EXT-X-TARGETDURATION:6\na.mp3', {}, 'hls'],
    ['a header without entries', '#EXTM3U', {}, 'noEntries'],
    ['a file over 20 MB', 'a.mp3', { sizeBytes: 20 * 1024 * 1024 + 1 }, 'tooLarge'],
    [
      'a file over 20 MB of unknown size',
      'a'.repeat(21 * 1024 * 1024),
      { sizeBytes: 0 },
      'tooLarge',
    ],
    ['too many entries', 'a.mp3\n'.repeat(MAX_PLAYLIST_ITEM_COUNT + 1), {}, 'playlistFull'],
  ])('refuses %s', async (_description, content, file, error) => {
    expect((await importContent(content, file)).result).toEqual({ error });
  });

  it('reports a file that cannot be read', async () => {
    const { playlists, platform } = await importContent('a.mp3');
    platform.fileStore.setReadsFailing(true);
    expect(await playlists.importPlaylist('Imported')).toEqual({ error: 'readFailed' });
  });

  it('accounts for every entry or returns an error for arbitrary content', async () => {
    const { playlists, platform } = await importContent('');
    const token = fc.oneof(
      fc.constantFrom(
        'a.mp3',
        '\n',
        '\\',
        '/',
        '..',
        '%',
        '%E9',
        'file://',
        '"',
        '#PLAYLIST:',
        'File1=',
      ),
      fc.string({ unit: 'binary', maxLength: 4 }),
    );
    const property = fc.asyncProperty(fc.array(token, { size: 'medium' }), async (tokens) => {
      platform.fileStore.setPickedFile({ path: null, content: tokens.join('') });
      const result = await playlists.importPlaylist('Imported');
      if ('error' in result) return ['noEntries', 'notUtf8'].includes(result.error);
      const matchedCount = result.playlist?.items.length ?? 0;
      return matchedCount + result.unmatchedEntries.length === result.entryCount;
    });
    await fc.assert(property, { seed: 1, numRuns: 900 });
  });
});

describe('exportPlaylist', () => {
  it('writes extended M3U with absolute paths, and a line break in a title as a space', async () => {
    const file = { relativePath: 'a.mp3', title: 'A\r\n/b.mp3', artist: 'X', durationMs: 61_400 };
    const app = await startFakeDevice(createFakeMediaLibrary({ files: [file] }));
    expect((await exportPlaylist(app, 'Run', ['internal/a.mp3'])).text).toBe(
      '#EXTM3U\n#PLAYLIST:Run\n#EXTINF:61,X - A /b.mp3\n/storage/emulated/0/a.mp3\n',
    );
  });

  it('replaces characters that a file name cannot hold', async () => {
    const app = await startFakeDevice(createMediaLibrary([A]));
    expect((await exportPlaylist(app, '../AC/DC: live?', [A])).fileName).toBe(
      '_._AC_DC_ live_.m3u',
    );
  });

  it('writes a file that imports with the same name and items', async () => {
    const presentIds = [
      A,
      '1234-ABCD/Music/a.mp3',
      'internal/Music/A.mp3',
      'internal/Old/Music/a.mp3',
      'internal/Music/line\nbreak.mp3',
      'internal/Music/AC\\DC.mp3',
      'internal/Music/a%20b.mp3',
      'internal/Music/a b.mp3',
      'internal/Музыка/ #曲 .mp3',
    ];
    const trackIds = [...presentIds, A, 'internal/Music/missing.mp3'];
    const app = await startFakeDevice(createMediaLibrary(presentIds));
    const { text } = await exportPlaylist(app, 'AC/DC', trackIds);
    await app.playlists.renamePlaylist(app.playlists.searchPlaylists('AC')[0].id, 'Original');

    app.platform.fileStore.setPickedFile({ path: null, content: text });
    const { playlist } = await app.playlists.importPlaylist('Imported');

    expect([playlist.name, getTrackIds(playlist)]).toEqual(['AC/DC', trackIds]);
  });

  it('shows an error notice when the write fails', async () => {
    const app = await startFakeDevice(createMediaLibrary([A]));
    app.platform.fileStore.setWritesFailing(true);
    await exportPlaylist(app, 'Run', [A]);
    expect(app.getNotice()).toMatchObject({ messageKey: 'playlists.exportFailed', isError: true });
  });
});
