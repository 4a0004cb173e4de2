import { readOutboxEntry, readQueuedIds, updateDeliveryState } from '~/db/user/outbox';
import type { UserDatabase } from '~/db/user/userDatabase';
import { applySendResult, getRetryDelayMs } from '~/domain/outbox';

import type { FeedbackSender } from './feedbackSender';

/** Sends the queued entries of the outbox. It starts offline. */
export interface OutboxDispatcher {
  /** Going online sends every queued entry. Going offline cancels the backoff timers. */
  setOnline(isOnline: boolean): Promise<void>;
  /** Sends every queued entry without waiting for its backoff delay. */
  sendAllEntries(): Promise<void>;
  /** Sends the queued entries that have no backoff timer. */
  sendNewEntries(): Promise<void>;
}

interface DispatcherDependencies {
  userDatabase: UserDatabase;
  sender: FeedbackSender;
  onEntryChange: () => void;
}

export function createOutboxDispatcher(dependencies: DispatcherDependencies): OutboxDispatcher {
  const { userDatabase, sender, onEntryChange } = dependencies;
  const inFlightIds = new Set<string>();
  const retryTimersById = new Map<string, ReturnType<typeof setTimeout>>();
  let isOnline = false;
  let disconnectCount = 0;

  /** Resolves with the delay until the next attempt, or with null if none is needed. */
  async function attemptDelivery(id: string): Promise<number | null> {
    const initialDisconnectCount = disconnectCount;
    const entry = await userDatabase.read((connection) => readOutboxEntry(connection, id));
    if (entry?.status !== 'queued') return null;

    const result = await sender.send(entry);
    const wasDisconnected = disconnectCount !== initialDisconnectCount;
    // A request that failed because the device went offline does not count as an attempt.
    if (result.outcome === 'unavailable' && wasDisconnected) return 0;

    const state = applySendResult(entry.attemptCount, result);
    await userDatabase.write((connection) => updateDeliveryState(connection, id, state));
    onEntryChange();
    return result.outcome === 'unavailable' && state.status === 'queued'
      ? getRetryDelayMs(state.attemptCount, result.retryAfterMs)
      : null;
  }

  async function sendEntry(id: string): Promise<void> {
    if (!isOnline || inFlightIds.has(id)) return;
    clearTimeout(retryTimersById.get(id));
    retryTimersById.delete(id);

    inFlightIds.add(id);
    // After a database error the entry is still queued, and the server ignores a duplicate.
    const retryDelayMs = await attemptDelivery(id).catch(() => getRetryDelayMs(1));
    inFlightIds.delete(id);

    if (retryDelayMs === null || !isOnline) return;
    retryTimersById.set(
      id,
      setTimeout(() => void sendEntry(id), retryDelayMs),
    );
  }

  async function sendEntries(isDue: (id: string) => boolean): Promise<void> {
    const queuedIds = await userDatabase.read(readQueuedIds);
    await Promise.all(queuedIds.filter(isDue).map(sendEntry));
  }

  const sendAllEntries = () => sendEntries(() => true);

  return {
    sendAllEntries,
    sendNewEntries: () => sendEntries((id) => !retryTimersById.has(id)),
    async setOnline(value) {
      if (value === isOnline) return;
      isOnline = value;
      if (isOnline) return sendAllEntries();
      disconnectCount++;
      retryTimersById.forEach((timerId) => clearTimeout(timerId));
      retryTimersById.clear();
    },
  };
}
