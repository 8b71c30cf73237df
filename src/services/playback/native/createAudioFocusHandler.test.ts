import { startPlayback, startPlaying } from '../testing/startPlayback';

async function simulateCall(app, actionDuringCall = () => undefined) {
  app.player.changeFocus('transientLoss');
  await app.advanceTime(10_000);
  actionDuringCall(app);
  await app.settle();
  app.player.changeFocus('gain');
  await app.settle();
}

test('a call pauses playback, which resumes with the fade-in afterwards', async () => {
  const app = await startPlaying();

  await simulateCall(app);
  await app.advanceTime(500);

  expect(app.player.getOutput()).toMatchObject({ isPlaying: true, positionMs: 500, gain: 0.5 });
});

test('a call does not start music that was paused', async () => {
  const app = await startPlaying();
  app.playback.pause();

  await simulateCall(app);

  expect(app.player.getOutput().isPlaying).toBe(false);
});

test.each([
  ['a pause', (app) => app.player.pressRemoteButton('pause')],
  ['a skip', (app) => app.playback.skipToNext()],
  ['an unplugged headset', (app) => app.player.unplugHeadset()],
  ['a permanent focus loss', (app) => app.player.changeFocus('permanentLoss')],
  ['a refusing resume guard', (app) => app.playback.addResumeGuard(() => false)],
])('%s during a call keeps playback paused afterwards', async (_, actionDuringCall) => {
  const app = await startPlaying();

  await simulateCall(app, actionDuringCall);

  expect(app.player.getOutput().isPlaying).toBe(false);
});

test('a permanent focus loss pauses and does not resume', async () => {
  const app = await startPlaying();

  app.player.changeFocus('permanentLoss');
  app.player.changeFocus('gain');
  await app.settle();

  expect(app.player.getOutput().isPlaying).toBe(false);
});

test('a station resumes after a call', async () => {
  const app = await startPlayback();
  await app.playStationNames(['jazz']);

  await simulateCall(app);

  expect(app.getState().status).toBe('playing');
});
