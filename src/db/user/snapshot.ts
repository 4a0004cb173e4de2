import type { SqlConnection, SqlValue } from '~/platform/sqlConnection';

import { MIGRATIONS } from './migrations';

interface TableSnapshot {
  columns: string[];
  rows: SqlValue[][];
}

/** Every row of the user database, in the tables that it had at `schemaVersion`. */
export interface Snapshot {
  schemaVersion: number;
  tables: Record<string, TableSnapshot>;
}

interface SchemaObject {
  type: 'table' | 'index' | 'trigger' | 'view';
  name: string;
  sql: string;
}

export class InvalidSnapshotError extends Error {}

// Serialising one batch blocks the JavaScript thread.
const INSERT_BATCH_SIZE = 2000;

// Dates are compared as text, so another spelling would make a species due forever, or never.
const DATE_COLUMN = /^(due_at|local_date)$/;
const TIMESTAMP_COLUMN = /(^|_)at$/;

/** Returns the objects that the migrations created, in the order of their creation. */
function readSchemaObjects(connection: SqlConnection): Promise<SchemaObject[]> {
  return connection.getRows(
    "SELECT type, name, sql FROM sqlite_schema WHERE name NOT GLOB 'sqlite_*' ORDER BY rowid",
  );
}

async function readColumnsByTable(connection: SqlConnection): Promise<Map<string, string[]>> {
  const columnsByTable = new Map<string, string[]>();
  for (const { type, name } of await readSchemaObjects(connection)) {
    if (type !== 'table') continue;
    const columns = await connection.getRows<{ name: string }>(
      'SELECT name FROM pragma_table_info(?) ORDER BY cid',
      [name],
    );
    columnsByTable.set(
      name,
      columns.map((column) => column.name),
    );
  }
  return columnsByTable;
}

function formatColumnList(columns: string[]): string {
  return columns.map((column) => `"${column}"`).join(', ');
}

/**
 * Returns `Snapshot.tables` as JSON text, in fragments, because each concatenation copies the rows.
 * SQLite serialises them off the JavaScript thread, so no row crosses the bridge on its own.
 */
export async function readTablesAsJson(connection: SqlConnection): Promise<string[]> {
  const fragments: string[] = [];
  for (const [table, columns] of await readColumnsByTable(connection)) {
    // NOT INDEXED keeps the insertion order, which breaks ties in some queries.
    const [{ rows }] = await connection.getRows<{ rows: string }>(
      `SELECT json_group_array(json_array(${formatColumnList(columns)})) AS rows
       FROM "${table}" NOT INDEXED`,
    );
    const separator = fragments.length > 0 ? ',\n' : '';
    fragments.push(
      `${separator}"${table}":{"columns":${JSON.stringify(columns)},"rows":`,
      rows,
      '}',
    );
  }
  return ['{\n', ...fragments, '\n}'];
}

/**
 * Replaces the database with `snapshot`: builds the schema that the snapshot had, inserts its rows,
 * and applies the later migrations to them. Run it in `UserDatabase.rebuild`.
 */
export async function replaceWithSnapshot(
  connection: SqlConnection,
  { schemaVersion, tables }: Snapshot,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  await dropObjects(connection, await readSchemaObjects(connection));
  for (const sql of migrations.slice(0, schemaVersion)) await connection.execute(sql);
  await fillTables(connection, tables);
  for (const sql of migrations.slice(schemaVersion)) await connection.execute(sql);

  const [violation] = await connection.getRows<{ table: string; parent: string }>(
    'SELECT * FROM pragma_foreign_key_check LIMIT 1',
  );
  if (violation) {
    throw new InvalidSnapshotError(
      `Table ${violation.table} refers to a missing row of table ${violation.parent}`,
    );
  }
}

async function dropObjects(connection: SqlConnection, objects: SchemaObject[]): Promise<void> {
  for (const { type, name } of objects) {
    await connection.execute(`DROP ${type} IF EXISTS "${name}"`);
  }
}

async function fillTables(connection: SqlConnection, tables: Snapshot['tables']): Promise<void> {
  const columnsByTable = await readColumnsByTable(connection);
  assertSameNames('tables', Object.keys(tables).sort(), [...columnsByTable.keys()].sort());

  // A trigger would add to rows that the snapshot holds already, and an index builds faster at once.
  const deferredObjects = (await readSchemaObjects(connection)).filter(
    ({ type }) => type === 'trigger' || type === 'index',
  );
  await dropObjects(connection, deferredObjects);
  for (const [table, columns] of columnsByTable) {
    assertSameNames(`columns of ${table}`, tables[table].columns, columns);
    await replaceRows(connection, table, columns, tables[table].rows);
    for (const column of columns) await assertDateFormat(connection, table, column);
  }
  for (const { sql } of deferredObjects) await connection.execute(sql);
}

function assertSameNames(subject: string, actual: string[], expected: string[]): void {
  if (JSON.stringify(actual) === JSON.stringify(expected)) return;
  throw new InvalidSnapshotError(`Snapshot has ${subject} [${actual}]; expected [${expected}]`);
}

async function assertDateFormat(
  connection: SqlConnection,
  table: string,
  column: string,
): Promise<void> {
  const isDate = DATE_COLUMN.test(column);
  if (!isDate && !TIMESTAMP_COLUMN.test(column)) return;
  const format = isDate ? '%Y-%m-%d' : '%Y-%m-%dT%H:%M:%fZ';
  const [invalidRow] = await connection.getRows<{ value: string }>(
    `SELECT "${column}" AS value FROM "${table}"
     WHERE "${column}" IS NOT strftime(?, "${column}") LIMIT 1`,
    [format],
  );
  if (invalidRow) {
    throw new InvalidSnapshotError(`${table}.${column} is ${invalidRow.value}; expected ${format}`);
  }
}

/** `table` and `columns` come from the schema, so a snapshot's text reaches SQL only as values. */
async function replaceRows(
  connection: SqlConnection,
  table: string,
  columns: string[],
  rows: SqlValue[][],
): Promise<void> {
  await connection.execute(`DELETE FROM "${table}"`);
  const values = columns.map((_column, index) => `value ->> ${index}`).join(', ');
  for (let offset = 0; offset < rows.length; offset += INSERT_BATCH_SIZE) {
    // MATERIALIZED parses each row once, and not once for each column.
    await connection.run(
      `WITH batch AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))
       INSERT INTO "${table}" (${formatColumnList(columns)}) SELECT ${values} FROM batch`,
      [JSON.stringify(rows.slice(offset, offset + INSERT_BATCH_SIZE))],
    );
  }
}
