import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeDevice } from '../fakes/createFakeDevice';
import { launchApp, openTab, press } from '../launchApp';

export const MESSAGE = 'The second photo shows another species.';

/** Returns a device whose server answers feedback with `server.status` and records its requests. */
export async function createFeedbackDevice() {
  const server = { status: 200, requests: [] };
  async function fetch(request) {
    if (!String(request.url).endsWith('/feedback')) throw new TypeError('Network request failed');
    const body = await request.json();
    server.requests.push(body);
    const responseBody = server.status === 200 ? { id: body.id } : { detail: 'Refused' };
    return new Response(JSON.stringify(responseBody), { status: server.status });
  }
  return createFakeDevice({ fetch, server });
}

export async function openFeedback(device) {
  await launchApp(device);
  await openTab('More');
  await press(/Feedback/);
  await screen.findByLabelText('Message');
}

export function typeFeedback(message = MESSAGE, replyTo = '') {
  fireEvent.changeText(screen.getByLabelText('Message'), message);
  fireEvent.changeText(screen.getByLabelText('Email (optional)'), replyTo);
}

export async function submitFeedback(message?: string, replyTo?: string) {
  typeFeedback(message, replyTo);
  await press('Send');
}
