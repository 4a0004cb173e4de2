import type { TaxonRank } from '~/domain/catalog';
import { isLargeText } from '~/theme/largeTextContext';

import type { AppDriver } from '../AppDriver';
import { centerText, typeSearch } from '../fieldGuideSteps';
import type { Scenes } from './scene';

async function showGenera(app: AppDriver) {
  const hasPicker = isLargeText(app.display.fontScale, app.display.width);
  if (hasPicker) await app.press(new RegExp(app.t('taxa.rank')), 'combobox');
  await app.press(app.t('taxa.plural.genus'), hasPicker ? 'option' : 'radio');
}

async function openList(app: AppDriver, rank: TaxonRank, query = '') {
  await app.launch();
  await app.openTab('taxa');
  if (rank === 'genus') await showGenera(app);
  await typeSearch(app, query);
}

async function openPortrait(app: AppDriver, rank: TaxonRank, scientificName: string) {
  await openList(app, rank, scientificName);
  await app.press(new RegExp(`^${scientificName}`));
  await app.waitForText(app.t('taxa.features'));
}

export const taxaScenes: Scenes = {
  families: (app) => openList(app, 'family'),
  genera: async (app) => {
    await openList(app, 'genus');
    await app.press(app.t('common.levels.L1'), 'radio');
  },
  'no-match': (app) => openList(app, 'family', '%'),
  family: (app) => openPortrait(app, 'family', 'Ranunculaceae'),
  'family-features': async (app) => {
    await openPortrait(app, 'family', 'Ranunculaceae');
    await centerText(app, app.t('taxa.features'));
  },
  'family-members': async (app) => {
    await openPortrait(app, 'family', 'Ranunculaceae');
    await centerText(app, app.t('taxa.allLevels'));
    await app.press(new RegExp(app.t('species.levelFilter')), 'combobox');
    await app.press(/Bellis/, 'option');
  },
  genus: (app) => openPortrait(app, 'genus', 'Primula'),
  'genus-drawings': (app) => openPortrait(app, 'genus', 'Elyna'),
};
