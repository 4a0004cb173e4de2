import type { Steps } from '../steps';
import {
  GOAL_PERCENT,
  isGoalReached,
  simulateTraining,
  type SimulationInput,
} from './simulateTraining';

export const MAX_DAILY_TARGET = 250;

/** Ascending. The steps grow with the values, so that five simulations find any of them. */
const CANDIDATE_TARGETS = [
  10, 15, 20, 25, 30, 35, 40, 45, 50, 55, 60, 65, 70, 75, 80, 85, 90, 95, 100, 110, 120, 130, 140,
  150, 160, 180, 200, 220,
];

// Beyond this, the target hardly falls: it is the load of keeping up with the reviews.
const MAX_SIMULATED_DAY_COUNT = 100;

export interface DailyTarget {
  questionCount: number;
  /** What MAX_DAILY_TARGET questions a day leave undone, if they do not reach the goal. */
  shortfall: { unseenCount: number; belowGoalCount: number } | null;
}

/**
 * Bisects for the smallest daily number of questions that reaches the goal with at most one day of
 * reviews overdue.
 */
export function* findDailyTarget(plan: SimulationInput): Steps<DailyTarget> {
  const input = { ...plan, dayCount: Math.min(plan.dayCount, MAX_SIMULATED_DAY_COUNT) };
  const speciesCount = input.speciesIds.length;
  let lowIndex = 0;
  let highIndex = CANDIDATE_TARGETS.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const dailyCount = CANDIDATE_TARGETS[middleIndex];
    const outcome = yield* simulateTraining(input, dailyCount);
    const isSufficient = isGoalReached(outcome, speciesCount) && outcome.overdueCount <= dailyCount;
    if (isSufficient) highIndex = middleIndex;
    else lowIndex = middleIndex + 1;
  }
  if (lowIndex < CANDIDATE_TARGETS.length) {
    return { questionCount: CANDIDATE_TARGETS[lowIndex], shortfall: null };
  }

  const outcome = yield* simulateTraining(input, MAX_DAILY_TARGET);
  const { unseenCount, belowGoalCount } = outcome;
  return {
    questionCount: MAX_DAILY_TARGET,
    shortfall: isGoalReached(outcome, speciesCount, GOAL_PERCENT)
      ? null
      : { unseenCount, belowGoalCount },
  };
}
