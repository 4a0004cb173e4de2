import { screen } from '@testing-library/react-native';

import { recordAnswers, repeatAnswer } from './recordAnswers';
import { createFakeDevice } from '../fakes/createFakeDevice';
import { changeAppState, launchApp, press } from '../launchApp';
import { createDeviceWithList, findSpecies, readTable } from '../trainerActions';

const DAISY = 'Bellis perennis';
const OXLIP = 'Primula elatior';
const COWSLIP = 'Primula veris';

async function openStatistics(answers, device?) {
  device ??= await createFakeDevice();
  await recordAnswers(device.userDatabase, answers);
  await launchApp(device);
  await press('Statistics');
  await screen.findByText('Species by box');
  return device;
}

async function readStartedSession(device) {
  await screen.findByRole('button', { name: 'Quit' });
  return (await readTable(device, 'session')).at(-1);
}

it('shows the due count, the learned count and today’s accuracy', async () => {
  await openStatistics([
    { name: DAISY, localDate: '2027-05-08' },
    ...repeatAnswer(4, { name: OXLIP }),
    { name: COWSLIP, isCorrect: false },
  ]);
  expect(screen.getByLabelText('1 due today')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 of 200 learned')).toBeOnTheScreen();
  expect(screen.getByLabelText('80% correct today')).toBeOnTheScreen();
});

it('describes each forecast column', async () => {
  await openStatistics([{ name: DAISY }]);
  expect(screen.getByLabelText('11th May: 1 species due')).toBeOnTheScreen();
});

it('follows the date on a return to the foreground', async () => {
  const device = await openStatistics([{ name: DAISY }]);
  device.time = new Date('2027-05-11T07:00:00');
  await changeAppState('active');
  expect(await screen.findByLabelText('1 due today')).toBeOnTheScreen();
});

it('switches to another scope', async () => {
  await openStatistics([{ name: DAISY }]);
  await press(/^Choose what to train/, 'combobox');
  await press(/Level 3/, 'option');
  expect(await screen.findByLabelText('Box 0: 599 species')).toBeOnTheScreen();
});

it('starts a session of the due species', async () => {
  const device = await openStatistics(
    [DAISY, OXLIP].map((name) => ({ name, localDate: '2027-05-08' })),
  );
  await press('Train 2 due species');
  expect(await readStartedSession(device)).toMatchObject({ scope: 'level:L1', length: 2 });
});

it('leads from a confused pair through Compare into a session', async () => {
  const device = await openStatistics(repeatAnswer(2, { name: OXLIP, chosenName: COWSLIP }));
  await press(/2 times/);
  await press('Train this pair');
  const ids = [(await findSpecies(OXLIP)).id, (await findSpecies(COWSLIP)).id];
  expect((await readStartedSession(device)).scope).toBe(`species:${ids.sort((a, b) => a - b)}`);
});

it('leads from a weak family into a session on its members in scope', async () => {
  const device = await createDeviceWithList([OXLIP, DAISY]);
  await openStatistics(repeatAnswer(5, { name: OXLIP, isCorrect: false }), device);
  await press(/Primulaceae/);
  expect((await readStartedSession(device)).scope).toBe(`species:${(await findSpecies(OXLIP)).id}`);
});

it('explains a missing readiness', async () => {
  await openStatistics([{ name: DAISY, mode: 'covered' }]);
  expect(screen.getByText(/So far 1 of the 20 species needed/)).toBeOnTheScreen();
});

it('shows the readiness once a small list has been checked in full', async () => {
  const answers = [
    { name: OXLIP, mode: 'written' },
    { name: DAISY, mode: 'written', isCorrect: false },
  ];
  await openStatistics(answers, await createDeviceWithList([OXLIP, DAISY]));
  expect(screen.getByText('You could name about 50% from memory')).toBeOnTheScreen();
});
