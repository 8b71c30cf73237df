import { AppRegistry, DeviceEventEmitter } from 'react-native';

import { createNativeIndexRow } from '../../src/platform/android/testing/createFakeNativeMediaLibrary';
import { installFakeNativeModules } from '../../src/platform/android/testing/installFakeNativeModules';
import { createDemoPlatform, startServices } from '../support/startServices';

jest.unmock('react-native/Libraries/AppState/AppState');
jest.useFakeTimers();

const RELATIVE_PATH = 'Download/voice note 2.wav';
const { MediaLibrary, RNCAsyncStorage, TrackPlayer } = installFakeNativeModules();

/** Fills the native storage with what a previous process left after queueing one track. */
async function storePreviousSession() {
  const platform = createDemoPlatform();
  const { playback } = await startServices(platform);
  playback.appendTracks([`internal/${RELATIVE_PATH}`]);
  await platform.scheduler.advanceTime(10_000);
  for (const [key, value] of platform.keyValueStore.values) RNCAsyncStorage.values.set(key, value);
}

test('a play key that starts the process resumes the stored queue with no screen', async () => {
  await storePreviousSession();
  MediaLibrary.readIndexRows.mockResolvedValue([
    createNativeIndexRow({ relativePath: RELATIVE_PATH, title: 'voice note 2' }),
  ]);
  // The service holds the key back and delivers it during setupPlayer.
  const setUpPlayer = TrackPlayer.setupPlayer.getMockImplementation();
  TrackPlayer.setupPlayer.mockImplementation(() => {
    DeviceEventEmitter.emit('remote-play');
    return setUpPlayer();
  });
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');

  jest.requireActual('../../index');
  const [, getTask] = registerHeadlessTask.mock.calls.find(([name]) => name === 'TrackPlayer');
  await getTask()();
  await jest.advanceTimersByTimeAsync(1000);

  expect(TrackPlayer.state).toMatchObject({
    tracks: [{ title: 'voice note 2' }],
    playWhenReady: true,
  });
});
