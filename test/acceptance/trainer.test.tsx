import { screen } from '@testing-library/react-native';

import { loadCatalog } from '../../dev/databases';
import { createFakeDevice } from '../fakes/createFakeDevice';
import { launchApp, press } from '../launchApp';
import {
  getOptionNames,
  getOptions,
  goToNextQuestion,
  LEVEL_1_SETUP,
  pickOption,
  pickOtherOption,
  readTable,
  startListSession,
  startSession,
} from '../trainerActions';

it('check 7: ten questions with five distinct options, one of them correct, then a summary', async () => {
  const { speciesById } = await loadCatalog();
  const device = await launchApp();
  await press('10', 'radio');
  await startSession();

  for (let index = 0; index < 10; index++) {
    const optionNames = getOptions().map((option) => getOptionNames(option)[1]);
    await pickOption(optionNames[0]);
    const attempts = await readTable(device, 'attempt ORDER BY at');
    expect(new Set(optionNames).size).toBe(5);
    expect(optionNames).toContain(speciesById.get(attempts[index].species_id).scientificName);
    await goToNextQuestion();
  }

  expect(screen.getByText('Session complete')).toBeOnTheScreen();
  expect(screen.getByText(/^\d+ of 10 correct$/)).toBeOnTheScreen();
});

it('check 8: a correct answer moves a new species to box 1, due tomorrow', async () => {
  const device = await startListSession(['Bellis perennis']);

  await pickOption('Bellis perennis');

  expect(await readTable(device, 'progress')).toMatchObject([{ box: 1, due_at: '2027-05-11' }]);
});

it('check 8: a later wrong answer returns the species to box 1', async () => {
  const device = await startListSession(['Bellis perennis']);
  for (let count = 0; count < 3; count++) {
    await pickOption('Bellis perennis');
    await goToNextQuestion();
  }
  expect(await readTable(device, 'progress')).toMatchObject([{ box: 3 }]);

  await pickOtherOption('Bellis perennis');

  expect(await readTable(device, 'progress')).toMatchObject([{ box: 1, last_result: 'wrong' }]);
});

it('check 9: covered mode shows no name before Reveal', async () => {
  await startListSession(['Bellis perennis'], { mode: 'covered' });
  expect(screen.queryByTestId('answer-options')).toBeNull();
  expect(screen.queryByText(/Bellis perennis/)).toBeNull();

  await press('Reveal');

  expect(screen.getByText('Bellis perennis')).toBeOnTheScreen();
});

it('check 9: "Knew it" counts as correct', async () => {
  const trainerSetup = { ...LEVEL_1_SETUP, mode: 'covered' };
  await launchApp(await createFakeDevice({ settings: { trainerSetup } }));
  await startSession();

  for (let index = 0; index < 10; index++) {
    await press('Reveal');
    await press(index < 7 ? 'Knew it' : 'Didn’t know');
    await goToNextQuestion();
  }

  expect(screen.getByText('7 of 10 correct')).toBeOnTheScreen();
});
