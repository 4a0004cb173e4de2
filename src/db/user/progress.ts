import type { Progress } from '~/domain/trainer/leitner';
import type { ProgressId } from '~/domain/trainer/question';
import type { Subject } from '~/domain/trainer/sessionSetup';
import type { SqlConnection, SqlValue } from '~/platform/sqlConnection';

const STORED_COLUMNS = 'box, due_at, seen, correct, last_result, last_asked_at, last_image_id';
const SELECTED_COLUMNS = `box, due_at AS dueAt, seen, correct, last_result AS lastResult,
  last_asked_at AS lastAskedAt, last_image_id AS lastImageId`;

type ProgressRow<Id> = Progress & { id: Id };

function indexById<Id>(rows: ProgressRow<Id>[]): Map<Id, Progress> {
  return new Map(rows.map(({ id, ...progress }) => [id, progress]));
}

export async function readSpeciesProgress(
  connection: SqlConnection,
): Promise<Map<number, Progress>> {
  return indexById(
    await connection.getRows<ProgressRow<number>>(
      `SELECT species_id AS id, ${SELECTED_COLUMNS} FROM progress`,
    ),
  );
}

export async function readSubjectProgress(
  connection: SqlConnection,
  subject: Subject,
): Promise<Map<ProgressId, Progress>> {
  if (subject === 'species') return readSpeciesProgress(connection);
  return indexById(
    await connection.getRows<ProgressRow<string>>(
      `SELECT taxon_name AS id, ${SELECTED_COLUMNS} FROM taxon_progress WHERE subject = ?`,
      [subject],
    ),
  );
}

function locateProgress(subject: Subject, id: ProgressId) {
  const isSpecies = subject === 'species';
  const key: SqlValue[] = isSpecies ? [id] : [subject, id];
  return {
    table: isSpecies ? 'progress' : 'taxon_progress',
    keyColumns: isSpecies ? 'species_id' : 'subject, taxon_name',
    keyPlaceholders: isSpecies ? '?' : '?, ?',
    key,
  };
}

export async function readProgress(
  connection: SqlConnection,
  subject: Subject,
  id: ProgressId,
): Promise<Progress | undefined> {
  const { table, keyColumns, keyPlaceholders, key } = locateProgress(subject, id);
  const rows = await connection.getRows<Progress>(
    `SELECT ${SELECTED_COLUMNS} FROM ${table} WHERE (${keyColumns}) = (${keyPlaceholders})`,
    key,
  );
  return rows.at(0);
}

/** Stores `progress`, or returns the item to box 0 if `progress` is undefined. */
export async function writeProgress(
  connection: SqlConnection,
  subject: Subject,
  id: ProgressId,
  progress: Progress | undefined,
): Promise<void> {
  const { table, keyColumns, keyPlaceholders, key } = locateProgress(subject, id);
  if (!progress) {
    return connection.run(`DELETE FROM ${table} WHERE (${keyColumns}) = (${keyPlaceholders})`, key);
  }
  const { box, dueAt, seen, correct, lastResult, lastAskedAt, lastImageId } = progress;
  return connection.run(
    `INSERT OR REPLACE INTO ${table} (${keyColumns}, ${STORED_COLUMNS})
     VALUES (${keyPlaceholders}, ?, ?, ?, ?, ?, ?, ?)`,
    [...key, box, dueAt, seen, correct, lastResult, lastAskedAt, lastImageId],
  );
}
