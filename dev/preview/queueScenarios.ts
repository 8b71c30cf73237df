import type { Scenario } from './Scenario';

export const QUEUE_SCENARIOS: Record<string, Scenario> = {
  /** Queues the whole library; with `large-library`, that is 50,000 items. */
  'queue-all': {
    runCommands({ services: { library, playback } }) {
      const trackIds = library.store.getState().catalog.getVisibleTrackIds();
      const startIndex = Math.floor(trackIds.length * 0.75);
      playback.playTracks(trackIds, { source: { kind: 'all' }, startIndex });
    },
  },
};
