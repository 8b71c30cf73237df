import { NativeModules } from 'react-native';

import { createFakeNativeTrackPlayer } from './testing/createFakeNativeTrackPlayer';

const nativePlayer = {};
NativeModules.TrackPlayer = Object.assign(nativePlayer, createFakeNativeTrackPlayer());
const { createAndroidAudioPlayer } = jest.requireActual('./createAndroidAudioPlayer');

const item = {
  nativeItemId: 'item-1',
  uri: 'content://media/external/audio/media/1',
  title: 'Low Tide',
  artist: 'Harbour',
  isLiveStream: false,
  isHls: false,
};

let player;
beforeEach(() => {
  Object.assign(nativePlayer, createFakeNativeTrackPlayer());
  player = createAndroidAudioPlayer();
});

test('concurrent first calls set the player up once, with manual focus handling', async () => {
  await Promise.all([player.initialize(), player.setGain(0.5), player.initialize()]);

  expect(nativePlayer.setupPlayer.mock.calls).toEqual([
    [{ autoHandleInterruptions: false, androidWakeMode: 2 }],
  ]);
});

test('initialize keeps playback alive after a swipe from Recents', async () => {
  await player.initialize();

  const [options] = nativePlayer.updateOptions.mock.calls[0];
  expect(options.android.appKilledPlaybackBehavior).toBe('continue-playback');
});

test('the call after a failed setup sets the player up again', async () => {
  nativePlayer.setupPlayer.mockRejectedValueOnce(new Error('bind failed'));

  await expect(player.initialize()).rejects.toThrow('bind failed');
  await expect(player.getAudioSessionId()).resolves.toBe(17);
});

test('a call waits until the previous call has finished', async () => {
  let finishSetQueue;
  await player.initialize();
  nativePlayer.setQueue.mockReturnValueOnce(new Promise((resolve) => (finishSetQueue = resolve)));

  const calls = Promise.all([player.setItems([item]), player.play()]);
  await nativePlayer.waitForTimeout(0);
  expect(nativePlayer.play).not.toHaveBeenCalled();

  finishSetQueue();
  await calls;
  expect(nativePlayer.play).toHaveBeenCalledTimes(1);
});

test('a rejected call does not block the next call', async () => {
  await expect(player.updateMetadata({ title: 'Song' })).rejects.toThrow('no_current_item');
  await player.setGain(0.25);

  expect(nativePlayer.state.volume).toBe(0.25);
});

test('setNotificationLabels sends the labels with all six capabilities', async () => {
  await player.setNotificationLabels({ languageTag: 'uk', closeLabel: 'Закрити' });

  expect(nativePlayer.updateOptions).toHaveBeenLastCalledWith({
    capabilities: [0, 3, 4, 5, 7, 8],
    android: {
      appKilledPlaybackBehavior: 'continue-playback',
      notificationLanguage: 'uk',
      closeLabel: 'Закрити',
    },
  });
});

test('setItems sends the URI, id and metadata of an item', async () => {
  await player.setItems([{ ...item, album: 'Coast', artworkUri: 'file:///cache/1.jpg' }]);

  expect(nativePlayer.state.tracks).toEqual([
    {
      nativeItemId: 'item-1',
      url: item.uri,
      title: 'Low Tide',
      artist: 'Harbour',
      album: 'Coast',
      artwork: 'file:///cache/1.jpg',
      type: 'default',
      isLiveStream: false,
      userAgent: 'Foldtone',
    },
  ]);
});

test('setItems marks an HLS station with the hls type', async () => {
  await player.setItems([{ ...item, isLiveStream: true, isHls: true }]);

  expect(nativePlayer.state.tracks[0].type).toBe('hls');
});

test('setItems omits an empty artworkUri', async () => {
  await player.setItems([{ ...item, artworkUri: '' }]);

  expect(nativePlayer.state.tracks[0].artwork).toBeUndefined();
});

test('appendItem inserts at the end of the native queue', async () => {
  await player.appendItem(item);

  expect(nativePlayer.add).toHaveBeenCalledWith([expect.objectContaining({ url: item.uri })], -1);
});

test('removeItem removes the item at its index', async () => {
  await player.setItems([item, { ...item, nativeItemId: 'item-2' }]);
  await player.removeItem(0);

  expect(nativePlayer.state.tracks.map((track) => track.nativeItemId)).toEqual(['item-2']);
});

test('seekTo converts milliseconds to seconds', async () => {
  await player.seekTo(61_500);

  expect(nativePlayer.seekTo).toHaveBeenCalledWith(61.5);
});

test('getStatus reports a playing item with its position and duration', async () => {
  await player.setItems([item]);
  await player.seekTo(2000);
  await player.play();

  await expect(player.getStatus()).resolves.toEqual({
    state: 'playing',
    playWhenReady: true,
    activeNativeItemId: 'item-1',
    positionMs: 2000,
    durationMs: 180_000,
  });
});

test.each([
  ['none', 'idle'],
  ['stopped', 'idle'],
  ['buffering', 'buffering'],
  ['paused', 'paused'],
  ['ended', 'ended'],
  ['error', 'error'],
])('getStatus reports the native state %s as %s', async (state, expectedState) => {
  nativePlayer.getStatus.mockResolvedValueOnce({ state });

  expect((await player.getStatus()).state).toBe(expectedState);
});

test.each([
  ['pause', 'pause'],
  ['stop', 'stop'],
  ['acquireWakeLock', 'acquireWakeLock'],
  ['releaseWakeLock', 'abandonWakeLock'],
])('%s calls the native method %s', async (method, nativeMethod) => {
  await player[method]();

  expect(nativePlayer[nativeMethod]).toHaveBeenCalledTimes(1);
});
