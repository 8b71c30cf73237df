import type { ScreenState } from '../support/ScreenState';

export const SCREEN_STATES: ScreenState[] = [
  {
    name: 'ringtone-permission',
    path: '/directories',
    reachState: ({ page }) =>
      page.evaluate(async () => {
        const { library, ringtone } = window.foldtone.services;
        await library.rescanLibrary();
        await ringtone.setRingtone('internal/Download/voice note 2.wav');
      }),
  },
];
