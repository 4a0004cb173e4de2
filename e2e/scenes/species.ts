import { writeNote } from '~/db/user/notes';
import { writeProgress } from '~/db/user/progress';
import { addDays, toLocalDate } from '~/domain/localDate';

import type { AppDriver, RecordSeeder } from '../AppDriver';
import { centerText, typeSearch } from '../fieldGuideSteps';
import type { Scenes } from './scene';

const SCIENTIFIC_NAME = 'Anemone nemorosa';

const seedNoteAndProgress: RecordSeeder = async (connection, catalog) => {
  const { id } = catalog.species.find(({ scientificName }) => scientificName === SCIENTIFIC_NAME)!;
  const now = new Date();
  await writeNote(connection, id, 'Im April am Waldrand, zusammen mit Scharbockskraut.', now);
  await writeProgress(connection, 'species', id, {
    box: 3,
    dueAt: addDays(toLocalDate(now), 3),
    seen: 3,
    correct: 3,
    lastResult: 'right',
    lastAskedAt: now.toISOString(),
    lastImageId: null,
  });
};

async function openList(app: AppDriver, query = '') {
  await app.launch({ seed: seedNoteAndProgress });
  await app.openTab('species');
  await typeSearch(app, query);
}

async function openPortrait(app: AppDriver, scientificName = SCIENTIFIC_NAME) {
  await openList(app, scientificName);
  await app.press(new RegExp(`^${scientificName}`));
  await app.waitForText(app.t('species.keyFeatures'));
}

async function openComparePicker(app: AppDriver, scientificName?: string) {
  await openPortrait(app, scientificName);
  await app.press(new RegExp(app.t('species.lookalikes.compareWith')));
}

async function openGlossary(app: AppDriver) {
  await app.launch();
  await app.openTab('more');
  await app.press(new RegExp(app.t('species.glossary.title')));
}

export const speciesScenes: Scenes = {
  list: (app) => openList(app),
  'list-by-common-name': async (app) => {
    await app.launch({ settings: { defaultSort: 'common' } });
    await app.openTab('species');
    await app.press(app.t('common.levels.L1'), 'radio');
    await app.waitForText(app.t('common.speciesCount', { count: 200 }));
    await app.press(app.t('species.alphabet.title'));
    await app.press('R');
    await app.waitForText('Equisetum telmateia');
  },
  'list-alphabet': async (app) => {
    await openList(app);
    await app.press(app.t('species.alphabet.title'));
  },
  'list-sort-picker': async (app) => {
    await openList(app);
    await app.press(new RegExp(app.t('species.sort.label')), 'combobox');
  },
  'list-synonym-hit': (app) => openList(app, 'ficaria v'),
  'list-near-spelling': (app) => openList(app, 'ranunkulus'),
  'list-no-match': (app) => openList(app, '%'),
  'list-no-match-in-level': async (app) => {
    await openList(app, 'Acer opalus');
    await app.press(app.t('common.levels.BRONZE'), 'radio');
  },
  portrait: (app) => openPortrait(app),
  'portrait-drawing': (app) => openPortrait(app, 'Acer opalus'),
  'portrait-zoom': async (app) => {
    await openPortrait(app);
    await app.press(app.t('common.images.enlarge'));
  },
  'portrait-levels': async (app) => {
    await openPortrait(app);
    await centerText(app, new RegExp(`^${app.t('species.poisonous')}$`));
  },
  'portrait-features': async (app) => {
    await openPortrait(app, 'Colchicum autumnale');
    await centerText(app, app.t('species.flowering'));
  },
  'portrait-profile': async (app) => {
    await openPortrait(app, 'Allium ursinum');
    await centerText(app, app.t('species.profile.altitude'));
  },
  'portrait-lookalikes': async (app) => {
    await openPortrait(app, 'Allium ursinum');
    await centerText(app, app.t('species.lookalikes.dangerous'));
  },
  'portrait-text': async (app) => {
    await openPortrait(app);
    await centerText(app, app.t('species.facts'));
  },
  'portrait-note': async (app) => {
    await openPortrait(app, 'Allium ursinum');
    await centerText(app, app.t('species.note.label'));
  },
  'portrait-images-failed': async (app) => {
    await app.page.route('**/*.webp', (route) => route.abort());
    await openPortrait(app);
    await app.waitForText(app.t('common.images.unavailable'));
  },
  'compare-picker': (app) => openComparePicker(app),
  'compare-picker-no-relatives': (app) => openComparePicker(app, 'Taxus baccata'),
  'glossary-term': async (app) => {
    await openPortrait(app);
    await app.press(/./, 'link');
  },
  glossary: openGlossary,
  'glossary-no-match': async (app) => {
    await openGlossary(app);
    await typeSearch(app, '%');
  },
};
