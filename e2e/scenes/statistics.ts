import type { AppDriver } from '../AppDriver';
import { seedSampleHistory } from '../seeders';
import { finishChoiceSession, SHORT_SETUP } from '../trainerSteps';
import type { Scenes } from './scene';

async function openStatistics(app: AppDriver) {
  await app.press(app.t('trainer.statistics'));
  await app.waitForText(app.t('statistics.boxes.title'));
}

async function openSampleStatistics(app: AppDriver) {
  await app.launch({ seed: seedSampleHistory });
  await openStatistics(app);
}

export const statisticsScenes: Scenes = {
  empty: async (app) => {
    await app.launch();
    await app.press(app.t('trainer.statistics'));
    await app.waitForText(app.t('statistics.empty'));
  },
  error: async (app) => {
    await app.launch({ seed: (connection) => connection.execute('DROP TABLE attempt') });
    await app.press(app.t('trainer.statistics'));
    await app.waitForText(app.t('common.loadFailedTitle'));
  },
  'first-session': async (app) => {
    await app.launch({ settings: { trainerSetup: SHORT_SETUP } });
    await app.press(app.t('trainer.start', { count: SHORT_SETUP.length }));
    await finishChoiceSession(app);
    await app.press(app.t('common.done'));
    await openStatistics(app);
  },
  month: openSampleStatistics,
  'month-confused': async (app) => {
    await openSampleStatistics(app);
    const heading = app.page.getByText(app.t('statistics.confused.title'));
    await heading.evaluate((element) => element.scrollIntoView());
  },
  'month-readiness': async (app) => {
    await openSampleStatistics(app);
    const heading = app.page.getByText(app.t('statistics.readiness.title'));
    await heading.evaluate((element) => element.scrollIntoView());
  },
};
