import { expect, test } from '@playwright/test';

import { findTextFaults } from './support/findTextFaults';
import { listScreenStates } from './support/listScreenStates';
import { openScreenState } from './support/ScreenState';
import { updateSettings } from './support/updateSettings';

test.use({ viewport: { width: 320, height: 640 }, contextOptions: { reducedMotion: 'reduce' } });

for (const state of listScreenStates().filter(({ isMidGesture }) => !isMidGesture)) {
  test(`${state.name} cuts off no German or Ukrainian text at 200%`, async ({ page }) => {
    await openScreenState(page, state, { language: 'de', textScale: 2, dyslexiaFont: true });
    for (const language of ['de', 'uk'] as const) {
      await updateSettings(page, { language });
      await expect.poll(() => page.evaluate(findTextFaults), { timeout: 3000 }).toEqual([]);
    }
  });
}
