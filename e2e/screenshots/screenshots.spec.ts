import { expect, test } from '@playwright/test';

import { listScreenStates } from '../support/listScreenStates';
import { openScreenState } from '../support/ScreenState';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };
const LARGE_TEXT = { textScale: 2, dyslexiaFont: true };

const VARIANTS = [
  { name: 'light', viewport: PHONE, settings: { theme: 'light' } },
  { name: 'dark', viewport: PHONE, settings: { theme: 'dark' } },
  { name: 'contrast', viewport: SMALL_PHONE, settings: { theme: 'highContrast', ...LARGE_TEXT } },
  { name: 'wide', viewport: { width: 1180, height: 760 }, settings: { theme: 'dark' } },
  { name: 'landscape', viewport: { width: 780, height: 360 }, settings: { theme: 'dark' } },
  { name: 'german', viewport: SMALL_PHONE, settings: { language: 'de', ...LARGE_TEXT } },
  { name: 'ukrainian', viewport: SMALL_PHONE, settings: { language: 'uk', ...LARGE_TEXT } },
] as const;

for (const { name, viewport, settings } of VARIANTS) {
  for (const state of listScreenStates()) {
    test(`${name}/${state.name}`, async ({ page }) => {
      const errors: Error[] = [];
      page.on('pageerror', (error) => errors.push(error));
      await page.setViewportSize(viewport);
      await openScreenState(page, state, settings);
      await page.screenshot({ path: `screenshots/${name}/${state.name}.png` });
      expect(errors).toEqual([]);
    });
  }
}
