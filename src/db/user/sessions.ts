import type { Species } from '~/domain/catalog';
import type { LocalDate } from '~/domain/localDate';
import type { Answer } from '~/domain/trainer/answer';
import { applyReview, type Progress, type Review } from '~/domain/trainer/leitner';
import { getProgressId } from '~/domain/trainer/question';
import { formatScopeKey } from '~/domain/trainer/scope';
import type { SessionSetup } from '~/domain/trainer/sessionSetup';
import type { SqlConnection } from '~/platform/sqlConnection';

import { readProgress, writeProgress } from './progress';

export interface Session extends SessionSetup {
  id: string;
  startedAt: string;
}

export interface Attempt extends Pick<Answer, 'isCorrect' | 'chosenSpecies' | 'imageId'> {
  id: string;
  session: Session;
  species: Species;
  /** ISO timestamp. */
  at: string;
  localDate: LocalDate;
}

/** Does nothing if the session is stored already. */
export function insertSession(connection: SqlConnection, session: Session): Promise<void> {
  const { id, scope, subject, mode, length, startedAt } = session;
  return connection.run(
    `INSERT INTO session (id, scope, subject, mode, length, started_at) VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO NOTHING`,
    [id, formatScopeKey(scope), subject, mode, length, startedAt],
  );
}

export function endSession(connection: SqlConnection, id: string, endedAt: string): Promise<void> {
  return connection.run('UPDATE session SET ended_at = ? WHERE id = ? AND ended_at IS NULL', [
    endedAt,
    id,
  ]);
}

/** Stores the attempt and moves the box. Resolves with the progress that `undoAttempt` restores. */
export async function recordAttempt(
  connection: SqlConnection,
  attempt: Attempt,
): Promise<Progress | undefined> {
  const { session, species, isCorrect, at, localDate, imageId } = attempt;
  const progressId = getProgressId(species, session.subject);
  const values = [attempt.id, session.id, progressId, Number(isCorrect), at, localDate, imageId];

  // Storage may have been full when the session started.
  await insertSession(connection, session);
  if (session.subject === 'species') {
    await connection.run(
      `INSERT INTO attempt
         (id, session_id, species_id, correct, at, local_date, image_id, mode, chosen_species_id)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      [...values, session.mode, attempt.chosenSpecies?.id ?? null],
    );
  } else {
    await connection.run(
      `INSERT INTO taxon_attempt (id, session_id, taxon_name, correct, at, local_date, image_id)
       VALUES (?, ?, ?, ?, ?, ?, ?)`,
      values,
    );
  }
  const previousProgress = await readProgress(connection, session.subject, progressId);
  const progress = applyReview(previousProgress, attempt);
  await writeProgress(connection, session.subject, progressId, progress);
  return previousProgress;
}

/**
 * Deletes the attempt and rebuilds the progress from `previousProgress`. Later attempts about the
 * same item, which a session opened from the feedback can have stored, are applied again.
 */
export async function undoAttempt(
  connection: SqlConnection,
  { id, session: { subject }, species }: Attempt,
  previousProgress: Progress | undefined,
): Promise<void> {
  const progressId = getProgressId(species, subject);
  const [table, idColumn] =
    subject === 'species' ? ['attempt', 'species_id'] : ['taxon_attempt', 'taxon_name'];
  const laterRows = await connection.getRows<Omit<Review, 'isCorrect'> & { correct: number }>(
    `SELECT correct, at, local_date AS localDate, image_id AS imageId
     FROM ${table} JOIN session ON session.id = session_id
     WHERE ${table}.rowid > (SELECT rowid FROM ${table} WHERE id = ?)
       AND subject = ? AND ${idColumn} = ?
     ORDER BY ${table}.rowid`,
    [id, subject, progressId],
  );
  let progress = previousProgress;
  for (const row of laterRows) {
    progress = applyReview(progress, { ...row, isCorrect: row.correct === 1 });
  }
  await connection.run(`DELETE FROM ${table} WHERE id = ?`, [id]);
  await writeProgress(connection, subject, progressId, progress);
}
