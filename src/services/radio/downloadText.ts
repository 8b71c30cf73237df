import type { HttpClient } from '../../platform/HttpClient';
import type { Scheduler } from '../../platform/Scheduler';
import type { RadioDirectoryError } from './RadioDirectory';

export const DOWNLOAD_TIMEOUT_MS = 10_000;
/** The most that is decoded and parsed between two turns of the event loop. */
export const SLICE_BYTE_COUNT = 64 * 1024;

export class DownloadTimeoutError extends Error {
  override name = 'DownloadTimeoutError';
}

export interface DownloadDependencies {
  httpClient: HttpClient;
  scheduler: Scheduler;
}

interface DownloadOptions {
  url: string;
  maxByteCount: number;
  /** `fraction` is the part of the body received so far, when its length is known. */
  onText: (text: string, fraction: number | undefined) => void;
}

export function classifyDownloadError(error: unknown): RadioDirectoryError {
  return error instanceof DownloadTimeoutError ? 'timeout' : 'failed';
}

/**
 * Streams a UTF-8 body to `onText`. The timeout applies to connecting and to each wait for data, so
 * a slow download succeeds. Error messages omit `url`, which may hold a key.
 */
export async function downloadText(
  { httpClient, scheduler }: DownloadDependencies,
  { url, maxByteCount, onText }: DownloadOptions,
): Promise<void> {
  const connection = new AbortController();

  function applyTimeout<Result>(operation: Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const cancelTimer = scheduler.startTimer(DOWNLOAD_TIMEOUT_MS, () =>
        reject(new DownloadTimeoutError(`no data within timeoutMs=${DOWNLOAD_TIMEOUT_MS}`)),
      );
      operation.finally(cancelTimer).then(resolve, reject);
    });
  }

  function assertWithinLimit(byteCount: number): void {
    if (byteCount > maxByteCount) throw new RangeError(`body exceeds maxByteCount=${maxByteCount}`);
  }

  try {
    const response = await applyTimeout(httpClient.sendGetRequest(url, connection.signal));
    const { status, contentLength } = response;
    if (status !== 200) throw new Error(`download returned status=${status}`);
    assertWithinLimit(contentLength ?? 0);

    const decoder = new TextDecoder();
    let byteCount = 0;
    for (;;) {
      let chunk = await applyTimeout(response.readChunk());
      if (!chunk) return;
      assertWithinLimit(byteCount + chunk.length);
      while (chunk.length > 0) {
        const bytes = chunk.subarray(0, SLICE_BYTE_COUNT - (byteCount % SLICE_BYTE_COUNT));
        chunk = chunk.subarray(bytes.length);
        byteCount += bytes.length;
        const fraction = contentLength && Math.min(1, byteCount / contentLength);
        onText(decoder.decode(bytes, { stream: true }), fraction);
        if (byteCount % SLICE_BYTE_COUNT === 0) await scheduler.yieldToEventLoop();
      }
    }
  } finally {
    connection.abort();
  }
}
