import type { AppLifecycle } from '../../platform/AppLifecycle';
import type { AudioPlayer } from '../../platform/AudioPlayer';
import type { ExternalFileSource } from '../../platform/ExternalFileSource';
import type { NetworkMonitor } from '../../platform/NetworkMonitor';
import type { Scheduler } from '../../platform/Scheduler';
import type { LibraryService } from '../library/LibraryService';
import type { NoticeService } from '../notices/createNoticeService';
import type { ResolvedStream } from '../radio/resolveStreamUrl';
import type { SettingsService } from '../settings/createSettingsService';
import type { StorageService } from '../storage/StorageService';
import type { RandomSource } from './queue/shuffleQueue';
import type { Session } from './session/createSession';

export interface PlaybackDependencies {
  appLifecycle: AppLifecycle;
  audioPlayer: AudioPlayer;
  externalFileSource: ExternalFileSource;
  library: LibraryService;
  networkMonitor: NetworkMonitor;
  notices: NoticeService;
  scheduler: Scheduler;
  settings: SettingsService;
  storage: StorageService;
  resolveStream: (streamUrl: string, signal: AbortSignal) => Promise<ResolvedStream>;
  getRandom: RandomSource;
}

/** What every part of the playback service receives. */
export interface PlaybackContext extends PlaybackDependencies {
  session: Session;
}
