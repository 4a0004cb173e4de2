import { screen } from '@testing-library/react-native';

import { createFakeDevice } from './fakes/createFakeDevice';
import { launchApp, press, renderApp } from './launchApp';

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
