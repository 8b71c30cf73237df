import type { ReactNode } from 'react';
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

/** The options sheet and the selection bar of a list of `TrackRow`s. It goes below the list. */
export function TrackListActions(props: TrackListActionsProps): ReactNode {
  const { trackList } = props;
  const { selectedKeys, optionsTarget } = useStore(trackList);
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
