import { screen } from '@testing-library/react-native';

import { DEMO_ALBUM_DIRECTORY_ID, DEMO_USB_VOLUME_ID } from '../../dev/demo/demoLibrary';
import { renderApp } from '../support/renderApp';

/** Plays the USB drive's tracks, followed by an internal album, and unplugs the drive. */
async function unplugDuringPlayback() {
  const app = await renderApp({
    prepareServices({ library, playback }) {
      const { getDirectoryTrackIds } = library.store.getState().catalog;
      const trackIds = [DEMO_USB_VOLUME_ID, DEMO_ALBUM_DIRECTORY_ID].flatMap((directoryId) =>
        getDirectoryTrackIds(directoryId),
      );
      playback.playTracks(trackIds, { source: { kind: 'all' } });
    },
  });
  await app.advanceTime(3000);
  expect(app.platform.audioPlayer.getOutput().isPlaying).toBe(true);

  await app.runAction(() => app.platform.mediaLibrary.unmountVolume(DEMO_USB_VOLUME_ID));
  await app.advanceTime(2000);
  return app;
}

test('unplugging the USB drive stops playback, and the Player shows the track as Missing', async () => {
  const app = await unplugDuringPlayback();

  expect(await app.platform.audioPlayer.getStatus()).toMatchObject({ state: 'idle' });
  expect(screen.getByText('Fast Lane')).toBeOnTheScreen();
  expect(screen.getByText(/^Missing/)).toBeOnTheScreen();
});

test('after the unplug the Queue marks the item Missing and plays a tapped internal track', async () => {
  const app = await unplugDuringPlayback();

  await app.pressControl('Queue');
  expect(screen.getAllByLabelText(/^Fast Lane, Missing/).at(-1)).toBeOnTheScreen();
  await app.pressControl(/^Cast Off/);

  expect(app.platform.audioPlayer.getNotification()).toMatchObject({
    title: 'Cast Off',
    isPlaying: true,
  });
});
