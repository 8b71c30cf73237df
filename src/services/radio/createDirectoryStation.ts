import { decodeHTMLStrict } from 'entities/decode';

import type { Station } from './Station';
import { getUrlHost, MAX_STREAM_URL_LENGTH, normalizeStreamUrl } from './streamUrl';

/** A directory entry after XML decoding. An absent field is empty. */
export interface DirectoryEntry {
  name: string;
  streamUrl: string;
  mimeType: string;
  bitrate: string;
  tags: string[];
}

const MAX_NAME_LENGTH = 200;
const BITRATE_RANGE_KBPS = { minimum: 8, maximum: 1536 };

const CODECS_BY_MIME_TYPE = new Map([
  ['audio/mpeg', 'MP3'],
  ['audio/mp3', 'MP3'],
  ['audio/aac', 'AAC'],
  ['audio/aacp', 'AAC+'],
  ['application/ogg', 'Ogg'],
  ['audio/ogg', 'Ogg'],
  ['audio/opus', 'Opus'],
  ['audio/flac', 'FLAC'],
  ['audio/webm', 'WebM'],
]);

/** What servers and encoders send when the broadcaster sets no name. */
const PLACEHOLDER_NAME_PATTERN =
  /^(unspecified( name)?|no name( station)?|unnamed( server)?|untitled|unknown|\(?null\)?|my station name|this is my server name|[-_. ]*)$/i;

/** Returns kbit/s. Some servers report bit/s, and Vorbis encoders a quality such as "Quality 4,00". */
function parseBitrate(text: string): number | undefined {
  const value = Number(text);
  const bitrate = Math.round(value >= 1000 * BITRATE_RANGE_KBPS.minimum ? value / 1000 : value);
  const isPlausible =
    bitrate >= BITRATE_RANGE_KBPS.minimum && bitrate <= BITRATE_RANGE_KBPS.maximum;
  return isPlausible ? bitrate : undefined;
}

/** Some encoders escape the name themselves before the directory escapes it again. */
function cleanName(name: string): string {
  return decodeHTMLStrict(name).replace(/\s+/g, ' ').trim().slice(0, MAX_NAME_LENGTH);
}

/** Returns undefined for video and for an entry without an http or https URL. */
export function createDirectoryStation(entry: DirectoryEntry): Station | undefined {
  const streamUrl = normalizeStreamUrl(entry.streamUrl);
  const host = streamUrl.length <= MAX_STREAM_URL_LENGTH && getUrlHost(streamUrl);
  const mimeType = entry.mimeType.toLowerCase();
  if (!host || mimeType.startsWith('video/')) return undefined;

  const name = cleanName(entry.name);
  return {
    id: streamUrl,
    source: 'directory',
    name: PLACEHOLDER_NAME_PATTERN.test(name) ? host : name,
    streamUrl,
    tags: entry.tags,
    codec: CODECS_BY_MIME_TYPE.get(mimeType),
    bitrate: parseBitrate(entry.bitrate),
  };
}
