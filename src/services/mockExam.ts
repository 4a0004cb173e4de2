import { readQuizImagesBySpeciesId } from '~/db/content/images';
import {
  endMockExam,
  insertMockExam,
  readMockExam,
  readMockExamAnswers,
  readRunningMockExam,
  type StoredMockExam,
  writeMockExamAnswer,
} from '~/db/user/mockExams';
import { type Catalog, getLevelSpecies, type LevelCode } from '~/domain/catalog';
import type { MockExam, MockExamQuestion } from '~/domain/exam/mockExam';
import { toLocalDate } from '~/domain/localDate';
import { sampleItems } from '~/domain/random';
import { gradeWrittenAnswer, sumPoints } from '~/domain/trainer/grading';
import { orderQuizImages } from '~/domain/trainer/question';
import type { Adapters } from '~/platform/adapters';
import type { SqlConnection } from '~/platform/sqlConnection';

import type { InstalledPack } from './content/installedPack';

type Content = Pick<InstalledPack, 'catalog' | 'database'>;

export interface LoadedMockExam {
  exam: StoredMockExam;
  questions: MockExamQuestion[];
}

/**
 * Draws the plants and stores the exam, which starts its clock. Resolves with the id of the running
 * exam: if there is one already, as after the first tap of a double tap, nothing is stored.
 */
export async function startMockExam(
  connection: SqlConnection,
  { id, level }: { id: string; level: LevelCode },
  { catalog, database }: Content,
  { getCurrentTime, getRandomNumber }: Pick<Adapters, 'getCurrentTime' | 'getRandomNumber'>,
): Promise<string> {
  const runningExam = await readRunningMockExam(connection);
  if (runningExam) return runningExam.id;
  const format = catalog.levels[level].examFormat;
  const levelIds = getLevelSpecies(catalog, level).map((species) => species.id);
  const speciesIds = sampleItems(levelIds, format.questionCount, getRandomNumber);
  const imagesBySpeciesId = await readQuizImagesBySpeciesId(database, speciesIds);
  const questions = speciesIds.map((speciesId) => {
    const images = orderQuizImages(imagesBySpeciesId.get(speciesId) ?? [], null, getRandomNumber);
    return { speciesId, imageId: images.at(0)?.id ?? null };
  });
  const time = getCurrentTime();
  const start = { startedAt: time.toISOString(), localDate: toLocalDate(time) };
  await insertMockExam(connection, { id, level, format, ...start }, questions);
  return id;
}

/** Leaves out the questions whose species the installed pack lacks. */
export async function loadMockExam(
  connection: SqlConnection,
  examId: string,
  { catalog, database }: Content,
): Promise<LoadedMockExam> {
  const exam = await readMockExam(connection, examId);
  const answers = await readMockExamAnswers(connection, examId);
  const speciesIds = answers.map(({ speciesId }) => speciesId);
  const imagesBySpeciesId = await readQuizImagesBySpeciesId(database, speciesIds);
  const questions = answers.flatMap((answer) => {
    const species = catalog.speciesById.get(answer.speciesId);
    const images = [...(imagesBySpeciesId.get(answer.speciesId) ?? [])].sort(
      (a, b) => Number(b.id === answer.imageId) - Number(a.id === answer.imageId),
    );
    return species ? { ...answer, species, images } : [];
  });
  return { exam, questions };
}

/** Stores `questions` with their points and ends the exam. No box moves. */
export async function handInMockExam(
  connection: SqlConnection,
  { exam, questions }: { exam: MockExam; questions: readonly MockExamQuestion[] },
  catalog: Catalog,
  time: Date,
): Promise<void> {
  for (const question of questions) {
    const grade = gradeWrittenAnswer(question, question.species, catalog, exam.format);
    await writeMockExamAnswer(connection, exam.id, {
      ...question,
      points: sumPoints(grade),
      isCorrect: grade.species.isCorrect,
    });
  }
  await endMockExam(connection, exam.id, time.toISOString());
}
