import { screen } from '@testing-library/react-native';

import { blockUserDatabase } from './blockUserDatabase';
import { createFakeDevice } from './fakes/createFakeDevice';
import { launchApp, press } from './launchApp';

async function launchTrainer() {
  const device = await launchApp();
  await screen.findByText('Set an exam date');
  return device;
}

async function launchAfterLeavingExam() {
  const device = await launchTrainer();
  await press('Mock exam');
  await press('Start mock exam');
  await screen.findByLabelText('Question 1 of 20');
  await launchApp(device);
  await screen.findByText('Mock exam in progress');
  return device;
}

async function launchAfterHandingIn() {
  const device = await launchAfterLeavingExam();
  await press(/Mock exam in progress/);
  await press('All plants');
  await press('Hand in');
  await press('Hand in now');
  await screen.findByText(/^Train /);
  await launchApp(device);
  await press('Mock exam');
  await screen.findByText('Not passed');
  return device;
}

async function launchExamPlan() {
  const device = await launchTrainer();
  await press('Set an exam date');
  await press(/^Choose what to train/, 'combobox');
  return device;
}

/** `launch` leads to the screen before, `open` to the screen itself, which reads `table`. */
const SCREENS = [
  {
    name: 'the Trainer tab',
    launch: createFakeDevice,
    open: launchApp,
    table: 'taxon_progress',
    loadedText: 'Start 20 questions',
  },
  {
    name: 'a session',
    launch: launchTrainer,
    open: () => press('Start 20 questions'),
    table: 'progress',
    loadedText: 'Which species is this?',
  },
  {
    name: 'the statistics',
    launch: launchTrainer,
    open: () => press('Statistics'),
    table: 'attempt',
    loadedText: 'Start a training session to see progress.',
  },
  {
    name: 'the exam plan',
    launch: launchExamPlan,
    open: () => press(/Level 3/, 'option'),
    table: 'exam_date',
    loadedText: 'When is your exam?',
  },
  {
    name: 'the mock exam intro',
    launch: launchTrainer,
    open: () => press('Mock exam'),
    table: 'mock_exam',
    loadedText: 'Start mock exam',
  },
  {
    name: 'a running mock exam',
    launch: launchAfterLeavingExam,
    open: () => press(/Mock exam in progress/),
    table: 'mock_exam_answer',
    loadedText: 'All plants',
  },
  {
    name: 'a mock exam result',
    launch: launchAfterHandingIn,
    open: () => press(/Not passed/),
    table: 'mock_exam_answer',
    loadedText: /^Train /,
  },
];

describe.each(SCREENS)('$name', ({ launch, open, table, loadedText }) => {
  it('shows a loading indicator until its records are read', async () => {
    const device = await launch();
    const unblock = blockUserDatabase(device);
    await open(device);
    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();

    await unblock();

    expect(await screen.findByText(loadedText)).toBeOnTheScreen();
  });

  it('recovers from a failed read with Retry', async () => {
    const device = await launch();
    await device.userConnection.execute(`ALTER TABLE ${table} RENAME TO unreadable`);
    await open(device);
    await screen.findByText('This could not be loaded');
    await device.userConnection.execute(`ALTER TABLE unreadable RENAME TO ${table}`);

    await press('Retry');

    expect(await screen.findByText(loadedText)).toBeOnTheScreen();
  });
});
