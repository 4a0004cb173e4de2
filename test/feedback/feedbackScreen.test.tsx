import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { readOutbox } from '~/db/user/outbox';

import {
  createFeedbackDevice,
  MESSAGE,
  openFeedback,
  submitFeedback,
  typeFeedback,
} from './feedbackSteps';
import { changeAppState, launchApp, openTab, press } from '../launchApp';

let device;

const readEntries = () => device.userDatabase.read(readOutbox);

beforeEach(async () => {
  device = await createFeedbackDevice();
});

describe('the form', () => {
  beforeEach(() => openFeedback(device));

  it('sends the trimmed message and address', async () => {
    await submitFeedback(` ${MESSAGE}\n`, ' a@example.org ');

    await screen.findByText('Sent');
    expect(device.server.requests).toMatchObject([{ message: MESSAGE, replyTo: 'a@example.org' }]);
  });

  it('shows an error for five emoji and for the address a@b', async () => {
    await submitFeedback('🌼🌼🌼🌼🌼', 'a@b');

    expect(await screen.findByText('Please write at least 10 characters.')).toBeOnTheScreen();
    expect(screen.getByText(/Enter an address like/)).toBeOnTheScreen();
    expect(await readEntries()).toEqual([]);
  });

  it('sends one message for a double tap', async () => {
    typeFeedback();
    const button = screen.getByRole('button', { name: 'Send' });

    await act(async () => [fireEvent.press(button), fireEvent.press(button)]);

    await screen.findByText('Sent');
    expect(await readEntries()).toHaveLength(1);
  });

  it('stores a second message as a new entry', async () => {
    await submitFeedback();
    await screen.findByText('Sent');

    await submitFeedback('Another message');

    await waitFor(() => expect(screen.getAllByText('Sent')).toHaveLength(2));
  });

  it('keeps typed text after leaving the screen', async () => {
    typeFeedback();

    await press('Back');
    await press(/Feedback/);

    expect(await screen.findByDisplayValue(MESSAGE)).toBeOnTheScreen();
  });

  it('keeps typed text after a restart', async () => {
    typeFeedback();

    await openFeedback(device);

    expect(screen.getByDisplayValue(MESSAGE)).toBeOnTheScreen();
  });

  it('deletes the draft once the message is queued', async () => {
    await submitFeedback();
    await screen.findByText('Sent');

    await openFeedback(device);

    expect(screen.queryByDisplayValue(MESSAGE)).toBeNull();
  });

  it('keeps the text if storage is full', async () => {
    jest
      .spyOn(device.userConnection, 'run')
      .mockRejectedValue(new Error('database or disk is full'));

    await submitFeedback();

    await screen.findByText(/storage is full/);
    expect(screen.getByDisplayValue(MESSAGE)).toBeOnTheScreen();
  });
});

describe('an error report', () => {
  beforeEach(async () => {
    await launchApp(device);
    await openTab('Species');
    await press(/Abies alba/);
    await press(/Report an error/);
  });

  it('starts with the name of the species', async () => {
    expect(await screen.findByDisplayValue(/^Error in Abies alba/)).toBeOnTheScreen();
  });

  it('starts the next report with the name of the species again', async () => {
    await screen.findByDisplayValue(/^Error in Abies alba/);
    await submitFeedback();

    await screen.findByText('Sent');

    expect(screen.getByDisplayValue(/^Error in Abies alba/)).toBeOnTheScreen();
  });

  it('is refused without a description', async () => {
    await press('Send');

    expect(await screen.findByText('Please add what is wrong.')).toBeOnTheScreen();
  });
});

describe('the outbox', () => {
  async function submitWithStatus(status, expectedText) {
    device.server.status = status;
    await openFeedback(device);
    await submitFeedback();
    await screen.findByText(expectedText);
    device.server.status = 200;
  }

  it('sends a failed message again under the same id on Retry', async () => {
    await submitWithStatus(422, 'Failed');

    await press('Retry');

    await screen.findByText('Sent');
    const [firstRequest] = device.server.requests;
    expect(device.server.requests).toEqual([firstRequest, firstRequest]);
  });

  it('deletes a failed message after confirmation', async () => {
    await submitWithStatus(422, 'Failed');

    await press('Delete');
    await press('Delete message');

    expect(await screen.findByText('Messages that you send appear here.')).toBeOnTheScreen();
  });

  it('retries on foreground', async () => {
    await submitWithStatus(503, /Attempt 1 of 5/);

    await changeAppState('active');

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
  });

  it('retries on launch without opening the screen', async () => {
    await submitWithStatus(503, /Attempt 1 of 5/);

    await launchApp(device);

    await waitFor(async () => expect(await readEntries()).toMatchObject([{ status: 'sent' }]));
  });
});
