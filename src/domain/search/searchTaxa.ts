import { cachePerCatalog } from '../cachePerCatalog';
import type { Catalog, Taxon, TaxonRank } from '../catalog';
import { createSearchIndex, type SearchHit, type SearchName, toSearchNames } from './searchIndex';
import { searchItems } from './searchItems';

function getTaxonNames({ scientificName, commonName, synonyms }: Taxon): SearchName[] {
  return [
    ...toSearchNames('accepted', [scientificName, commonName.de, commonName.en]),
    ...toSearchNames('synonym', synonyms),
  ];
}

const getTaxonSearchIndexes = cachePerCatalog((catalog) => ({
  family: createSearchIndex(catalog.families, getTaxonNames),
  genus: createSearchIndex(catalog.genera, getTaxonNames),
}));

export function searchTaxa(catalog: Catalog, rank: TaxonRank, query: string): SearchHit<Taxon>[] {
  return searchItems(getTaxonSearchIndexes(catalog)[rank], query);
}
