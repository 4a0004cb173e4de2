import type { Organ } from '~/domain/catalog';

import { loadCatalog } from '../../dev/databases';
import type { AppDriver } from '../AppDriver';
import { centerText } from '../fieldGuideSteps';
import type { Scenes } from './scene';

const SCROLL_STEP = 200;

async function openKey(app: AppDriver) {
  await app.launch();
  await app.openTab('key');
}

async function openCategory(app: AppDriver, category: Organ) {
  await app.press(new RegExp(`^${app.t(`key.categories.${category}`)}(,|$)`), 'tab');
}

/** The trait list is virtualised, so a row exists only once it is scrolled to. */
async function scrollUntilRendered(app: AppDriver, locator) {
  await app.page.mouse.move(app.display.width / 2, app.display.height * 0.6);
  await app.waitUntilSettled();
  // A row can appear and go again while the list still corrects its estimated heights.
  do {
    while ((await locator.count()) === 0) {
      await app.page.mouse.wheel(0, SCROLL_STEP);
      await app.page.evaluate(() => new Promise(requestAnimationFrame));
      await app.page.waitForTimeout(100);
    }
    await app.waitUntilSettled();
  } while ((await locator.count()) === 0);
}

async function findTrait(traitCode: string) {
  return (await loadCatalog()).traits.find(({ code }) => code === traitCode);
}

async function chooseValues(app: AppDriver, valueCodesByTrait: Record<string, string>) {
  const { language } = app.display;
  await openKey(app);
  for (const [traitCode, valueCode] of Object.entries(valueCodesByTrait)) {
    const trait = await findTrait(traitCode);
    const value = trait.values.find(({ code }) => code === valueCode);
    await openCategory(app, trait.category);
    const name = `${trait.label[language]}: ${value.label[language]},`;
    const chip = app.page.getByRole('checkbox', { name });
    await scrollUntilRendered(app, chip);
    await chip.click();
  }
}

async function openHelp(app: AppDriver, traitCode: string) {
  await openKey(app);
  const { label } = await findTrait(traitCode);
  await app.press(app.t('key.help.open', { trait: label[app.display.language] }));
}

const YELLOW_AND_OPPOSITE = { leaf_arrangement: 'opposite', flower_color: 'yellow' };

export const keyScenes: Scenes = {
  start: openKey,
  chosen: (app) => chooseValues(app, YELLOW_AND_OPPOSITE),
  async leaf(app) {
    await chooseValues(app, { flower_color: 'blue' });
    await openCategory(app, 'leaf');
  },
  async suggestion(app) {
    await openKey(app);
    await openCategory(app, 'leaf');
    await app.press(new RegExp(`^${app.t('key.bestNext')}:`));
  },
  grass: (app) => chooseValues(app, { awn: 'long' }),
  async inapplicable(app) {
    await chooseValues(app, { plant_group: 'fern' });
    await openCategory(app, 'flower');
    await app.page.getByRole('button', { expanded: false }).filter({ hasText: /\d/ }).click();
  },
  async help(app) {
    await openHelp(app, 'flower_color');
    await app.waitForText(app.t('key.help.examples'));
  },
  async 'help-examples'(app) {
    await openHelp(app, 'flower_color');
    await app.page.getByRole('dialog').getByRole('button').nth(2).scrollIntoViewIfNeeded();
  },
  async results(app) {
    await chooseValues(app, { ...YELLOW_AND_OPPOSITE, flower_shape: 'bell' });
    await app.press(app.t('key.showResults'));
  },
  async 'results-close'(app) {
    await chooseValues(app, { flower_color: 'blue', plant_group: 'conifer' });
    await app.press(app.t('key.showResults'));
    await scrollUntilRendered(app, app.page.getByText(app.t('key.results.notApplicable')));
    await centerText(app, app.t('key.results.notApplicable'));
  },
  async 'results-none'(app) {
    await chooseValues(app, { flower_color: 'orange', leaf_shape: 'needle', plant_group: 'fern' });
    await app.press(app.t('key.showResults'));
    await app.waitForText(app.t('key.results.noneTitle'));
  },
  async 'results-nothing-chosen'(app) {
    await openKey(app);
    await app.press(app.t('key.showResults'));
    await app.waitForText(app.t('key.results.nothingChosen'));
  },
};
