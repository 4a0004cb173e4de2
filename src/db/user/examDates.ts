import type { DailyTarget } from '~/domain/exam/dailyTarget';
import type { LocalDate } from '~/domain/localDate';
import { formatScopeKey, type Scope } from '~/domain/trainer/scope';
import type { SqlConnection } from '~/platform/sqlConnection';

export async function readExamDate(
  connection: SqlConnection,
  scope: Scope,
): Promise<LocalDate | null> {
  const rows = await connection.getRows<{ localDate: LocalDate }>(
    'SELECT local_date AS localDate FROM exam_date WHERE scope = ?',
    [formatScopeKey(scope)],
  );
  return rows.at(0)?.localDate ?? null;
}

export function writeExamDate(
  connection: SqlConnection,
  scope: Scope,
  examDate: LocalDate,
): Promise<void> {
  return connection.run(
    `INSERT INTO exam_date (scope, local_date) VALUES (?, ?)
     ON CONFLICT (scope) DO UPDATE SET local_date = excluded.local_date`,
    [formatScopeKey(scope), examDate],
  );
}

export function deleteExamDate(connection: SqlConnection, scope: Scope): Promise<void> {
  return connection.run('DELETE FROM exam_date WHERE scope = ?', [formatScopeKey(scope)]);
}

export async function readCachedTarget(
  connection: SqlConnection,
  scope: Scope,
  cacheKey: string,
): Promise<DailyTarget | null> {
  const rows = await connection.getRows<{ target: string }>(
    'SELECT target FROM daily_target_cache WHERE scope = ? AND cache_key = ?',
    [formatScopeKey(scope), cacheKey],
  );
  return rows.length > 0 ? JSON.parse(rows[0].target) : null;
}

export function writeCachedTarget(
  connection: SqlConnection,
  scope: Scope,
  cacheKey: string,
  target: DailyTarget,
): Promise<void> {
  return connection.run(
    'INSERT OR REPLACE INTO daily_target_cache (scope, cache_key, target) VALUES (?, ?, ?)',
    [formatScopeKey(scope), cacheKey, JSON.stringify(target)],
  );
}
