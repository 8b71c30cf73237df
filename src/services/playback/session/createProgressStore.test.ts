import { getTrackId, startPlaying } from '../testing/startPlayback';

test('10 s of playback updates the progress store 20 times and the main store never', async () => {
  const app = await startPlaying();
  const [onProgress, onState] = [jest.fn(), jest.fn()];
  app.playback.progressStore.subscribe(onProgress);
  app.playback.store.subscribe(onState);

  await app.advanceTime(10_000);

  expect(onProgress).toHaveBeenCalledTimes(20);
  expect(onState).not.toHaveBeenCalled();
});

test('in the background the progress store is not updated, while getPositionMs advances', async () => {
  const app = await startPlaying();
  const onProgress = jest.fn();
  app.platform.appLifecycle.setForeground(false);
  app.playback.progressStore.subscribe(onProgress);

  await app.advanceTime(72_300);

  expect(onProgress).not.toHaveBeenCalled();
  expect(app.playback.getPositionMs()).toBe(12_300);
});

test('returning to the foreground publishes the position at once', async () => {
  const app = await startPlaying();
  app.platform.appLifecycle.setForeground(false);
  await app.advanceTime(12_300);

  app.platform.appLifecycle.setForeground(true);

  expect(app.playback.progressStore.getState().positionMs).toBe(12_300);
});

test('no timer runs while paused', async () => {
  const app = await startPlaying();
  await app.advanceTime(2000);

  app.playback.pause();
  await app.settle();

  expect(app.platform.scheduler.getTimerCount()).toBe(0);
});

test('a duration that a scan changes before the first play reaches the progress store', async () => {
  const app = await (await startPlaying()).restartApp();

  app.mediaLibrary.updateFile(getTrackId('A'), { durationMs: 90_000, lastModifiedMs: 5000 });
  await app.library.rescanLibrary();

  expect(app.playback.progressStore.getState().durationMs).toBe(90_000);
});
