import type { Catalog } from '../catalog';
import { getSpeciesIndexesByValueId } from '../traitIndex';
import { getKeyIndex } from './keyIndex';
import type { Scoring } from './scoring';

/** How the trait values are distributed over the species with at most `maxMismatchCount`. */
export interface ValueDistribution {
  maxMismatchCount: number;
  speciesCount: number;
  /** By value id, the species that hold the value or have no data for its trait. */
  remainingCounts: number[];
  /** By value id, the expected number of species for which a user would select the value. */
  answerWeights: number[];
}

export function getValueDistribution(
  catalog: Catalog,
  { mismatchCounts }: Scoring,
  maxMismatchCount: number,
): ValueDistribution {
  const { valueIdLimit, noDataSpeciesIndexes, answerProbabilities } = getKeyIndex(catalog);
  const remainingCounts = new Array<number>(valueIdLimit).fill(0);
  const answerWeights = new Array<number>(valueIdLimit).fill(0);
  const isIncluded = (speciesIndex: number) => mismatchCounts[speciesIndex] <= maxMismatchCount;

  let speciesCount = 0;
  catalog.species.forEach(({ traitValueIds }, speciesIndex) => {
    if (!isIncluded(speciesIndex)) return;
    speciesCount++;
    const probabilities = answerProbabilities[speciesIndex];
    for (let index = 0, { length } = traitValueIds; index < length; index++) {
      const valueId = traitValueIds[index];
      remainingCounts[valueId]++;
      answerWeights[valueId] += probabilities[index];
    }
  });
  for (const trait of catalog.traits) {
    const noDataCount = noDataSpeciesIndexes[trait.id].filter(isIncluded).length;
    if (noDataCount > 0) for (const value of trait.values) remainingCounts[value.id] += noDataCount;
  }
  return { maxMismatchCount, speciesCount, remainingCounts, answerWeights };
}

/**
 * Returns, by value id, the match count if that value were the only selection in its trait.
 * `matches` is the distribution over the species without a mismatch.
 */
export function countRemainingSpecies(
  catalog: Catalog,
  { touchedTraits, mismatchCounts }: Scoring,
  matches: ValueDistribution,
): number[] {
  const remainingCounts = [...matches.remainingCounts];
  for (const { trait, points } of touchedTraits) {
    const isExcludedOnlyByTrait = (index: number) =>
      mismatchCounts[index] === 1 && points[index] === 0;
    for (const { id } of trait.values) {
      const holderIndexes = getSpeciesIndexesByValueId(catalog)[id];
      remainingCounts[id] += holderIndexes.filter(isExcludedOnlyByTrait).length;
    }
  }
  return remainingCounts;
}
