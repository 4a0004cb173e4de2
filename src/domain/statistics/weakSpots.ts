import { type Catalog, getSpeciesByIds, type Species, type Taxon } from '../catalog';
import { groupBy } from '../groupBy';
import { type AnswerTally, sumTallies } from './accuracy';

const MAX_ROW_COUNT = 3;
const MIN_FAMILY_ANSWER_COUNT = 5;

export interface WeakFamily extends AnswerTally {
  family: Taxon;
  /** The family's members in scope. */
  members: Species[];
}

/** Wrong answers in either direction between two species. */
export interface Confusion {
  firstSpeciesId: number;
  secondSpeciesId: number;
  count: number;
}

export interface ConfusedPair {
  first: Species;
  second: Species;
  count: number;
}

/** Returns the families with the lowest accuracy, among those with enough answers and an error. */
export function findWeakestFamilies(
  scopeSpecies: readonly Species[],
  talliesBySpeciesId: ReadonlyMap<number, AnswerTally>,
): WeakFamily[] {
  const getAccuracy = ({ answerCount, correctCount }: AnswerTally) => correctCount / answerCount;
  return Array.from(groupBy(scopeSpecies, ({ family }) => family.id).values(), (members) => ({
    family: members[0].family,
    members,
    ...sumTallies(members.flatMap(({ id }) => talliesBySpeciesId.get(id) ?? [])),
  }))
    .filter((tally) => tally.answerCount >= MIN_FAMILY_ANSWER_COUNT && getAccuracy(tally) < 1)
    .sort((a, b) => getAccuracy(a) - getAccuracy(b) || b.answerCount - a.answerCount)
    .slice(0, MAX_ROW_COUNT);
}

/** Returns the first of the descending `confusions` whose species the installed pack has. */
export function findConfusedPairs(
  confusions: readonly Confusion[],
  catalog: Catalog,
): ConfusedPair[] {
  return confusions
    .flatMap(({ firstSpeciesId, secondSpeciesId, count }) => {
      const [first, second] = getSpeciesByIds(catalog, [firstSpeciesId, secondSpeciesId]);
      return second ? { first, second, count } : [];
    })
    .slice(0, MAX_ROW_COUNT);
}
