import { createAndroidHttpClient } from '../../src/platform/android/createAndroidHttpClient';
import { resolveStreamUrl } from '../../src/services/radio/resolveStreamUrl';
import { startLoopbackServer, writeEndlessBody } from './startLoopbackServer';

const MP3_FRAME = Buffer.concat([Buffer.from([0xff, 0xfb, 0x90, 0x00]), Buffer.alloc(413)]);
const ROUTES = {
  '/radio/live': (response) => writeEndlessBody(response, MP3_FRAME),
  '/radio/list': (response) => response.setHeader('content-type', 'audio/mpeg').end('live\r\n'),
  '/moved.m3u': (response) => response.writeHead(302, { location: '/radio/list' }).end(),
  '/slow.pls': (response) =>
    response.write('[playlist]\nFile1=/ra', () => setTimeout(() => response.end('dio/live'), 50)),
  '/endless.m3u': (response) => writeEndlessBody(response, '/radio/live\n'),
  '/stalled.m3u': (response) => response.write('#EXTM3U\n'),
  '/truncated.m3u': (response) => response.write('/radio/li', () => response.destroy()),
  '/empty.m3u': (response) => response.end(),
  '/error': (response) => response.writeHead(500).end(),
  '/shoutcast': (response) => response.socket.end('ICY 200 OK\r\nicy-name:Jazz\r\n\r\n'),
};
let server;
let controller;

const resolvePath = (path) =>
  resolveStreamUrl(createAndroidHttpClient(), server.origin + path, controller.signal);

beforeEach(async () => {
  server = await startLoopbackServer((request, response) => ROUTES[request.url](response));
  controller = new AbortController();
});

afterEach(() => server.stopServer());

test('an endless audio body resolves to its own URL and is disconnected', async () => {
  expect((await resolvePath('/radio/live')).url).toBe(`${server.origin}/radio/live`);
  expect(await server.waitUntilResponsesClose()).toBe(1);
});

test.each([
  ['a playlist served as audio/mpeg', '/radio/list'],
  ['a relative entry behind a redirect', '/moved.m3u'],
  ['a playlist that arrives slowly', '/slow.pls'],
  ['an endless playlist', '/endless.m3u'],
])('%s resolves to the stream', async (_description, path) => {
  expect(await resolvePath(path)).toEqual({ url: `${server.origin}/radio/live`, isHls: false });
});

test.each([
  ['/error', 'status=500'],
  ['/empty.m3u', 'no entry'],
  ['/truncated.m3u', 'terminated'],
])('%s rejects with "%s"', async (path, expectedMessage) => {
  await expect(resolvePath(path)).rejects.toMatchObject({
    message: expect.stringContaining(expectedMessage),
  });
});

test('aborting a stalled playlist rejects and disconnects', async () => {
  const resolution = resolvePath('/stalled.m3u');
  await server.waitForRequest();
  controller.abort();
  await expect(resolution).rejects.toMatchObject({ name: 'AbortError' });
  expect(await server.waitUntilResponsesClose()).toBe(1);
});

test('an ICY status line, which the HTTP client rejects, leaves the URL to the player', async () => {
  expect((await resolvePath('/shoutcast')).url).toBe(`${server.origin}/shoutcast`);
});
