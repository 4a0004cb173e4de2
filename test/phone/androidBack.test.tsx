import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { press } from '../launchApp';
import { pickOption, startListSession } from '../trainerActions';

const SPECIES_NAME = 'Bellis perennis';

let backListeners;

beforeEach(() => {
  backListeners = [];
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    backListeners.unshift(listener);
    return { remove: () => backListeners.splice(backListeners.indexOf(listener), 1) };
  });
});

/** As on Android, the newest listener comes first, and one that returns true ends the event. */
async function pressBackButton() {
  await act(async () => backListeners.some((listener) => listener()));
}

async function startSessionAndAnswer() {
  await startListSession([SPECIES_NAME]);
  await pickOption(SPECIES_NAME);
}

it('quits a session and says that its answers are saved', async () => {
  await startSessionAndAnswer();

  await pressBackButton();

  expect(await screen.findByText('Your answers so far are saved.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Quit' })).toBeNull();
});

it('returns from a portrait to the session beneath it', async () => {
  await startSessionAndAnswer();
  await press('Portrait');
  await screen.findByRole('button', { name: 'Add to list' });

  await pressBackButton();

  expect(await screen.findByRole('button', { name: 'Quit' })).toBeOnTheScreen();
});

it('closes a sheet and stays on its screen', async () => {
  await startSessionAndAnswer();
  await press('Portrait');
  await press('Add to list');
  await screen.findByRole('button', { name: 'New list' });

  await pressBackButton();

  expect(screen.queryByRole('button', { name: 'New list' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Add to list' })).toBeOnTheScreen();
});
