import type { HttpClient } from '../HttpClient';

/** Expo replaces the global `fetch` with an implementation that streams the body. */
export function createAndroidHttpClient(): HttpClient {
  return {
    async sendGetRequest(url, signal) {
      const response = await fetch(url, { signal, credentials: 'omit' });
      const reader = response.body?.getReader();
      return {
        status: response.status,
        url: response.url,
        contentLength: Number(response.headers.get('content-length')) || undefined,
        readChunk: async () => (await reader?.read())?.value ?? null,
      };
    },
  };
}
