import { screen } from '@testing-library/react-native';

import { openSleepTimerSheet } from '../../src/features/sleep-timer/testing/openSleepTimerSheet';

afterEach(() => jest.useRealTimers());

it('a 1 min timer fades, pauses and shows inactive while JavaScript timers are frozen', async () => {
  const { advanceTime, platform, pressControl, runAction, typeText } = await openSleepTimerSheet();
  const { appLifecycle, audioPlayer } = platform;

  // The fake timers are never advanced. React's act needs the microtask and immediate queues.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  await pressControl('Other number of minutes');
  await typeText('Minutes (1–720)', '1');
  await pressControl('Start');
  await runAction(() => appLifecycle.setForeground(false));

  await advanceTime(60_000);
  expect(audioPlayer.getOutput()).toMatchObject({ isPlaying: true, gain: 1 });
  await advanceTime(1500);
  expect(audioPlayer.getOutput()).toMatchObject({ isPlaying: true, gain: expect.closeTo(0.5, 1) });
  await advanceTime(1500);
  expect(audioPlayer.getOutput().isPlaying).toBe(false);

  await runAction(() => appLifecycle.setForeground(true));
  expect(screen.getByRole('timer', { name: 'No timer set' })).toBeOnTheScreen();
});
