import type { Database } from 'sql.js';
import type { SqlConnection, SqlValue } from '~/platform/sqlConnection';

/** SQLite compiled to WebAssembly, for the preview, the tests and the benchmarks. */
export function createSqlJsConnection(database: Database): SqlConnection {
  return {
    execute: async (sql) => void database.exec(sql),
    run: async (sql, parameters = []) => void database.run(sql, parameters),
    getRows: async <Row>(sql: string, parameters: SqlValue[] = []) => {
      const statement = database.prepare(sql, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
    close: async () => database.close(),
  };
}
