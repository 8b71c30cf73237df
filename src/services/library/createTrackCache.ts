import { shallow } from 'zustand/vanilla/shallow';

import { createLruCache } from '../../lib/createLruCache';
import type { Track } from './Track';

/** More than one render requests: the mounted rows, search results and the queue's last items. */
export const MAX_CACHED_TRACK_COUNT = 2000;

type TrackReader = (trackId: string) => Track;

/** Shared by successive catalogs, so that an unchanged track does not re-render its row. */
export interface TrackCache {
  /** `readTrack` must always give equal tracks for one id. */
  memoizeReader(readTrack: TrackReader): TrackReader;
}

export function createTrackCache(): TrackCache {
  const entries = createLruCache<string, { track: Track; readerId: number }>(
    MAX_CACHED_TRACK_COUNT,
  );
  let lastReaderId = 0;

  return {
    memoizeReader(readTrack) {
      const readerId = ++lastReaderId;
      return (trackId) => {
        const entry = entries.getValue(trackId);
        if (entry?.readerId === readerId) return entry.track;
        const currentTrack = readTrack(trackId);
        const track = entry && shallow(entry.track, currentTrack) ? entry.track : currentTrack;
        entries.setValue(trackId, { track, readerId });
        return track;
      };
    },
  };
}
