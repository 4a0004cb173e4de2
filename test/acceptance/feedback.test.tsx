import { act, screen } from '@testing-library/react-native';

import {
  createFeedbackDevice,
  MESSAGE,
  openFeedback,
  submitFeedback,
} from '../feedback/feedbackSteps';

it('check 12: feedback is queued in airplane mode and sent after a reconnect', async () => {
  const device = await createFeedbackDevice();
  device.network.setOnline(false);
  await openFeedback(device);

  await submitFeedback();

  expect(await screen.findByText('Queued')).toBeOnTheScreen();
  expect(screen.getByText('Will send when online.')).toBeOnTheScreen();
  expect(device.server.requests).toEqual([]);

  await act(async () => device.network.setOnline(true));

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  expect(device.server.requests).toEqual([
    { id: expect.any(String), message: MESSAGE, replyTo: null },
  ]);
});
