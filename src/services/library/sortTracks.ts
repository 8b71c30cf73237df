import type { TrackSortOrder } from '../settings/Settings';
import { compareNames } from './compareNames';
import { removeExtension } from './fileNames';

interface SortableTrack {
  fileName: string;
  discNo?: number;
  trackNo?: number;
  album?: string;
}

/** True when every track has a track number and all have the same album tag, or none. */
export function isSingleAlbum(tracks: readonly SortableTrack[]): boolean {
  const album = tracks[0]?.album || undefined;
  return (
    tracks.length > 0 &&
    tracks.every((track) => Boolean(track.trackNo) && (track.album || undefined) === album)
  );
}

/** Sorts one album by disc and track number, and any other set by natural file name. */
export function sortTracks<T extends SortableTrack>(tracks: readonly T[]): T[] {
  if (!isSingleAlbum(tracks)) return sortByFileName(tracks);
  return [...tracks].sort(
    (left, right) =>
      (left.discNo || 1) - (right.discNo || 1) ||
      (left.trackNo ?? 0) - (right.trackNo ?? 0) ||
      compareNames(left.fileName, right.fileName),
  );
}

/** `tracks` must be in track order, which breaks ties. */
export function applySortOrder<T extends SortableTrack & { title: string; lastModifiedMs: number }>(
  tracks: T[],
  sortOrder: TrackSortOrder,
): T[] {
  switch (sortOrder) {
    case 'trackOrder':
      return tracks;
    case 'fileName':
      return sortByFileName(tracks);
    case 'title':
      return [...tracks].sort((left, right) => compareNames(left.title, right.title));
    case 'newest':
      return [...tracks].sort((left, right) => right.lastModifiedMs - left.lastModifiedMs);
  }
}

/** Compares without the extension first, so that "Intro.mp3" precedes "Intro 2.mp3". */
function sortByFileName<T extends SortableTrack>(tracks: readonly T[]): T[] {
  return tracks
    .map((track) => ({ track, stem: removeExtension(track.fileName) }))
    .sort(
      (left, right) =>
        compareNames(left.stem, right.stem) ||
        compareNames(left.track.fileName, right.track.fileName),
    )
    .map(({ track }) => track);
}
