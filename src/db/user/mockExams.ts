import type { MockExam, MockExamAnswer, MockExamTotals } from '~/domain/exam/mockExam';
import type { LocalDate } from '~/domain/localDate';
import type { SqlConnection, SqlValue } from '~/platform/sqlConnection';

export type StoredMockExam = MockExam & MockExamTotals;

async function selectExams(
  connection: SqlConnection,
  condition: string,
  parameters: SqlValue[] = [],
): Promise<StoredMockExam[]> {
  const rows = await connection.getRows<Omit<StoredMockExam, 'format'> & { format: string }>(
    `SELECT id, level_code AS level, format, mock_exam.question_index AS questionIndex,
       started_at AS startedAt, ended_at AS endedAt,
       total(points) AS points, count(points) AS gradedCount
     FROM mock_exam LEFT JOIN mock_exam_answer ON exam_id = id
     WHERE ${condition} GROUP BY id ORDER BY started_at DESC`,
    parameters,
  );
  return rows.map((row) => ({ ...row, format: JSON.parse(row.format) }));
}

/** Returns the most recent first. */
export function readEndedMockExams(connection: SqlConnection): Promise<StoredMockExam[]> {
  return selectExams(connection, 'ended_at IS NOT NULL');
}

export async function readRunningMockExam(connection: SqlConnection): Promise<MockExam | null> {
  return (await selectExams(connection, 'ended_at IS NULL')).at(0) ?? null;
}

export async function readMockExam(
  connection: SqlConnection,
  examId: string,
): Promise<StoredMockExam> {
  const [exam] = await selectExams(connection, 'id = ?', [examId]);
  if (!exam) throw new Error(`examId ${examId} matches no mock exam`);
  return exam;
}

export async function readMockExamAnswers(
  connection: SqlConnection,
  examId: string,
): Promise<MockExamAnswer[]> {
  const rows = await connection.getRows<Omit<MockExamAnswer, 'isCorrect'> & { correct: SqlValue }>(
    `SELECT question_index AS "index", species_id AS speciesId, image_id AS imageId,
       species_text AS speciesText, family_text AS familyText, points, correct
     FROM mock_exam_answer WHERE exam_id = ? ORDER BY question_index`,
    [examId],
  );
  return rows.map(({ correct, ...row }) => ({ ...row, isCorrect: correct === 1 }));
}

export async function insertMockExam(
  connection: SqlConnection,
  exam: Pick<MockExam, 'id' | 'level' | 'format' | 'startedAt'> & { localDate: LocalDate },
  questions: readonly Pick<MockExamAnswer, 'speciesId' | 'imageId'>[],
): Promise<void> {
  await connection.run(
    'INSERT INTO mock_exam (id, level_code, format, local_date, started_at) VALUES (?, ?, ?, ?, ?)',
    [exam.id, exam.level, JSON.stringify(exam.format), exam.localDate, exam.startedAt],
  );
  for (const [index, { speciesId, imageId }] of questions.entries()) {
    await connection.run(
      `INSERT INTO mock_exam_answer (exam_id, question_index, species_id, image_id)
       VALUES (?, ?, ?, ?)`,
      [exam.id, index, speciesId, imageId],
    );
  }
  await markQuestionOpen(connection, exam.id, 0);
}

export async function markQuestionOpen(
  connection: SqlConnection,
  examId: string,
  questionIndex: number,
): Promise<void> {
  const parameters = [examId, questionIndex];
  await connection.run('UPDATE mock_exam SET question_index = ?2 WHERE id = ?1', parameters);
  await connection.run(
    'UPDATE mock_exam_answer SET viewed = 1 WHERE exam_id = ? AND question_index = ?',
    parameters,
  );
}

/** Does nothing once the answer has been graded. */
export function writeMockExamAnswer(
  connection: SqlConnection,
  examId: string,
  { index, speciesText, familyText, points, isCorrect }: MockExamAnswer,
): Promise<void> {
  return connection.run(
    `UPDATE mock_exam_answer SET species_text = ?, family_text = ?, points = ?, correct = ?
     WHERE exam_id = ? AND question_index = ? AND points IS NULL`,
    [speciesText, familyText, points, points === null ? null : Number(isCorrect), examId, index],
  );
}

export function endMockExam(
  connection: SqlConnection,
  examId: string,
  endedAt: string,
): Promise<void> {
  return connection.run('UPDATE mock_exam SET ended_at = ? WHERE id = ? AND ended_at IS NULL', [
    endedAt,
    examId,
  ]);
}

export function deleteMockExam(connection: SqlConnection, examId: string): Promise<void> {
  return connection.run('DELETE FROM mock_exam WHERE id = ?', [examId]);
}
