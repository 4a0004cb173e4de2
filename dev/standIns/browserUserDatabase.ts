import { get, set } from 'idb-keyval';
import type { SqlJsStatic } from 'sql.js';
import type { SqlConnection } from '~/platform/sqlConnection';

import { addReadFaults } from './readFaults';
import { createSqlJsConnection } from './sqlJsConnection';

const STORAGE_KEY = 'user.db';

/** An in-memory database that is copied to IndexedDB after each commit. */
export async function openBrowserUserDatabase(sqlJs: SqlJsStatic): Promise<SqlConnection> {
  const database = new sqlJs.Database(await get<Uint8Array>(STORAGE_KEY));
  const connection = createSqlJsConnection(database);

  async function persistDatabase(): Promise<void> {
    // export() reopens the database, which resets this pragma.
    const [pragma] = await connection.getRows<{ foreign_keys: number }>('PRAGMA foreign_keys');
    const bytes = database.export();
    database.exec(`PRAGMA foreign_keys = ${pragma.foreign_keys}`);
    await set(STORAGE_KEY, bytes);
  }

  return {
    ...addReadFaults(connection),
    execute: async (sql) => {
      await connection.execute(sql);
      if (sql === 'COMMIT') await persistDatabase();
    },
  };
}
