import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { writeExamDate } from '~/db/user/examDates';
import { addDays } from '~/domain/localDate';

import { createFakeDevice } from '../fakes/createFakeDevice';
import { changeAppState, launchApp, openTab, press } from '../launchApp';
import { recordAnswers, repeatAnswer, TODAY } from '../statistics/recordAnswers';
import {
  answerWithFirstOption,
  createDeviceWithList,
  LEVEL_1_SETUP,
  readTable,
  startSession,
} from '../trainerActions';

const LIST_SCOPE = { kind: 'list', listId: 'list' };

async function launchWithExamIn(dayCount, device?, scope = LEVEL_1_SETUP.scope) {
  device ??= await createFakeDevice({ settings: { trainerSetup: LEVEL_1_SETUP } });
  await writeExamDate(device.userConnection, scope, addDays(TODAY, dayCount));
  return launchApp(device);
}

function moveAllSpeciesToLastBox(device) {
  return device.userConnection.run(
    `INSERT INTO progress WITH RECURSIVE ids (id) AS
       (SELECT 1 UNION ALL SELECT id + 1 FROM ids WHERE id < 2000)
     SELECT id, 5, '2027-05-26', 5, 5, 'right', '2027-05-10T08:00:00.000Z', NULL FROM ids`,
  );
}

async function findTargetCount() {
  const text = await screen.findByText(/^Daily target: \d+ of \d+ done$/);
  return Number(text.props.children.match(/of (\d+)/)[1]);
}

it('shows the days left and the target on the Trainer tab once a date is set', async () => {
  await launchApp();
  await press('Set an exam date');
  fireEvent(await screen.findByLabelText('Exam date'), 'change', new Date('2027-06-21T00:10:00'));
  await press('Make my plan');
  await screen.findByText('Today');
  await press('Back');
  expect(await screen.findByText('Exam in 42 days')).toBeOnTheScreen();
  expect(await screen.findByText(/^Daily target: 0 of \d+ done$/)).toBeOnTheScreen();
});

it('keeps a date for each scope', async () => {
  await launchWithExamIn(42, undefined, { kind: 'level', level: 'L2' });
  expect(await screen.findByText('Set an exam date')).toBeOnTheScreen();
});

it('counts a session towards the target in its summary', async () => {
  await launchWithExamIn(42);
  const targetCount = await findTargetCount();
  await startSession();
  await answerWithFirstOption(10);
  expect(await screen.findByText(`Daily target: 10 of ${targetCount} done`)).toBeOnTheScreen();
});

it('keeps the day’s target after progress and a restart', async () => {
  const device = await launchWithExamIn(7);
  const targetCount = await findTargetCount();
  await moveAllSpeciesToLastBox(device);
  await launchApp(device);
  expect(await findTargetCount()).toBe(targetCount);
});

it('plans again after a reset of the trainer progress', async () => {
  const device = await createFakeDevice({ settings: { trainerSetup: LEVEL_1_SETUP } });
  await moveAllSpeciesToLastBox(device);
  await launchWithExamIn(7, device);
  const targetCount = await findTargetCount();
  await openTab('More');
  await press(/Reset trainer progress/);
  await press('Reset progress');

  await openTab('Trainer');

  await waitFor(async () => expect(await findTargetCount()).toBeGreaterThan(targetCount));
});

it('raises the target after missed days', async () => {
  const device = await launchWithExamIn(30);
  const targetCount = await findTargetCount();
  device.time = new Date('2027-05-26T10:00:00');
  await changeAppState('active');
  await screen.findByText('Exam in 14 days');
  expect(await findTargetCount()).toBeGreaterThan(targetCount);
});

it('says when the target is reached', async () => {
  const device = await createDeviceWithList(['Bellis perennis']);
  await recordAnswers(device.userDatabase, repeatAnswer(10, { name: 'Bellis perennis' }));
  await launchWithExamIn(30, device, LIST_SCOPE);
  expect(await screen.findByText('Daily target reached')).toBeOnTheScreen();
});

it('offers a session of the questions that remain', async () => {
  const device = await createDeviceWithList(['Bellis perennis']);
  await recordAnswers(device.userDatabase, repeatAnswer(7, { name: 'Bellis perennis' }));
  await launchWithExamIn(30, device, LIST_SCOPE);
  await press(/Exam in 30 days/);
  await press('Answer 3 questions');
  expect(await screen.findByLabelText('Question 1 of 3')).toBeOnTheScreen();
});

it('says when the scope will not fit', async () => {
  await launchWithExamIn(1);
  await press(/Not everything will fit before your exam/);
  expect(await screen.findByText(/^Even with 250 questions a day/)).toBeOnTheScreen();
});

it.each([
  [0, 'Your exam is today'],
  [-1, 'Your exam date has passed'],
])('shows no target for an exam in %i days', async (dayCount, title) => {
  await launchWithExamIn(dayCount);
  await screen.findByText(title);
  expect(screen.queryByText(/target/)).toBeNull();
});

it('names an empty list as the reason for a missing target', async () => {
  await launchWithExamIn(30, await createDeviceWithList([]), LIST_SCOPE);
  expect(await screen.findByText('This list has no species yet.')).toBeOnTheScreen();
});

it('shows the target although its cache entry cannot be stored', async () => {
  const device = await createFakeDevice();
  await device.userConnection.execute(
    `CREATE TRIGGER storage_full BEFORE INSERT ON daily_target_cache
     BEGIN SELECT RAISE(ROLLBACK, 'database or disk is full'); END`,
  );
  await launchWithExamIn(30, device);
  expect(await findTargetCount()).toBeGreaterThan(0);
});

it('says when the target cannot be computed', async () => {
  const device = await createFakeDevice();
  await device.userConnection.execute('DROP TABLE daily_target_cache');
  await launchWithExamIn(30, device);
  expect(await screen.findByText('Today’s target could not be worked out.')).toBeOnTheScreen();
});

it('restores a removed date with Undo', async () => {
  const device = await launchWithExamIn(30);
  await press(/Exam in 30 days/);
  await press('Remove the date');
  await screen.findByText('When is your exam?');
  await press('Undo');
  await screen.findByText('Remove the date');
  expect(await readTable(device, 'exam_date')).toEqual([
    { scope: 'level:L1', local_date: '2027-06-09' },
  ]);
});
