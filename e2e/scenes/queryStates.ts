import { READ_FAULT_KEY, type ReadFault } from '../../dev/standIns/readFaults';
import type { AppDriver } from '../AppDriver';
import { seedEndedExams, seedRunningExam } from '../examSeeders';
import { typeSearch } from '../fieldGuideSteps';
import { SHORT_SETUP } from '../trainerSteps';
import type { Scenes } from './scene';

type Steps = (app: AppDriver) => Promise<void>;

interface QueryScreen {
  /** Leads to the screen before. Without it, the screen's query runs at launch. */
  prepare?: Steps;
  open: Steps;
  /** Limits the fault to the screen's own query. */
  sqlFragment?: string;
}

const launchTrainer: Steps = (app) => app.launch({ settings: { trainerSetup: SHORT_SETUP } });

const launchTab =
  (tab: Parameters<AppDriver['openTab']>[0], query?: string): Steps =>
  async (app) => {
    await app.launch();
    await app.openTab(tab);
    if (query) await typeSearch(app, query);
  };

const pressLabel =
  (key: Parameters<AppDriver['t']>[0]): Steps =>
  (app) =>
    app.press(new RegExp(`^${app.t(key)}`));

const QUERY_SCREENS: Record<string, QueryScreen> = {
  trainer: { open: (app) => app.startLaunch(), sqlFragment: 'taxon_progress' },
  session: {
    prepare: launchTrainer,
    open: (app) => app.press(app.t('trainer.start', { count: SHORT_SETUP.length })),
  },
  statistics: { prepare: launchTrainer, open: pressLabel('trainer.statistics') },
  'mock-exams': { prepare: launchTrainer, open: pressLabel('trainer.mockExam') },
  'running-exam': {
    prepare: async (app) => {
      await app.launch({ seed: seedRunningExam });
      await app.waitForText(app.t('exam.mock.running'));
    },
    open: pressLabel('exam.mock.running'),
  },
  'exam-result': {
    prepare: async (app) => {
      await app.launch({ seed: seedEndedExams });
      await app.press(app.t('trainer.mockExam'));
      await app.waitForText(app.t('exam.mock.verdicts.failed'));
    },
    open: (app) => app.press(new RegExp(app.t('exam.mock.verdicts.passed'))),
  },
  'species-portrait': {
    prepare: launchTab('species', 'Anemone nemorosa'),
    open: (app) => app.press(/^Anemone nemorosa/),
  },
  'family-portrait': {
    prepare: launchTab('taxa', 'Ranunculaceae'),
    open: (app) => app.press(/^Ranunculaceae/),
  },
  'trait-help': {
    prepare: launchTab('key'),
    open: (app) => app.press(new RegExp(app.t('key.help.open', { trait: '.+' }))),
  },
  glossary: { prepare: launchTab('more'), open: pressLabel('more.glossary') },
  backup: { prepare: launchTab('more'), open: pressLabel('more.backup.title') },
  credits: { prepare: launchTab('more'), open: pressLabel('more.credits.title') },
};

async function openWithFault(app: AppDriver, screen: QueryScreen, kind: ReadFault['kind']) {
  const fault: ReadFault = { kind, sqlFragment: screen.sqlFragment ?? 'SELECT' };
  const storeFault = ([key, value]: string[]) => sessionStorage.setItem(key, value);
  const entry = [READ_FAULT_KEY, JSON.stringify(fault)];
  if (screen.prepare) {
    await screen.prepare(app);
    await app.waitUntilSettled();
    await app.page.evaluate(storeFault, entry);
  } else {
    await app.page.addInitScript(storeFault, entry);
  }
  await screen.open(app);
}

/** The loading and the error state of each screen that waits for a database. */
export const queryStateScenes: Scenes = {};

for (const [name, screen] of Object.entries(QUERY_SCREENS)) {
  queryStateScenes[`${name}-loading`] = async (app) => {
    await openWithFault(app, screen, 'hang');
    await app.page.getByLabel(app.t('common.loading')).filter({ visible: true }).first().waitFor();
  };
  queryStateScenes[`${name}-error`] = async (app) => {
    await openWithFault(app, screen, 'fail');
    await app.waitForText(app.t('common.loadFailedTitle'));
  };
}
