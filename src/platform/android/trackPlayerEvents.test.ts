import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createFakeNativeTrackPlayer } from './testing/createFakeNativeTrackPlayer';

NativeModules.TrackPlayer = createFakeNativeTrackPlayer();
const { forwardTrackPlayerEvents } = jest.requireActual('./trackPlayerEvents');

const listener = jest.fn();
forwardTrackPlayerEvents(listener);

beforeEach(() => listener.mockClear());

test.each([
  ['playback-state', { state: 'playing' }, { type: 'statusChanged' }],
  ['playback-active-track-changed', { index: 1 }, { type: 'statusChanged' }],
  ['playback-play-when-ready-changed', { playWhenReady: false }, { type: 'statusChanged' }],
  ['playback-error', { code: 'android-io-file-not-found' }, { type: 'statusChanged' }],
  ['remote-play', null, { type: 'remoteCommand', command: 'play' }],
  ['remote-pause', null, { type: 'remoteCommand', command: 'pause' }],
  ['remote-play-pause', null, { type: 'remoteCommand', command: 'togglePlayback' }],
  ['remote-next', null, { type: 'remoteCommand', command: 'next' }],
  ['remote-previous', null, { type: 'remoteCommand', command: 'previous' }],
  ['remote-stop', null, { type: 'remoteCommand', command: 'close' }],
  ['remote-seek', { position: 12.345 }, { type: 'remoteSeek', positionMs: 12_345 }],
  ['android-output-disconnected', null, { type: 'outputDisconnected' }],
])('%s with %j becomes %j', (eventName, payload, expectedEvent) => {
  DeviceEventEmitter.emit(eventName, payload);

  expect(listener.mock.calls).toEqual([[expectedEvent]]);
});

test.each([
  [{ paused: false, permanent: false }, 'gain'],
  [{ paused: true, permanent: false }, 'transientLoss'],
  [{ paused: true, permanent: true }, 'permanentLoss'],
])('remote-duck with %j is a focus %s', (payload, change) => {
  DeviceEventEmitter.emit('remote-duck', payload);

  expect(listener.mock.calls).toEqual([[{ type: 'focusChanged', change }]]);
});

test.each(['Harbour - Low Tide', ''])('timed metadata with title %j is a stream title', (title) => {
  DeviceEventEmitter.emit('metadata-timed-received', { metadata: [{ raw: [] }, { title }] });

  expect(listener.mock.calls).toEqual([[{ type: 'streamTitle', title }]]);
});

test('timed metadata with a null title emits nothing', () => {
  DeviceEventEmitter.emit('metadata-timed-received', { metadata: [{ title: null }] });

  expect(listener).not.toHaveBeenCalled();
});
