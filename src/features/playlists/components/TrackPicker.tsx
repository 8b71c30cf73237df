import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useCallback, useLayoutEffect } from 'react';
import { useStore } from 'zustand';

import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { VirtualList } from '../../../components/list/VirtualList';
import { Screen, ScrollContent } from '../../../components/Screen';
import { useServices } from '../../../components/ServicesContext';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { TrackRow } from '../../../components/TrackRow';
import { toggleSelectedKey, useTrackList } from '../../../components/useTrackList';
import { useTranslator } from '../../../components/useTranslator';
import type { Playlist } from '../../../services/playlists/Playlist';
import { DirectoryRow } from '../../library/components/DirectoryRow';
import { type PickerEntry, usePickerDirectory } from '../hooks/usePickerDirectory';
import { PickerDirectoryBar } from './PickerDirectoryBar';
import { PickerSubmitBar } from './PickerSubmitBar';

const getEntryId = (entry: PickerEntry): string => entry.id;
const getEntryType = (entry: PickerEntry): string => ('fileName' in entry ? 'track' : 'directory');

export function TrackPicker({ playlist }: { playlist: Playlist }): ReactNode {
  const { translate } = useTranslator();
  const hasScanned = useStore(useServices().library.store, (state) => state.hasScanned);
  const trackList = useTrackList();
  useLayoutEffect(() => trackList.setState({ selectedKeys: new Set() }), [trackList]);
  const { listing, entries, trackIds, enterDirectory, leaveDirectory } = usePickerDirectory();

  const renderEntry = useCallback(
    (entry: PickerEntry): ReactElement =>
      'fileName' in entry ? (
        <TrackRow
          trackList={trackList}
          entryKey={entry.id}
          trackId={entry.id}
          hasDuration
          onPress={(trackId) => toggleSelectedKey(trackList, trackId)}
        />
      ) : (
        <DirectoryRow directory={entry} onPress={enterDirectory} />
      ),
    [trackList, enterDirectory],
  );

  function renderContent(): ReactNode {
    if (entries.length === 0 && !hasScanned) return <SkeletonRows />;
    if (entries.length === 0) {
      return (
        <ScrollContent>
          <EmptyState
            icon="folder-open-outline"
            title={translate('playlists.pickerEmptyTitle')}
            message={translate('playlists.pickerEmptyMessage')}
          />
        </ScrollContent>
      );
    }
    return (
      <>
        <VirtualList
          key={listing?.id}
          items={entries}
          getItemKey={getEntryId}
          getItemType={getEntryType}
          renderItem={renderEntry}
          header={
            listing && (
              <PickerDirectoryBar
                directory={listing}
                trackIds={trackIds}
                trackList={trackList}
                onLeave={leaveDirectory}
              />
            )
          }
        />
        <PickerSubmitBar playlistId={playlist.id} trackList={trackList} />
      </>
    );
  }

  return (
    <Screen
      title={translate('playlists.addTracks')}
      actions={<IconButton icon="close" label={translate('common.cancel')} onPress={router.back} />}
    >
      {renderContent()}
    </Screen>
  );
}
