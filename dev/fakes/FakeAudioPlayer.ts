import type { Unsubscribe } from '../../src/lib/createEmitter';
import type {
  AudioFocusChange,
  AudioMetadata,
  AudioPlayer,
  NativeItem,
  NotificationLabels,
  RemoteCommand,
} from '../../src/platform/AudioPlayer';
import type { UriFault } from './createFakeMediaEngine';

export interface FakeAudioOutput {
  activeUri: string | null;
  isLiveStream: boolean;
  isPlaying: boolean;
  positionMs: number;
  /** The gain that was set, multiplied by 0.3 while ducked. */
  gain: number;
}

export interface FakeNotification extends AudioMetadata, Partial<NotificationLabels> {
  /** True while the notification shows the pause button. */
  isPlaying: boolean;
}

export interface FakeAudioPlayer extends AudioPlayer {
  getOutput(): FakeAudioOutput;
  addOutputListener(listener: (output: FakeAudioOutput) => void): Unsubscribe;
  getNativeItems(): readonly NativeItem[];
  /** null while the native queue is empty. */
  getNotification(): FakeNotification | null;
  isWakeLockHeld(): boolean;
  getListenerCount(): number;

  /** Before `initialize`, the last press is held and delivered afterwards, as on a cold start. */
  pressRemoteButton(command: RemoteCommand): void;
  seekRemotely(positionMs: number): void;
  /** A stop, an error or a permanent loss abandons audio focus, after which no `gain` arrives. */
  changeFocus(change: AudioFocusChange): void;
  setDucked(isDucked: boolean): void;
  unplugHeadset(): void;
  emitStreamTitle(title: string): void;
  setAudioSessionId(audioSessionId: number): void;

  /** Applies to later loads of `uri`; null removes the fault. */
  setUriFault(uri: string, fault: UriFault | null): void;
  /** Drops or stalls the active stream or file. */
  interruptActiveItem(fault: UriFault): void;
  /** Makes each later load and seek buffer for `bufferingMs`. The default is 0. */
  setBufferingMs(bufferingMs: number): void;
  /** Delivers each later `statusChanged` event after `delayMs`, `repeatCount` times. */
  setStatusEventFault(fault: { delayMs: number; repeatCount: number }): void;
  /** Makes the next `callCount` native calls reject. */
  failNextCalls(callCount: number): void;
}
