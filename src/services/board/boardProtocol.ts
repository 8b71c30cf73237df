export type BoardCommand = 'play' | 'pause' | 'next' | 'previous' | 'volumeUp' | 'volumeDown';

export interface BoardTrack {
  title: string;
  artist?: string | null;
  isPlaying: boolean;
  positionMs: number;
  durationMs: number;
}

export const SPECTRUM_BAND_COUNT = 8;

/** Includes the newline. The companion library's buffers have this size. */
export const MAX_TRACK_LINE_BYTES = 192;

const COMMANDS_BY_LINE = new Map<string, BoardCommand>([
  ['CMD:PLAY', 'play'],
  ['CMD:PAUSE', 'pause'],
  ['CMD:NEXT', 'next'],
  ['CMD:PREV', 'previous'],
  ['CMD:VOL+', 'volumeUp'],
  ['CMD:VOL-', 'volumeDown'],
]);

const SEPARATOR_OR_CONTROL_PATTERN = /[|\u0000-\u001f\u007f-\u009f\u2028\u2029]/g;

const textEncoder = new TextEncoder();

export function countUtf8Bytes(text: string): number {
  return textEncoder.encode(text).length;
}

function truncateToBytes(text: string, maxBytes: number): string {
  let result = '';
  let byteCount = 0;
  for (const character of text) {
    byteCount += countUtf8Bytes(character);
    if (byteCount > maxBytes) break;
    result += character;
  }
  return result;
}

function toWholeSeconds(timeMs: number): number {
  return Number.isFinite(timeMs) && timeMs > 0 ? Math.floor(timeMs / 1000) : 0;
}

/** Returns the `T:` line with its newline, in at most `MAX_TRACK_LINE_BYTES` of UTF-8. */
export function formatTrackLine(track: BoardTrack): string {
  const state = track.isPlaying ? 'playing' : 'paused';
  const progress = `${toWholeSeconds(track.positionMs)}/${toWholeSeconds(track.durationMs)}`;
  const joinFields = (title: string, artist: string): string =>
    `T:${title}|A:${artist}|S:${state}|P:${progress}\n`;

  const fullTitle = track.title.replace(SEPARATOR_OR_CONTROL_PATTERN, ' ');
  const fullArtist = (track.artist ?? '').replace(SEPARATOR_OR_CONTROL_PATTERN, ' ');

  // Each field is entitled to half of the space, plus whatever the other leaves unused.
  const availableBytes = MAX_TRACK_LINE_BYTES - joinFields('', '').length;
  const reservedArtistBytes = Math.min(countUtf8Bytes(fullArtist), Math.floor(availableBytes / 2));
  const title = truncateToBytes(fullTitle, availableBytes - reservedArtistBytes);
  return joinFields(title, truncateToBytes(fullArtist, availableBytes - countUtf8Bytes(title)));
}

/** Returns the `V:` line with its newline. `bandLevels` holds 0 to 255 a band, low to high. */
export function formatSpectrumLine(bandLevels: readonly number[]): string {
  const hexBytes = bandLevels.map((level) => Math.round(level).toString(16).padStart(2, '0'));
  return `V:${hexBytes.join('').toUpperCase()}\n`;
}

export function parseCommandLine(line: string): BoardCommand | undefined {
  return COMMANDS_BY_LINE.get(line);
}
