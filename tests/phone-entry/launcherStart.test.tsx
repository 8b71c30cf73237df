import { installFakeNativeModules } from '../../src/platform/android/testing/installFakeNativeModules';
import { pressControls, startApp } from './startApp';

jest.unmock('react-native/Libraries/AppState/AppState');
jest.useFakeTimers();

const { TrackPlayer } = installFakeNativeModules();

test('index.ts scans the media index and plays a track from Folders on the native player', async () => {
  await startApp();

  await pressControls(/^Folders/, /^Music, /, /^Song/);

  expect(TrackPlayer.state).toMatchObject({
    tracks: [{ url: 'content://media/external/audio/media/1', title: 'Song', artist: 'Band' }],
    playWhenReady: true,
    volume: 1,
  });
});
