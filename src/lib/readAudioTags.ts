import { type IAudioMetadata, parseFromTokenizer } from 'music-metadata';
import {
  AbstractRandomAccessTokenizer,
  EndOfStreamError,
  type INormalizedReadChunkOptions,
  type IRandomAccessFileInfo,
  ReadAheadTokenizer,
} from 'strtok3';

import type { AudioTags } from './AudioTags';

export const TAG_RANGE_BYTES = 64 * 1024;
/** Ends the search for audio frames in a large file that holds none. */
export const MAX_TAG_READ_BYTES = 16 * 1024 * 1024;

export interface RangeFile {
  fileName: string;
  sizeBytes: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readRange(position: number, length: number): Promise<Uint8Array>;
}

class RangeTokenizer extends AbstractRandomAccessTokenizer {
  readonly fileInfo: IRandomAccessFileInfo;
  /** Kept here because the parsers take some failed reads for damaged content. */
  readFailure: { error: unknown } | undefined;
  private readonly file: RangeFile;
  private readByteCount = 0;

  constructor(file: RangeFile) {
    super();
    this.file = file;
    this.fileInfo = { path: file.fileName, size: file.sizeBytes };
  }

  protected async readAt(
    target: Uint8Array,
    options: INormalizedReadChunkOptions,
  ): Promise<number> {
    const length = Math.min(options.length, this.file.sizeBytes - options.position);
    let offset = 0;
    while (offset < length && this.readByteCount < MAX_TAG_READ_BYTES) {
      const bytes = await this.file
        .readRange(options.position + offset, Math.min(TAG_RANGE_BYTES, length - offset))
        .catch((error: unknown) => {
          this.readFailure = { error };
          throw error;
        });
      if (bytes.length === 0) break;
      target.set(bytes, offset);
      offset += bytes.length;
      this.readByteCount += bytes.length;
    }
    if (offset < options.length && !options.mayBeLess) throw new EndOfStreamError();
    return offset;
  }
}

function selectTags({ common, format }: IAudioMetadata): AudioTags {
  return {
    title: common.title,
    artist: common.getArtist(),
    album: common.album,
    durationMs: format.duration === undefined ? undefined : format.duration * 1000,
    discNo: common.discNumber,
    trackNo: common.trackNumber,
  };
}

/** Resolves to no tags for malformed content, and rejects with the error of a failed read. */
export async function readAudioTags(file: RangeFile): Promise<AudioTags> {
  const source = new RangeTokenizer(file);
  const tokenizer = new ReadAheadTokenizer(source, { windowSize: TAG_RANGE_BYTES });
  const metadata = await parseFromTokenizer(tokenizer, {
    skipCovers: true,
    duration: true,
    estimateDuration: true,
    // The default separator would split "AC/DC" into two artists.
    id3v23Separator: '',
  }).catch(() => undefined);
  if (source.readFailure) throw source.readFailure.error;
  return metadata ? selectTags(metadata) : {};
}
