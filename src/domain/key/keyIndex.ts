import { cachePerCatalog } from '../cachePerCatalog';

export interface KeyIndex {
  /** The length of an array that is indexed by value id. */
  valueIdLimit: number;
  /** By value id. */
  traitIds: number[];
  /** By trait id, the species to which the trait applies but which hold none of its values. */
  noDataSpeciesIndexes: number[][];
  /** By species index, parallel to `traitValueIds`: 1 / the species' value count in that trait. */
  answerProbabilities: number[][];
}

/** Species are identified by their index in `catalog.species`. */
export const getKeyIndex = cachePerCatalog((catalog): KeyIndex => {
  const traitIds: number[] = [];
  const noDataSpeciesIndexes: number[][] = [];
  for (const trait of catalog.traits) {
    noDataSpeciesIndexes[trait.id] = [];
    for (const value of trait.values) traitIds[value.id] = trait.id;
  }

  const answerProbabilities = catalog.species.map((species, speciesIndex) => {
    const valueCounts = new Uint8Array(noDataSpeciesIndexes.length);
    for (const valueId of species.traitValueIds) valueCounts[traitIds[valueId]]++;
    const inapplicableTraitIds = new Set(species.inapplicableTraitIds);
    for (const { id } of catalog.traits) {
      if (valueCounts[id] === 0 && !inapplicableTraitIds.has(id)) {
        noDataSpeciesIndexes[id].push(speciesIndex);
      }
    }
    return species.traitValueIds.map((valueId) => 1 / valueCounts[traitIds[valueId]]);
  });
  return { valueIdLimit: traitIds.length, traitIds, noDataSpeciesIndexes, answerProbabilities };
});
