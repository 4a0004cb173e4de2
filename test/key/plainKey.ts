/** The key's rules written directly from their definition: the test oracle and benchmark baseline. */
import type { Catalog, Species, Trait, TraitValue } from '~/domain/catalog';
import type { Choice } from '~/domain/key/keyAnswers';

function getPoints(species: Species, trait: Trait, selectedValues: TraitValue[]): number {
  const isHeld = (value: TraitValue) => species.traitValueIds.includes(value.id);
  if (selectedValues.some(isHeld)) return 1;
  return trait.values.some(isHeld) || species.inapplicableTraitIds.includes(trait.id) ? 0 : 0.5;
}

function getSelections(choices: Choice[]) {
  return [...new Set(choices.map(({ trait }) => trait))].map((trait) => ({
    trait,
    values: choices.filter((choice) => choice.trait === trait).map(({ value }) => value),
  }));
}

export function getPlainResults(catalog: Catalog, choices: Choice[]) {
  const selections = getSelections(choices);
  return catalog.species
    .map((species) => {
      const points = selections.map(({ trait, values }) => getPoints(species, trait, values));
      return { species, score: points.reduce((sum, value) => sum + value, 0) / points.length };
    })
    .filter(({ score }) => score >= 0.5)
    .sort(
      (first, second) =>
        second.score - first.score ||
        (first.species.scientificName < second.species.scientificName ? -1 : 1),
    );
}

export function getPlainMatches(catalog: Catalog, choices: Choice[]): Species[] {
  const selections = getSelections(choices);
  return catalog.species.filter((species) =>
    selections.every(({ trait, values }) => getPoints(species, trait, values) > 0),
  );
}

/** Returns the remaining count of each value of `trait`. */
export function getPlainRemainingCounts(catalog: Catalog, choices: Choice[], trait: Trait) {
  const otherChoices = choices.filter((choice) => choice.trait !== trait);
  const matches = getPlainMatches(catalog, otherChoices);
  return trait.values.map(
    (value) => matches.filter((species) => getPoints(species, trait, [value]) > 0).length,
  );
}
