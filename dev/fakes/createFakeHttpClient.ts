import type { HttpClient } from '../../src/platform/HttpClient';

type BodyChunk = string | Uint8Array;

export interface FakeHttpResponse {
  status?: number;
  /** The URL after redirects. */
  url?: string;
  contentLength?: number;
  body?: BodyChunk | Iterable<BodyChunk> | AsyncIterable<BodyChunk>;
  /** Keeps the connection open after `body`, until the request is aborted. */
  isEndless?: boolean;
  /** `refuse` rejects the request; `stall` never sends the headers. */
  failure?: 'refuse' | 'stall';
}

export interface FakeHttpClient extends HttpClient {
  requestedUrls: string[];
  setResponse(url: string, response: FakeHttpResponse): void;
  /** Requests that have neither ended nor been aborted. */
  getOpenConnectionCount(): number;
}

const MP3_FRAME_HEADER = Uint8Array.of(0xff, 0xfb, 0x90, 0x00);
const AUDIO_RESPONSE: FakeHttpResponse = { body: MP3_FRAME_HEADER, isEndless: true };

async function* generateChunks(body: FakeHttpResponse['body'] = []): AsyncGenerator<Uint8Array> {
  const chunks = typeof body === 'string' || body instanceof Uint8Array ? [body] : body;
  for await (const chunk of chunks) {
    yield typeof chunk === 'string' ? new TextEncoder().encode(chunk) : chunk;
  }
}

/** A URL without a response of its own is an endless MP3 stream. */
export function createFakeHttpClient(): FakeHttpClient {
  const responses = new Map<string, FakeHttpResponse>();
  const requestedUrls: string[] = [];
  const openConnections = new Set<object>();

  return {
    requestedUrls,
    setResponse: (url, response) => void responses.set(url, response),
    getOpenConnectionCount: () => openConnections.size,
    async sendGetRequest(url, signal) {
      const abortError = new Error(`request to url=${url} was aborted`);
      if (signal.aborted) throw abortError;
      requestedUrls.push(url);
      const response = responses.get(url) ?? AUDIO_RESPONSE;
      if (response.failure === 'refuse') throw new Error(`connection to url=${url} was refused`);

      const chunks = generateChunks(response.body);
      openConnections.add(chunks);
      const abortion = new Promise<never>((_resolve, reject) => {
        signal.addEventListener('abort', () => {
          openConnections.delete(chunks);
          reject(abortError);
        });
      });
      abortion.catch(() => undefined);
      if (response.failure === 'stall') return abortion;

      return {
        status: response.status ?? 200,
        url: response.url ?? url,
        contentLength: response.contentLength,
        async readChunk() {
          const result = await Promise.race([abortion, chunks.next()]);
          if (!result.done) return result.value;
          if (response.isEndless) return abortion;
          openConnections.delete(chunks);
          return null;
        },
      };
    },
  };
}
