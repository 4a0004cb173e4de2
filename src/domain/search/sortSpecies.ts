import type { Species } from '../catalog';
import { getCommonName, type NamePreference } from '../commonName';
import { sortByName } from './sortByName';

export const SPECIES_SORTS = ['scientific', 'common'] as const;
export type SpeciesSort = (typeof SPECIES_SORTS)[number];

export function getSortName(
  species: Species,
  sort: SpeciesSort,
  namePreference: NamePreference,
): string {
  return sort === 'scientific' ? species.scientificName : getCommonName(species, namePreference);
}

/** Returns a sorted copy. Common names are sorted as they are displayed. */
export function sortSpecies(
  species: readonly Species[],
  sort: SpeciesSort,
  namePreference: NamePreference,
): Species[] {
  return sortByName(species, (entry) => getSortName(entry, sort, namePreference));
}
