import type { SqlConnection } from '~/platform/sqlConnection';

// A table comes before the tables that it refers to.
const TRAINER_TABLES = [
  'attempt',
  'taxon_attempt',
  'session',
  'progress',
  'taxon_progress',
  'mock_exam_answer',
  'mock_exam',
  'daily_target_cache',
];

/** Deletes boxes, answers and mock exams. Lists, notes, exam dates and the outbox stay. */
export async function resetTrainerProgress(connection: SqlConnection): Promise<void> {
  for (const table of TRAINER_TABLES) await connection.execute(`DELETE FROM ${table}`);
}
