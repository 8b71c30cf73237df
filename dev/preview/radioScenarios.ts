import type { FakeDirectoryOutcome } from '../fakes/createFakeRadioDirectory';
import { FAKE_STATIONS } from '../fakes/fakeStations';
import type { Scenario } from './Scenario';

const FAVOURITE_INDEXES = new Set([0, 1, 14, 22, 33]);
const CUSTOM_STATION_INPUTS = [
  { name: 'Campus Radio', streamUrl: 'https://campus.example.test/live.m3u' },
  { name: 'Harbour Community FM', streamUrl: 'http://harbour.example.test:8000/stream' },
];

function createDirectoryScenario(outcome: FakeDirectoryOutcome): Scenario {
  return { configurePlatform: ({ radioDirectory }) => radioDirectory.setOutcome(outcome) };
}

export const RADIO_SCENARIOS: Record<string, Scenario> = {
  offline: {
    configurePlatform: ({ networkMonitor }) => networkMonitor.setState({ isOnline: false }),
  },
  'radio-loading': createDirectoryScenario('loading'),
  'radio-failed': createDirectoryScenario('failed'),
  'radio-timeout': createDirectoryScenario('timeout'),
  'radio-outdated': createDirectoryScenario('outdated'),
  'saved-stations': {
    async runCommands({ services: { radio } }) {
      const favourites = FAKE_STATIONS.filter((_station, index) => FAVOURITE_INDEXES.has(index));
      for (const station of favourites) await radio.toggleFavourite(station);
      for (const input of CUSTOM_STATION_INPUTS) await radio.saveCustomStation(input);
    },
  },
};
