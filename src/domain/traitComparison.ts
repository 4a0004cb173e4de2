import {
  type Catalog,
  getHeldValues,
  type Language,
  ORGANS,
  type Species,
  type Trait,
  type TraitValue,
} from './catalog';
import type { Difference } from './portraits';

export interface TraitComparison {
  trait: Trait;
  ownValues: TraitValue[];
  otherValues: TraitValue[];
}

function compareTraits(own: Species, other: Species, catalog: Catalog): TraitComparison[] {
  return ORGANS.flatMap((category) => catalog.traits.filter((trait) => trait.category === category))
    .map((trait) => ({
      trait,
      ownValues: getHeldValues(own, trait),
      otherValues: getHeldValues(other, trait),
    }))
    .filter(({ ownValues, otherValues }) => ownValues.length > 0 && otherValues.length > 0);
}

function countSharedValues({ ownValues, otherValues }: TraitComparison): number {
  return ownValues.filter((value) => otherValues.includes(value)).length;
}

function isIdentical(comparison: TraitComparison): boolean {
  const { ownValues, otherValues } = comparison;
  return countSharedValues(comparison) === Math.max(ownValues.length, otherValues.length);
}

/** Groups the traits for which both species have data. Each group has the flower's traits first. */
export function groupTraitComparisons(own: Species, other: Species, catalog: Catalog) {
  const comparisons = compareTraits(own, other, catalog);
  return {
    separating: comparisons.filter((comparison) => countSharedValues(comparison) === 0),
    overlapping: comparisons.filter(
      (comparison) => countSharedValues(comparison) > 0 && !isIdentical(comparison),
    ),
    identical: comparisons.filter(isIdentical),
  };
}

export function formatTraitValues(values: TraitValue[], language: Language): string {
  return values.map((value) => value.label[language]).join(', ');
}

export function describeComparison(comparison: TraitComparison, language: Language): Difference {
  return {
    character: comparison.trait.label[language],
    ownState: formatTraitValues(comparison.ownValues, language),
    otherState: formatTraitValues(comparison.otherValues, language),
  };
}
