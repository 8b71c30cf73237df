import { parsePlaylistFile } from '../../lib/parsePlaylistFile';
import type { HttpClient, HttpResponse } from '../../platform/HttpClient';
import { findStreamUrlError } from './streamUrl';

export const MAX_PROBE_BYTE_COUNT = 64 * 1024;
export const MAX_PLAYLIST_DEPTH = 5;

export interface ResolvedStream {
  url: string;
  isHls: boolean;
}

/** The text of a playlist, with the URL that its relative entries refer to. */
interface PlaylistDocument {
  text: string;
  baseUrl: string;
}

export class StreamResolutionError extends Error {
  override name = 'StreamResolutionError';
}

/** True for control characters other than whitespace and end-of-file. */
function isBinaryByte(byte: number): boolean {
  return byte < 0x09 || (byte > 0x0d && byte < 0x1a);
}

/** Returns the body's complete lines within MAX_PROBE_BYTE_COUNT, or null as soon as it is binary. */
async function readLeadingText(response: HttpResponse): Promise<string | null> {
  const decoder = new TextDecoder();
  let text = '';
  let remainingByteCount = MAX_PROBE_BYTE_COUNT;
  while (remainingByteCount > 0) {
    const bytes = (await response.readChunk())?.subarray(0, remainingByteCount);
    if (!bytes) return text;
    if (bytes.some(isBinaryByte)) return null;
    text += decoder.decode(bytes, { stream: true });
    remainingByteCount -= bytes.length;
  }
  return text.slice(0, text.lastIndexOf('\n') + 1);
}

/** Returns null when `url` is for the player to open. */
async function fetchPlaylist(
  httpClient: HttpClient,
  url: string,
  signal: AbortSignal,
): Promise<PlaylistDocument | null> {
  if (signal.aborted) throw new StreamResolutionError(`probe of url=${url} was aborted`);
  const connection = new AbortController();
  const closeConnection = (): void => connection.abort();
  signal.addEventListener('abort', closeConnection);
  try {
    const response = await httpClient.sendGetRequest(url, connection.signal).catch((error) => {
      // A bare SHOUTcast server answers "ICY 200 OK", which an HTTP client may reject.
      if (signal.aborted || /\.(pls|m3u8?)$/i.test(new URL(url).pathname)) throw error;
      return null;
    });
    if (!response) return null;
    if (response.status >= 300) {
      throw new StreamResolutionError(`url=${url} returned status=${response.status}`);
    }
    const text = await readLeadingText(response);
    // SHOUTcast sends its HTML status page to a client that it does not recognize as a player.
    if (text === null || text.trimStart().startsWith('<')) return null;
    return { text, baseUrl: response.url };
  } finally {
    signal.removeEventListener('abort', closeConnection);
    closeConnection();
  }
}

function parseHttpUrl(uri: string, baseUrl?: string): string {
  const url = URL.canParse(uri, baseUrl) ? new URL(uri, baseUrl).href : uri;
  const error = findStreamUrlError(url);
  if (error) throw new StreamResolutionError(`url=${url.slice(0, 200)} is invalid: ${error}`);
  return url;
}

/**
 * Follows .pls and .m3u playlists, recognized by their content, to the first entry that is audio or
 * HLS. Rejects when there is none, or when `signal` aborts; the caller owns the timeout.
 */
export async function resolveStreamUrl(
  httpClient: HttpClient,
  streamUrl: string,
  signal: AbortSignal,
): Promise<ResolvedStream> {
  const playlistUrls = new Set<string>();
  let url = parseHttpUrl(streamUrl);
  for (;;) {
    const playlist = await fetchPlaylist(httpClient, url, signal);
    if (!playlist) return { url, isHls: false };
    const { format, entryUris } = parsePlaylistFile(playlist.text);
    if (format === 'hls') return { url, isHls: true };
    if (!entryUris[0]) throw new StreamResolutionError(`playlist url=${url} has no entry`);

    playlistUrls.add(url);
    if (playlistUrls.size > MAX_PLAYLIST_DEPTH) {
      throw new StreamResolutionError(`playlist url=${url} exceeds maxDepth=${MAX_PLAYLIST_DEPTH}`);
    }
    url = parseHttpUrl(entryUris[0], playlist.baseUrl);
    if (playlistUrls.has(url)) {
      throw new StreamResolutionError(`playlist url=${url} is part of a cycle`);
    }
  }
}
