import { Mutex } from 'async-mutex';

import type { SqlConnection } from '~/platform/sqlConnection';

import { MIGRATIONS } from './migrations';

export type DatabaseTask<Result> = (connection: SqlConnection) => Promise<Result>;

/** The user's records behind one connection. Tasks run one after another and must not nest. */
export interface UserDatabase {
  read<Result>(task: DatabaseTask<Result>): Promise<Result>;
  /** Runs `task` in a transaction, which is rolled back if it rejects. */
  write<Result>(task: DatabaseTask<Result>): Promise<Result>;
  /** Like `write`, but with foreign keys off, so that `task` can drop and rebuild tables. */
  rebuild<Result>(task: DatabaseTask<Result>): Promise<Result>;
}

export class NewerSchemaError extends Error {}

/** Migrates the database. If a migration fails, the database keeps its previous version. */
export async function prepareUserDatabase(
  connection: SqlConnection,
  migrations: readonly string[] = MIGRATIONS,
): Promise<UserDatabase> {
  await connection.execute('PRAGMA journal_mode = WAL');
  await applyMigrations(connection, migrations);
  // Enabled only now: a migration that rebuilds a table would otherwise trigger cascades.
  await connection.execute('PRAGMA foreign_keys = ON');

  const mutex = new Mutex();
  return {
    read: (task) => mutex.runExclusive(() => task(connection)),
    write: (task) => mutex.runExclusive(() => runInTransaction(connection, task)),
    rebuild: (task) =>
      mutex.runExclusive(async () => {
        // The pragma has no effect inside a transaction.
        await connection.execute('PRAGMA foreign_keys = OFF');
        try {
          return await runInTransaction(connection, task);
        } finally {
          await connection.execute('PRAGMA foreign_keys = ON');
        }
      }),
  };
}

async function applyMigrations(connection: SqlConnection, migrations: readonly string[]) {
  const [{ user_version: storedVersion }] = await connection.getRows<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (storedVersion > migrations.length) {
    throw new NewerSchemaError(
      `User database has version ${storedVersion}; expected at most ${migrations.length}`,
    );
  }
  for (let version = storedVersion; version < migrations.length; version++) {
    await runInTransaction(connection, async () => {
      await connection.execute(migrations[version]);
      await connection.execute(`PRAGMA user_version = ${version + 1}`);
    });
  }
}

async function runInTransaction<Result>(connection: SqlConnection, task: DatabaseTask<Result>) {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await task(connection);
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on SQLITE_FULL, and ROLLBACK then fails with another error.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
