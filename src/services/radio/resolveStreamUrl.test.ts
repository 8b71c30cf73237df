import { createFakeHttpClient } from '../../../dev/fakes/createFakeHttpClient';
import { MAX_PLAYLIST_DEPTH, MAX_PROBE_BYTE_COUNT, resolveStreamUrl } from './resolveStreamUrl';

const ORIGIN = 'http://example.test';
const AUDIO = { url: `${ORIGIN}/audio`, isHls: false };
let httpClient;
let controller;

const setResponse = (path, response) => httpClient.setResponse(ORIGIN + path, response);
const resolvePath = (path) => resolveStreamUrl(httpClient, ORIGIN + path, controller.signal);

function nestPlaylists(depth) {
  for (let level = 1; level <= depth; level++) {
    setResponse(`/${level}`, { body: level === depth ? 'audio' : `${level + 1}` });
  }
}

beforeEach(() => {
  httpClient = createFakeHttpClient();
  controller = new AbortController();
});

test('audio behind a .pls extension resolves to its own URL', async () => {
  expect(await resolvePath('/live.pls')).toEqual({ url: `${ORIGIN}/live.pls`, isHls: false });
});

test('the probe closes its connection to an endless stream', async () => {
  await resolvePath('/audio');
  expect(httpClient.getOpenConnectionCount()).toBe(0);
});

test.each([
  ['PLS with a BOM, CRLF and mixed case', `\uFEFF[Playlist]\r\nfILE1=${AUDIO.url}\r\n`],
  ['PLS with File10 before File1', `[playlist]\nFile10=${ORIGIN}/other\nFile1=${AUDIO.url}`],
  [
    'PLS with byte 0xFF in a title',
    Buffer.from(`File1=${AUDIO.url}\nTitle1=\xcc\xe0\xff\xea`, 'latin1'),
  ],
  ['extended M3U', `#EXTM3U\n#EXTINF:-1,Jazz\n${AUDIO.url}\n${ORIGIN}/other`],
  ['M3U in several chunks', ['#EXTM3U\nhttp://exam', '', 'ple.test/audio']],
])('%s behind an .mp3 extension resolves to its first entry', async (_description, body) => {
  setResponse('/list.mp3', { body });
  expect(await resolvePath('/list.mp3')).toEqual(AUDIO);
});

test('a relative entry resolves against the URL after redirects', async () => {
  setResponse('/list.m3u', { url: 'http://mirror.test/radio/list.m3u', body: 'live' });
  expect((await resolvePath('/list.m3u')).url).toBe('http://mirror.test/radio/live');
});

test('an HLS playlist inside a PLS goes to the player whole', async () => {
  setResponse('/list', { body: '[playlist]\nFile1=master' });
  setResponse('/master', { body: '#EXTM3U\n#EXT-X-STREAM-INF:BANDWIDTH=64000\nlow.m3u8' });
  expect(await resolvePath('/list')).toEqual({ url: `${ORIGIN}/master`, isHls: true });
});

test('playlists nested to the depth limit resolve', async () => {
  nestPlaylists(MAX_PLAYLIST_DEPTH);
  expect(await resolvePath('/1')).toEqual(AUDIO);
});

test('playlists nested past the depth limit are refused', async () => {
  nestPlaylists(MAX_PLAYLIST_DEPTH + 1);
  await expect(resolvePath('/1')).rejects.toThrow('maxDepth');
});

test('playlists that refer to each other are refused', async () => {
  setResponse('/a', { body: 'b' });
  setResponse('/b', { body: 'a' });
  await expect(resolvePath('/a')).rejects.toThrow('cycle');
});

test.each(['rtsp://example.test/a', 'file:///music/a.mp3', 'x:\\music\\a.mp3'])(
  'the entry %s is refused without a request',
  async (entry) => {
    setResponse('/list', { body: entry });
    await expect(resolvePath('/list')).rejects.toThrow('unsupportedScheme');
    expect(httpClient.requestedUrls).toEqual([`${ORIGIN}/list`]);
  },
);

test('an entry that the read limit cuts off is not used', async () => {
  const comment = '#'.repeat(MAX_PROBE_BYTE_COUNT - 22);
  setResponse('/list', { body: `${comment}\n${AUDIO.url}\n` });
  await expect(resolvePath('/list')).rejects.toThrow('no entry');
});

test.each([
  ['a failed request', { failure: 'refuse' }],
  ['an HTML status page', { body: '<html><title>SHOUTcast</title></html>' }],
])('%s on a bare URL leaves the URL to the player', async (_description, response) => {
  setResponse('/', response);
  expect(await resolvePath('/')).toEqual({ url: `${ORIGIN}/`, isHls: false });
});

test('a failed request for a .pls URL rejects', async () => {
  setResponse('/list.pls?id=1', { failure: 'refuse' });
  await expect(resolvePath('/list.pls?id=1')).rejects.toThrow('refused');
});

test('aborting a stalled probe rejects instead of leaving the URL to the player', async () => {
  setResponse('/', { failure: 'stall' });
  const resolution = resolvePath('/');
  controller.abort();
  await expect(resolution).rejects.toThrow('aborted');
});
