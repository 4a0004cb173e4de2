import { readOutbox, writeOutboxEntry } from '~/db/user/outbox';
import { readRecordCounts, type RecordCounts } from '~/db/user/recordCounts';
import { InvalidSnapshotError, replaceWithSnapshot, type Snapshot } from '~/db/user/snapshot';
import type { UserDatabase } from '~/db/user/userDatabase';

import { BackupError } from './BackupError';

// SQLite's messages for a row that breaks a constraint or the type of a STRICT column.
const INVALID_ROW_PATTERN = /constraint failed|cannot store|datatype mismatch/;

/**
 * Restores `snapshot` and rolls back. Resolves with the counts that a restore would leave, and
 * rejects with a `BackupError` if the schema refuses a row.
 */
export async function previewRestore(
  userDatabase: UserDatabase,
  snapshot: Snapshot,
): Promise<RecordCounts> {
  try {
    return await userDatabase.rebuild(async (connection) => {
      await connection.execute('SAVEPOINT preview');
      await replaceWithSnapshot(connection, snapshot);
      const counts = await readRecordCounts(connection);
      await connection.execute('ROLLBACK TO preview');
      return counts;
    });
  } catch (error) {
    const isInvalid = error instanceof InvalidSnapshotError || INVALID_ROW_PATTERN.test(`${error}`);
    throw isInvalid ? new BackupError('damaged', `${error}`) : error;
  }
}

/** Replaces the user's records in one transaction. Entries of the outbox are kept. */
export function restoreRecords(userDatabase: UserDatabase, snapshot: Snapshot): Promise<void> {
  return userDatabase.rebuild(async (connection) => {
    const outboxEntries = await readOutbox(connection);
    await replaceWithSnapshot(connection, snapshot);
    for (const entry of outboxEntries) await writeOutboxEntry(connection, entry);
  });
}
