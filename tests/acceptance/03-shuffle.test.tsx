import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import { createFakeScheduler } from '../../dev/fakes/createFakeScheduler';
import { renderApp } from '../support/renderApp';

const TRACK_DURATION_MS = 4000;
const TITLES = Array.from({ length: 10 }, (_, index) => `Track ${index}`);

test('a 10-track list with Shuffle on plays each track once and then ends', async () => {
  const platform = createFakePlatform(createFakeScheduler());
  const { audioPlayer, mediaLibrary } = platform;
  const trackIds = mediaLibrary.addFiles(
    TITLES.map((title) => ({ relativePath: `${title}.mp3`, title, durationMs: TRACK_DURATION_MS })),
  );
  const app = await renderApp({
    path: '/playlists',
    platform,
    prepareServices: ({ playlists }) => playlists.createPlaylist('Run', trackIds),
  });

  await app.pressControl(/^Run/);
  await app.pressControl('Play list');
  await app.pressControl('Player');
  await app.pressControl('Shuffle');
  const playedTitles = [];
  await app.advanceTime(TRACK_DURATION_MS / 2);
  while (audioPlayer.getOutput().isPlaying && playedTitles.length <= TITLES.length) {
    playedTitles.push(mediaLibrary.findFileByUri(audioPlayer.getOutput().activeUri).title);
    await app.advanceTime(TRACK_DURATION_MS);
  }

  expect(app.services.playback.store.getState().isShuffled).toBe(true);
  expect(playedTitles.sort()).toEqual(TITLES);
});
