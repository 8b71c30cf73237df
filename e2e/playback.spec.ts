import { expect, test } from '@playwright/test';

import { openPreview } from './support/openPreview';

test('after a grant, a directory plays and its time advances', async ({ page }) => {
  const { getControl, getControlByText } = await openPreview(page, { scenarios: ['first-launch'] });
  await getControl('directories.grantAccess').click();
  await getControl('player.browseDirectories').click();
  await getControlByText('Tide Tables').click();
  await getControl('directories.playDirectory').click();
  await getControlByText('Open the Player: Spring Tide').click();
  const getPositionMs = async () =>
    Number(await getControl('player.position').getAttribute('aria-valuenow'));
  await expect.poll(getPositionMs).toBeGreaterThan(2000);
});

test('dragging the position slider to its middle seeks there', async ({ page }) => {
  const { getControl } = await openPreview(page, { scenarios: ['playing'] });
  await getControl('common.pause').click();
  const { x, y, width, height } = await getControl('player.position').boundingBox();
  await page.mouse.move(x + width / 4, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByText(/^2:2[12]$/)).toBeVisible();
});

test('a swipe to the left on the mini player plays the next track', async ({ page }) => {
  const { getControlByText } = await openPreview(page, {
    path: '/settings',
    scenarios: ['playing'],
  });
  const { x, y, width, height } = await getControlByText('Open the Player').boundingBox();
  await page.mouse.move(x + width - 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 40, y + height / 2, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByText('Salt and Rope').first()).toBeVisible();
});
