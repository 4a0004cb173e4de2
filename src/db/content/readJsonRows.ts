import type { SqlConnection } from '~/platform/sqlConnection';

/**
 * Reads a whole table as nested objects. `fields` are the arguments of SQLite's `json_object`; a
 * subquery among them needs `json(...)` around it, or its result becomes a string.
 *
 * SQLite builds one JSON text off the JavaScript thread, so no row crosses the bridge on its own.
 */
export async function readJsonRows<Row>(
  connection: SqlConnection,
  fields: string,
  table: string,
  orderColumn: string,
): Promise<Row[]> {
  const [{ json }] = await connection.getRows<{ json: string }>(
    `SELECT json_group_array(json_object(${fields}) ORDER BY ${orderColumn}) AS json FROM ${table}`,
  );
  return JSON.parse(json);
}
