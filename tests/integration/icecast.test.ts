import { createAndroidHttpClient } from '../../src/platform/android/createAndroidHttpClient';
import { resolveStreamUrl } from '../../src/services/radio/resolveStreamUrl';
import { startIcecastServer } from './startIcecastServer';

let server;

const resolvePath = (path) =>
  resolveStreamUrl(createAndroidHttpClient(), server.origin + path, AbortSignal.timeout(10_000));

beforeAll(async () => {
  server = await startIcecastServer('/jazz');
});

afterAll(() => server?.stopServer());

test('a live mount resolves to its own URL', async () => {
  expect(await resolvePath('/jazz')).toEqual({ url: `${server.origin}/jazz`, isHls: false });
});

test('the .m3u of a live mount resolves to the mount', async () => {
  expect(await resolvePath('/jazz.m3u')).toEqual({ url: `${server.origin}/jazz`, isHls: false });
});

test('the .m3u of a mount without a source rejects with status 404', async () => {
  await expect(resolvePath('/absent.m3u')).rejects.toThrow('status=404');
});
