import { z } from 'zod';

import { VOLUME_KINDS } from '../../platform/MediaLibrary';

/**
 * The tracks of one directory in track order, as stored and as held in memory. A few strings a
 * directory parse faster and take less heap than an object a track. See `packDirectory`.
 */
export interface PackedDirectory {
  /** Relative to the volume; empty for its root. */
  path: string;
  trackCount: number;
  durationMs: number;
  /** Separated by slashes, which no file name contains. */
  fileNames: string;
  /** The distinct artists and albums, separated by tabs. */
  names: string;
  /** One line a file, with tab-separated fields. */
  rows: string;
}

function isPackedDirectory(value: Partial<PackedDirectory> | null): boolean {
  return (
    typeof value?.path === 'string' &&
    typeof value.trackCount === 'number' &&
    typeof value.durationMs === 'number' &&
    typeof value.fileNames === 'string' &&
    typeof value.names === 'string' &&
    typeof value.rows === 'string'
  );
}

// An object schema would copy each of several thousand directories during start-up.
const directoriesSchema = z.custom<PackedDirectory[]>(
  (value) => Array.isArray(value) && value.every(isPackedDirectory),
);

const storedVolumeSchema = z.object({
  id: z.string(),
  kind: z.enum(VOLUME_KINDS),
  label: z.string(),
  /** A directory precedes its subdirectories, and siblings are in natural order. */
  directories: directoriesSchema,
  /** The tracks that the latest scan did not find, but a playlist or the queue refers to. */
  missingDirectories: directoriesSchema,
});

export const libraryRecordSchema = z.object({ volumes: z.array(storedVolumeSchema) });

export type StoredVolume = z.infer<typeof storedVolumeSchema>;
