import { cachePerCatalog } from '../cachePerCatalog';
import type { Catalog, Species } from '../catalog';
import { createSearchIndex, type SearchHit, type SearchName, toSearchNames } from './searchIndex';
import { searchItems } from './searchItems';

export function getSpeciesNames(species: Species): SearchName[] {
  const { scientificName, commonNameDe, commonNameDeCh, commonNameEn, family } = species;
  return [
    ...toSearchNames('accepted', [scientificName, commonNameDe, commonNameDeCh, commonNameEn]),
    ...toSearchNames('synonym', [species.germanChecklistName, ...species.synonyms]),
    ...toSearchNames('family', [
      family.scientificName,
      family.commonName.de,
      family.commonName.en,
      ...family.synonyms,
    ]),
  ];
}

export const getSpeciesSearchIndex = cachePerCatalog((catalog) =>
  createSearchIndex(catalog.species, getSpeciesNames),
);

/** Searches names, synonyms and families. A blank query returns every species. */
export function searchSpecies(catalog: Catalog, query: string): SearchHit<Species>[] {
  return searchItems(getSpeciesSearchIndex(catalog), query);
}
