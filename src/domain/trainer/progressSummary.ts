import type { LocalDate } from '../localDate';
import { BOXES, FIRST_LEARNED_BOX, isDue, type Progress } from './leitner';

export interface ProgressSummary {
  totalCount: number;
  /** Indexed by box. */
  boxCounts: number[];
  dueCount: number;
  newCount: number;
  learningCount: number;
  learnedCount: number;
}

export function summarizeProgress<Id>(
  ids: readonly Id[],
  progressById: ReadonlyMap<Id, Progress>,
  today: LocalDate,
): ProgressSummary {
  const boxCounts = BOXES.map(() => 0);
  let dueCount = 0;
  for (const id of ids) {
    const progress = progressById.get(id);
    boxCounts[progress?.box ?? 0]++;
    if (isDue(progress, today)) dueCount++;
  }
  const newCount = boxCounts[0];
  const learnedCount = boxCounts.slice(FIRST_LEARNED_BOX).reduce((sum, count) => sum + count);
  const learningCount = ids.length - newCount - learnedCount;
  return { totalCount: ids.length, boxCounts, dueCount, newCount, learningCount, learnedCount };
}
