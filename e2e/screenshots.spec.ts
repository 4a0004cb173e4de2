import { test } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { DISPLAYS } from './displays';
import { ALL_SCENES } from './scenes';

const outputDirectory = process.env.SCREENSHOT_DIRECTORY ?? 'build/screenshots';

for (const [displayName, display] of Object.entries(DISPLAYS)) {
  for (const scene of ALL_SCENES) {
    test(`@${displayName} ${scene.name}`, async ({ page }) => {
      const app = new AppDriver(page, display);
      await scene.open(app);
      await app.waitUntilSettled();
      await page.screenshot({ path: `${outputDirectory}/${displayName}/${scene.name}.png` });
    });
  }
}
