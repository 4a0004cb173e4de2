import type { Progress } from '../trainer/leitner';

const MIN_CHECKED_SPECIES_COUNT = 20;

export interface Readiness {
  /** From 0 to 1. Null while `checkedCount` is below `requiredCount`. */
  fraction: number | null;
  /** Species with a recall answer that counts. */
  checkedCount: number;
  requiredCount: number;
  recalledCount: number;
  seenCount: number;
  totalCount: number;
}

/**
 * Estimates the share of `speciesIds` that the learner can name: the recall rate of the checked
 * species, applied to those that have been seen.
 */
export function getReadiness(
  speciesIds: readonly number[],
  progressById: ReadonlyMap<number, Progress>,
  isRecalledById: ReadonlyMap<number, boolean>,
): Readiness {
  const totalCount = speciesIds.length;
  const checkedCount = speciesIds.filter((id) => isRecalledById.has(id)).length;
  const recalledCount = speciesIds.filter((id) => isRecalledById.get(id)).length;
  const seenCount = speciesIds.filter(
    (id) => progressById.has(id) || isRecalledById.has(id),
  ).length;
  const requiredCount = Math.min(MIN_CHECKED_SPECIES_COUNT, totalCount);
  const hasEnoughAnswers = checkedCount > 0 && checkedCount >= requiredCount;
  const fraction = hasEnoughAnswers
    ? (recalledCount / checkedCount) * (seenCount / totalCount)
    : null;
  return { fraction, checkedCount, requiredCount, recalledCount, seenCount, totalCount };
}
