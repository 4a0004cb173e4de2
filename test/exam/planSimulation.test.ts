import { findDailyTarget, MAX_DAILY_TARGET } from '~/domain/exam/dailyTarget';
import { addDays, toLocalNoon } from '~/domain/localDate';
import { createSeededRandom } from '~/domain/random';
import { completeSteps } from '~/domain/steps';
import { applyReview } from '~/domain/trainer/leitner';
import { orderQuestions } from '~/domain/trainer/questionOrder';

const FIRST_DATE = '2027-03-01';
const DAY_COUNT = 84;
const SESSION_LENGTH = 20;
const ACCURACY = 0.8;

function createIds(speciesCount) {
  return Array.from({ length: speciesCount }, (_, index) => index + 1);
}

function computeTarget(input) {
  const defaults = { progressById: new Map(), today: FIRST_DATE, answeredTodayCount: 0 };
  return completeSteps(findDailyTarget({ ...defaults, ...input }));
}

/** A learner with random errors, who shares only the trainer's rules with the plan's simulation. */
function runLearner(speciesCount, seed, getDailyCount) {
  const ids = createIds(speciesCount);
  const random = createSeededRandom(seed);
  const progressById = new Map();
  const dailyCounts = [];
  for (let dayIndex = 0; dayIndex < DAY_COUNT; dayIndex++) {
    const today = addDays(FIRST_DATE, dayIndex);
    const dayCount = DAY_COUNT - dayIndex;
    const dailyCount = getDailyCount({ speciesIds: ids, progressById, today, dayCount });
    dailyCounts.push(dailyCount);
    let timestamp = toLocalNoon(today).getTime();
    for (let remainingCount = dailyCount; remainingCount > 0; remainingCount -= SESSION_LENGTH) {
      const length = Math.min(remainingCount, SESSION_LENGTH);
      for (const id of orderQuestions({ ids, progressById, today, length, random })) {
        const at = new Date((timestamp += 5000)).toISOString();
        const review = { isCorrect: random() < ACCURACY, at, localDate: today, imageId: null };
        progressById.set(id, applyReview(progressById.get(id), review));
      }
    }
  }
  const atGoalCount = [...progressById.values()].filter(({ box }) => box >= 3).length;
  return { seenCount: progressById.size, atGoalFraction: atGoalCount / speciesCount, dailyCounts };
}

function findSmallestConstantCount(speciesCount, seed) {
  // Each species needs at least one question, and 80% of them three.
  for (let dailyCount = Math.floor((speciesCount * 2.6) / DAY_COUNT); ; dailyCount++) {
    const { seenCount, atGoalFraction } = runLearner(speciesCount, seed, () => dailyCount);
    if (seenCount === speciesCount && atGoalFraction >= 0.8) return dailyCount;
  }
}

const followTarget = (input) => computeTarget(input).questionCount;

describe.each([
  [200, 1],
  [600, 3],
])('a learner who follows the daily target for %i species (seed %i)', (speciesCount, seed) => {
  let result;
  let smallestCount;
  beforeAll(() => {
    result = runLearner(speciesCount, seed, followTarget);
    smallestCount = findSmallestConstantCount(speciesCount, seed);
  });

  it('has seen every species after twelve weeks', () => {
    expect(result.seenCount).toBe(speciesCount);
  });

  it('has 80% of the species in box 3 or higher', () => {
    expect(result.atGoalFraction).toBeGreaterThanOrEqual(0.8);
  });

  it('starts with a target within 25% of the smallest that reaches the goal', () => {
    expect(Math.abs(result.dailyCounts[0] / smallestCount - 1)).toBeLessThanOrEqual(0.25);
  });

  it('has an average target within 25% of the smallest that reaches the goal', () => {
    const averageCount = result.dailyCounts.reduce((sum, count) => sum + count) / DAY_COUNT;
    expect(Math.abs(averageCount / smallestCount - 1)).toBeLessThanOrEqual(0.25);
  });
});

describe('a learner who misses two weeks', () => {
  const FIRST_MISSED_INDEX = 40;
  const RETURN_INDEX = 54;
  let result;
  beforeAll(() => {
    result = runLearner(200, 4, (input) => {
      const dayIndex = DAY_COUNT - input.dayCount;
      return dayIndex >= FIRST_MISSED_INDEX && dayIndex < RETURN_INDEX ? 0 : followTarget(input);
    });
  });

  it('gets a higher target', () => {
    const { dailyCounts } = result;
    expect(dailyCounts[RETURN_INDEX]).toBeGreaterThan(dailyCounts[FIRST_MISSED_INDEX - 1]);
  });

  it('still reaches the goal', () => {
    expect(result.seenCount).toBe(200);
    expect(result.atGoalFraction).toBeGreaterThanOrEqual(0.8);
  });
});

it('reports a shortfall if the maximum target does not reach the goal', () => {
  const { questionCount, shortfall } = computeTarget({ speciesIds: createIds(600), dayCount: 3 });
  expect(questionCount).toBe(MAX_DAILY_TARGET);
  expect(shortfall.unseenCount).toBeGreaterThan(0);
});

it.each([1, 3, 10, 30])('sets the minimum target for %i species in twelve weeks', (count) => {
  expect(computeTarget({ speciesIds: createIds(count), dayCount: DAY_COUNT })).toEqual({
    questionCount: 10,
    shortfall: null,
  });
});
