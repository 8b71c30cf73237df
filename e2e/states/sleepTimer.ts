import type { PreviewPage } from '../support/openPreview';
import type { ScreenState } from '../support/ScreenState';

const scenarios = ['playing'];

function openSheet({ getControl }: PreviewPage): Promise<void> {
  return getControl('sleepTimer.title').click();
}

export const SCREEN_STATES: ScreenState[] = [
  { name: 'sleep-timer-idle', scenarios, reachState: openSheet },
  { name: 'sleep-timer-running', scenarios: ['playing', 'sleep-timer'], reachState: openSheet },
  {
    name: 'sleep-timer-clock-time',
    scenarios,
    async reachState(preview) {
      await openSheet(preview);
      await preview.getControl('sleepTimer.clockTime').click();
      await preview.getControl('sleepTimer.chooseTime').click();
      await preview.getControl('sleepTimer.finishTrack').click();
    },
  },
  {
    name: 'sleep-timer-track-end',
    scenarios,
    async reachState(preview) {
      await openSheet(preview);
      await preview.getControl('sleepTimer.endOfTrack').click();
    },
  },
  {
    name: 'sleep-timer-minutes-error',
    scenarios,
    async reachState(preview) {
      await openSheet(preview);
      await preview.getControl('sleepTimer.customMinutesLabel').click();
      await preview.page.getByRole('textbox').fill('721');
      await preview.page.getByRole('textbox').press('Enter');
    },
  },
];
