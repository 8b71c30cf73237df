import { startPlaying, TRACK_DURATION_MS } from '../testing/startPlayback';

test('fadeOutAndPause lowers the gain linearly, pauses and restores the gain', async () => {
  const app = await startPlaying();
  const onResolve = jest.fn();

  app.playback.fadeOutAndPause(3000).then(onResolve);
  await app.advanceTime(1500);
  expect(app.player.getOutput()).toMatchObject({ isPlaying: true, gain: 0.5 });

  await app.advanceTime(1500);
  expect(app.player.getOutput()).toMatchObject({ isPlaying: false, gain: 1 });
  expect(onResolve).toHaveBeenCalled();
});

test('the gain never rises before the fade-out has paused the player', async () => {
  const app = await startPlaying();
  const audibleGains = [];
  app.player.addOutputListener(({ isPlaying, gain }) => isPlaying && audibleGains.push(gain));

  void app.playback.fadeOutAndPause(3000);
  await app.advanceTime(4000);

  expect(audibleGains).toEqual([...audibleGains].sort((first, second) => second - first));
});

test('cancelFadeOut keeps playing at full gain', async () => {
  const app = await startPlaying();
  void app.playback.fadeOutAndPause(3000);
  await app.advanceTime(2000);

  app.playback.cancelFadeOut();
  await app.advanceTime(2000);

  expect(app.player.getOutput()).toMatchObject({ isPlaying: true, gain: 1 });
});

test('a call during the fade-out does not resume playback when it ends', async () => {
  const app = await startPlaying();
  void app.playback.fadeOutAndPause(3000);

  app.player.changeFocus('transientLoss');
  await app.advanceTime(5000);
  app.player.changeFocus('gain');
  await app.settle();

  expect(app.getState().status).toBe('paused');
});

test('pauseAtTrackEnd fades over the last 3 s of the track', async () => {
  const app = await startPlaying();
  app.playback.pauseAtTrackEnd(jest.fn());

  await app.advanceTime(TRACK_DURATION_MS - 3000);
  expect(app.player.getOutput().gain).toBe(1);

  await app.advanceTime(1500);
  expect(app.player.getOutput().gain).toBe(0.5);
});

test.each([0, 1, 2])(
  'pauseAtTrackEnd after %i repeat mode changes pauses at the next track, which never plays',
  async (cycleCount) => {
    const app = await startPlaying();
    const playedUris = new Set();
    const onComplete = jest.fn();
    for (let count = 0; count < cycleCount; count += 1) app.playback.cycleRepeatMode();
    app.player.addOutputListener((output) => output.isPlaying && playedUris.add(output.activeUri));

    app.playback.pauseAtTrackEnd(onComplete);
    await app.advanceTime(TRACK_DURATION_MS + 5000);

    expect(playedUris.size).toBe(1);
    expect(onComplete).toHaveBeenCalledTimes(1);
    expect(app.getTitle()).toBe('B');
    expect(app.player.getOutput()).toMatchObject({ isPlaying: false, positionMs: 0, gain: 1 });
  },
);

test('cancelling pauseAtTrackEnd in its fade restores the gain and the next track', async () => {
  const app = await startPlaying();
  const cancel = app.playback.pauseAtTrackEnd(jest.fn());
  await app.advanceTime(TRACK_DURATION_MS - 1000);

  cancel();
  await app.advanceTime(2000);

  expect([app.getAudibleSource(), app.player.getOutput().gain]).toEqual(['B', 1]);
});
