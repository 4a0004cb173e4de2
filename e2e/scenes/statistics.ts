import type { AppDriver } from '../AppDriver';
import { seedSampleHistory } from '../seeders';
import {
  finishChoiceSession,
  pressInSession,
  scrollToText,
  SHORT_SETUP,
  startShortSession,
} from '../trainerSteps';
import type { Scenes } from './scene';

async function openStatistics(app: AppDriver) {
  await app.press(app.t('trainer.statistics'));
  await app.waitForText(app.t('statistics.boxes.title'));
}

async function openSampleStatistics(app: AppDriver) {
  await app.launch({ seed: seedSampleHistory });
  await openStatistics(app);
}

async function openSection(app: AppDriver, title: string) {
  await openSampleStatistics(app);
  await scrollToText(app, title);
}

export const statisticsScenes: Scenes = {
  empty: async (app) => {
    await app.launch();
    await app.press(app.t('trainer.statistics'));
    await app.waitForText(app.t('statistics.empty'));
  },
  'first-session': async (app) => {
    await app.launch({ settings: { trainerSetup: SHORT_SETUP } });
    await startShortSession(app);
    await finishChoiceSession(app);
    await pressInSession(app, app.t('common.done'));
    await openStatistics(app);
    await scrollToText(app, app.t('statistics.boxes.remark'));
  },
  month: openSampleStatistics,
  'month-accuracy': (app) => openSection(app, app.t('statistics.accuracy.title')),
  'month-confused': (app) => openSection(app, app.t('statistics.confused.title')),
  'month-families': (app) => openSection(app, app.t('statistics.families.title')),
  'month-forecast': (app) => openSection(app, app.t('statistics.forecast.title')),
  'month-readiness': (app) => openSection(app, app.t('statistics.readiness.title')),
};
