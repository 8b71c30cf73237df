import { expect, test } from '@playwright/test';

import { openPreview } from './support/openPreview';

test('typing quickly while the results shrink raises no error', async ({ page }) => {
  const errors: Error[] = [];
  page.on('pageerror', (error) => errors.push(error));
  const { getControlByText } = await openPreview(page, { path: '/directories/search' });
  await page.getByRole('searchbox').pressSequentially('late');
  await getControlByText('Slack Water').click();
  await expect(getControlByText('Open the Player: Slack Water')).toBeVisible();
  expect(errors).toEqual([]);
});
