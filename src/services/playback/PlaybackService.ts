import type { StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '../../lib/createEmitter';
import type { Track } from '../library/Track';
import type { Station } from '../radio/Station';
import type { QueueItem, QueueSource, RepeatMode } from './queue/Queue';

export { MAX_QUEUE_LENGTH } from './queue/Queue';
export type { QueueItem, QueueSource, RepeatMode } from './queue/Queue';

interface NowPlayingFields {
  itemId: number;
  /** The track's display title, or the station's name. */
  title: string;
  /** The track's artist, or the station's stream title. */
  artist?: string;
  album?: string;
  /** 0 for a station and while unknown. */
  durationMs: number;
  isMissing: boolean;
}

/** The one description of the current item that Player, notification, widget and board show. */
export type NowPlaying =
  | (NowPlayingFields & { kind: 'track'; track: Track })
  | (NowPlayingFields & { kind: 'station'; station: Station; streamTitle?: string });

export type PlaybackStatus = 'loading' | 'playing' | 'paused' | 'reconnecting' | 'unreachable';

export interface PlaybackState {
  isRestored: boolean;
  /** The active queue in play order. The array keeps its identity until the queue is edited. */
  items: readonly QueueItem[];
  /** -1 when `items` is empty. */
  currentIndex: number;
  currentItemId: number | null;
  source: QueueSource | null;
  /** Applies to the music queue. Stations keep their order. */
  isShuffled: boolean;
  repeatMode: RepeatMode;
  /** True while stations are active and `returnToMusic` has a queue to restore. */
  canReturnToMusic: boolean;
  /** Keeps its identity until one of its fields changes. */
  nowPlaying: NowPlaying | null;
  /** Selects the play or pause icon. True for `loading`, `playing` and `reconnecting`. */
  isPlayIntended: boolean;
  status: PlaybackStatus;
}

export interface PlaybackProgress {
  positionMs: number;
  durationMs: number;
}

export interface PlayTracksOptions {
  source: QueueSource;
  /** Defaults to the first track, or to a random one while shuffle is on. */
  startIndex?: number;
  /** Turns shuffle on or off. Defaults to the current mode. */
  isShuffled?: boolean;
}

export interface TransportCommands {
  /** Resumes with the fade-in. Also retries an unreachable station. */
  play(): void;
  pause(): void;
  togglePlayback(): void;
  /** Keeps the play intent, as does `skipToPrevious`. */
  skipToNext(): void;
  /** Restarts the track when its position is past 3 s. */
  skipToPrevious(): void;
  /** Has no effect on a station, nor has `seekBy`. */
  seekTo(positionMs: number): void;
  seekBy(offsetMs: number): void;
  playItem(itemId: number): void;
  /** Has no effect while stations are active. */
  cycleRepeatMode(): void;
  /** Pauses and removes the notification. The queue and the position stay. */
  closePlayer(): void;
}

/** These commands show their own notices: confirmation, Undo and the length limit. */
export interface QueueCommands {
  playTracks(trackIds: readonly string[], options: PlayTracksOptions): void;
  /** Edits the kept music queue while stations are active, as does `appendTracks`. */
  insertTracksNext(trackIds: readonly string[]): void;
  appendTracks(trackIds: readonly string[]): void;
  /** Both indexes refer to `PlaybackState.items`. */
  moveItem(fromIndex: number, toIndex: number): void;
  removeItems(itemIds: readonly number[]): void;
  clearQueue(): void;
  /** Has no effect while stations are active. */
  toggleShuffle(): void;
}

export interface StationCommands {
  /** Keeps the music queue and its position for `returnToMusic`. */
  playStations(stations: readonly Station[], startIndex: number, source: QueueSource): void;
  returnToMusic(): void;
  /** Replaces the queued copies of the station that has `station.id`. */
  updateStation(station: Station): void;
  removeStation(stationId: string): void;
}

export interface SleepCommands {
  /** Resolves once playback has paused for any reason, or after `cancelFadeOut`. */
  fadeOutAndPause(durationMs: number): Promise<void>;
  cancelFadeOut(): void;
  /**
   * Fades over the last 3 s of the current track, pauses at the start of the next one and calls
   * `onComplete`. Overrides repeat. A station has no end. The returned function cancels.
   */
  pauseAtTrackEnd(onComplete: () => void): Unsubscribe;
  /** Playback resumes after a call only if every `canResume` returns true. */
  addResumeGuard(canResume: () => boolean): Unsubscribe;
}

/** A command that is called before the restore has finished runs after it, in call order. */
export interface PlaybackService
  extends TransportCommands, QueueCommands, StationCommands, SleepCommands {
  store: StoreApi<PlaybackState>;
  /** For the position controls. Not updated while the app is in the background. */
  progressStore: StoreApi<PlaybackProgress>;
  /** Never starts playback. */
  restoreState(): Promise<void>;
  /** The current position, in the background too. 0 for a station. */
  getPositionMs(): number;
  /** Plays a `content://` or `file://` URI that another app handed over, and offers Undo. */
  playExternalFile(uri: string): Promise<void>;
}
