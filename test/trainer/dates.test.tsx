import { TZDate } from '@date-fns/tz';
import { screen } from '@testing-library/react-native';

import { changeAppState, launchApp, press } from '../launchApp';
import {
  answerWithFirstOption,
  createDeviceWithList,
  pickOption,
  readTable,
  startListSession,
  startSession,
} from '../trainerActions';

it.each([
  ['2027-03-27T23:30:00+01:00', '2027-03-28'],
  ['2027-10-31T00:30:00+02:00', '2027-11-01'],
])('makes an answer at %s due on %s across a clock change', async (time, expectedDueDate) => {
  const device = await startListSession(['Bellis perennis']);
  device.time = new TZDate(time, 'Europe/Zurich');

  await pickOption('Bellis perennis');

  expect(await readTable(device, 'progress')).toMatchObject([{ due_at: expectedDueDate }]);
});

it('keeps the local date of an answer after the time zone changes', async () => {
  const device = await startListSession(['Bellis perennis']);
  device.time = new TZDate('2027-06-15T00:30:00+02:00', 'Europe/Zurich');
  await pickOption('Bellis perennis');

  device.time = new TZDate(device.time, 'Asia/Tokyo');
  await launchApp(device);

  expect(await readTable(device, 'attempt')).toMatchObject([{ local_date: '2027-06-15' }]);
  expect(await readTable(device, 'progress')).toMatchObject([{ due_at: '2027-06-16' }]);
});

it('charts an answer on its local date after the time zone changes', async () => {
  const device = await startListSession(['Bellis perennis']);
  device.time = new TZDate('2027-06-15T00:30:00+02:00', 'Europe/Zurich');
  await pickOption('Bellis perennis');

  device.time = new TZDate('2027-06-16T09:00:00+09:00', 'Asia/Tokyo');
  await launchApp(device);
  await press('Statistics');

  expect(await screen.findByLabelText('15th Jun: 100% correct')).toBeOnTheScreen();
});

it('updates the due count when the app returns to the foreground the next morning', async () => {
  const names = ['Abies alba', 'Picea abies', 'Larix decidua', 'Pinus sylvestris', 'Taxus baccata'];
  const device = await createDeviceWithList(names);
  device.time = new Date('2027-05-10T23:45:00');
  await launchApp(device);
  await startSession();
  await answerWithFirstOption(5);
  await press('Quit');
  expect(await screen.findByLabelText('0 due today')).toBeOnTheScreen();
  await changeAppState('background');

  device.time = new Date('2027-05-11T07:00:00');
  await changeAppState('active');

  expect(await screen.findByLabelText('5 due today')).toBeOnTheScreen();
});
