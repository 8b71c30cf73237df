import { resolveStreamUrl } from '../../services/radio/resolveStreamUrl';
import { createAndroidHttpClient } from './createAndroidHttpClient';

// Follows NativeRequest.kt and NativeResponse.kt. Expo's fetch, URL and TextDecoder are the real ones.
jest.mock('expo/src/winter/fetch/ExpoFetchModule', () => {
  class NativeResponse extends globalThis.expo.EventEmitter {
    get status() {
      return 200;
    }
    get url() {
      return 'http://mirror.test/radio/list';
    }
    get _rawHeaders() {
      return [['Content-Length', '3']];
    }
    async startStreaming() {
      return ExpoFetchModule.completedBodies.shift() ?? null;
    }
  }
  class NativeRequest {
    start = jest.fn(async () => undefined);
    cancel = jest.fn();
    constructor(response) {
      this.response = response;
      ExpoFetchModule.lastRequest = this;
    }
  }
  const ExpoFetchModule = { NativeResponse, NativeRequest, completedBodies: [] };
  return { ExpoFetchModule };
});

const { ExpoFetchModule } = jest.requireMock('expo/src/winter/fetch/ExpoFetchModule');
const REQUEST_URL = 'http://example.test/list';
const MPEG_FRAME_HEADER = Uint8Array.of(0xff, 0xfb, 0x90, 0x00);
let controller;

const sendRequest = () => createAndroidHttpClient().sendGetRequest(REQUEST_URL, controller.signal);
const emitNativeEvent = (...event) => ExpoFetchModule.lastRequest.response.emit(...event);

beforeEach(() => {
  controller = new AbortController();
});

test('a request follows redirects and sends no cookies', async () => {
  await sendRequest();
  expect(ExpoFetchModule.lastRequest.start).toHaveBeenCalledWith(
    REQUEST_URL,
    { method: 'GET', credentials: 'omit', redirect: 'follow', headers: [] },
    null,
  );
});

test('the response has the status, the final URL and the stated length', async () => {
  const expected = { status: 200, url: 'http://mirror.test/radio/list', contentLength: 3 };
  expect(await sendRequest()).toMatchObject(expected);
});

test('readChunk returns each native chunk, an empty one included, and then null', async () => {
  const { readChunk } = await sendRequest();
  const chunks = Promise.all([readChunk(), readChunk(), readChunk()]);
  emitNativeEvent('didReceiveResponseData', Uint8Array.of());
  emitNativeEvent('didReceiveResponseData', Uint8Array.of(1, 2, 3));
  emitNativeEvent('didComplete');
  expect(await chunks).toEqual([Uint8Array.of(), Uint8Array.of(1, 2, 3), null]);
});

test('a native failure rejects the pending read', async () => {
  const chunk = (await sendRequest()).readChunk();
  emitNativeEvent('didFailWithError', 'unexpected end of stream');
  await expect(chunk).rejects.toThrow('unexpected end of stream');
});

test('aborting cancels the native request and rejects the pending read', async () => {
  const chunk = (await sendRequest()).readChunk();
  controller.abort();
  await expect(chunk).rejects.toMatchObject({ name: 'AbortError' });
  expect(ExpoFetchModule.lastRequest.cancel).toHaveBeenCalledTimes(1);
});

test('a playlist with a BOM and a relative entry resolves through the globals of Expo', async () => {
  const playlist = new TextEncoder().encode('\uFEFF[playlist]\r\nFile1=../é live\r\n');
  ExpoFetchModule.completedBodies.push(playlist, MPEG_FRAME_HEADER);
  const stream = await resolveStreamUrl(createAndroidHttpClient(), REQUEST_URL, controller.signal);
  expect(stream.url).toBe('http://mirror.test/%C3%A9%20live');
});
