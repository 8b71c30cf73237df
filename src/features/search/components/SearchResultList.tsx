import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Keyboard } from 'react-native';

import { AppText } from '../../../components/AppText';
import type { ListHandle } from '../../../components/list/ListProps';
import { ListRow } from '../../../components/list/ListRow';
import { VirtualList } from '../../../components/list/VirtualList';
import { useServices } from '../../../components/ServicesContext';
import { TrackRow } from '../../../components/TrackRow';
import { useTrackList } from '../../../components/useTrackList';
import { useTranslator } from '../../../components/useTranslator';
import type { DirectorySummary } from '../../../services/library/LibraryCatalog';
import { createStyles } from '../../../theme/createStyles';
import { DirectoryOptionsSheet } from '../../library/components/DirectoryOptionsSheet';
import { DirectoryRow } from '../../library/components/DirectoryRow';
import { useOpenDirectory } from '../../navigation/hooks/useOpenDirectory';
import { openPlaylist } from '../../navigation/routes';
import { PlaylistArtwork } from '../../playlists/components/PlaylistArtwork';
import { TrackListActions } from '../../track-options/components/TrackListActions';
import { MAX_TRACK_RESULT_COUNT, type SearchResults } from '../hooks/useLibrarySearch';
import { createSearchRows, type SearchRow } from './createSearchRows';

const getRowKey = (row: SearchRow): string => row.key;
const getRowType = (row: SearchRow): string => row.type;
const isRowFocusable = (row: SearchRow): boolean => row.type !== 'heading';

export function SearchResultList({ results }: { results: SearchResults }): ReactNode {
  const styles = useStyles();
  const { playback } = useServices();
  const { translate } = useTranslator();
  const openDirectory = useOpenDirectory();
  const trackList = useTrackList();
  const [optionsTarget, setOptionsTarget] = useState<DirectorySummary>();
  const rows = useMemo(() => createSearchRows(results), [results]);

  const listRef = useRef<ListHandle>(null);
  useEffect(() => listRef.current?.scrollToTop(), [results.query]);

  const playFromTrack = useCallback(
    (trackId: string) => {
      const trackIds = results.tracks.map(({ id }) => id);
      const source = { kind: 'search', name: results.query } as const;
      Keyboard.dismiss();
      playback.playTracks(trackIds, { source, startIndex: trackIds.indexOf(trackId) });
    },
    [playback, results],
  );

  function renderRow(row: SearchRow): ReactElement {
    switch (row.type) {
      case 'heading':
        return (
          <AppText variant="sectionLabel" color="textSecondary" role="heading" style={styles.text}>
            {translate(row.key)}
          </AppText>
        );
      case 'directory':
        return (
          <DirectoryRow
            directory={row.directory}
            onPress={openDirectory}
            onOpenOptions={setOptionsTarget}
          />
        );
      case 'playlist':
        return (
          <ListRow
            title={row.playlist.name}
            subtitle={translate('common.trackCount', { count: row.playlist.items.length })}
            leading={<PlaylistArtwork playlist={row.playlist} size={48} />}
            onPress={() => openPlaylist(row.playlist.id)}
          />
        );
      case 'track':
        return (
          <TrackRow
            trackList={trackList}
            entryKey={row.trackId}
            trackId={row.trackId}
            hasDuration
            onPress={playFromTrack}
          />
        );
    }
  }

  return (
    <>
      <VirtualList
        ref={listRef}
        items={rows}
        getItemKey={getRowKey}
        getItemType={getRowType}
        isItemFocusable={isRowFocusable}
        renderItem={renderRow}
        footer={
          results.tracks.length === MAX_TRACK_RESULT_COUNT ? (
            <AppText variant="subtitle" color="textSecondary" style={styles.text}>
              {translate('search.moreResults', { limit: MAX_TRACK_RESULT_COUNT })}
            </AppText>
          ) : undefined
        }
      />
      <TrackListActions
        trackList={trackList}
        getEntries={() => results.tracks.map(({ id }) => ({ key: id, trackId: id }))}
      />
      {optionsTarget && (
        <DirectoryOptionsSheet
          directory={optionsTarget}
          onClose={() => setOptionsTarget(undefined)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  text: { paddingHorizontal: spacing.gutter, paddingTop: spacing.lg, paddingBottom: spacing.xs },
}));
