import type { Page } from '@playwright/test';

import type { Settings } from '../../src/services/settings/Settings';

/** Changes settings without leaving the screen's state, and waits for the new layout. */
export async function updateSettings(page: Page, changes: Partial<Settings>): Promise<void> {
  await page.evaluate(async (settings) => {
    await window.foldtone.services.settings.updateSettings(settings);
    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
  }, changes);
}
