// A file of its own: after fake timers, the app does not start again in the same Jest environment.
import { act, screen } from '@testing-library/react-native';

import { STALL_TIMEOUT_MS } from '~/services/content/contentRequests';

import { press, renderApp } from '../launchApp';
import { createDeviceWithServer } from './serverDevice';

afterAll(() => jest.useRealTimers());

it('shows Retry after a stall of 30 s', async () => {
  const { device, server, files } = await createDeviceWithServer();
  files.clear();
  server.holdAt(0);
  renderApp(device);
  await screen.findByRole('button', { name: /^Download \d/ });
  jest.useFakeTimers();
  await press(/^Download \d/);

  await act(() => jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS));

  expect(screen.getByText('The download has stalled')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
