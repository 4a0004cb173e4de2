import { cachePerCatalog } from '../cachePerCatalog';
import type { Catalog, Species, Trait } from '../catalog';
import { type Choice, getChoices, type KeyAnswers } from './keyAnswers';
import { rankSpeciesIndexes, scoreSpecies, type Scoring } from './scoring';
import { suggestTrait } from './suggestion';
import { countRemainingSpecies, getValueDistribution, type ValueDistribution } from './valueCounts';

/** Everything that the key screen derives from the answers. */
export interface KeySummary {
  choices: Choice[];
  /** The number of species that no touched trait contradicts. */
  matchCount: number;
  /** The number of other listed species. */
  closeCount: number;
  /** The matching species by rank, or the close ones if none matches. */
  candidates: Species[];
  /** By value id, the match count if that value were the only selection in its trait. */
  remainingCounts: number[];
  /** The touched traits, and those that apply to a species with the lowest mismatch count. */
  applicableTraits: Set<Trait>;
  suggestedTrait: Trait | null;
}

/** Raises the mismatch limit of `distribution` until it covers `minSpeciesCount` species. */
function widenDistribution(
  catalog: Catalog,
  scoring: Scoring,
  distribution: ValueDistribution,
  minSpeciesCount: number,
): ValueDistribution {
  let widened = distribution;
  while (widened.speciesCount < Math.min(minSpeciesCount, catalog.species.length)) {
    widened = getValueDistribution(catalog, scoring, widened.maxMismatchCount + 1);
  }
  return widened;
}

export function summarizeKey(catalog: Catalog, answers: KeyAnswers): KeySummary {
  const choices = getChoices(catalog, answers);
  const scoring = scoreSpecies(catalog, choices);
  const rankedIndexes = rankSpeciesIndexes(scoring);
  const matchIndexes = rankedIndexes.filter((index) => scoring.mismatchCounts[index] === 0);

  const matches = getValueDistribution(catalog, scoring, 0);
  const bestMatches = widenDistribution(catalog, scoring, matches, 1);
  const touchedTraits = new Set(choices.map(({ trait }) => trait));
  const applicableTraits = catalog.traits.filter(
    (trait) =>
      touchedTraits.has(trait) ||
      trait.values.some(({ id }) => bestMatches.remainingCounts[id] > 0),
  );
  const unansweredTraits = applicableTraits.filter(
    (trait) => !touchedTraits.has(trait) && !answers.skippedTraitCodes.includes(trait.code),
  );
  // A single match may rest on a wrong answer, so it is compared with the next best species.
  const comparedSpecies = widenDistribution(catalog, scoring, bestMatches, 2);

  const candidateIndexes = matchIndexes.length > 0 ? matchIndexes : rankedIndexes;
  return {
    choices,
    matchCount: matches.speciesCount,
    closeCount: rankedIndexes.length - matchIndexes.length,
    candidates:
      choices.length === 0
        ? catalog.species
        : candidateIndexes.map((index) => catalog.species[index]),
    remainingCounts: countRemainingSpecies(catalog, scoring, matches),
    applicableTraits: new Set(applicableTraits),
    suggestedTrait: suggestTrait(unansweredTraits, comparedSpecies),
  };
}

const getSummaryCache = cachePerCatalog(() => new WeakMap<KeyAnswers, KeySummary>());

/** `summarizeKey`, computed once for each `answers` object. */
export function getKeySummary(catalog: Catalog, answers: KeyAnswers): KeySummary {
  const cache = getSummaryCache(catalog);
  if (!cache.has(answers)) cache.set(answers, summarizeKey(catalog, answers));
  return cache.get(answers)!;
}
