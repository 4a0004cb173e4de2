import type { DeliveryState, FeedbackMessage, OutboxEntry } from '~/domain/outbox';
import type { SqlConnection } from '~/platform/sqlConnection';

const SELECT_ENTRIES = `SELECT id, message, reply_to AS replyTo, status,
  attempt_count AS attemptCount, created_at AS createdAt FROM feedback_outbox`;

/** Returns the entries, newest first. */
export function readOutbox(connection: SqlConnection): Promise<OutboxEntry[]> {
  return connection.getRows(`${SELECT_ENTRIES} ORDER BY created_at DESC, rowid DESC`);
}

export async function readOutboxEntry(
  connection: SqlConnection,
  id: string,
): Promise<OutboxEntry | undefined> {
  const rows = await connection.getRows<OutboxEntry>(`${SELECT_ENTRIES} WHERE id = ?`, [id]);
  return rows.at(0);
}

export async function readQueuedIds(connection: SqlConnection): Promise<string[]> {
  const rows = await connection.getRows<{ id: string }>(
    "SELECT id FROM feedback_outbox WHERE status = 'queued' ORDER BY created_at",
  );
  return rows.map(({ id }) => id);
}

/** Replaces an entry with the same id. */
export function writeOutboxEntry(connection: SqlConnection, entry: OutboxEntry): Promise<void> {
  const { id, message, replyTo, status, attemptCount, createdAt } = entry;
  return connection.run(
    `INSERT OR REPLACE INTO feedback_outbox
       (id, message, reply_to, status, attempt_count, created_at)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [id, message, replyTo, status, attemptCount, createdAt],
  );
}

export function enqueueFeedback(
  connection: SqlConnection,
  message: FeedbackMessage,
  createdAt: string,
): Promise<void> {
  return writeOutboxEntry(connection, { ...message, status: 'queued', attemptCount: 0, createdAt });
}

export function updateDeliveryState(
  connection: SqlConnection,
  id: string,
  { status, attemptCount }: DeliveryState,
): Promise<void> {
  return connection.run('UPDATE feedback_outbox SET status = ?, attempt_count = ? WHERE id = ?', [
    status,
    attemptCount,
    id,
  ]);
}

/** Gives a failed entry a full set of attempts. It keeps its id. */
export function requeueFeedback(connection: SqlConnection, id: string): Promise<void> {
  return connection.run(
    `UPDATE feedback_outbox SET status = 'queued', attempt_count = 0
     WHERE id = ? AND status = 'failed'`,
    [id],
  );
}

export function deleteOutboxEntry(connection: SqlConnection, id: string): Promise<void> {
  return connection.run('DELETE FROM feedback_outbox WHERE id = ?', [id]);
}
