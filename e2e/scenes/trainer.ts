import type { SessionSetup } from '~/domain/trainer/sessionSetup';

import type { AppDriver } from '../AppDriver';
import { createExamDateSeeder } from '../examSeeders';
import { createListSeeder, seedSampleHistory } from '../seeders';
import {
  finishChoiceSession,
  pressInSession,
  scrollToText,
  SHORT_SETUP,
  startShortSession,
} from '../trainerSteps';
import type { Scenes } from './scene';

const LIST_SCOPE = { kind: 'list', listId: 'Frühblüher' } as const;

/** Starts a session that asks only for `scientificName`. */
async function startSession(
  app: AppDriver,
  setup: Partial<SessionSetup> = {},
  scientificName = 'Primula elatior',
) {
  await app.launch({
    seed: createListSeeder(LIST_SCOPE.listId, [scientificName]),
    settings: { trainerSetup: { ...SHORT_SETUP, scope: LIST_SCOPE, ...setup } },
  });
  await startShortSession(app);
}

async function answerWrongly(app: AppDriver) {
  await startSession(app);
  await pressInSession(app, /Primula veris/);
}

async function openComparison(app: AppDriver) {
  await answerWrongly(app);
  await app.press(app.t('trainer.compare.title'));
}

export const trainerScenes: Scenes = {
  'home-first-day': (app) => app.launch(),
  home: (app) => app.launch({ seed: seedSampleHistory }),
  'home-setup': async (app) => {
    await app.launch();
    await scrollToText(app, app.t('trainer.length'));
  },
  'home-empty-list': (app) =>
    app.launch({
      seed: createListSeeder(LIST_SCOPE.listId, []),
      settings: { trainerSetup: { ...SHORT_SETUP, scope: LIST_SCOPE } },
    }),
  'scope-picker': async (app) => {
    await app.launch({ seed: createListSeeder(LIST_SCOPE.listId, ['Primula elatior']) });
    await app.press(new RegExp(app.t('common.scope.choose')), 'combobox');
  },
  question: (app) => startSession(app),
  'question-drawing': (app) => startSession(app, {}, 'Rhinanthus alectorolophus'),
  'question-images-failed': async (app) => {
    await app.page.route('**/*.webp', (route) => route.abort());
    await startSession(app);
    await app.waitForText(app.t('trainer.imagesFailed'));
  },
  zoom: async (app) => {
    await startSession(app);
    await app.press(app.t('common.images.enlarge'));
  },
  'answer-right': async (app) => {
    await startSession(app);
    await pressInSession(app, /Primula elatior/);
  },
  'answer-wrong': answerWrongly,
  'answer-wrong-hint': async (app) => {
    await answerWrongly(app);
    await scrollToText(app, app.t('trainer.compare.title'));
  },
  compare: openComparison,
  'compare-table': async (app) => {
    await openComparison(app);
    await scrollToText(app, app.t('trainer.compare.decisive', { character: '' }));
  },
  covered: (app) => startSession(app, { mode: 'covered' }),
  'covered-revealed': async (app) => {
    await startSession(app, { mode: 'covered' });
    await pressInSession(app, app.t('trainer.reveal'));
  },
  written: (app) => startSession(app, { mode: 'written' }),
  'written-graded': async (app) => {
    await startSession(app, { mode: 'written' }, 'Lamium purpureum');
    await app.page.getByRole('textbox').first().fill('Lamium purpurem');
    await app.page.getByRole('textbox').last().fill('Plantaginaceae');
    await pressInSession(app, app.t('trainer.written.check'));
  },
  'family-answer': async (app) => {
    await startSession(app, { subject: 'family' });
    await pressInSession(app, /Primulaceae/);
  },
  'family-features': (app) => startSession(app, { subject: 'familyFeatures' }),
  summary: async (app) => {
    await app.launch({ seed: createExamDateSeeder(42), settings: { trainerSetup: SHORT_SETUP } });
    await startShortSession(app);
    await finishChoiceSession(app);
  },
  'summary-all-correct': async (app) => {
    await startSession(app);
    await finishChoiceSession(app, /Primula elatior/);
    await scrollToText(app, app.t('trainer.summary.allCorrect'));
  },
};
