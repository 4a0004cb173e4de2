/** Opens Florula's databases in Node, for tests and benchmarks. */
import { readFileSync } from 'node:fs';

import initSqlJs from 'sql.js';
import { readCatalog } from '~/db/content/readCatalog';
import { prepareUserDatabase, type UserDatabase } from '~/db/user/userDatabase';
import type { Catalog } from '~/domain/catalog';
import type { SqlConnection } from '~/platform/sqlConnection';

import { createSqlJsConnection } from './standIns/sqlJsConnection';

/** Written by `npm run content:database`. */
const CONTENT_DATABASE_FILE = 'build/test/content.db';

export async function openSqlJsConnection(bytes?: Uint8Array): Promise<SqlConnection> {
  const sqlJs = await initSqlJs();
  return createSqlJsConnection(new sqlJs.Database(bytes));
}

export function readContentDatabaseBytes(): Uint8Array<ArrayBuffer> {
  return new Uint8Array(readFileSync(CONTENT_DATABASE_FILE));
}

export function openContentDatabase(): Promise<SqlConnection> {
  return openSqlJsConnection(readContentDatabaseBytes());
}

export async function loadCatalog(): Promise<Catalog> {
  return readCatalog(await openContentDatabase());
}

export async function createUserDatabase(): Promise<UserDatabase> {
  return prepareUserDatabase(await openSqlJsConnection());
}
