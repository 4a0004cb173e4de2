import { writeExamDate } from '~/db/user/examDates';
import { addDays, toLocalDate } from '~/domain/localDate';

import type { AppDriver } from '../AppDriver';
import { createExamDateSeeder, seedEndedExams, seedRunningExam } from '../examSeeders';
import { finishChoiceSession, SHORT_SETUP } from '../trainerSteps';
import type { Scenes } from './scene';

async function openPlan(app: AppDriver, dayCount: number, title: string) {
  await app.launch({ seed: createExamDateSeeder(dayCount) });
  await app.press(new RegExp(title));
  await app.waitForText(app.t('exam.plan.removeDate'));
}

async function openRunningExam(app: AppDriver) {
  await app.launch({ seed: seedRunningExam });
  await app.press(new RegExp(app.t('exam.mock.running')));
  await app.waitForText(app.t('exam.mock.overview'));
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
    await app.launch({ seed: createExamDateSeeder(42), settings: { trainerSetup: SHORT_SETUP } });
    await app.press(app.t('trainer.start', { count: SHORT_SETUP.length }));
    await finishChoiceSession(app);
    await app.press(app.t('common.done'));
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
  },
  'plan-past': (app) => openPlan(app, -3, app.t('exam.plan.examPast')),
  'mock-intro-practice': async (app) => {
    const scope = { kind: 'level', level: 'SILVER' } as const;
    await app.launch({ settings: { trainerSetup: { ...SHORT_SETUP, scope } } });
    await app.press(app.t('trainer.mockExam'));
    await app.waitForText(app.t('exam.mock.noHistory'));
  },
  'mock-history': openHistory,
  'mock-resume': async (app) => {
    await app.launch({ seed: seedRunningExam });
    await app.press(app.t('trainer.mockExam'));
    await app.waitForText(app.t('exam.mock.resume'));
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
  'mock-result': openResult,
  'mock-result-answer': async (app) => {
    await openResult(app);
    await app.press(new RegExp(app.t('exam.mock.yourAnswer', { text: '' })));
  },
};
