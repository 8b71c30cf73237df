import type { Locator, Page } from '@playwright/test';

import { createTranslator } from '../../src/i18n/createTranslator';
import type { TranslationKey, TranslationParams } from '../../src/i18n/TranslationKey';
import type { Translator } from '../../src/i18n/Translator';
import type { Settings } from '../../src/services/settings/Settings';

export interface PreviewOptions {
  path?: string;
  scenarios?: string[];
  settings?: Partial<Settings>;
}

export interface PreviewPage {
  page: Page;
  translate: Translator['translate'];
  /** The control whose label starts with the translation of `key`. */
  getControl(key: TranslationKey, params?: TranslationParams): Locator;
  /** The control whose label starts with `text`, such as a track's title. */
  getControlByText(text: string): Locator;
}

export async function openPreview(page: Page, options: PreviewOptions = {}): Promise<PreviewPage> {
  const { path = '/', scenarios = [], settings = {} } = options;
  const query = new URLSearchParams({
    scenario: scenarios.join(),
    settings: JSON.stringify(settings),
  });
  await page.goto(`${path}${path.includes('?') ? '&' : '?'}${query}`);
  await page.waitForFunction(() => window.foldtone && document.querySelector('[role=tablist]'));
  // The key bindings are effects, which run after the first paint.
  await page.evaluate(
    () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 })),
  );

  const { translate } = createTranslator(settings.language ?? 'en', () => true);
  const getControlByText = (text: string): Locator =>
    page
      .locator(`:is(button, input, [tabindex])[aria-label^=${JSON.stringify(text)}]`)
      .and(page.locator(':not([inert] *, [aria-hidden=true] *):visible'))
      .first();
  return {
    page,
    translate,
    getControlByText,
    getControl: (key, params) => getControlByText(translate(key, params)),
  };
}
