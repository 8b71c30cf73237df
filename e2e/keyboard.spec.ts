import { expect, test, type Locator, type Page } from '@playwright/test';

import { openPreview } from './support/openPreview';

const MAX_TAB_PRESS_COUNT = 60;

function getFocusedLabel(page: Page): Promise<string> {
  return page.evaluate(() => document.activeElement?.getAttribute('aria-label') ?? '');
}

async function expectFocusOn(page: Page, label: RegExp): Promise<void> {
  await expect.poll(() => getFocusedLabel(page)).toMatch(label);
}

async function tabToControl(page: Page, label: RegExp): Promise<void> {
  await expect(page.getByLabel(label).filter({ visible: true }).first()).toBeVisible();
  for (let count = 0; count < MAX_TAB_PRESS_COUNT; count++) {
    if (label.test(await getFocusedLabel(page))) return;
    await page.keyboard.press('Tab');
  }
  throw new Error(`label=${label} had no focus within pressCount=${MAX_TAB_PRESS_COUNT}`);
}

async function activateControl(page: Page, label: RegExp): Promise<void> {
  await tabToControl(page, label);
  await page.keyboard.press('Enter');
}

function getPlaybackState(page: Page) {
  return page.evaluate(() => {
    const { isPlayIntended, isShuffled, repeatMode, nowPlaying, items } =
      window.foldtone.services.playback.store.getState();
    return {
      isPlayIntended,
      isShuffled,
      repeatMode,
      title: nowPlaying?.title,
      itemCount: items.length,
    };
  });
}

function getFocusedControl(page: Page): Locator {
  return page.locator(':focus');
}

test('the keyboard alone opens a folder, plays a track, skips and pauses', async ({ page }) => {
  await openPreview(page);

  await page.keyboard.press('Control+2');
  await activateControl(page, /^Download, /);
  await activateControl(page, /^voice note 2, /);
  await page.keyboard.press('Control+ArrowRight');
  await page.keyboard.press('Space');

  await expect
    .poll(() => getPlaybackState(page))
    .toMatchObject({ title: 'voice note 10', isPlayIntended: false });
});

test('the keyboard alone moves, removes and restores a Queue row', async ({ page }) => {
  await openPreview(page, { scenarios: ['playing'] });
  await activateControl(page, /^Queue$/);
  await tabToControl(page, /^Signal Lamp, /);

  await page.keyboard.press('Alt+ArrowDown');
  await expectFocusOn(page, /^Signal Lamp, /);
  await page.keyboard.press('Delete');
  await expectFocusOn(page, /^Late Ferry, /);
  await page.keyboard.press('Control+z');

  await expect.poll(() => getPlaybackState(page)).toMatchObject({ itemCount: 6 });
});

test('typing a list name triggers no shortcut, and Enter saves the list', async ({ page }) => {
  await openPreview(page, { scenarios: ['playing'] });
  await activateControl(page, /^Queue$/);
  await expectFocusOn(page, /Now playing$/);
  await page.keyboard.press('F6');
  await activateControl(page, /^Save as list$/);
  await expectFocusOn(page, /^Name/);

  await page.keyboard.type('runs r s');
  await page.keyboard.press('Enter');
  await expectFocusOn(page, /^Save as list$/);
  await page.keyboard.press('Control+3');

  await expect(page.getByLabel(/^runs r s, 6 tracks/)).toBeVisible();
  expect(await getPlaybackState(page)).toMatchObject({
    isPlayIntended: true,
    isShuffled: false,
    repeatMode: 'off',
  });
});

test('an options sheet holds focus, and Escape returns it to the row', async ({ page }) => {
  await openPreview(page, { scenarios: ['playing'] });
  await activateControl(page, /^Queue$/);
  await tabToControl(page, /^Signal Lamp, /);

  await page.keyboard.press('ContextMenu');
  await tabToControl(page, /^Remove$/);
  await page.keyboard.press('Tab');
  await expect(page.getByRole('dialog', { name: 'Queue' }).locator(':focus')).toHaveCount(0);
  await page.keyboard.press('Escape');

  await expectFocusOn(page, /^Signal Lamp, /);
});

test('End, PageUp and Home keep the focused row on screen in a 50,000-item Queue', async ({
  page,
}) => {
  await openPreview(page, { scenarios: ['large-library', 'queue-all'] });
  await activateControl(page, /^Queue$/);
  await expectFocusOn(page, /Now playing$/);

  for (const key of ['End', 'PageUp', 'Home']) {
    const previousRow = await getFocusedControl(page).elementHandle();
    await page.keyboard.press(key);
    await page.waitForFunction(
      (row) => document.activeElement !== row && document.activeElement !== document.body,
      previousRow,
    );
    await expect(getFocusedControl(page)).toBeInViewport({ ratio: 0.9 });
  }
});

test('in a long folder, End focuses the last row and F6 leaves the list', async ({ page }) => {
  await openPreview(page, { scenarios: ['long-directory'], path: '/directories' });
  await activateControl(page, /^Long mix, /);
  await tabToControl(page, /^Track 1, /);

  await page.keyboard.press('End');
  await expectFocusOn(page, /^Track 5000, /);
  await expect(getFocusedControl(page)).toBeInViewport({ ratio: 0.9 });
  await page.keyboard.press('F6');

  await expect(getFocusedControl(page)).toHaveRole('tab');
});

test('Ctrl+F finds a track, and Escape leaves the search', async ({ page }) => {
  await openPreview(page);

  await page.keyboard.press('Control+f');
  await expectFocusOn(page, /^Search$/);
  await page.keyboard.type('sea glass');
  await activateControl(page, /^Sea Glass, /);
  await page.keyboard.press('Escape');

  await expect(page.getByLabel('Queue', { exact: true })).toBeVisible();
  expect(await getPlaybackState(page)).toMatchObject({ title: 'Sea Glass' });
});

for (const controlsBottom of [true, false]) {
  test(`Tab moves down the Player with controlsBottom=${controlsBottom}`, async ({ page }) => {
    await openPreview(page, { scenarios: ['playing'], settings: { controlsBottom } });
    const centers: number[] = [];

    while (!/^Settings/.test(await getFocusedLabel(page))) {
      await page.keyboard.press('Tab');
      const box = await getFocusedControl(page).boundingBox();
      centers.push(Math.round(box!.y + box!.height / 2));
    }

    expect(centers.length).toBeGreaterThan(10);
    expect(centers).toEqual([...centers].sort((first, second) => first - second));
  });
}
