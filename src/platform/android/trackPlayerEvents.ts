import { DeviceEventEmitter } from 'react-native';
import TrackPlayer, { Event, type RemoteDuckEvent } from 'react-native-track-player';

import type { AudioFocusChange, AudioPlayerEvent, RemoteCommand } from '../AudioPlayer';
import { OUTPUT_DISCONNECTED_EVENT } from './nativeTrackPlayer';

const STATUS_EVENTS = [
  Event.PlaybackState,
  Event.PlaybackActiveTrackChanged,
  Event.PlaybackPlayWhenReadyChanged,
  Event.PlaybackError,
];

const REMOTE_COMMANDS: [Event, RemoteCommand][] = [
  [Event.RemotePlay, 'play'],
  [Event.RemotePause, 'pause'],
  [Event.RemotePlayPause, 'togglePlayback'],
  [Event.RemoteNext, 'next'],
  [Event.RemotePrevious, 'previous'],
  [Event.RemoteStop, 'close'],
];

function toFocusChange({ paused, permanent }: RemoteDuckEvent): AudioFocusChange {
  if (!paused) return 'gain';
  return permanent ? 'permanentLoss' : 'transientLoss';
}

/** Translates the library's events for the life of the process. */
export function forwardTrackPlayerEvents(emitEvent: (event: AudioPlayerEvent) => void): void {
  for (const event of STATUS_EVENTS) {
    TrackPlayer.addEventListener(event, () => emitEvent({ type: 'statusChanged' }));
  }
  for (const [event, command] of REMOTE_COMMANDS) {
    TrackPlayer.addEventListener(event, () => emitEvent({ type: 'remoteCommand', command }));
  }
  TrackPlayer.addEventListener(Event.RemoteSeek, ({ position }) =>
    emitEvent({ type: 'remoteSeek', positionMs: Math.round(position * 1000) }),
  );
  TrackPlayer.addEventListener(Event.RemoteDuck, (event) =>
    emitEvent({ type: 'focusChanged', change: toFocusChange(event) }),
  );
  TrackPlayer.addEventListener(Event.MetadataTimedReceived, ({ metadata }) => {
    // An empty title is forwarded: stations send one to clear the previous title.
    const title = metadata.find((entry) => typeof entry.title === 'string')?.title;
    if (title !== undefined) emitEvent({ type: 'streamTitle', title });
  });
  DeviceEventEmitter.addListener(OUTPUT_DISCONNECTED_EVENT, () =>
    emitEvent({ type: 'outputDisconnected' }),
  );
}
