import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { ListHandle } from '../../../components/list/ListProps';
import { ReorderList } from '../../../components/list/ReorderList';
import { useServices } from '../../../components/ServicesContext';
import { TrackRow } from '../../../components/TrackRow';
import { useTrackList, type TrackEntry } from '../../../components/useTrackList';
import type { QueueItem } from '../../../services/playback/PlaybackService';
import { TrackListActions } from '../../track-options/components/TrackListActions';
import { QueueStationRow } from './QueueStationRow';

function getItemKey(item: QueueItem): string {
  return String(item.id);
}

function listTrackEntries(items: readonly QueueItem[]): TrackEntry[] {
  return items.flatMap((item) =>
    item.kind === 'station' ? [] : [{ key: getItemKey(item), trackId: item.trackId }],
  );
}

export interface QueueListProps {
  backgroundColor: string;
  /** Focuses the current row when the list mounts. */
  autoFocus?: boolean;
}

/** It does not select the current index, so that a track change re-renders only two rows. */
export function QueueList({ backgroundColor, autoFocus }: QueueListProps): ReactNode {
  const { playback } = useServices();
  const trackList = useTrackList();
  const listRef = useRef<ListHandle>(null);
  const items = useStore(playback.store, (state) => state.items);
  const source = useStore(playback.store, (state) => state.source);
  const isShuffled = useStore(playback.store, (state) => state.isShuffled);
  const isSelecting = useStore(trackList, (state) => state.selectedKeys !== null);

  useEffect(() => {
    if (autoFocus) listRef.current?.focusRow(playback.store.getState().currentIndex);
  }, [playback, autoFocus]);

  // A new queue, or a new order, has the current item at another index.
  const shownOrder = useRef({ source, isShuffled });
  useEffect(() => {
    const previous = shownOrder.current;
    shownOrder.current = { source, isShuffled };
    if (previous.source === source && previous.isShuffled === isShuffled) return;
    if (previous.source !== source) trackList.setState({ selectedKeys: null });
    listRef.current?.revealRow(playback.store.getState().currentIndex);
  }, [playback, trackList, source, isShuffled]);

  const playEntry = useCallback((key: string) => playback.playItem(Number(key)), [playback]);
  const renderItem = useCallback(
    (item: QueueItem): ReactElement =>
      item.kind === 'station' ? (
        <QueueStationRow itemId={item.id} station={item.station} />
      ) : (
        <TrackRow
          trackList={trackList}
          entryKey={getItemKey(item)}
          trackId={item.trackId}
          queueItemId={item.id}
          onPress={playEntry}
        />
      ),
    [playEntry, trackList],
  );

  function removeItemAt(index: number): void {
    const item = items[index];
    if (item) playback.removeItems([item.id]);
  }

  return (
    <>
      <ReorderList
        ref={listRef}
        items={items}
        getItemKey={getItemKey}
        renderItem={renderItem}
        // One played row stays in view above the current one.
        initialIndex={Math.max(0, playback.store.getState().currentIndex - 1)}
        rowBackgroundColor={backgroundColor}
        isReorderEnabled={!isSelecting}
        onMove={playback.moveItem}
        onRemove={isSelecting ? undefined : removeItemAt}
      />
      <TrackListActions
        trackList={trackList}
        getEntries={() => listTrackEntries(items)}
        onRemove={(keys) => playback.removeItems(keys.map(Number))}
      />
    </>
  );
}
