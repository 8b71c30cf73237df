import { expect, test } from '@playwright/test';

import { listScreenStates } from './support/listScreenStates';
import { openScreenState } from './support/ScreenState';
import { updateSettings } from './support/updateSettings';

const THEMES = ['light', 'dark', 'highContrast'] as const;

async function findAxeViolations() {
  const { violations } = await window.axe.run({ resultTypes: ['violations'] });
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function findSmallTargets() {
  const MIN_SIZE = 47.5;
  return [...document.querySelectorAll('[tabindex="0"][aria-label], input')]
    .filter((control) => control.checkVisibility({ visibilityProperty: true }))
    .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < MIN_SIZE)
    .map((control) => `target under 48 dp: ${control.ariaLabel}`);
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const state of listScreenStates()) {
  test(`${state.name} has no accessibility violation in any theme`, async ({ page }) => {
    await openScreenState(page, state, {});
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
    const violations = await page.evaluate(findSmallTargets);
    for (const theme of THEMES) {
      await updateSettings(page, { theme });
      violations.push(...(await page.evaluate(findAxeViolations)));
    }
    expect(violations).toEqual([]);
  });
}
