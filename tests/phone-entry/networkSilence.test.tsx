import { screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { DeviceEventEmitter, Linking } from 'react-native';

import { NATIVE_BOARD } from '../../src/platform/android/testing/createFakeNativeBluetooth';
import { installFakeNativeModules } from '../../src/platform/android/testing/installFakeNativeModules';
import { pressControls, runAction, startApp, typeText } from './startApp';

jest.unmock('react-native/Libraries/AppState/AppState');
jest.useFakeTimers();

const nativeModules = installFakeNativeModules();
const { AudioEffects, ExpoNetwork, RNBluetoothClassic, Ringtone, TrackPlayer } = nativeModules;
const nativeFileSystem = jest.requireActual(
  '../../node_modules/expo-file-system/src/ExpoFileSystem',
).default;

/** Replaces every global through which JavaScript can open a connection. */
const openConnection = jest.fn(() => {
  throw new Error('The test has no network');
});
Object.assign(globalThis, {
  fetch: openConnection,
  WebSocket: openConnection,
  XMLHttpRequest: openConnection,
});
ExpoNetwork.getNetworkStateAsync.mockResolvedValue({ type: 'WIFI', isConnected: true });
nativeFileSystem.pickDirectoryAsync.mockResolvedValue({ uri: Paths.document.uri });
Ringtone.canWriteSettings.mockReturnValue(true);

async function playTrack() {
  await pressControls(/^Folders/, /^Music, /, /^Song/, /^Player/, 'Shuffle', /^Repeat/);
  expect(TrackPlayer.getWaveform).toHaveBeenCalled();
}

async function saveQueueAsPlaylist() {
  await pressControls('Queue', 'Save as list');
  await typeText('Name', 'Run');
  await pressControls('Create', 'Close');
}

async function exportAndImportPlaylist() {
  await pressControls(/^Lists/, 'Options for Run', 'Export as M3U');
  nativeFileSystem.pickFileAsync.mockResolvedValue(new File(Paths.document, 'Run.m3u'));
  await pressControls(/^Import a list/);
  expect(screen.getByText('Imported “Run (2)”')).toBeOnTheScreen();
}

async function setRingtoneFromSearch() {
  await pressControls(/^Player/, 'Search your music');
  await typeText('Search', 'song');
  await pressControls('Options for Song', 'Set as ringtone', 'Back');
  expect(Ringtone.setRingtone).toHaveBeenCalled();
}

async function enableEffects() {
  await pressControls(/^Effects/, 'Use effects', 'Back');
  expect(AudioEffects.setBandLevels).toHaveBeenCalled();
}

async function runSleepTimer() {
  await pressControls('Sleep timer', 'Other number of minutes');
  await typeText('Minutes (1–720)', '1');
  await pressControls('Start');
  await runAction(() => jest.setSystemTime(Date.now() + 60_000));
  await runAction(() => jest.setSystemTime(Date.now() + 3000));
  await pressControls('Done');
  expect(TrackPlayer.state.playWhenReady).toBe(false);
}

async function playFromBoard() {
  await pressControls(/^Settings/, /^Bluetooth board/, 'Connect to HC-05');
  await runAction(() =>
    DeviceEventEmitter.emit(`DEVICE_READ@${NATIVE_BOARD.address}`, { data: 'CMD:PLAY\n' }),
  );
  await pressControls('Back');
  expect(RNBluetoothClassic.writeToDevice).toHaveBeenCalled();
  expect(TrackPlayer.state.playWhenReady).toBe(true);
}

async function saveBackup() {
  await pressControls(/^Backup and restore/, 'Save a backup', 'Back');
  expect(Paths.document.list().map((file) => file.name)).toContainEqual(
    expect.stringMatching(/\.json$/),
  );
}

async function reportBug() {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await pressControls(/^Report a bug/);
  expect(openUrl.mock.calls).toEqual([[expect.stringMatching(/^mailto:/)]]);
}

async function changeAppearance() {
  await pressControls(/^Theme/, 'High contrast', 'Dyslexia-friendly font', /^Language/, 'Deutsch');
  expect(screen.queryByText('Appearance')).toBeNull();
}

test('every feature but radio works online without opening a connection', async () => {
  await startApp();

  await playTrack();
  await saveQueueAsPlaylist();
  await exportAndImportPlaylist();
  await setRingtoneFromSearch();
  await enableEffects();
  await runSleepTimer();
  await playFromBoard();
  await saveBackup();
  await reportBug();
  await changeAppearance();

  expect(openConnection).not.toHaveBeenCalled();
  const playedUrls = TrackPlayer.setQueue.mock.calls.flat(2).map((track) => track.url);
  expect(new Set(playedUrls)).toEqual(new Set(['content://media/external/audio/media/1']));
});
