import { act, fireEvent, screen } from '@testing-library/react-native';
import { addMilliseconds } from 'date-fns';

import { launchApp, press } from '../launchApp';
import { answerWithFirstOption, getOptions, readTable, startListSession } from '../trainerActions';

it('leaves a species unrated if the second tap on Reveal lands on a rating', async () => {
  const device = await startListSession(['Bellis perennis'], { mode: 'covered' });
  await press('Reveal');

  device.time = addMilliseconds(device.time, 80);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Knew it' })));

  expect(screen.getByText('Bellis perennis')).toBeOnTheScreen();
  expect(await readTable(device, 'attempt')).toEqual([]);
});

it('keeps the summary open if the second tap on See result lands on Done', async () => {
  const device = await startListSession(['Bellis perennis'], { length: 1 });
  await answerWithFirstOption(1);

  device.time = addMilliseconds(device.time, 80);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Done' })));

  expect(screen.getByText('Session complete')).toBeOnTheScreen();
});

it('stores one attempt for two options tapped in one frame', async () => {
  const device = await startListSession(['Bellis perennis']);
  const [firstOption, secondOption] = getOptions();

  await act(async () => {
    fireEvent.press(firstOption);
    fireEvent.press(secondOption);
  });

  expect(await readTable(device, 'attempt')).toHaveLength(1);
});

it('stores one session for two taps on Start', async () => {
  const device = await launchApp();
  const startButton = await screen.findByRole('button', { name: 'Start 20 questions' });

  await act(async () => {
    fireEvent.press(startButton);
    fireEvent.press(startButton);
  });
  await screen.findByText('Which species is this?');

  expect(await readTable(device, 'session')).toHaveLength(1);
});
