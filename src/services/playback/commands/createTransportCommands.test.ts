import { startPlayback, startPlaying, TRACK_DURATION_MS } from '../testing/startPlayback';

test('the native queue stays empty until the first play', async () => {
  const app = await startPlayback();

  app.playback.appendTracks(['internal/Music/A.mp3']);
  await app.settle();

  expect(app.getTitle()).toBe('A');
  expect(app.player.getNotification()).toBeNull();
});

test('playTracks with startIndex 1 plays the second track and shows it in the notification', async () => {
  const app = await startPlayback();

  await app.playTitles(['A', 'B', 'C'], 1);

  expect(app.getAudibleSource()).toBe('B');
  expect(app.getState().status).toBe('playing');
  expect(app.player.getNotification()).toMatchObject({
    title: 'B',
    artist: 'Artist B',
    album: 'Album',
    isPlaying: true,
  });
});

test('pause keeps the position, and play continues from it', async () => {
  const app = await startPlaying();
  await app.advanceTime(7000);

  app.playback.pause();
  await app.advanceTime(5000);
  app.playback.play();
  await app.advanceTime(1000);

  expect(app.playback.getPositionMs()).toBe(8000);
  expect(app.player.getOutput().positionMs).toBe(8000);
});

test.each([
  [3000, 'A'],
  [3001, 'B'],
])('skipToPrevious at %i ms into B starts %s', async (positionMs, expectedTitle) => {
  const app = await startPlayback();
  await app.playTitles(['A', 'B'], 1);
  await app.advanceTime(positionMs);

  app.playback.skipToPrevious();
  await app.settle();

  expect(app.getAudibleSource()).toBe(expectedTitle);
  expect(app.player.getOutput().positionMs).toBe(0);
});

test('skipToNext while paused selects the next track without playing it', async () => {
  const app = await startPlaying();
  app.playback.pause();

  app.playback.skipToNext();
  await app.settle();

  expect(app.player.getNotification()).toMatchObject({ title: 'B', isPlaying: false });
});

test('the end of the queue pauses at the start of the first track', async () => {
  const app = await startPlaying(['A', 'B']);

  await app.advanceTime(2 * TRACK_DURATION_MS);

  expect(app.getState()).toMatchObject({ currentIndex: 0, status: 'paused' });
  expect(app.playback.getPositionMs()).toBe(0);
  expect(app.getAudibleSource()).toBeNull();
});

test('repeat all continues with the first track after the last', async () => {
  const app = await startPlaying(['A', 'B']);
  app.playback.cycleRepeatMode();

  await app.advanceTime(2 * TRACK_DURATION_MS);

  expect(app.getAudibleSource()).toBe('A');
});

test('repeat one replays the track, and skipToNext still advances', async () => {
  const app = await startPlaying();
  app.playback.cycleRepeatMode();
  app.playback.cycleRepeatMode();

  await app.advanceTime(3 * TRACK_DURATION_MS + 1000);
  expect([app.getAudibleSource(), app.playback.getPositionMs()]).toEqual(['A', 1000]);

  app.playback.skipToNext();
  await app.settle();
  expect(app.getAudibleSource()).toBe('B');
});

test('seekBy past the start clamps the position to 0', async () => {
  const app = await startPlaying();
  await app.advanceTime(2000);

  app.playback.seekBy(-5000);
  await app.settle();

  expect(app.player.getOutput().positionMs).toBe(0);
});

test('a remote seek moves the native player and the progress store', async () => {
  const app = await startPlaying();

  app.player.seekRemotely(42_000);
  await app.settle();

  expect(app.player.getOutput().positionMs).toBe(42_000);
  expect(app.playback.progressStore.getState()).toEqual({
    positionMs: 42_000,
    durationMs: TRACK_DURATION_MS,
  });
});

test('Close removes the notification, and play continues from the same position', async () => {
  const app = await startPlaying();
  await app.advanceTime(9000);

  app.player.pressRemoteButton('close');
  await app.settle();
  expect(app.player.getNotification()).toBeNull();

  app.playback.play();
  await app.settle();
  expect(app.player.getOutput()).toMatchObject({ isPlaying: true, positionMs: 9000 });
});

test('skipToNext on the last track pauses at the start of the first', async () => {
  const app = await startPlayback();
  await app.playTitles(['A', 'B'], 1);

  app.playback.skipToNext();
  await app.settle();

  expect([app.getTitle(), app.getState().status]).toEqual(['A', 'paused']);
});
