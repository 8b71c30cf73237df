import { DEFAULT_SETTINGS } from '../../settings/Settings';
import type { Backup } from '../backupFile';

const JAZZ_URL = 'http://example.test/jazz';

export function createBackup(changes: Partial<Backup> = {}): Backup {
  return {
    createdAt: '2027-01-10T20:00:00.000Z',
    playlists: [{ name: 'Café', trackIds: ['internal/Music/a.mp3', 'AAAA-1111/Music/b.mp3'] }],
    stations: {
      favourites: [
        { id: JAZZ_URL, source: 'directory', name: 'Jazz FM', streamUrl: JAZZ_URL, tags: ['jazz'] },
      ],
      customStations: [
        {
          id: 'c1',
          source: 'custom',
          name: 'Campus',
          streamUrl: 'https://example.test/',
          tags: [],
        },
      ],
    },
    presets: [
      { id: 'p1', name: 'Car', bandLevelsMb: [300, 0, 0, 0, -200], bassBoost: 500, virtualizer: 0 },
    ],
    settings: { ...DEFAULT_SETTINGS, theme: 'dark', hiddenDirectoryIds: ['internal/Ringtones'] },
    ...changes,
  };
}
