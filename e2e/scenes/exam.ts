import { writeExamDate } from '~/db/user/examDates';
import { addDays, toLocalDate } from '~/domain/localDate';

import type { AppDriver } from '../AppDriver';
import { createExamDateSeeder, seedEndedExams, seedRunningExam } from '../examSeeders';
import { scrollToText, SHORT_SETUP } from '../trainerSteps';
import type { Scenes } from './scene';

async function openPlan(app: AppDriver, dayCount: number, title: string) {
  await app.launch({ seed: createExamDateSeeder(dayCount) });
  await app.press(new RegExp(title));
  await app.waitForText(app.t('exam.plan.removeDate'));
}

async function openRunningExam(app: AppDriver, seed = seedRunningExam) {
  await app.launch({ seed });
  await app.press(new RegExp(app.t('exam.mock.running')));
  await app.page.getByRole('timer').waitFor();
}

async function requestHandIn(app: AppDriver) {
  await app.press(app.t('exam.mock.overview'));
  await app.press(app.t('exam.mock.handIn'));
}

async function openHistory(app: AppDriver) {
  await app.launch({ seed: seedEndedExams });
  await app.press(app.t('trainer.mockExam'));
  await app.waitForText(app.t('exam.mock.verdicts.failed'));
}

async function openResult(app: AppDriver) {
  await openHistory(app);
  await app.press(new RegExp(app.t('exam.mock.verdicts.passed')));
  await app.waitForText(app.t('exam.mock.review'));
}

export const examScenes: Scenes = {
  countdown: async (app) => {
    await app.launch({ seed: createExamDateSeeder(42) });
    await scrollToText(app, app.t('exam.plan.daysLeft', { count: 42 }));
    await app.page.getByText(app.t('exam.plan.computing')).waitFor({ state: 'hidden' });
  },
  'plan-no-date': async (app) => {
    await app.launch();
    await app.press(app.t('exam.plan.setDate'));
    await app.waitForText(app.t('exam.plan.introTitle'));
  },
  'plan-on-track': async (app) => {
    await openPlan(app, 42, app.t('exam.plan.daysLeft', { count: 42 }));
    await app.page.getByRole('progressbar', { name: /\d/ }).waitFor();
  },
  'plan-shortfall': async (app) => {
    const scope = { kind: 'level', level: 'L3' } as const;
    await app.launch({
      seed: (connection) => writeExamDate(connection, scope, addDays(toLocalDate(new Date()), 5)),
      settings: { trainerSetup: { ...SHORT_SETUP, scope } },
    });
    await app.press(new RegExp(app.t('exam.plan.tooShort')));
    await app.waitForText(app.t('exam.plan.shortfallAdvice'));
    await scrollToText(app, app.t('exam.plan.tooShort'));
  },
  'plan-past': (app) => openPlan(app, -3, app.t('exam.plan.examPast')),
  'plan-error': async (app) => {
    await app.launch({ seed: (connection) => connection.execute('DROP TABLE exam_date') });
    await app.press(app.t('exam.plan.title'));
    await app.waitForText(app.t('common.loadFailedTitle'));
  },
  'mock-intro-practice': async (app) => {
    const scope = { kind: 'level', level: 'SILVER' } as const;
    await app.launch({ settings: { trainerSetup: { ...SHORT_SETUP, scope } } });
    await app.press(app.t('trainer.mockExam'));
    await app.waitForText(app.t('exam.mock.noHistory'));
  },
  'mock-history': async (app) => {
    await openHistory(app);
    await scrollToText(app, app.t('exam.mock.history'));
  },
  'mock-resume': async (app) => {
    await app.launch({ seed: seedRunningExam });
    await app.press(app.t('trainer.mockExam'));
    await app.page.getByRole('button', { name: app.t('exam.mock.resume') }).waitFor();
  },
  'mock-question': async (app) => {
    await openRunningExam(app);
    await app.press(app.t('trainer.next'));
  },
  'mock-grid': async (app) => {
    await openRunningExam(app);
    await app.press(app.t('exam.mock.overview'));
  },
  'mock-quit': async (app) => {
    await openRunningExam(app);
    await app.press(app.t('trainer.quit'));
  },
  'mock-hand-in': async (app) => {
    await openRunningExam(app);
    await requestHandIn(app);
  },
  'mock-hand-in-failed': async (app) => {
    await openRunningExam(app, async (connection, catalog) => {
      await seedRunningExam(connection, catalog);
      await connection.execute(
        "CREATE TRIGGER fail BEFORE UPDATE ON mock_exam BEGIN SELECT RAISE(ABORT, 'failed'); END",
      );
    });
    await requestHandIn(app);
    await app.press(app.t('exam.mock.handInConfirm'));
    await app.waitForText(app.t('exam.mock.handInFailed'));
  },
  'mock-result': openResult,
  'mock-result-list': async (app) => {
    await openResult(app);
    await scrollToText(app, app.t('exam.mock.review'));
  },
  'mock-result-answer': async (app) => {
    await openResult(app);
    await app.press(new RegExp(app.t('exam.mock.yourAnswer', { text: '' })));
  },
};
