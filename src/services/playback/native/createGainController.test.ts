import { createStation, startPlayback, startPlaying } from '../testing/startPlayback';

async function pauseAndResume(app) {
  app.playback.pause();
  await app.settle();
  app.playback.play();
  await app.settle();
}

test('a resume with a 2 s fade-in raises the gain linearly from 0 to 1', async () => {
  const app = await startPlaying();
  await app.settings.updateSettings({ fadeInMs: 2000 });
  await pauseAndResume(app);

  const gains = [];
  for (let step = 0; step <= 4; step += 1) {
    gains.push(app.player.getOutput().gain);
    await app.advanceTime(500);
  }

  expect(gains).toEqual([0, 0.25, 0.5, 0.75, 1]);
});

test('a resume with the fade-in turned off plays at full gain', async () => {
  const app = await startPlaying();
  await app.settings.updateSettings({ fadeInEnabled: false });

  await pauseAndResume(app);

  expect(app.player.getOutput()).toMatchObject({ isPlaying: true, gain: 1 });
});

test('a track chosen after a pause in mid-fade plays at full gain', async () => {
  const app = await startPlaying();
  await pauseAndResume(app);
  await app.advanceTime(300);
  app.playback.pause();

  await app.playTitles(['B']);

  expect(app.player.getOutput()).toMatchObject({ isPlaying: true, gain: 1 });
});

test('the fade-in of a station starts when its audio does', async () => {
  const app = await startPlayback();
  await app.playStationNames(['jazz']);
  app.player.setUriFault(createStation('jazz').streamUrl, 'stall');

  await pauseAndResume(app);
  await app.advanceTime(5000);

  expect(app.player.getOutput().gain).toBe(0);
});

test('a clock that is set back in mid-fade ends the fade at full gain', async () => {
  const app = await startPlaying();
  await pauseAndResume(app);

  app.platform.scheduler.skipWallClock(-3_600_000);
  app.playback.cycleRepeatMode();
  await app.settle();

  expect(app.player.getOutput().gain).toBe(1);
});
