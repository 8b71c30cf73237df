import { NativeModules } from 'react-native';

import { createAndroidScheduler } from './createAndroidScheduler';
import { createFakeNativeTrackPlayer } from './testing/createFakeNativeTrackPlayer';

const HOUR_MS = 3_600_000;
const nativePlayer = createFakeNativeTrackPlayer();
NativeModules.TrackPlayer = nativePlayer;

const scheduler = createAndroidScheduler();
const callback = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
afterEach(() => jest.useRealTimers());

test('a 2500 ms timer fires once, at 2500 ms', async () => {
  scheduler.startTimer(2500, callback);

  await jest.advanceTimersByTimeAsync(2499);
  expect(callback).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(callback).toHaveBeenCalledTimes(1);
});

test('a 0 ms timer fires asynchronously', async () => {
  scheduler.startTimer(0, callback);
  expect(callback).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(0);
  expect(callback).toHaveBeenCalledTimes(1);
});

test('a cancelled timer neither fires nor starts another native wait', async () => {
  const cancelTimer = scheduler.startTimer(5000, callback);

  cancelTimer();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(callback).not.toHaveBeenCalled();
  expect(nativePlayer.waitForTimeout).toHaveBeenCalledTimes(1);
});

test('a timer whose deadline passed in deep sleep fires within 1 s of waking', async () => {
  scheduler.startTimer(HOUR_MS, callback);

  jest.setSystemTime(Date.now() + HOUR_MS);
  await jest.advanceTimersByTimeAsync(1000);

  expect(callback).toHaveBeenCalledTimes(1);
});

test('setting the wall clock back does not extend a timer', async () => {
  scheduler.startTimer(3000, callback);

  jest.setSystemTime(Date.now() - HOUR_MS);
  await jest.advanceTimersByTimeAsync(3000);

  expect(callback).toHaveBeenCalledTimes(1);
});

test('yieldToEventLoop waits on the native timer, which runs in the background', async () => {
  void scheduler.yieldToEventLoop().then(callback);
  await jest.advanceTimersByTimeAsync(0);

  expect(nativePlayer.waitForTimeout).toHaveBeenCalledWith(0);
  expect(callback).toHaveBeenCalledTimes(1);
});
