import type { Catalog, Species, Trait } from '../catalog';
import { groupBy } from '../groupBy';
import { getSpeciesIndexesByValueId } from '../traitIndex';
import type { Choice } from './keyAnswers';
import { getKeyIndex } from './keyIndex';

const NO_DATA_POINTS = 0.5;
const MIN_LISTED_SCORE = 0.5;

/** A trait with at least one selected value. */
interface TouchedTrait {
  trait: Trait;
  /** By species index: 1 for any selected value, NO_DATA_POINTS, or 0 for a mismatch. */
  points: Float32Array;
}

export interface Scoring {
  touchedTraits: TouchedTrait[];
  /** By species index, from 0 to 1. */
  scores: Float64Array;
  /** By species index, the number of touched traits that contradict the species. */
  mismatchCounts: Uint8Array;
}

export interface KeyResult {
  species: Species;
  score: number;
  mismatchedTraits: Trait[];
  noDataTraits: Trait[];
}

function scoreTrait(catalog: Catalog, trait: Trait, choices: Choice[]): TouchedTrait {
  const points = new Float32Array(catalog.species.length);
  for (const index of getKeyIndex(catalog).noDataSpeciesIndexes[trait.id]) {
    points[index] = NO_DATA_POINTS;
  }
  for (const { value } of choices) {
    for (const index of getSpeciesIndexesByValueId(catalog)[value.id]) points[index] = 1;
  }
  return { trait, points };
}

export function scoreSpecies(catalog: Catalog, choices: Choice[]): Scoring {
  const touchedTraits = Array.from(
    groupBy(choices, (choice) => choice.trait),
    ([trait, traitChoices]) => scoreTrait(catalog, trait, traitChoices),
  );
  const pointSums = new Float64Array(catalog.species.length);
  const mismatchCounts = new Uint8Array(catalog.species.length);
  for (const { points } of touchedTraits) {
    for (let index = 0, { length } = points; index < length; index++) {
      if (points[index] === 0) mismatchCounts[index]++;
      else pointSums[index] += points[index];
    }
  }
  const scores = pointSums.map((sum) => sum / Math.max(touchedTraits.length, 1));
  return { touchedTraits, scores, mismatchCounts };
}

/** Returns the indexes of the listed species by descending score, then by scientific name. */
export function rankSpeciesIndexes({ scores }: Scoring): number[] {
  const listedIndexes: number[] = [];
  scores.forEach((score, index) => {
    if (score >= MIN_LISTED_SCORE) listedIndexes.push(index);
  });
  // The catalogue is in name order and has few distinct scores, so a bucket sort suffices.
  return Array.from(groupBy(listedIndexes, (index) => scores[index]))
    .sort(([firstScore], [secondScore]) => secondScore - firstScore)
    .flatMap(([, indexes]) => indexes);
}

export function getKeyResults(catalog: Catalog, choices: Choice[]): KeyResult[] {
  const scoring = scoreSpecies(catalog, choices);
  const getTraitsWithPoints = (index: number, expectedPoints: number) =>
    scoring.touchedTraits
      .filter(({ points }) => points[index] === expectedPoints)
      .map(({ trait }) => trait);
  return rankSpeciesIndexes(scoring).map((index) => ({
    species: catalog.species[index],
    score: scoring.scores[index],
    mismatchedTraits: getTraitsWithPoints(index, 0),
    noDataTraits: getTraitsWithPoints(index, NO_DATA_POINTS),
  }));
}
