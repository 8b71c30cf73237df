import { useState } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RowAction } from './list/ListRow';

/** `key` is unique in its list, in which a track may appear twice. */
export interface TrackEntry {
  key: string;
  trackId: string;
}

export interface TrackListState {
  /** null outside selection mode. */
  selectedKeys: ReadonlySet<string> | null;
  /** The row whose options sheet is open. */
  optionsTarget: (TrackEntry & { listActions: RowAction[] }) | null;
}

export type TrackList = StoreApi<TrackListState>;

/** Holds one list's selection and open options outside React, so that a change re-renders few rows. */
export function useTrackList(): TrackList {
  const [trackList] = useState(() =>
    createStore<TrackListState>(() => ({ selectedKeys: null, optionsTarget: null })),
  );
  return trackList;
}

export function toggleSelectedKey(trackList: TrackList, key: string): void {
  const selectedKeys = new Set(trackList.getState().selectedKeys);
  if (!selectedKeys.delete(key)) selectedKeys.add(key);
  trackList.setState({ selectedKeys });
}
