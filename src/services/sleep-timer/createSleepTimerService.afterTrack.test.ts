import { startPlaying, TRACK_DURATION_MS } from '../playback/testing/startPlayback';
import { MINUTE_MS } from './SleepTimer';

describe('mode afterTrack', () => {
  it('finishes the track that plays at the deadline', async () => {
    const app = await startPlaying();
    await app.advanceTime(10_000);
    await app.sleepTimer.setMode('afterTrack');
    await app.sleepTimer.startForMinutes(1);
    await app.advanceTime(2 * TRACK_DURATION_MS - 15_000);
    expect(app.getAudibleSource()).toBe('B');
    await app.advanceTime(6000);
    expect(app.getAudibleSource()).toBeNull();
  });

  it('stops a station at the deadline', async () => {
    const app = await startPlaying();
    await app.playStationNames(['jazz']);
    await app.sleepTimer.setMode('afterTrack');
    await app.sleepTimer.startForMinutes(1);
    await app.advanceTime(MINUTE_MS + 3000);
    expect(app.getState().isPlayIntended).toBe(false);
  });
});

describe('startForTrackEnd', () => {
  it('has half the gain 1.5 s before the end of the track', async () => {
    const app = await startPlaying();
    await app.sleepTimer.startForTrackEnd();
    await app.advanceTime(TRACK_DURATION_MS - 1500);
    expect(app.player.getOutput().gain).toBeCloseTo(0.5, 1);
  });

  it('survives a restart and pauses at the end of the restored track', async () => {
    const app = await startPlaying();
    await app.sleepTimer.startForTrackEnd();
    const restarted = await app.restartApp();
    restarted.playback.play();
    await restarted.advanceTime(TRACK_DURATION_MS + 1000);
    expect(restarted.getState().status).toBe('paused');
  });

  it('never makes the next track audible', async () => {
    const app = await startPlaying();
    const audibleSources = new Set();
    app.player.addOutputListener(() => audibleSources.add(app.getAudibleSource()));
    await app.sleepTimer.startForTrackEnd();
    await app.advanceTime(2 * TRACK_DURATION_MS);
    expect(audibleSources).toEqual(new Set(['A', null]));
  });

  it.each([
    ['off', 0],
    ['all', 1],
    ['one', 2],
  ])('with repeat %s pauses and clears at the end of the track', async (_mode, cycleCount) => {
    const app = await startPlaying(['A']);
    for (let index = 0; index < cycleCount; index++) app.playback.cycleRepeatMode();
    await app.sleepTimer.startForTrackEnd();
    await app.advanceTime(TRACK_DURATION_MS + 1000);
    expect(app.player.getOutput().isPlaying).toBe(false);
    expect(app.sleepTimer.store.getState().phase).toBe('inactive');
  });

  it('while paused waits for the end of the track', async () => {
    const app = await startPlaying();
    app.playback.pause();
    await app.sleepTimer.startForTrackEnd();
    await app.advanceTime(2 * TRACK_DURATION_MS);
    expect(app.sleepTimer.store.getState().phase).toBe('awaitingTrackEnd');
  });

  it('cancelled during the fade continues with the next track at full gain', async () => {
    const app = await startPlaying();
    await app.sleepTimer.startForTrackEnd();
    await app.advanceTime(TRACK_DURATION_MS - 1500);
    await app.sleepTimer.cancelTimer();
    await app.advanceTime(10_000);
    expect(app.getAudibleSource()).toBe('B');
    expect(app.player.getOutput().gain).toBe(1);
  });

  it('stops a station that replaces the track', async () => {
    const app = await startPlaying();
    await app.sleepTimer.startForTrackEnd();
    await app.playStationNames(['jazz']);
    await app.advanceTime(5000);
    expect(app.getState().isPlayIntended).toBe(false);
    expect(app.sleepTimer.store.getState().phase).toBe('inactive');
  });

  it('clears when the queue is emptied', async () => {
    const app = await startPlaying();
    await app.sleepTimer.startForTrackEnd();
    app.playback.clearQueue();
    await app.advanceTime(5000);
    expect(app.sleepTimer.store.getState().phase).toBe('inactive');
  });
});
