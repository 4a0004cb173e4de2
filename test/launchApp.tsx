import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { addMilliseconds } from 'date-fns';
import { AppState } from 'react-native';
import { resetStores } from 'zustand';

import { App } from '~/App';

import { createFakeDevice } from './fakes/createFakeDevice';

const MILLISECONDS_BETWEEN_TAPS = 500;

let runningDevice;
afterEach(() => {
  runningDevice = undefined;
});

/** Starts the app as a new process would. Calling it again with the same device is a restart. */
export function renderApp(device) {
  if (runningDevice) screen.unmount();
  resetStores();
  runningDevice = device;
  render(<App adapters={device} />);
}

/** Like `renderApp`, but waits for the tabs. Returns the device. */
export async function launchApp(device?) {
  device ??= await createFakeDevice();
  renderApp(device);
  await screen.findByLabelText('More');
  return device;
}

/** Advances the device's clock first, or the trainer would take the tap for a double tap. */
export async function press(name: string | RegExp, role = 'button') {
  const element = await screen.findByRole(role, { name });
  runningDevice.time = addMilliseconds(runningDevice.time, MILLISECONDS_BETWEEN_TAPS);
  await act(async () => fireEvent.press(element));
}

export async function openTab(name: string) {
  const tab = await screen.findByLabelText(name);
  await act(async () => fireEvent.press(tab));
}

export async function changeAppState(state: 'active' | 'background') {
  AppState.currentState = state;
  const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  await act(async () => listeners.forEach(([, listener]) => listener(state)));
}
