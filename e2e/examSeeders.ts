import { subDays, subMinutes } from 'date-fns';

import { writeExamDate } from '~/db/user/examDates';
import { writeMockExamAnswer } from '~/db/user/mockExams';
import type { Catalog } from '~/domain/catalog';
import type { MockExamQuestion } from '~/domain/exam/mockExam';
import { addDays, toLocalDate } from '~/domain/localDate';
import { createSeededRandom } from '~/domain/random';
import { DEFAULT_SCOPE } from '~/domain/trainer/scope';
import type { SqlConnection } from '~/platform/sqlConnection';
import { handInMockExam, loadMockExam, startMockExam } from '~/services/mockExam';

import type { RecordSeeder } from './AppDriver';
import { seedSampleHistory } from './seeders';
import { openContentDatabase } from '../dev/databases';

/** Returns a seeder for the sample history and a Level 1 exam in `dayCount` days. */
export function createExamDateSeeder(dayCount: number): RecordSeeder {
  return async (connection, catalog) => {
    await seedSampleHistory(connection, catalog);
    await writeExamDate(connection, DEFAULT_SCOPE, addDays(toLocalDate(new Date()), dayCount));
  };
}

async function seedExam(connection: SqlConnection, catalog: Catalog, seed: number, time: Date) {
  const id = `exam-${seed}`;
  const content = { catalog, database: await openContentDatabase() };
  await startMockExam(connection, { id, level: 'L1' }, content, {
    getCurrentTime: () => time,
    getRandomNumber: createSeededRandom(seed),
  });
  return loadMockExam(connection, id, content);
}

function answerQuestion(question: MockExamQuestion, named = question.species): MockExamQuestion {
  const familyText = question.species.family.scientificName;
  return { ...question, speciesText: named.scientificName, familyText };
}

/** A Level 1 exam that started eight minutes ago, with seven answers. */
export const seedRunningExam: RecordSeeder = async (connection, catalog) => {
  const { exam, questions } = await seedExam(connection, catalog, 9, subMinutes(new Date(), 8));
  for (const question of questions.slice(0, 7)) {
    await writeMockExamAnswer(connection, exam.id, answerQuestion(question));
  }
};

/** One Level 1 exam of each verdict. The latest is passed, and its first answer is wrong. */
export const seedEndedExams: RecordSeeder = async (connection, catalog) => {
  for (const [examIndex, errorInterval] of [7, 20, 3].entries()) {
    const time = subDays(new Date(), 1 + examIndex * 6);
    const { exam, questions } = await seedExam(connection, catalog, examIndex + 100, time);
    const answered = questions.map((question, index) =>
      index % errorInterval === 0
        ? answerQuestion(question, questions[index + 1].species)
        : answerQuestion(question),
    );
    await handInMockExam(connection, { exam, questions: answered }, catalog, time);
  }
};
