import { DeviceEventEmitter } from 'react-native';

/** The ordinals of the library's Kotlin `Capability` enum. */
const CONSTANTS = {
  CAPABILITY_PLAY: 0,
  CAPABILITY_PAUSE: 3,
  CAPABILITY_STOP: 4,
  CAPABILITY_SEEK_TO: 5,
  CAPABILITY_SKIP_TO_NEXT: 7,
  CAPABILITY_SKIP_TO_PREVIOUS: 8,
};

/** The patched `TrackPlayer` TurboModule. Install it as `NativeModules.TrackPlayer`. */
export function createFakeNativeTrackPlayer() {
  const state = {
    isSetUp: false,
    tracks: [] as Record<string, unknown>[],
    isPrepared: false,
    playWhenReady: false,
    positionSeconds: 0,
    volume: 1,
  };

  function getPlaybackState() {
    if (state.tracks.length === 0) return 'none';
    if (!state.isPrepared) return 'stopped';
    return state.playWhenReady ? 'playing' : 'paused';
  }

  /** Rejects before `setupPlayer`, and reports a resulting change of state, as the module does. */
  function createMethod(implementation: (...args: any[]) => unknown = () => undefined) {
    return jest.fn(async (...args) => {
      if (!state.isSetUp) throw new Error('player_not_initialized');
      const previousState = getPlaybackState();
      const result = implementation(...args);
      if (getPlaybackState() !== previousState) {
        DeviceEventEmitter.emit('playback-state', { state: getPlaybackState() });
      }
      return result;
    });
  }

  return {
    state,
    getConstants: () => CONSTANTS,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    setupPlayer: jest.fn(async () => {
      if (state.isSetUp) throw new Error('player_already_initialized');
      state.isSetUp = true;
    }),
    updateOptions: createMethod(),
    setQueue: createMethod((tracks) => {
      Object.assign(state, { tracks, isPrepared: true, positionSeconds: 0 });
    }),
    add: createMethod((tracks) => state.tracks.push(...tracks) - tracks.length),
    remove: createMethod((indexes) => {
      state.tracks = state.tracks.filter((_, index) => !indexes.includes(index));
    }),
    updateNowPlayingMetadata: createMethod((metadata) => {
      if (state.tracks.length === 0) throw new Error('no_current_item');
      Object.assign(state.tracks[0], metadata);
    }),
    play: createMethod(() => void Object.assign(state, { isPrepared: true, playWhenReady: true })),
    pause: createMethod(() => void (state.playWhenReady = false)),
    stop: createMethod(
      () => void Object.assign(state, { isPrepared: false, playWhenReady: false }),
    ),
    seekTo: createMethod((seconds) => void (state.positionSeconds = seconds)),
    setVolume: createMethod((volume) => void (state.volume = volume)),
    acquireWakeLock: createMethod(),
    abandonWakeLock: createMethod(),
    getAudioSessionId: createMethod(() => 17),
    getStatus: createMethod(() => ({
      state: getPlaybackState(),
      playWhenReady: state.playWhenReady,
      nativeItemId: state.tracks[0]?.nativeItemId ?? null,
      positionMs: state.positionSeconds * 1000,
      durationMs: state.tracks.length === 0 ? 0 : 180_000,
    })),
    getWaveform: createMethod((sampleCount) => ({
      sampleRateHz: 44_100,
      samples: new Array(sampleCount).fill(0),
    })),
    waitForTimeout: jest.fn(
      (durationMs) => new Promise((resolve) => void setTimeout(resolve, durationMs)),
    ),
  };
}
