import type { LibraryCatalog } from '../../services/library/LibraryCatalog';
import type { QueueItem } from '../../services/playback/PlaybackService';

/** About three days of music. The sum is repeated on every track change, so its cost is bounded. */
export const MAX_SUMMED_ITEM_COUNT = 1000;

/**
 * The duration of the playable tracks from `currentIndex` on. Returns 0, meaning unknown, for
 * stations and for more than `MAX_SUMMED_ITEM_COUNT` remaining items.
 */
export function getRemainingDurationMs(
  items: readonly QueueItem[],
  currentIndex: number,
  catalog: Pick<LibraryCatalog, 'getTrack'>,
): number {
  if (items.length - currentIndex > MAX_SUMMED_ITEM_COUNT) return 0;
  let durationMs = 0;
  for (const item of items.slice(currentIndex)) {
    if (item.kind === 'station') continue;
    const track = catalog.getTrack(item.trackId);
    if (!track.isMissing) durationMs += track.durationMs;
  }
  return durationMs;
}
