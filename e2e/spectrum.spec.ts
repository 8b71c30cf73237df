import { expect, type Page, test } from '@playwright/test';

import { openPreview } from './support/openPreview';

const RESTING_LENGTH = 0.1;

async function getBarLengths(page: Page) {
  const path = await page.getByTestId('spectrum-bars').locator('path').getAttribute('d');
  return [...(path ?? '').matchAll(/v([\d.]+)/g)].map((match) => Number(match[1]));
}

async function getRaisedBarIndexes(page: Page, minLength: number) {
  const lengths = await getBarLengths(page);
  return lengths.flatMap((length, index) => (length > minLength ? [index] : []));
}

test('a 1 kHz tone through an AnalyserNode raises only bar 16 of 32 past half height', async ({
  page,
}) => {
  await openPreview(page, { scenarios: ['playing', 'test-tone'] });
  await expect.poll(() => getRaisedBarIndexes(page, 20)).toEqual([16]);
});

test('the demo audio raises several bars', async ({ page }) => {
  await openPreview(page, { scenarios: ['playing'] });
  await expect.poll(async () => (await getRaisedBarIndexes(page, 5)).length).toBeGreaterThan(4);
});

test('pausing returns every bar to rest', async ({ page }) => {
  const { getControl } = await openPreview(page, { scenarios: ['playing', 'test-tone'] });
  await expect.poll(() => getRaisedBarIndexes(page, 20)).not.toEqual([]);
  await getControl('common.pause').click();
  await expect.poll(() => getBarLengths(page)).toEqual(Array(32).fill(RESTING_LENGTH));
});
