import { insertMockExam, markQuestionOpen, writeMockExamAnswer } from '~/db/user/mockExams';
import { getLevelSpecies } from '~/domain/catalog';
import { addDays } from '~/domain/localDate';
import { getAccuracyTrend } from '~/domain/statistics/accuracy';
import { readStatistics } from '~/services/readStatistics';

import { recordAnswers, repeatAnswer, TODAY } from './recordAnswers';
import { createUserDatabase, loadCatalog } from '../../dev/databases';

const YESTERDAY = addDays(TODAY, -1);
const DAISY = 'Bellis perennis';
const OXLIP = 'Primula elatior';
const COWSLIP = 'Primula veris';

let catalog;
let levelNames;
let database;

beforeAll(async () => {
  catalog = await loadCatalog();
  levelNames = getLevelSpecies(catalog, 'L1').map(({ scientificName }) => scientificName);
});
beforeEach(async () => {
  database = await createUserDatabase();
});

async function getStatistics(answers) {
  await recordAnswers(database, answers);
  const scope = { kind: 'level', level: 'L1' };
  return database.read((connection) => readStatistics(connection, scope, catalog, TODAY));
}

describe('accuracy', () => {
  it('covers today and the 29 days before', async () => {
    const { dailyTallies } = await getStatistics(
      [-30, -29, 0].map((offset) => ({ name: DAISY, localDate: addDays(TODAY, offset) })),
    );
    expect(dailyTallies.map(({ localDate }) => localDate)).toEqual(['2027-04-11', TODAY]);
  });

  it('assigns an answer to its stored local date, not to its UTC date', async () => {
    const { dailyTallies } = await getStatistics([{ name: DAISY, at: `${YESTERDAY}T22:30:00Z` }]);
    expect(dailyTallies).toEqual([{ localDate: TODAY, answerCount: 1, correctCount: 1 }]);
  });

  it('leaves out species outside of the scope', async () => {
    const species = catalog.species.find(({ levels }) => !levels.includes('L1'));
    expect((await getStatistics([{ species }])).dailyTallies).toEqual([]);
  });

  it('has a trend in percentage points', () => {
    const days = [12, 17].map((correctCount) => ({ answerCount: 20, correctCount }));
    expect(getAccuracyTrend(days)).toBe(25);
  });

  it('has no trend from few answers', () => {
    const days = [1, 5].map((correctCount) => ({ answerCount: 5, correctCount }));
    expect(getAccuracyTrend(days)).toBeNull();
  });
});

it('forecasts each species on its due date, and overdue ones today', async () => {
  const { forecast } = await getStatistics([
    { name: DAISY, localDate: addDays(TODAY, -9) },
    ...repeatAnswer(3, { name: OXLIP }),
    ...repeatAnswer(5, { name: COWSLIP }),
  ]);
  expect(forecast.map(({ dueCount }) => dueCount).join('')).toBe('10001000000000');
});

describe('confused pairs', () => {
  it('add up both directions, most frequent first', async () => {
    const { confusedPairs } = await getStatistics([
      { name: OXLIP, chosenName: COWSLIP },
      { name: COWSLIP, chosenName: OXLIP },
      { name: DAISY, chosenName: OXLIP, time: '09:00' },
    ]);
    expect(confusedPairs.map(({ count }) => count)).toEqual([2, 1]);
  });

  it('hide a species that the pack lacks', async () => {
    const answer = { name: OXLIP, isCorrect: false, chosenSpecies: { id: 99_999 } };
    expect((await getStatistics([answer])).confusedPairs).toEqual([]);
  });
});

describe('weakest families', () => {
  const getFamilyNames = async (answers) =>
    (await getStatistics(answers)).weakestFamilies.map(({ family }) => family.scientificName);

  it('start with the lowest accuracy', async () => {
    const names = await getFamilyNames([
      ...repeatAnswer(4, { name: DAISY }),
      { name: DAISY, isCorrect: false },
      ...repeatAnswer(3, { name: OXLIP, isCorrect: false }),
      ...repeatAnswer(2, { name: COWSLIP }),
    ]);
    expect(names).toEqual(['Primulaceae', 'Asteraceae']);
  });

  it('need five answers', async () => {
    expect(await getFamilyNames(repeatAnswer(4, { name: DAISY, isCorrect: false }))).toEqual([]);
  });

  it('need an error', async () => {
    expect(await getFamilyNames(repeatAnswer(5, { name: DAISY }))).toEqual([]);
  });
});

describe('readiness', () => {
  const getReadiness = async (answers) => (await getStatistics(answers)).readiness;
  const answerSpecies = (start, end, answer) =>
    levelNames.slice(start, end).map((name) => ({ name, ...answer }));

  it('is withheld below 20 checked species', async () => {
    expect((await getReadiness(answerSpecies(0, 19, { mode: 'covered' }))).fraction).toBeNull();
  });

  it('applies the recall rate to the species that have been seen', async () => {
    const { fraction } = await getReadiness([
      ...answerSpecies(0, 15, { mode: 'covered' }),
      ...answerSpecies(15, 20, { mode: 'written', isCorrect: false }),
      ...answerSpecies(20, 100, { mode: 'mc' }),
    ]);
    expect(fraction).toBeCloseTo(0.75 * 0.5);
  });

  it('ignores a second answer on the same day', async () => {
    const readiness = await getReadiness([
      { name: DAISY, mode: 'written', isCorrect: false },
      { name: DAISY, mode: 'written', time: '08:05' },
    ]);
    expect(readiness).toMatchObject({ checkedCount: 1, recalledCount: 0 });
  });

  it('ignores a recall answer after a multiple-choice answer on the same day', async () => {
    const readiness = await getReadiness([
      { name: DAISY, mode: 'mc' },
      { name: DAISY, mode: 'covered', time: '08:05' },
    ]);
    expect(readiness.checkedCount).toBe(0);
  });

  it('uses the latest day', async () => {
    const readiness = await getReadiness([
      { name: DAISY, mode: 'written', isCorrect: false, localDate: YESTERDAY },
      { name: DAISY, mode: 'written' },
    ]);
    expect(readiness).toMatchObject({ checkedCount: 1, recalledCount: 1 });
  });

  it('counts the plants of a mock exam that were opened', async () => {
    const exam = { id: 'exam', level: 'L1', format: {}, localDate: TODAY, startedAt: TODAY };
    const questions = getLevelSpecies(catalog, 'L1')
      .slice(0, 3)
      .map(({ id }, index) => ({ index, speciesId: id, imageId: null, isCorrect: index === 0 }));
    await database.write(async (connection) => {
      await insertMockExam(connection, exam, questions);
      await markQuestionOpen(connection, exam.id, 1);
      for (const question of questions) {
        const answer = { ...question, speciesText: '', familyText: '', points: 0 };
        await writeMockExamAnswer(connection, exam.id, answer);
      }
    });
    expect(await getReadiness([])).toMatchObject({ checkedCount: 2, recalledCount: 1 });
  });
});
