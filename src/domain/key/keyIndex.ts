import { cacheStepsPerCatalog } from '../cachePerCatalog';
import type { Catalog } from '../catalog';
import { completeSteps, mapInSteps, type Steps } from '../steps';

/** Species are identified by their index in `catalog.species`. */
interface KeyIndex {
  /** The length of an array that is indexed by value id. */
  valueIdLimit: number;
  /** By trait id, the species to which the trait applies but which hold none of its values. */
  noDataSpeciesIndexes: number[][];
  /** By species index, parallel to `traitValueIds`: 1 / the species' value count in that trait. */
  answerProbabilities: number[][];
}

export const buildKeyIndex = cacheStepsPerCatalog(function* (catalog): Steps<KeyIndex> {
  const traitIdsByValueId: number[] = [];
  const noDataSpeciesIndexes: number[][] = [];
  for (const trait of catalog.traits) {
    noDataSpeciesIndexes[trait.id] = [];
    for (const value of trait.values) traitIdsByValueId[value.id] = trait.id;
  }

  const answerProbabilities = yield* mapInSteps(catalog.species, (species, speciesIndex) => {
    const valueCounts = new Uint8Array(noDataSpeciesIndexes.length);
    for (const valueId of species.traitValueIds) valueCounts[traitIdsByValueId[valueId]]++;
    const inapplicableTraitIds = new Set(species.inapplicableTraitIds);
    for (const { id } of catalog.traits) {
      if (valueCounts[id] === 0 && !inapplicableTraitIds.has(id)) {
        noDataSpeciesIndexes[id].push(speciesIndex);
      }
    }
    return species.traitValueIds.map((valueId) => 1 / valueCounts[traitIdsByValueId[valueId]]);
  });
  return { valueIdLimit: traitIdsByValueId.length, noDataSpeciesIndexes, answerProbabilities };
});

export function getKeyIndex(catalog: Catalog): KeyIndex {
  return completeSteps(buildKeyIndex(catalog));
}
