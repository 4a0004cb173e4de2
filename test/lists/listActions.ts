import { fireEvent, screen } from '@testing-library/react-native';

import { readOwnLists } from '~/db/user/ownLists';

import { launchApp, openTab, press } from '../launchApp';

/** Launches the app and opens Own lists. Returns the device. */
export async function openOwnLists(device?) {
  const runningDevice = await launchApp(device);
  await openTab('More');
  await press(/Own lists/);
  await screen.findByRole('button', { name: 'New list' });
  return runningDevice;
}

export async function submitListName(name: string, buttonLabel = 'Create list') {
  fireEvent.changeText(await screen.findByLabelText('List name'), name);
  await press(buttonLabel);
}

/** On the Add species screen, searches for each species and selects it. */
export async function selectSpecies(scientificNames: string[]) {
  for (const name of scientificNames) {
    fireEvent.changeText(await screen.findByLabelText('Search names and synonyms'), name);
    await press(new RegExp(name), 'checkbox');
  }
}

export function readLists(device) {
  return device.userDatabase.read(readOwnLists);
}
