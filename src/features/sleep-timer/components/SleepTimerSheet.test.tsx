import { screen } from '@testing-library/react-native';

import { openSleepTimerSheet } from '../testing/openSleepTimerSheet';

describe('SleepTimerSheet', () => {
  it('a quick choice shows the countdown in the sheet and on the Player', async () => {
    const { advanceTime, pressControl } = await openSleepTimerSheet();
    await pressControl('30 minutes');
    await advanceTime(10_000);
    expect(screen.getByRole('radio', { name: '30 minutes' })).toBeChecked();
    expect(screen.getAllByText('29:50', { includeHiddenElements: true })).toHaveLength(2);
  });

  it('labels the countdown in whole minutes', async () => {
    const { advanceTime, pressControl } = await openSleepTimerSheet();
    await pressControl('15 minutes');
    await advanceTime(10_000);
    expect(screen.getByRole('timer', { name: /^15 minutes left, Stops at / })).toBeOnTheScreen();
  });

  it('721 minutes shows the allowed range and starts no timer', async () => {
    const { pressControl, services, typeText } = await openSleepTimerSheet();
    await pressControl('Other number of minutes');
    await typeText('Minutes (1–720)', '721');
    await pressControl('Start');
    expect(screen.getByText('Enter a whole number from 1 to 720.')).toBeOnTheScreen();
    expect(services.sleepTimer.store.getState().timer).toBeNull();
  });

  it('a picked clock time is shown as the stop time', async () => {
    const { platform, pressControl } = await openSleepTimerSheet();
    platform.timePicker.setResult({ hour: 6, minute: 45 });
    await pressControl('Clock time');
    await pressControl('Choose a time');
    expect(screen.getByRole('timer', { name: /Stops at 0?6:45/ })).toBeOnTheScreen();
  });

  it('"Finish the current track" changes the mode of the running timer', async () => {
    const { pressControl } = await openSleepTimerSheet();
    await pressControl('15 minutes');
    await pressControl('Finish the current track');
    expect(screen.getByRole('timer', { name: /Last track at / })).toBeOnTheScreen();
  });

  it('"End of this track" waits for the end of the track', async () => {
    const { pressControl } = await openSleepTimerSheet();
    await pressControl('End of this track');
    expect(screen.getByRole('timer', { name: 'Stops after this track' })).toBeOnTheScreen();
  });

  it('"Cancel timer" returns to the idle state', async () => {
    const { pressControl } = await openSleepTimerSheet();
    await pressControl('45 minutes');
    await pressControl('Cancel timer');
    expect(screen.getByRole('timer', { name: 'No timer set' })).toBeOnTheScreen();
  });
});
