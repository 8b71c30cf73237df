import type { SystemInfo } from '../platform/SystemInfo';
import type { SystemUi } from '../platform/SystemUi';
import { type BackupService, createBackupService } from './backup/createBackupService';
import type { BoardService } from './board/BoardService';
import { createBoardService } from './board/createBoardService';
import { createEffectsService } from './effects/createEffectsService';
import type { EffectsService } from './effects/EffectsService';
import { createKeyboardService, type KeyboardService } from './keyboard/createKeyboardService';
import { createLibraryService } from './library/createLibraryService';
import type { LibraryService } from './library/LibraryService';
import { createNoticeService, type NoticeService } from './notices/createNoticeService';
import { createPlaybackService } from './playback/createPlaybackService';
import type { PlaybackService } from './playback/PlaybackService';
import { createPlaylistService } from './playlists/createPlaylistService';
import type { PlaylistService } from './playlists/PlaylistService';
import { createRadioService } from './radio/createRadioService';
import type { RadioService } from './radio/RadioService';
import { resolveStreamUrl } from './radio/resolveStreamUrl';
import { createRingtoneService, type RingtoneService } from './ringtone/createRingtoneService';
import type { ServiceDependencies } from './ServiceDependencies';
import { createSettingsService, type SettingsService } from './settings/createSettingsService';
import { createSleepTimerService } from './sleep-timer/createSleepTimerService';
import type { SleepTimerService } from './sleep-timer/SleepTimerService';
import { createSpectrumService } from './spectrum/createSpectrumService';
import type { SpectrumService } from './spectrum/SpectrumService';
import { createStorageService } from './storage/createStorageService';
import type { StorageService } from './storage/StorageService';
import { createVolumeService, type VolumeService } from './volume/createVolumeService';
import { createWidgetService } from './widget/createWidgetService';

export interface Services {
  /** Resolves when every service has restored its stored state or failed to. Never rejects. */
  restoration: Promise<void>;
  backup: BackupService;
  board: BoardService;
  effects: EffectsService;
  keyboard: KeyboardService;
  library: LibraryService;
  notices: NoticeService;
  playlists: PlaylistService;
  playback: PlaybackService;
  radio: RadioService;
  ringtone: RingtoneService;
  settings: SettingsService;
  sleepTimer: SleepTimerService;
  spectrum: SpectrumService;
  storage: StorageService;
  systemInfo: SystemInfo;
  systemUi: SystemUi;
  volume: VolumeService;
}

/** Runs once a process, outside React, since the notification and widget work with no screen. */
export function createServices(platform: ServiceDependencies): Services {
  const notices = createNoticeService();
  const storage = createStorageService({ ...platform, notices });
  const settings = createSettingsService({ ...platform, storage });
  const library = createLibraryService({ ...platform, storage, settings, notices });
  const playlists = createPlaylistService({ ...platform, storage, library, notices });
  const radio = createRadioService({ ...platform, storage, notices });
  const playback = createPlaybackService({
    ...platform,
    storage,
    settings,
    notices,
    library,
    resolveStream: (streamUrl, signal) => resolveStreamUrl(platform.httpClient, streamUrl, signal),
    getRandom: Math.random,
  });
  const spectrum = createSpectrumService({ ...platform, playback });
  const effects = createEffectsService({ ...platform, storage, notices, playback });
  const sleepTimer = createSleepTimerService({ ...platform, storage, settings, notices, playback });
  const volume = createVolumeService(platform);
  const board = createBoardService({ ...platform, storage, playback, spectrum, volume });
  const widget = createWidgetService({ ...platform, settings, library, playback });

  radio.addCustomStationListener((event) =>
    event.type === 'edited'
      ? playback.updateStation(event.station)
      : playback.removeStation(event.stationId),
  );

  async function restoreService(service: { restoreState(): Promise<void> }): Promise<void> {
    try {
      await service.restoreState();
    } catch {
      notices.showNotice({ messageKey: 'storage.readFailed', isError: true });
    }
  }

  /** What a media key needs comes first, since it can start the process. */
  async function restoreServices(): Promise<void> {
    for (const service of [settings, library, playback]) await restoreService(service);
    widget.startUpdates();
    for (const service of [sleepTimer, effects, playlists, radio, board]) {
      await restoreService(service);
    }
    library.enableScanning();
  }

  const restoration = restoreServices();
  return {
    restoration,
    backup: createBackupService({
      ...platform,
      effects,
      library,
      playlists,
      radio,
      settings,
      restoration,
    }),
    board,
    effects,
    keyboard: createKeyboardService(platform),
    library,
    notices,
    playlists,
    playback,
    radio,
    ringtone: createRingtoneService({ ...platform, library, notices }),
    settings,
    sleepTimer,
    spectrum,
    storage,
    systemInfo: platform.systemInfo,
    systemUi: platform.systemUi,
    volume,
  };
}
