import { cacheStepsPerCatalog } from '../cachePerCatalog';
import type { Catalog, Species } from '../catalog';
import { completeSteps } from '../steps';
import { buildSearchIndex, type SearchHit, type SearchName, toSearchNames } from './searchIndex';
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

export const buildSpeciesSearchIndex = cacheStepsPerCatalog((catalog) =>
  buildSearchIndex(catalog.species, getSpeciesNames),
);

/** Searches names, synonyms and families. A blank query returns every species. */
export function searchSpecies(catalog: Catalog, query: string): SearchHit<Species>[] {
  return searchItems(completeSteps(buildSpeciesSearchIndex(catalog)), query);
}
