import { DEMO_ALBUM_DIRECTORY_ID } from '../../../../dev/demo/demoLibrary';
import { renderApp } from '../../../../tests/support/renderApp';

/** Renders the Player with the demo album playing and opens the sleep timer sheet. */
export async function openSleepTimerSheet(): ReturnType<typeof renderApp> {
  const app = await renderApp({
    prepareServices({ library, playback }) {
      const { catalog } = library.store.getState();
      const trackIds = catalog.getDirectoryTrackIds(DEMO_ALBUM_DIRECTORY_ID);
      playback.playTracks(trackIds, { source: { kind: 'directory', name: 'Album' } });
    },
  });
  await app.pressControl('Sleep timer');
  return app;
}
