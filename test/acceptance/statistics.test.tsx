import { screen } from '@testing-library/react-native';

import { createFakeDevice } from '../fakes/createFakeDevice';
import { launchApp, press } from '../launchApp';
import { answerWithFirstOption, LEVEL_1_SETUP, readTable, startSession } from '../trainerActions';

it('check 10: statistics show the empty message before any session', async () => {
  await launchApp();
  await press('Statistics');
  expect(await screen.findByText('Start a training session to see progress.')).toBeOnTheScreen();
});

it('check 10: box bars and today’s accuracy point appear after one session', async () => {
  const settings = { trainerSetup: LEVEL_1_SETUP };
  const device = await launchApp(await createFakeDevice({ settings }));
  await startSession();
  await answerWithFirstOption(10);
  await press('Done');
  await press('Statistics');

  const correctCount = (await readTable(device, 'attempt')).filter((row) => row.correct).length;
  expect(await screen.findByLabelText('Box 0: 190 species')).toBeOnTheScreen();
  expect(screen.getByLabelText('Box 1: 10 species')).toBeOnTheScreen();
  expect(screen.getByLabelText(`Today: ${correctCount * 10}% correct`)).toBeOnTheScreen();
});
