import type { LocalDate } from '../localDate';

export interface AnswerTally {
  answerCount: number;
  correctCount: number;
}

export interface DailyTally extends AnswerTally {
  localDate: LocalDate;
}

const TREND_DAY_COUNT = 7;
const MIN_TREND_ANSWER_COUNT = 20;

export function getAccuracyPercent({ answerCount, correctCount }: AnswerTally): number {
  return Math.round((correctCount * 100) / answerCount);
}

export function sumTallies(tallies: readonly AnswerTally[]): AnswerTally {
  return {
    answerCount: tallies.reduce((sum, { answerCount }) => sum + answerCount, 0),
    correctCount: tallies.reduce((sum, { correctCount }) => sum + correctCount, 0),
  };
}

/**
 * Returns the change in percentage points from the first to the last training days of the ascending
 * `days`, or null if either group has too few answers.
 */
export function getAccuracyTrend(days: readonly DailyTally[]): number | null {
  const groupSize = Math.min(TREND_DAY_COUNT, Math.floor(days.length / 2));
  const first = sumTallies(days.slice(0, groupSize));
  const last = sumTallies(days.slice(days.length - groupSize));
  if (Math.min(first.answerCount, last.answerCount) < MIN_TREND_ANSWER_COUNT) return null;
  return getAccuracyPercent(last) - getAccuracyPercent(first);
}
