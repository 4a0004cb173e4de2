import { expect, test } from '@playwright/test';

import { findBrokenWords } from '../layoutChecks';
import { findYogaDifferences } from '../yoga/findYogaDifferences';

const createNarrowText = (text: string) =>
  `<div style="width: 8ch; font-family: monospace; overflow-wrap: anywhere">${text}</div>`;

test('reports a word that breaks without a hyphen', async ({ page }) => {
  await page.setContent(createNarrowText('Storchschnabel'));

  expect(await page.evaluate(findBrokenWords)).toEqual(['Storchschnabel']);
});

test('accepts a word that breaks at a soft hyphen', async ({ page }) => {
  await page.setContent(createNarrowText('Storch&shy;schnabel'));

  expect(await page.evaluate(findBrokenWords)).toEqual([]);
});

test('reports a percentage that Yoga resolves against another box', async ({ page }) => {
  await page.setContent(`
    <div id="root" style="position: fixed; inset: 0; padding: 16px">
      <div style="position: absolute; width: 100%; height: 10px"></div>
    </div>`);

  expect(await findYogaDifferences(page)).toEqual([
    expect.stringContaining('is 390 x 10 in Chromium and 358 x 10 in Yoga'),
  ]);
});
