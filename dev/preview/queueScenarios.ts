import { FAKE_STATIONS } from '../fakes/fakeStations';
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
  'long-directory': {
    configurePlatform: ({ mediaLibrary }) =>
      void mediaLibrary.addFiles(
        Array.from({ length: 5000 }, (_, index) => ({
          relativePath: `Music/Long mix/Track ${index + 1}.mp3`,
        })),
      ),
  },
  'queue-stations': {
    runCommands: ({ services }) =>
      services.playback.playStations(FAKE_STATIONS.slice(0, 6), 1, { kind: 'radio' }),
  },
};
