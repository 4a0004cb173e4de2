import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '../sqlConnection';

/** Opens the database, and creates it if it does not exist. */
export async function openSqlConnection(
  fileName: string,
  directoryUri?: string,
): Promise<SqlConnection> {
  const database = await openDatabaseAsync(fileName, { useNewConnection: true }, directoryUri);
  return {
    execute: (sql) => database.execAsync(sql),
    run: async (sql, parameters = []) => {
      await database.runAsync(sql, parameters);
    },
    getRows: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
