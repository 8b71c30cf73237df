import { screen } from '@testing-library/react-native';

import { DEMO_ALBUM_DIRECTORY_ID } from '../../dev/demo/demoLibrary';
import { renderApp } from '../support/renderApp';

it('CMD:NEXT from a connected board plays the next track and sends its T: line', async () => {
  const { platform, pressControl, runAction } = await renderApp({
    path: '/settings/board',
    prepareServices({ library, playback }) {
      const { catalog } = library.store.getState();
      const trackIds = catalog.getDirectoryTrackIds(DEMO_ALBUM_DIRECTORY_ID);
      playback.playTracks(trackIds, { source: { kind: 'directory' } });
    },
  });
  const { audioPlayer, bluetoothSerial, mediaLibrary } = platform;
  await pressControl('Connect to HC-05');

  await runAction(() => bluetoothSerial.emitData('CMD:NEXT\n'));

  const { activeUri, isPlaying } = audioPlayer.getOutput();
  expect(mediaLibrary.findFileByUri(activeUri).title).toBe('Copper Sky');
  expect(isPlaying).toBe(true);
  expect(bluetoothSerial.writtenLines).toEqual([
    expect.stringMatching(/^T:Cast Off\|A:Paper Lanterns\|S:playing\|P:0\/\d+\n$/),
    expect.stringMatching(/^T:Copper Sky\|A:Paper Lanterns\|S:playing\|P:0\/\d+\n$/),
  ]);
  expect(screen.getByText('CMD:NEXT')).toBeOnTheScreen();
});
