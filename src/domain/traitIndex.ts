import { cachePerCatalog } from './cachePerCatalog';

/** By trait value id, the indexes in `catalog.species` of the species that hold the value. */
export const getSpeciesIndexesByValueId = cachePerCatalog((catalog): number[][] => {
  const indexesByValueId: number[][] = [];
  for (const trait of catalog.traits) {
    for (const value of trait.values) indexesByValueId[value.id] = [];
  }
  catalog.species.forEach((species, speciesIndex) => {
    for (const valueId of species.traitValueIds) indexesByValueId[valueId].push(speciesIndex);
  });
  return indexesByValueId;
});
