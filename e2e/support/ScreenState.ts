import type { Page } from '@playwright/test';

import type { Settings } from '../../src/services/settings/Settings';
import { openPreview, type PreviewOptions, type PreviewPage } from './openPreview';

/** A state that the screenshots, the axe test and the clipping test all visit, in any language. */
export interface ScreenState extends PreviewOptions {
  name: string;
  /** Set while a row is dragged, which moves its text out of bounds on purpose. */
  isMidGesture?: boolean;
  reachState?(preview: PreviewPage): Promise<unknown>;
}

/** Longer than a sheet's or a screen's transition. */
const TRANSITION_TIMEOUT_MS = 700;

export async function openScreenState(
  page: Page,
  state: ScreenState,
  settings: Partial<Settings>,
): Promise<void> {
  const preview = await openPreview(page, {
    ...state,
    settings: { ...settings, ...state.settings },
  });
  await state.reachState?.(preview);
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
}
