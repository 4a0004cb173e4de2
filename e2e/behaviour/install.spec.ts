import { expect, test } from '@playwright/test';

import { AppDriver } from '../AppDriver';
import { finishChoiceSession, SHORT_SETUP } from '../trainerSteps';

const INSTALL_TIMEOUT_MS = 180_000;

test('installs from the real server and finishes a session offline', async ({ page, context }) => {
  test.slow();
  const app = new AppDriver(page);
  await app.launch({ query: 'fresh', settings: { trainerSetup: SHORT_SETUP } });

  await app.press(/^Download \d/);
  const startButton = page.getByRole('button', { name: 'Start 10 questions' });
  await startButton.waitFor({ timeout: INSTALL_TIMEOUT_MS });
  await context.setOffline(true);
  await startButton.click();

  await expect(page.getByTestId('answer-options')).toBeVisible();
  const image = page.locator('img[src^="blob:"]').filter({ visible: true }).first();
  await expect.poll(() => image.evaluate((element) => element.naturalWidth)).toBeGreaterThan(0);
  await finishChoiceSession(app);
});
