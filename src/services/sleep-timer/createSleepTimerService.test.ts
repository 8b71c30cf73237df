import { startPlaying } from '../playback/testing/startPlayback';
import { MINUTE_MS } from './SleepTimer';

async function startTimer(minutes: number) {
  const app = await startPlaying();
  await app.sleepTimer.startForMinutes(minutes);
  return app;
}

describe('a timer in minutes', () => {
  it('plays at full gain until the deadline', async () => {
    const app = await startTimer(2);
    await app.advanceTime(2 * MINUTE_MS - 1);
    expect(app.player.getOutput()).toMatchObject({ isPlaying: true, gain: 1 });
  });

  it('has half the gain 1.5 s after the deadline', async () => {
    const app = await startTimer(2);
    await app.advanceTime(2 * MINUTE_MS + 1500);
    expect(app.player.getOutput().gain).toBeCloseTo(0.5, 1);
  });

  it('pauses and clears 3 s after the deadline', async () => {
    const app = await startTimer(2);
    await app.advanceTime(2 * MINUTE_MS + 3000);
    expect(app.player.getOutput().isPlaying).toBe(false);
    expect(app.sleepTimer.store.getState()).toMatchObject({ phase: 'inactive', timer: null });
  });

  it('leaves the next playback at full gain', async () => {
    const app = await startTimer(1);
    await app.advanceTime(2 * MINUTE_MS);
    app.playback.play();
    await app.advanceTime(5000);
    expect(app.player.getOutput()).toMatchObject({ isPlaying: true, gain: 1 });
  });

  it.each([0, 721, 1.5, NaN])('rejects minutes=%d and keeps the running timer', async (minutes) => {
    const app = await startTimer(2);
    await expect(app.sleepTimer.startForMinutes(minutes)).rejects.toThrow();
    expect(app.sleepTimer.store.getState().remainingMs).toBe(2 * MINUTE_MS);
  });

  it('replaces the running timer', async () => {
    const app = await startTimer(1);
    await app.sleepTimer.startForMinutes(3);
    await app.advanceTime(2 * MINUTE_MS);
    expect(app.player.getOutput()).toMatchObject({ isPlaying: true, gain: 1 });
  });
});

describe('the countdown', () => {
  it('decreases in whole seconds', async () => {
    const app = await startTimer(1);
    await app.advanceTime(10_400);
    expect(app.sleepTimer.store.getState().remainingMs).toBe(50_000);
  });

  it('publishes nothing in the background and is current on return', async () => {
    const app = await startTimer(2);
    app.platform.appLifecycle.setForeground(false);
    const listener = jest.fn();
    app.sleepTimer.store.subscribe(listener);
    await app.advanceTime(90_000);
    app.platform.appLifecycle.setForeground(true);
    expect(listener.mock.calls.map(([state]) => state.remainingMs)).toEqual([30_000]);
  });
});

describe('cancelTimer', () => {
  it.each([
    ['the countdown', 30_000],
    ['the fade-out', MINUTE_MS + 1500],
  ])('during %s keeps playing at full gain', async (_phase, elapsedMs) => {
    const app = await startTimer(1);
    await app.advanceTime(elapsedMs);
    await app.sleepTimer.cancelTimer();
    await app.advanceTime(MINUTE_MS);
    expect(app.player.getOutput()).toMatchObject({ isPlaying: true, gain: 1 });
  });

  it('leaves no scheduler timer while paused', async () => {
    const app = await startTimer(30);
    app.playback.pause();
    await app.sleepTimer.cancelTimer();
    await app.advanceTime(5000);
    expect(app.platform.scheduler.getTimerCount()).toBe(0);
  });
});

describe('interruptions', () => {
  it('a new timer during the fade-out keeps playing and counts down', async () => {
    const app = await startTimer(1);
    await app.advanceTime(MINUTE_MS + 1500);
    await app.sleepTimer.startForMinutes(15);
    await app.advanceTime(10_000);
    expect(app.player.getOutput()).toMatchObject({ isPlaying: true, gain: 1 });
    expect(app.sleepTimer.store.getState().phase).toBe('countingDown');
  });

  it('ducking during the fade-out leaves the next playback at full gain', async () => {
    const app = await startTimer(1);
    await app.advanceTime(MINUTE_MS + 1000);
    app.player.setDucked(true);
    await app.advanceTime(5000);
    app.player.setDucked(false);
    app.playback.play();
    await app.advanceTime(5000);
    expect(app.player.getOutput().gain).toBe(1);
  });

  it.each([
    ['while awake', (app) => app.advanceTime(2 * MINUTE_MS)],
    ['in deep sleep', (app) => app.platform.scheduler.skipWallClock(2 * MINUTE_MS)],
  ])('a deadline that passes %s during a call prevents the resume', async (_name, passTime) => {
    const app = await startTimer(1);
    app.player.changeFocus('transientLoss');
    await app.settle();
    await passTime(app);
    app.player.changeFocus('gain');
    await app.settle();
    expect(app.player.getOutput().isPlaying).toBe(false);
  });

  it('a deadline that passes in deep sleep does not stop a later playback', async () => {
    const app = await startTimer(1);
    app.playback.pause();
    await app.settle();
    app.platform.scheduler.skipWallClock(480 * MINUTE_MS);
    app.playback.play();
    await app.advanceTime(10_000);
    expect(app.player.getOutput()).toMatchObject({ isPlaying: true, gain: 1 });
  });
});

describe('a restart', () => {
  it('keeps a running timer and its mode', async () => {
    const app = await startTimer(30);
    await app.sleepTimer.setMode('afterTrack');
    const restarted = await app.restartApp();
    expect(restarted.sleepTimer.store.getState()).toEqual(app.sleepTimer.store.getState());
  });

  it('drops an expired timer', async () => {
    const app = await startTimer(30);
    const restarted = app.startNewProcess();
    restarted.platform.scheduler.skipWallClock(31 * MINUTE_MS);
    await restarted.restoration;
    expect(restarted.sleepTimer.store.getState()).toMatchObject({ phase: 'inactive', timer: null });
  });

  it('does not restore a cancelled timer', async () => {
    const app = await startTimer(30);
    await app.sleepTimer.cancelTimer();
    const restarted = await app.restartApp();
    expect(restarted.sleepTimer.store.getState().timer).toBeNull();
  });
});

describe('startForPickedTime', () => {
  it('ends at the picked time', async () => {
    const app = await startPlaying();
    app.platform.timePicker.setResult({ hour: 6, minute: 45 });
    await app.sleepTimer.startForPickedTime();
    const endsAt = new Date(app.sleepTimer.store.getState().timer.endsAtMs);
    expect(endsAt.toTimeString()).toMatch(/^06:45:00/);
  });

  it('keeps the running timer when the dialog is dismissed', async () => {
    const app = await startTimer(2);
    app.platform.timePicker.setResult(null);
    await app.sleepTimer.startForPickedTime();
    expect(app.sleepTimer.store.getState().timer.kind).toBe('minutes');
  });

  it('shows an error when the dialog fails', async () => {
    const app = await startPlaying();
    app.platform.timePicker.setResult(new Error('E_NO_ACTIVITY'));
    await app.sleepTimer.startForPickedTime();
    expect(app.getNotice()).toEqual({ messageKey: 'sleepTimer.pickerFailed', isError: true });
  });
});
