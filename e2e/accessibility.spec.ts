import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { DISPLAYS } from './displays';
import { findBrokenWords, findClippedTexts, findSmallTargets } from './layoutChecks';
import { ALL_SCENES } from './scenes';
import { findYogaDifferences } from './yoga/findYogaDifferences';

// These rules concern a web page or its keyboard focus, neither of which a phone has.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable', 'aria-hidden-focus', 'document-title'];

// The spinner overlay's library passes no label to its Modal, which is a dialog only on the web.
const DISABLED_RULES_BY_SCENE = { 'install-opening': ['aria-dialog-name'] };

async function findSeriousViolations(page, sceneName: string) {
  const disabledRules = [...BROWSER_ONLY_RULES, ...(DISABLED_RULES_BY_SCENE[sceneName] ?? [])];
  const { violations } = await new AxeBuilder({ page }).disableRules(disabledRules).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html}`);
}

for (const displayName of ['dark-de', 'small-light-de'] as const) {
  for (const scene of ALL_SCENES) {
    test(`@${displayName} ${scene.name} is accessible and laid out as on a phone`, async ({
      page,
    }) => {
      const app = new AppDriver(page, DISPLAYS[displayName]);
      await scene.open(app);
      await app.waitUntilSettled();

      expect.soft(await findSeriousViolations(page, scene.name), 'axe violations').toEqual([]);
      expect.soft(await page.evaluate(findSmallTargets), 'targets under 44 pt').toEqual([]);
      expect.soft(await page.evaluate(findClippedTexts), 'clipped texts').toEqual([]);
      expect.soft(await page.evaluate(findBrokenWords), 'broken words').toEqual([]);
      expect.soft(await findYogaDifferences(page), 'differences in Yoga').toEqual([]);
    });
  }
}
