import TrackPlayer, {
  State,
  TrackType,
  type Track,
  type TrackMetadataBase,
} from 'react-native-track-player';

import { createEmitter } from '../../lib/createEmitter';
import type {
  AudioMetadata,
  AudioPlayer,
  AudioPlayerEvent,
  AudioPlayerState,
  AudioPlayerStatus,
  NativeItem,
} from '../AudioPlayer';
import { getNativeTrackPlayer } from './nativeTrackPlayer';
import { forwardTrackPlayerEvents } from './trackPlayerEvents';
import { setUpTrackPlayer, updateTrackPlayerOptions } from './trackPlayerOptions';

const USER_AGENT = 'Foldtone';

const PLAYER_STATES: Record<State, AudioPlayerState> = {
  [State.None]: 'idle',
  [State.Stopped]: 'idle',
  [State.Loading]: 'buffering',
  [State.Buffering]: 'buffering',
  [State.Ready]: 'paused',
  [State.Paused]: 'paused',
  [State.Playing]: 'playing',
  [State.Ended]: 'ended',
  [State.Error]: 'error',
};

function toTrackMetadata({ title, artist, album, artworkUri }: AudioMetadata): TrackMetadataBase {
  // An empty artwork string throws on the main thread, which ends the process.
  return { title, artist, album, artwork: artworkUri || undefined };
}

function toTrack(item: NativeItem): Track {
  return {
    ...toTrackMetadata(item),
    nativeItemId: item.nativeItemId,
    url: item.uri,
    type: item.isHls ? TrackType.HLS : TrackType.Default,
    isLiveStream: item.isLiveStream,
    userAgent: USER_AGENT,
  };
}

async function readStatus(): Promise<AudioPlayerStatus> {
  const { state, nativeItemId, ...status } = await getNativeTrackPlayer().getStatus();
  return { ...status, state: PLAYER_STATES[state], activeNativeItemId: nativeItemId };
}

export function createAndroidAudioPlayer(): AudioPlayer {
  const emitter = createEmitter<AudioPlayerEvent>();
  let isSetUp = false;
  let lastCall: Promise<unknown> = Promise.resolve();

  forwardTrackPlayerEvents(emitter.emitEvent);

  async function ensureSetUp(): Promise<void> {
    if (isSetUp) return;
    await setUpTrackPlayer();
    isSetUp = true;
    // Until the first update, swiping the app from Recents ends the process.
    await updateTrackPlayerOptions();
  }

  function enqueueCall<Result>(call: () => Promise<Result>): Promise<Result> {
    const result = lastCall.then(ensureSetUp).then(call);
    lastCall = result.catch(() => undefined);
    return result;
  }

  return {
    initialize: () => enqueueCall(() => Promise.resolve()),
    setNotificationLabels: (labels) => enqueueCall(() => updateTrackPlayerOptions(labels)),
    setItems: (items) => enqueueCall(() => TrackPlayer.setQueue(items.map(toTrack))),
    appendItem: (item) => enqueueCall(async () => void (await TrackPlayer.add(toTrack(item)))),
    removeItem: (index) => enqueueCall(() => TrackPlayer.remove(index)),
    updateMetadata: (metadata) =>
      enqueueCall(() => TrackPlayer.updateNowPlayingMetadata(toTrackMetadata(metadata))),
    play: () => enqueueCall(TrackPlayer.play),
    pause: () => enqueueCall(TrackPlayer.pause),
    stop: () => enqueueCall(TrackPlayer.stop),
    seekTo: (positionMs) => enqueueCall(() => TrackPlayer.seekTo(positionMs / 1000)),
    setGain: (gain) => enqueueCall(() => TrackPlayer.setVolume(gain)),
    getStatus: () => enqueueCall(readStatus),
    acquireWakeLock: () => enqueueCall(TrackPlayer.acquireWakeLock),
    releaseWakeLock: () => enqueueCall(TrackPlayer.abandonWakeLock),
    getAudioSessionId: () => enqueueCall(() => getNativeTrackPlayer().getAudioSessionId()),
    addEventListener: emitter.addListener,
  };
}
