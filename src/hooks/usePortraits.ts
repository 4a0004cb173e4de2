import type { UseQueryResult } from '@tanstack/react-query';

import { readSpeciesImages } from '~/db/content/images';
import { readLookalikes, readSpeciesPortrait, readTaxonPortrait } from '~/db/content/portraits';
import type { Taxon } from '~/domain/catalog';
import type { Lookalike, SpeciesImage, SpeciesPortrait, TaxonPortrait } from '~/domain/portraits';

import { useContentQuery } from './useContent';

export function useSpeciesPortrait(speciesId: number): UseQueryResult<SpeciesPortrait> {
  return useContentQuery(['speciesPortrait', speciesId], (connection, language) =>
    readSpeciesPortrait(connection, speciesId, language),
  );
}

export function useSpeciesImages(speciesId: number): UseQueryResult<SpeciesImage[]> {
  return useContentQuery(['speciesImages', speciesId], (connection) =>
    readSpeciesImages(connection, speciesId),
  );
}

export function useLookalikes(speciesId: number): UseQueryResult<Lookalike[]> {
  return useContentQuery(['lookalikes', speciesId], (connection, language) =>
    readLookalikes(connection, speciesId, language),
  );
}

export function useTaxonPortrait(taxon: Taxon): UseQueryResult<TaxonPortrait> {
  return useContentQuery(['taxonPortrait', taxon.rank, taxon.id], (connection, language) =>
    readTaxonPortrait(connection, taxon, language),
  );
}
