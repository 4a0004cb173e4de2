import { act, screen } from '@testing-library/react-native';

import { createFakeDevice } from '../fakes/createFakeDevice';
import { launchApp, openTab, press } from '../launchApp';

const SCREENS = [
  {
    name: 'a species portrait',
    tab: 'Species',
    button: /^Abies alba/,
    table: 'species_text',
    loadedText: 'Key features',
  },
  {
    name: 'a family portrait',
    tab: 'Families',
    button: /^Adoxaceae/,
    table: 'family_image',
    loadedText: 'Characteristic features',
  },
  {
    name: 'the help of a trait',
    tab: 'Key',
    button: 'Explain Flower colour',
    table: 'trait_example',
    loadedText: 'Examples',
  },
];

/** Returns the connection to the content database that the app has opened. */
async function launchOnTab(tab) {
  const device = await createFakeDevice();
  const openDatabase = jest.spyOn(device.packStorage, 'openDatabase');
  await launchApp(device);
  await openTab(tab);
  return openDatabase.mock.results[0].value;
}

describe.each(SCREENS)('$name', ({ tab, button, table, loadedText }) => {
  it('shows a loading indicator until its content is read', async () => {
    const connection = await launchOnTab(tab);
    const { getRows } = connection;
    let unblock;
    const blocker = new Promise((resolve) => (unblock = resolve));
    connection.getRows = (...parameters) => blocker.then(() => getRows(...parameters));
    await press(button);
    expect((await screen.findAllByLabelText('Loading'))[0]).toBeOnTheScreen();

    await act(async () => unblock());

    expect(await screen.findByText(loadedText)).toBeOnTheScreen();
  });

  it('recovers from a failed read with Retry', async () => {
    const connection = await launchOnTab(tab);
    const { getRows } = connection;
    connection.getRows = (sql, parameters) => getRows(sql.replace(table, 'missing'), parameters);
    await press(button);
    await screen.findByText('This could not be loaded');
    connection.getRows = getRows;

    await press('Retry');

    expect(await screen.findByText(loadedText)).toBeOnTheScreen();
  });
});
