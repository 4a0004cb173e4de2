import { expect, test } from '@playwright/test';

import { AppDriver } from '../AppDriver';
import { DISPLAYS } from '../displays';
import { createListSeeder } from '../seeders';
import { pressInSession, SHORT_SETUP } from '../trainerSteps';

const LONG_NAMES = [
  'Empetrum nigrum subsp. hermaphroditum',
  'Achillea erba-rotta subsp. moschata',
  'Juniperus communis subsp. communis',
  'Chrysosplenium alternifolium',
  'Pulsatilla alpina subsp. apiifolia',
];

async function startSessionWithLargeText(page) {
  const app = new AppDriver(page, DISPLAYS['small-light-de']);
  await app.launch({
    seed: createListSeeder('long', LONG_NAMES),
    settings: { trainerSetup: { ...SHORT_SETUP, scope: { kind: 'list', listId: 'long' } } },
  });
  await app.press(app.t('trainer.start', { count: SHORT_SETUP.length }));
  return app;
}

test('edge case 22: shows every long name in full at 320 x 568 with doubled text', async ({
  page,
}) => {
  await startSessionWithLargeText(page);

  for (const name of LONG_NAMES) {
    const text = page.getByTestId('answer-options').locator('[dir=auto]', { hasText: name });
    await text.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await expect(text).toBeInViewport({ ratio: 0.99 });
    expect(await text.evaluate((element) => element.scrollWidth - element.clientWidth)).toBe(0);
  }
});

test('scrolls to the graded options after a tap on the last option', async ({ page }) => {
  await startSessionWithLargeText(page);
  const options = page.getByTestId('answer-options').getByRole('button');

  await options.last().click();

  await expect(options.first()).toBeInViewport({ ratio: 0.99 });
});

test('edge case 22: keeps Next reachable at 320 x 568 with doubled text', async ({ page }) => {
  const app = await startSessionWithLargeText(page);
  await page.getByTestId('answer-options').getByRole('button').last().click();

  await pressInSession(app, app.t('trainer.next'));

  await expect(
    page.getByLabel(app.t('trainer.position', { position: 2, count: 10 })),
  ).toBeVisible();
});
