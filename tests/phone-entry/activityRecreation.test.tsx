import { screen } from '@testing-library/react-native';

import { installFakeNativeModules } from '../../src/platform/android/testing/installFakeNativeModules';
import { pressControls, startApp } from './startApp';

jest.unmock('react-native/Libraries/AppState/AppState');
jest.useFakeTimers();

const { TrackPlayer } = installFakeNativeModules();

test('a new activity in a running process shows the playing track without reloading it', async () => {
  await startApp();
  await pressControls(/^Folders/, /^Music, /, /^Song/);
  screen.unmount();
  TrackPlayer.setQueue.mockClear();

  await startApp();

  expect(screen.getByLabelText('Pause')).toBeOnTheScreen();
  expect(TrackPlayer.setQueue).not.toHaveBeenCalled();
  expect(TrackPlayer.state.playWhenReady).toBe(true);
});
