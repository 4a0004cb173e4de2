import type { SqlConnection } from '~/platform/sqlConnection';

export const RECORD_KINDS = ['species', 'answers', 'mockExams', 'lists', 'notes'] as const;
export type RecordCounts = Record<(typeof RECORD_KINDS)[number], number>;

export async function readRecordCounts(connection: SqlConnection): Promise<RecordCounts> {
  const [counts] = await connection.getRows<RecordCounts>(
    `SELECT (SELECT count(*) FROM progress) AS species,
       (SELECT count(*) FROM attempt) + (SELECT count(*) FROM taxon_attempt) AS answers,
       (SELECT count(*) FROM mock_exam) AS mockExams,
       (SELECT count(*) FROM own_list) AS lists,
       (SELECT count(*) FROM note) AS notes`,
  );
  return counts;
}
