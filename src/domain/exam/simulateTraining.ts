import { addDays, type LocalDate } from '../localDate';
import { createSeededRandom } from '../random';
import type { Steps } from '../steps';
import {
  getNextBox,
  isDue,
  MAX_BOX,
  type Progress,
  REVIEW_INTERVAL_DAYS,
  type Schedule,
} from '../trainer/leitner';
import { orderQuestions } from '../trainer/questionOrder';

/** The plan's goal: every species seen, and GOAL_PERCENT of them in GOAL_BOX or higher. */
export const GOAL_BOX = 3;
export const GOAL_PERCENT = 80;
export const ASSUMED_ACCURACY_PERCENT = 80;

// The simulation aims above the goal, so that an unlucky learner still reaches it.
const SAFETY_MARGIN_PERCENT = 5;
const SESSION_LENGTH = 20;

export interface SimulationInput {
  speciesIds: readonly number[];
  progressById: ReadonlyMap<number, Progress>;
  today: LocalDate;
  /** Training days, starting with `today`. */
  dayCount: number;
  /** Today's answers that `progressById` already reflects. */
  answeredTodayCount: number;
}

export interface SimulationOutcome {
  unseenCount: number;
  /** Species below GOAL_BOX, including the unseen ones. */
  belowGoalCount: number;
  /** Reviews that are still due at the end of the last day. */
  overdueCount: number;
}

export function isGoalReached(
  { unseenCount, belowGoalCount }: SimulationOutcome,
  speciesCount: number,
  goalPercent = GOAL_PERCENT + SAFETY_MARGIN_PERCENT,
): boolean {
  return unseenCount === 0 && belowGoalCount * 100 <= speciesCount * (100 - goalPercent);
}

/**
 * Runs the scheduler forward for a learner who answers `dailyCount` questions a day, and ends a day
 * early once nothing is due and the goal is reached. Yields after each session.
 */
export function* simulateTraining(
  input: SimulationInput,
  dailyCount: number,
): Steps<SimulationOutcome> {
  const { speciesIds, dayCount } = input;
  const random = createSeededRandom(1);
  const dates = Array.from({ length: dayCount + REVIEW_INTERVAL_DAYS[MAX_BOX] }, (_, dayIndex) =>
    addDays(input.today, dayIndex),
  );
  const progressById = new Map<number, Schedule>();
  for (const id of speciesIds) {
    const progress = input.progressById.get(id);
    if (progress) progressById.set(id, progress);
  }
  const outcome = {
    unseenCount: speciesIds.length - progressById.size,
    belowGoalCount: speciesIds.filter((id) => isBelowGoal(progressById.get(id))).length,
    overdueCount: 0,
  };
  const hasWork = () => outcome.overdueCount > 0 || !isGoalReached(outcome, speciesIds.length);
  let accumulatedErrorPercent = 0;

  function answerQuestion(id: number, dayIndex: number, lastAskedAt: string): void {
    // Errors are spaced evenly instead of drawn, which keeps the result steady from day to day.
    accumulatedErrorPercent += 100 - ASSUMED_ACCURACY_PERCENT;
    const isCorrect = accumulatedErrorPercent < 100;
    accumulatedErrorPercent %= 100;

    const previous = progressById.get(id);
    const box = getNextBox(previous?.box ?? 0, isCorrect);
    const next = { box, dueAt: dates[dayIndex + REVIEW_INTERVAL_DAYS[box]], lastAskedAt };
    progressById.set(id, next);
    if (!previous) outcome.unseenCount--;
    if (isDue(previous, dates[dayIndex])) outcome.overdueCount--;
    outcome.belowGoalCount += Number(isBelowGoal(next)) - Number(isBelowGoal(previous));
  }

  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    const today = dates[dayIndex];
    const askedAt = `${today}T12:00:00.000Z`;
    outcome.overdueCount = countDue(progressById, today);
    let remainingCount = dailyCount - (dayIndex === 0 ? input.answeredTodayCount : 0);
    while (remainingCount > 0 && hasWork()) {
      const length = Math.min(remainingCount, getSessionLength(outcome));
      for (const id of orderQuestions({ ids: speciesIds, progressById, today, length, random })) {
        if (hasWork()) answerQuestion(id, dayIndex, askedAt);
      }
      remainingCount -= length;
      yield;
    }
  }
  return outcome;
}

function getSessionLength(outcome: SimulationOutcome): number {
  const { unseenCount, belowGoalCount, overdueCount } = outcome;
  // Consecutive sessions of due species alone ask the same as one long session, at less cost.
  if (overdueCount >= SESSION_LENGTH) return overdueCount - (overdueCount % SESSION_LENGTH);
  if (unseenCount > 0) return SESSION_LENGTH;
  // In a small scope, a full session would repeat known species, and errors on them undo the goal.
  return Math.min(SESSION_LENGTH, Math.max(overdueCount, belowGoalCount));
}

function isBelowGoal(schedule: Schedule | undefined): boolean {
  return (schedule?.box ?? 0) < GOAL_BOX;
}

function countDue(progressById: ReadonlyMap<number, Schedule>, today: LocalDate): number {
  let dueCount = 0;
  progressById.forEach((schedule) => {
    if (isDue(schedule, today)) dueCount++;
  });
  return dueCount;
}
