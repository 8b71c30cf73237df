import { z } from 'zod';

import type { Playlist, PlaylistItem } from './Playlist';

/** Checked without a schema for each element, which is slow and copies the array. */
const stringsSchema = z.custom<string[]>(
  (value) => Array.isArray(value) && value.every((element) => typeof element === 'string'),
);
const indexesSchema = z.custom<number[]>(
  (value) => Array.isArray(value) && value.every((index) => Number.isInteger(index) && index >= 0),
);

/** Item `n` has the track id `pathPrefixes[prefixIndexes[n]] + fileNames[n]`. */
const storedPlaylistSchema = z
  .object({
    id: z.string().regex(/^\d+$/),
    name: z.string(),
    createdAtMs: z.number(),
    updatedAtMs: z.number(),
    pathPrefixes: stringsSchema,
    prefixIndexes: indexesSchema,
    fileNames: stringsSchema,
  })
  .refine(
    ({ pathPrefixes, prefixIndexes, fileNames }) =>
      prefixIndexes.length === fileNames.length &&
      prefixIndexes.every((index) => index < pathPrefixes.length),
  );

export const playlistRecordSchema = z.object({
  playlists: z.array(storedPlaylistSchema),
  /** Track ids from a backup for which no file has been found yet. */
  unresolvedTrackIds: stringsSchema,
});

export type StoredPlaylist = z.infer<typeof storedPlaylistSchema>;

/** Playlists are immutable, so a save encodes only those that changed. */
const storedPlaylists = new WeakMap<Playlist, StoredPlaylist>();

export function encodePlaylist(playlist: Playlist): StoredPlaylist {
  const cached = storedPlaylists.get(playlist);
  if (cached) return cached;

  const { items, ...fields } = playlist;
  const indexByPrefix = new Map<string, number>();
  const prefixIndexes: number[] = [];
  const fileNames: string[] = [];
  for (const { trackId } of items) {
    const prefix = trackId.slice(0, trackId.lastIndexOf('/') + 1);
    let index = indexByPrefix.get(prefix);
    if (index === undefined) {
      index = indexByPrefix.size;
      indexByPrefix.set(prefix, index);
    }
    prefixIndexes.push(index);
    fileNames.push(trackId.slice(prefix.length));
  }
  const stored = { ...fields, pathPrefixes: [...indexByPrefix.keys()], prefixIndexes, fileNames };
  storedPlaylists.set(playlist, stored);
  return stored;
}

export function decodePlaylist(
  { pathPrefixes, prefixIndexes, fileNames, ...fields }: StoredPlaylist,
  createItem: (trackId: string) => PlaylistItem,
): Playlist {
  const items = prefixIndexes.map((prefixIndex, index) =>
    createItem(`${pathPrefixes[prefixIndex]}${fileNames[index]}`),
  );
  return { ...fields, items };
}
