export interface PlaylistFile {
  format: 'pls' | 'm3u' | 'hls';
  /** As written, in playing order. Empty for HLS, whose segments are not playlist entries. */
  entryUris: string[];
}

const PLS_HEADER = /^\[playlist\]$/i;
const PLS_ENTRY = /^file(\d+)\s*=(.*)$/is;
/** RFC 8216 requires the first tag in a media playlist and one of the others in a master playlist. */
const HLS_TAG = /^#EXT-X-(TARGETDURATION|STREAM-INF|I-FRAME-STREAM-INF|MEDIA|MEDIA-SEQUENCE):/i;

/** A relative path can start with "#", as "#1 Crush.mp3" does. A comment has a space after it. */
const HASH_PATH = /^#(?!EXT|PLAYLIST:|[#\s])[^:]*\.(mp3|m4a|aac|flac|ogg|opus|wav)$/i;

function isM3uEntry(line: string, index: number, lines: readonly string[]): boolean {
  if (!line.startsWith('#')) return true;
  return HASH_PATH.test(line) && /^#EXTINF/i.test(lines[index - 1] ?? '');
}

function parsePlsEntries(lines: readonly string[]): string[] {
  const entries: { index: number; uri: string }[] = [];
  for (const line of lines) {
    const [, index, value] = PLS_ENTRY.exec(line) ?? [];
    const uri = value?.trim();
    if (uri) entries.push({ index: Number(index), uri });
  }
  return entries.sort((first, second) => first.index - second.index).map((entry) => entry.uri);
}

/** Detects the format from the content of `text`. Text that is neither PLS nor HLS is read as M3U. */
export function parsePlaylistFile(text: string): PlaylistFile {
  // `trim` also removes a byte order mark.
  const lines = text
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter((line) => line !== '');

  if (lines.some((line) => HLS_TAG.test(line))) return { format: 'hls', entryUris: [] };
  if (lines.some((line) => PLS_HEADER.test(line) || PLS_ENTRY.test(line))) {
    return { format: 'pls', entryUris: parsePlsEntries(lines) };
  }
  return { format: 'm3u', entryUris: lines.filter(isM3uEntry) };
}
