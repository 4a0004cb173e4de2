import { screen } from '@testing-library/react-native';

import { createFakeDevice } from './fakes/createFakeDevice';
import { launchApp, press, renderApp } from './launchApp';
import { readTable } from './trainerActions';

it('opens the five tabs', async () => {
  await launchApp();

  for (const name of ['Species', 'Key', 'Trainer', 'Families', 'More']) {
    expect(screen.getByLabelText(name)).toBeOnTheScreen();
  }
});

it('follows a German system language', async () => {
  const getLocale = () => ({ languageCode: 'de', regionCode: 'CH' });

  renderApp(await createFakeDevice({ getLocale }));

  expect(await screen.findByLabelText('Schlüssel')).toBeOnTheScreen();
});

it('opens the user database on Retry after a failure', async () => {
  const device = await createFakeDevice();
  device.openUserDatabase = jest
    .fn(device.openUserDatabase)
    .mockRejectedValueOnce(new Error('disk I/O error'));
  renderApp(device);
  await screen.findByText('Your records could not be opened');

  await press('Retry');

  expect(await screen.findByLabelText('More')).toBeOnTheScreen();
});

it('asks for an app update if the user database has a newer version', async () => {
  const device = await createFakeDevice();
  await device.userConnection.execute('PRAGMA user_version = 99');

  renderApp(device);

  expect(await screen.findByText(/saved by a newer version/)).toBeOnTheScreen();
});

it('opens the app on Retry after a render error', async () => {
  const DateTimePicker = () => {
    throw new Error('DateTimePicker failed to render');
  };
  await launchApp(await createFakeDevice({ DateTimePicker }));
  // React logs the error that the boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await press('Set an exam date');
  await screen.findByText('Something went wrong');
  consoleError.mockRestore();

  await press('Retry');

  expect(await screen.findByText('Start 20 questions')).toBeOnTheScreen();
});

it('edge case 16: shows an error screen and keeps the database if a migration fails', async () => {
  const device = await createFakeDevice();
  await device.userConnection.execute(
    `INSERT INTO note VALUES (1, 'By the brook', '2027-05-02T08:00:00.000Z');
     DROP TABLE progress;
     PRAGMA user_version = 0`,
  );

  renderApp(device);

  expect(await screen.findByText('Your records could not be opened')).toBeOnTheScreen();
  expect(await readTable(device, 'note')).toMatchObject([{ text: 'By the brook' }]);
  await expect(readTable(device, 'progress')).rejects.toThrow('no such table');
});
