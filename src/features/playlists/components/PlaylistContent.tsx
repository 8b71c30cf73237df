import { router } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { CollectionBar } from '../../../components/CollectionBar';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { ReorderList } from '../../../components/list/ReorderList';
import { useServices } from '../../../components/ServicesContext';
import { TrackRow } from '../../../components/TrackRow';
import { useArtworkTint } from '../../../components/useArtworkTint';
import { useLayoutSize } from '../../../components/useLayoutSize';
import { useTrackList } from '../../../components/useTrackList';
import { useTranslator } from '../../../components/useTranslator';
import type { PlayTracksOptions } from '../../../services/playback/PlaybackService';
import {
  getTrackIds,
  type Playlist,
  type PlaylistItem,
} from '../../../services/playlists/Playlist';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/useTheme';
import { TrackListActions } from '../../track-options/components/TrackListActions';
import { useMosaicTracks } from '../hooks/useMosaicTracks';
import { usePlaylistSummary } from '../hooks/usePlaylistSummary';
import { openTrackPicker } from '../openTrackPicker';
import { PlaylistHeader } from './PlaylistHeader';
import { PlaylistOptionsSheet } from './PlaylistOptionsSheet';

const getItemId = (item: PlaylistItem): string => item.id;

export function PlaylistContent({ playlist }: { playlist: Playlist }): ReactNode {
  const { id, name, items } = playlist;
  const styles = useStyles();
  const { playback, playlists } = useServices();
  const { isLargeText, touchTarget } = useTheme();
  const { translate } = useTranslator();
  const { description, isPlayable } = usePlaylistSummary(playlist);
  const tint = useArtworkTint(useMosaicTracks(playlist)[0], name);
  const trackList = useTrackList();
  const isSelecting = useStore(trackList, (state) => state.selectedKeys !== null);
  const scrollOffset = useSharedValue(0);
  const [headerSize, onHeaderLayout] = useLayoutSize();
  const [areOptionsOpen, setOptionsOpen] = useState(false);

  const playItems = useCallback(
    (current: Playlist, options: Omit<PlayTracksOptions, 'source'>) =>
      playback.playTracks(getTrackIds(current), {
        source: { kind: 'playlist', id: current.id, name: current.name },
        ...options,
      }),
    [playback],
  );

  // Reads the playlist when pressed, so that an edit does not re-render every row.
  const playFromItem = useCallback(
    (itemId: string) => {
      const current = playlists.getPlaylist(id);
      if (!current) return;
      playItems(current, { startIndex: current.items.findIndex((item) => item.id === itemId) });
    },
    [playlists, id, playItems],
  );

  const renderItem = useCallback(
    (item: PlaylistItem) => (
      <TrackRow
        trackList={trackList}
        entryKey={item.id}
        trackId={item.trackId}
        onPress={playFromItem}
      />
    ),
    [trackList, playFromItem],
  );

  const addAction = { label: translate('playlists.addTracks'), onPress: () => openTrackPicker(id) };
  const playAction = {
    label: translate('playlists.playPlaylist'),
    onPress: () => playItems(playlist, { isShuffled: false }),
  };

  return (
    <View style={styles.screen}>
      <CollectionBar
        title={name}
        tint={tint}
        scrollOffset={scrollOffset}
        collapseOffset={(headerSize?.height ?? Number.MAX_SAFE_INTEGER) - touchTarget}
        playAction={isPlayable ? playAction : undefined}
        actions={
          <>
            {!isLargeText && <IconButton icon="add" {...addAction} />}
            <IconButton
              icon="ellipsis-vertical"
              label={translate('playlists.options')}
              onPress={() => setOptionsOpen(true)}
            />
          </>
        }
      />
      <ReorderList
        items={items}
        getItemKey={getItemId}
        renderItem={renderItem}
        scrollOffset={scrollOffset}
        isReorderEnabled={!isSelecting}
        onMove={(fromIndex, toIndex) => playlists.moveItem(id, fromIndex, toIndex)}
        onRemove={(index) =>
          playlists.removeItems(id, items.slice(index, index + 1).map(getItemId))
        }
        header={
          <PlaylistHeader
            playlist={playlist}
            description={description}
            isPlayable={isPlayable}
            tint={tint}
            onPlay={(isShuffled) => playItems(playlist, { isShuffled })}
            onLayout={onHeaderLayout}
          />
        }
        empty={
          <View style={styles.empty}>
            <EmptyState
              icon="musical-notes-outline"
              title={translate('playlists.noTracksTitle')}
              message={translate('playlists.noTracksMessage')}
              action={{ icon: 'add', ...addAction }}
            />
          </View>
        }
      />
      <TrackListActions
        trackList={trackList}
        getEntries={() => items.map((item) => ({ key: item.id, trackId: item.trackId }))}
        onRemove={(itemIds) => playlists.removeItems(id, itemIds)}
      />
      {areOptionsOpen && (
        <PlaylistOptionsSheet
          playlist={playlist}
          onDelete={router.back}
          onClose={() => setOptionsOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  empty: { flexGrow: 1, paddingHorizontal: spacing.gutter },
}));
