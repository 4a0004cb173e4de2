import { cacheStepsPerCatalog } from '../cachePerCatalog';
import type { Catalog, Taxon, TaxonRank } from '../catalog';
import { completeSteps } from '../steps';
import { buildSearchIndex, type SearchHit, type SearchName, toSearchNames } from './searchIndex';
import { searchItems } from './searchItems';

function getTaxonNames({ scientificName, commonName, synonyms }: Taxon): SearchName[] {
  return [
    ...toSearchNames('accepted', [scientificName, commonName.de, commonName.en]),
    ...toSearchNames('synonym', synonyms),
  ];
}

export const buildTaxonSearchIndexes = cacheStepsPerCatalog(function* (catalog) {
  return {
    family: yield* buildSearchIndex(catalog.families, getTaxonNames),
    genus: yield* buildSearchIndex(catalog.genera, getTaxonNames),
  };
});

export function searchTaxa(catalog: Catalog, rank: TaxonRank, query: string): SearchHit<Taxon>[] {
  return searchItems(completeSteps(buildTaxonSearchIndexes(catalog))[rank], query);
}
