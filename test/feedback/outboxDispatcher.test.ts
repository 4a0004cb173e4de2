import NetInfo from '@react-native-community/netinfo';

import { enqueueFeedback, readOutboxEntry, requeueFeedback } from '~/db/user/outbox';
import { network } from '~/platform/expo/network';
import { createOutboxDispatcher } from '~/services/feedback/outboxDispatcher';

import { createUserDatabase } from '../../dev/databases';
import { createFakeFeedbackSender, REJECTED, UNAVAILABLE } from '../fakes/fakeFeedbackSender';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const DAY_MS = 86_400_000;

let userDatabase;
let sender;
let dispatcher;

const readEntry = (id = 'first') =>
  userDatabase.read((connection) => readOutboxEntry(connection, id));
const enqueueMessage = (id) =>
  userDatabase.write((connection) =>
    enqueueFeedback(connection, { id, message: '0123456789', replyTo: null }, '2027-05-10'),
  );

beforeEach(async () => {
  userDatabase = await createUserDatabase();
  sender = createFakeFeedbackSender();
  dispatcher = createOutboxDispatcher({ userDatabase, sender, onEntryChange: jest.fn() });
  await enqueueMessage('first');
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

it('sends once for three reconnect events in a second with reachability null', async () => {
  sender.send.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, 2000, { outcome: 'accepted' })),
  );
  network.subscribe(dispatcher.setOnline);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  for (let eventIndex = 0; eventIndex < 3; eventIndex++) {
    emitState({ isConnected: false, isInternetReachable: false });
    emitState({ isConnected: true, isInternetReachable: null });
    await jest.advanceTimersByTimeAsync(300);
  }
  await jest.advanceTimersByTimeAsync(DAY_MS);

  expect(sender.send).toHaveBeenCalledTimes(1);
  expect(await readEntry()).toMatchObject({ status: 'sent' });
});

it('uses no attempt while offline', async () => {
  await dispatcher.sendAllEntries();
  await jest.advanceTimersByTimeAsync(DAY_MS);

  expect(await readEntry()).toMatchObject({ status: 'queued', attemptCount: 0 });
});

it('uses no attempt for a request that going offline interrupted', async () => {
  sender.send.mockImplementation(() => dispatcher.setOnline(false).then(() => UNAVAILABLE));

  await dispatcher.setOnline(true);
  await jest.advanceTimersByTimeAsync(DAY_MS);

  expect(sender.send).toHaveBeenCalledTimes(1);
  expect(await readEntry()).toMatchObject({ status: 'queued', attemptCount: 0 });
});

it('uses no attempt for a repeated online event', async () => {
  sender.send.mockResolvedValue(UNAVAILABLE);

  await dispatcher.setOnline(true);
  await dispatcher.setOnline(true);

  expect(await readEntry()).toMatchObject({ attemptCount: 1 });
});

it('fails after five attempts with exponential backoff', async () => {
  const startTime = Date.now();
  const attemptSeconds = [];
  sender.send.mockImplementation(async () => {
    attemptSeconds.push((Date.now() - startTime) / 1000);
    return UNAVAILABLE;
  });

  await dispatcher.setOnline(true);
  await jest.advanceTimersByTimeAsync(DAY_MS);

  expect(attemptSeconds).toEqual([0, 30, 150, 630, 2550]);
  expect(await readEntry()).toMatchObject({ status: 'failed' });
});

it('waits for a Retry-After that exceeds the backoff delay', async () => {
  sender.send.mockResolvedValueOnce({ ...UNAVAILABLE, retryAfterMs: 600_000 });
  await dispatcher.setOnline(true);

  await jest.advanceTimersByTimeAsync(599_000);
  expect(await readEntry()).toMatchObject({ status: 'queued' });
  await jest.advanceTimersByTimeAsync(1000);
  expect(await readEntry()).toMatchObject({ status: 'sent' });
});

it('fails at once when the server rejects the message', async () => {
  sender.send.mockResolvedValue(REJECTED);

  await dispatcher.setOnline(true);

  expect(await readEntry()).toMatchObject({ status: 'failed', attemptCount: 1 });
});

it('resets the attempt count when a failed entry is queued again', async () => {
  sender.send.mockResolvedValue(REJECTED);
  await dispatcher.setOnline(true);

  await userDatabase.write((connection) => requeueFeedback(connection, 'first'));

  expect(await readEntry()).toMatchObject({ status: 'queued', attemptCount: 0 });
});

it('sends a new entry without retrying one that has a backoff timer', async () => {
  sender.send.mockResolvedValueOnce(UNAVAILABLE);
  await dispatcher.setOnline(true);
  await enqueueMessage('second');

  await dispatcher.sendNewEntries();

  expect(sender.send.mock.calls.map(([{ id }]) => id)).toEqual(['first', 'second']);
});

it('sends again if the result could not be stored', async () => {
  jest.spyOn(userDatabase, 'write').mockRejectedValueOnce(new Error('database or disk is full'));

  await dispatcher.setOnline(true);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(await readEntry()).toMatchObject({ status: 'sent' });
});
