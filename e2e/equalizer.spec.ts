import { expect, type Locator, type Page, test } from '@playwright/test';

import { openPreview } from './support/openPreview';

const PIXELS_PER_DECIBEL = 172 / 30;

/** A band's handle is at the centre of the band at 0 dB. */
async function dragHandle(page: Page, band: Locator, offsetY: number) {
  await band.hover();
  const { x, y, width, height } = (await band.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2 + offsetY, { steps: 20 });
  await page.mouse.up();
}

test('dragging a handle upwards raises its band', async ({ page }) => {
  await openPreview(page, { path: '/effects' });
  const band = page.getByRole('slider', { name: '910 Hz band' });
  await dragHandle(page, band, -10.4 * PIXELS_PER_DECIBEL);
  await expect(band).toHaveAttribute('aria-valuetext', '+10 dB');
});

test('at 320 dp the last of ten bands is 48 dp wide and adjustable', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openPreview(page, { path: '/effects', scenarios: ['ten-bands'] });
  const band = page.getByRole('slider', { name: '16 kHz band' });
  await dragHandle(page, band, 150);
  await expect(band).toHaveAttribute('aria-valuetext', '−12 dB');
  expect((await band.boundingBox())!.width).toBeGreaterThanOrEqual(48);
});
