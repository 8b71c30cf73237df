import type { TranslationKey } from '../../../i18n/TranslationKey';
import type { DirectorySummary } from '../../../services/library/LibraryCatalog';
import type { Playlist } from '../../../services/playlists/Playlist';
import type { SearchResults } from '../hooks/useLibrarySearch';

export type SearchRow =
  | { type: 'heading'; key: TranslationKey }
  | { type: 'playlist'; key: string; playlist: Playlist }
  | { type: 'directory'; key: string; directory: DirectorySummary }
  | { type: 'track'; key: string; trackId: string };

/** More directories than this go below the tracks, so that they do not push the tracks away. */
const MAX_LEADING_DIRECTORY_COUNT = 3;

function createSection(headingKey: TranslationKey, rows: SearchRow[]): SearchRow[] {
  return rows.length > 0 ? [{ type: 'heading', key: headingKey }, ...rows] : [];
}

export function createSearchRows({ playlists, directories, tracks }: SearchResults): SearchRow[] {
  const playlistRows = createSection(
    'navigation.playlists',
    playlists.map((playlist) => ({ type: 'playlist', key: `playlist:${playlist.id}`, playlist })),
  );
  const directoryRows = createSection(
    'navigation.directories',
    directories.map((directory) => ({ type: 'directory', key: directory.id, directory })),
  );
  const trackRows = createSection(
    'search.tracks',
    tracks.map(({ id }) => ({ type: 'track', key: id, trackId: id })),
  );
  return directories.length > MAX_LEADING_DIRECTORY_COUNT
    ? [...playlistRows, ...trackRows, ...directoryRows]
    : [...playlistRows, ...directoryRows, ...trackRows];
}
