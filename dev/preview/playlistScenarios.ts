import { formatBackup } from '../../src/services/backup/backupFile';
import { DEFAULT_SETTINGS } from '../../src/services/settings/Settings';
import { getRecordKey } from '../../src/services/storage/loadRecord';
import { DEMO_ALBUM_DIRECTORY_ID, DEMO_FILES } from '../demo/demoLibrary';
import type { Scenario } from './Scenario';

const TRACK_IDS = DEMO_FILES.map((file) => `${file.volumeId ?? 'internal'}/${file.relativePath}`);

const DEMO_PLAYLISTS = [
  { name: 'Run', trackIds: TRACK_IDS.filter((_, index) => index % 3 === 1) },
  { name: 'Sunday morning', trackIds: TRACK_IDS.slice(6, 24).reverse() },
  { name: 'Harbour', trackIds: TRACK_IDS.filter((id) => id.startsWith(DEMO_ALBUM_DIRECTORY_ID)) },
  { name: 'Everything for the very long drive to the coast and back', trackIds: TRACK_IDS },
  { name: 'Ideas', trackIds: [] },
];

const WINDOWS_M3U = [
  '#EXTM3U',
  'D:\\Music\\Paper Lanterns\\Late Ferry\\01 Cast Off.mp3',
  'D:\\Music\\Tide Tables\\Moon Pull\\02 Undertow.flac',
  'D:\\Music\\Tide Tables\\Moon Pull\\04 Mar\uFFFDe basse.flac',
  'D:\\Music\\Night Buses\\Terminus\\07 All Change.mp3',
  'http://example.test/jazz',
].join('\r\n');

const DEMO_BACKUP = formatBackup({
  createdAt: '2026-11-02T18:30:00Z',
  playlists: DEMO_PLAYLISTS,
  stations: { favourites: [], customStations: [] },
  presets: [{ id: '1', name: 'Car', bandLevelsMb: [], bassBoost: 500, virtualizer: 0 }],
  settings: DEFAULT_SETTINGS,
});

/** Sets the file that the file picker returns. */
function createPickerScenario(path: string, content: string): Scenario {
  return { configurePlatform: ({ fileStore }) => fileStore.setPickedFile({ path, content }) };
}

export const PLAYLIST_SCENARIOS: Record<string, Scenario> = {
  playlists: {
    async runCommands({ services: { notices, playlists } }) {
      for (const { name, trackIds } of DEMO_PLAYLISTS)
        await playlists.createPlaylist(name, trackIds);
      notices.store.setState({ notice: null });
    },
  },
  'playlists-unreadable': {
    configurePlatform: ({ keyValueStore }) =>
      void keyValueStore.unreadableKeys.add(getRecordKey('playlists')),
  },
  'm3u-file': createPickerScenario('Download/From the PC.m3u', WINDOWS_M3U),
  'backup-file': createPickerScenario('Download/backup.json', DEMO_BACKUP),
  'empty-file': createPickerScenario('Download/empty.txt', ''),
};
