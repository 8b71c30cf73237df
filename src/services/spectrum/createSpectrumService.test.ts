import { createStore } from 'zustand/vanilla';

import { createFakeAppLifecycle } from '../../../dev/fakes/createFakeAppLifecycle';
import { createFakeScheduler } from '../../../dev/fakes/createFakeScheduler';
import { createFakeSpectrumAnalyzer } from '../../../dev/fakes/createFakeSpectrumAnalyzer';
import type { PlaybackState } from '../playback/PlaybackService';
import { createSpectrumService } from './createSpectrumService';

const PLAYER_OPTIONS = { bandCount: 32, intervalMs: 50, runsInBackground: false };
const BOARD_OPTIONS = { bandCount: 8, intervalMs: 100, runsInBackground: true };

function createFixture() {
  const appLifecycle = createFakeAppLifecycle();
  const scheduler = createFakeScheduler();
  const spectrumAnalyzer = createFakeSpectrumAnalyzer();
  const store = createStore(() => ({ status: 'playing' }) as PlaybackState);
  const platform = { appLifecycle, scheduler, spectrumAnalyzer };
  const spectrum = createSpectrumService({ ...platform, playback: { store } });

  function addConsumer(options = PLAYER_OPTIONS) {
    const callbacks = { onFrame: jest.fn(), onIdle: jest.fn() };
    return { ...callbacks, unsubscribe: spectrum.addConsumer({ ...options, ...callbacks }) };
  }

  function getResourceCount() {
    return spectrumAnalyzer.getOpenSessionCount() + scheduler.getTimerCount();
  }

  return { ...platform, store, addConsumer, getResourceCount };
}

describe('createSpectrumService', () => {
  it('delivers frames with the band count of the consumer', async () => {
    const { addConsumer, scheduler } = createFixture();
    const { onFrame } = addConsumer(BOARD_OPTIONS);
    await scheduler.advanceTime(0);
    expect(onFrame).toHaveBeenLastCalledWith([0, 0, 0, 0, 255, 0, 0, 0]);
  });

  it('serves two consumers from one read, each at its own interval', async () => {
    const { addConsumer, scheduler, spectrumAnalyzer } = createFixture();
    const player = addConsumer(PLAYER_OPTIONS);
    const board = addConsumer(BOARD_OPTIONS);
    await scheduler.advanceTime(999);
    expect(player.onFrame).toHaveBeenCalledTimes(20);
    expect(board.onFrame).toHaveBeenCalledTimes(10);
    expect(spectrumAnalyzer.getReadCount()).toBe(20);
  });

  it('holds no session and no timer after the last consumer leaves', async () => {
    const { addConsumer, scheduler, getResourceCount } = createFixture();
    const { unsubscribe } = addConsumer();
    await scheduler.advanceTime(120);
    unsubscribe();
    await scheduler.advanceTime(0);
    expect(getResourceCount()).toBe(0);
  });

  it('holds no session and no timer while paused', async () => {
    const { addConsumer, scheduler, store, getResourceCount } = createFixture();
    const { onIdle } = addConsumer(BOARD_OPTIONS);
    await scheduler.advanceTime(120);
    store.setState({ status: 'paused' });
    await scheduler.advanceTime(0);
    expect(getResourceCount()).toBe(0);
    expect(onIdle).toHaveBeenCalledTimes(1);
  });

  it('holds no session and no timer in the background for a foreground consumer', async () => {
    const { addConsumer, appLifecycle, scheduler, getResourceCount } = createFixture();
    addConsumer(PLAYER_OPTIONS);
    await scheduler.advanceTime(120);
    appLifecycle.setForeground(false);
    await scheduler.advanceTime(0);
    expect(getResourceCount()).toBe(0);
  });

  it('in the background delivers frames to background consumers only', async () => {
    const { addConsumer, appLifecycle, scheduler } = createFixture();
    appLifecycle.setForeground(false);
    const player = addConsumer(PLAYER_OPTIONS);
    const board = addConsumer(BOARD_OPTIONS);
    await scheduler.advanceTime(999);
    expect(player.onFrame).not.toHaveBeenCalled();
    expect(board.onFrame).toHaveBeenCalledTimes(10);
  });

  it('keeps the session and delivers no frame while the next item loads', async () => {
    const { addConsumer, scheduler, spectrumAnalyzer, store } = createFixture();
    const { onFrame } = addConsumer();
    await scheduler.advanceTime(120);
    store.setState({ status: 'loading' });
    onFrame.mockClear();
    await scheduler.advanceTime(1000);
    expect(spectrumAnalyzer.getOpenSessionCount()).toBe(1);
    expect(onFrame).not.toHaveBeenCalled();
  });

  it('holds one session after rapid pause and play', async () => {
    const { addConsumer, scheduler, spectrumAnalyzer, store } = createFixture();
    addConsumer();
    for (let index = 0; index < 10; index++) {
      store.setState({ status: index % 2 === 0 ? 'paused' : 'playing' });
      await Promise.resolve();
    }
    await scheduler.advanceTime(100);
    expect(spectrumAnalyzer.getOpenSessionCount()).toBe(1);
  });

  it('resumes frames after a transient failure', async () => {
    const { addConsumer, scheduler, spectrumAnalyzer } = createFixture();
    spectrumAnalyzer.setFailing(true);
    const { onFrame } = addConsumer();
    await scheduler.advanceTime(100);
    spectrumAnalyzer.setFailing(false);
    await scheduler.advanceTime(200);
    expect(onFrame).toHaveBeenCalled();
  });

  it('stops retrying after a persistent failure', async () => {
    const { addConsumer, scheduler, spectrumAnalyzer, getResourceCount } = createFixture();
    addConsumer();
    await scheduler.advanceTime(100);
    spectrumAnalyzer.setFailing(true);
    await scheduler.advanceTime(10_000);
    expect(getResourceCount()).toBe(0);
  });
});
