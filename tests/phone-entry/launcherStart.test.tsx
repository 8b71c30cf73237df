import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry, DeviceEventEmitter } from 'react-native';

import { installFakeNativeModules } from '../../src/platform/android/testing/installFakeNativeModules';

jest.unmock('react-native/Libraries/AppState/AppState');
jest.useFakeTimers();

const { TrackPlayer } = installFakeNativeModules();
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function pressControl(label) {
  fireEvent.press(screen.getAllByLabelText(label).at(-1));
  await advanceTime(1000);
}

test('index.ts scans the media index and plays a track from Folders on the native player', async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index');
  const [, getRootComponent] = registerComponent.mock.calls.findLast(([name]) => name === 'main');
  const RootComponent = getRootComponent();

  DeviceEventEmitter.emit('appStateDidChange', { app_state: 'active' });
  render(<RootComponent />);
  await advanceTime(1000);
  await pressControl(/^Folders/);
  await pressControl(/^Music, \d/);
  await pressControl(/^Song/);

  expect(TrackPlayer.state).toMatchObject({
    tracks: [{ url: 'content://media/external/audio/media/1', title: 'Song', artist: 'Band' }],
    playWhenReady: true,
    volume: 1,
  });
});
