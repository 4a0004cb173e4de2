import type { Catalog } from './catalog';
import { buildKeyIndex } from './key/keyIndex';
import { buildNameIndex } from './names/nameIndex';
import { buildSpeciesSearchIndex } from './search/searchSpecies';
import { buildTaxonSearchIndexes } from './search/searchTaxa';
import type { Steps } from './steps';
import { buildTraitIndex } from './traitIndex';

/**
 * Builds the indexes ahead of their first use, in the order in which a user can reach them. Code
 * that needs one earlier runs its remaining steps.
 */
export function* buildCatalogIndexes(catalog: Catalog): Steps<void> {
  yield* buildTraitIndex(catalog);
  yield* buildKeyIndex(catalog);
  yield* buildSpeciesSearchIndex(catalog);
  yield* buildTaxonSearchIndexes(catalog);
  yield* buildNameIndex(catalog);
}
