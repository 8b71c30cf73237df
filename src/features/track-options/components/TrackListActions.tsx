import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import type { TrackEntry, TrackList } from '../../../components/useTrackList';
import { SelectionBar } from './SelectionBar';
import { TrackOptionsSheet } from './TrackOptionsSheet';

export interface TrackListActionsProps {
  trackList: TrackList;
  /** Returns the list's tracks in the shown order. */
  getEntries: () => readonly TrackEntry[];
  onRemove?: (keys: string[]) => void;
}

/** Deselects the rows that are gone, and ends the selection when that leaves none. */
function pruneSelection(trackList: TrackList, getEntries: () => readonly TrackEntry[]): void {
  const { selectedKeys } = trackList.getState();
  if (!selectedKeys) return;
  const keys = getEntries()
    .map(({ key }) => key)
    .filter((key) => selectedKeys.has(key));
  if (keys.length === selectedKeys.size) return;
  trackList.setState({ selectedKeys: keys.length > 0 ? new Set(keys) : null });
}

/** The options sheet and the selection bar of a list of `TrackRow`s. It goes below the list. */
export function TrackListActions(props: TrackListActionsProps): ReactNode {
  const { trackList, getEntries } = props;
  const { selectedKeys, optionsTarget } = useStore(trackList);

  // The owner renders, and so passes a new `getEntries`, whenever its rows change.
  useEffect(() => pruneSelection(trackList, getEntries), [trackList, getEntries]);

  return (
    <>
      {selectedKeys && <SelectionBar {...props} selectedKeys={selectedKeys} />}
      {optionsTarget && (
        <TrackOptionsSheet
          trackId={optionsTarget.trackId}
          extraOptions={optionsTarget.listActions}
          onSelect={() => trackList.setState({ selectedKeys: new Set([optionsTarget.key]) })}
          onClose={() => trackList.setState({ optionsTarget: null })}
        />
      )}
    </>
  );
}
