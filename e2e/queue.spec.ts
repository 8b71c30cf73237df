import { expect, test, type Page } from '@playwright/test';

import { holdDrag } from './support/holdDrag';
import { openPreview } from './support/openPreview';

async function openQueue(page: Page, scenarios = ['playing']): Promise<void> {
  const { getControl } = await openPreview(page, { scenarios });
  await getControl('player.queue').click();
}

function getQueuedTitles(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const { library, playback } = window.foldtone.services;
    const { items } = playback.store.getState();
    return items.flatMap((item) =>
      item.kind === 'track' ? library.getTrack(item.trackId).title : [],
    );
  });
}

test('dragging the first row down by two rows moves its item to index 2', async ({ page }) => {
  await openQueue(page);

  await holdDrag(page.getByTestId('drag-handle').first(), { y: 140 });
  await page.mouse.up();

  await expect.poll(async () => (await getQueuedTitles(page)).indexOf('Cast Off')).toBe(2);
});

test('swiping a row to the left removes its item', async ({ page }) => {
  await openQueue(page);

  await holdDrag(page.getByLabel('Options for Signal Lamp'), { x: -250 });
  await page.mouse.up();

  await expect.poll(() => getQueuedTitles(page)).not.toContain('Signal Lamp');
});

test('a Queue of 50,000 items opens with the current row on screen', async ({ page }) => {
  await openQueue(page, ['large-library', 'queue-all']);

  await expect(page.getByLabel(/Now playing$/)).toBeInViewport({ ratio: 0.9 });
});
