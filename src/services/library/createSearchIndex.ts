import { createTextIndex, type TextIndex } from '../../lib/createTextIndex';

interface SearchableTrack {
  title: string;
  artist?: string;
  album?: string;
  fileName: string;
}

export function addTrackEntry<Value>(
  index: TextIndex<Value>,
  value: Value,
  track: SearchableTrack,
): void {
  index.addEntry(
    value,
    track.title,
    `${track.artist ?? ''} ${track.album ?? ''} ${track.fileName}`,
  );
}

/** Every word of a query must match one of the four fields. Title matches come first. */
export function createSearchIndex<T extends SearchableTrack>(
  tracks: readonly T[],
): { searchTracks(query: string, maxCount: number): T[] } {
  const index = createTextIndex<T>();
  for (const track of tracks) addTrackEntry(index, track, track);
  return { searchTracks: index.searchEntries };
}
