import { cacheStepsPerCatalog } from './cachePerCatalog';
import type { Catalog } from './catalog';
import { completeSteps, type Steps } from './steps';

export const buildTraitIndex = cacheStepsPerCatalog(function* (catalog): Steps<number[][]> {
  const indexesByValueId: number[][] = [];
  for (const trait of catalog.traits) {
    for (const value of trait.values) indexesByValueId[value.id] = [];
  }
  for (const [speciesIndex, { traitValueIds }] of catalog.species.entries()) {
    traitValueIds.forEach((valueId) => indexesByValueId[valueId].push(speciesIndex));
    yield;
  }
  return indexesByValueId;
});

/** By trait value id, the indexes in `catalog.species` of the species that hold the value. */
export function getSpeciesIndexesByValueId(catalog: Catalog): number[][] {
  return completeSteps(buildTraitIndex(catalog));
}
