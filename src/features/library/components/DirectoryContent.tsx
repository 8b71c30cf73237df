import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { CollectionBar } from '../../../components/CollectionBar';
import { IconButton } from '../../../components/IconButton';
import { VirtualList } from '../../../components/list/VirtualList';
import { useServices } from '../../../components/ServicesContext';
import { TrackRow } from '../../../components/TrackRow';
import { useArtworkTint } from '../../../components/useArtworkTint';
import { useLayoutSize } from '../../../components/useLayoutSize';
import { useTrack } from '../../../components/useTrack';
import { useTrackList } from '../../../components/useTrackList';
import { useTranslator } from '../../../components/useTranslator';
import type { DirectoryListing, DirectorySummary } from '../../../services/library/LibraryCatalog';
import type { Track } from '../../../services/library/Track';
import { useTheme } from '../../../theme/useTheme';
import { useOpenDirectory } from '../../navigation/hooks/useOpenDirectory';
import { SearchButton } from '../../search/components/SearchButton';
import { TrackListActions } from '../../track-options/components/TrackListActions';
import { useDirectoryName } from '../hooks/useDirectoryName';
import { DirectoryHeader } from './DirectoryHeader';
import { DirectoryOptionsSheet } from './DirectoryOptionsSheet';
import { DirectoryRow } from './DirectoryRow';

type DirectoryEntry = DirectorySummary | Track;

const isTrack = (entry: DirectoryEntry): entry is Track => 'fileName' in entry;
const getEntryId = (entry: DirectoryEntry): string => entry.id;
const getEntryType = (entry: DirectoryEntry): string => (isTrack(entry) ? 'track' : 'directory');
const getEntryName = (entry: DirectoryEntry): string => (isTrack(entry) ? entry.title : entry.name);

export function DirectoryContent({ listing }: { listing: DirectoryListing }): ReactNode {
  const { library, playback } = useServices();
  const { colors, touchTarget } = useTheme();
  const { translate } = useTranslator();
  const name = useDirectoryName(listing);
  const tint = useArtworkTint(useTrack(listing.artworkTrackId));
  const openDirectory = useOpenDirectory();
  const trackList = useTrackList();
  const scrollOffset = useSharedValue(0);
  const [headerSize, onHeaderLayout] = useLayoutSize();
  const [optionsTarget, setOptionsTarget] = useState<DirectorySummary>();
  const { directories, tracks, isSingleAlbum } = listing;
  const entries = useMemo(() => [...directories, ...tracks], [directories, tracks]);
  const isOwnOptions = optionsTarget?.id === listing.id;

  const getAllTrackIds = (): string[] =>
    library.store.getState().catalog.getDirectoryTrackIds(listing.id);
  const playDirectory = (isShuffled: boolean): void =>
    playback.playTracks(getAllTrackIds(), {
      source: { kind: 'directory', id: listing.id, name },
      isShuffled,
    });

  const playFromTrack = useCallback(
    (trackId: string) => {
      const trackIds = tracks.map(getEntryId);
      const startIndex = trackIds.indexOf(trackId);
      playback.playTracks(trackIds, {
        source: { kind: 'directory', id: listing.id, name },
        startIndex,
      });
    },
    [playback, tracks, listing.id, name],
  );
  const renderEntry = useCallback(
    (entry: DirectoryEntry): ReactElement =>
      isTrack(entry) ? (
        <TrackRow
          trackList={trackList}
          entryKey={entry.id}
          trackId={entry.id}
          isNumbered={isSingleAlbum}
          hasDuration
          onPress={playFromTrack}
        />
      ) : (
        <DirectoryRow directory={entry} onPress={openDirectory} onOpenOptions={setOptionsTarget} />
      ),
    [trackList, isSingleAlbum, playFromTrack, openDirectory],
  );

  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <CollectionBar
        title={name}
        tint={tint}
        scrollOffset={scrollOffset}
        collapseOffset={(headerSize?.height ?? Number.MAX_SAFE_INTEGER) - touchTarget}
        playAction={{
          label: translate('directories.playDirectory'),
          onPress: () => playDirectory(false),
        }}
        actions={
          <>
            <SearchButton />
            <IconButton
              icon="ellipsis-vertical"
              label={translate('directories.options')}
              onPress={() => setOptionsTarget(listing)}
            />
          </>
        }
      />
      <VirtualList
        items={entries}
        getItemKey={getEntryId}
        getItemType={getEntryType}
        getScrollLabel={getEntryName}
        renderItem={renderEntry}
        scrollOffset={scrollOffset}
        header={
          <DirectoryHeader
            listing={listing}
            name={name}
            tint={tint}
            onPlay={playDirectory}
            onAddToQueue={() => playback.appendTracks(getAllTrackIds())}
            onLayout={onHeaderLayout}
          />
        }
      />
      <TrackListActions
        trackList={trackList}
        getEntries={() => tracks.map(({ id }) => ({ key: id, trackId: id }))}
      />
      {optionsTarget && (
        <DirectoryOptionsSheet
          directory={optionsTarget}
          sortOrder={isOwnOptions && tracks.length > 1 ? listing.sortOrder : undefined}
          onHide={isOwnOptions ? router.back : undefined}
          onClose={() => setOptionsTarget(undefined)}
        />
      )}
    </View>
  );
}
