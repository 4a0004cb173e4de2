import {
  type Catalog,
  findTaxon,
  getLevelSpecies,
  getSpeciesByIds,
  type LevelCode,
  type Species,
  type TaxonRank,
} from '../catalog';
import type { OwnList } from '../ownList';

/** The set of species that a session or a statistic covers. */
export type Scope =
  | { kind: 'level'; level: LevelCode }
  | { kind: 'list'; listId: string }
  | { kind: 'taxon'; rank: TaxonRank; scientificName: string }
  | { kind: 'species'; speciesIds: number[] };

export const DEFAULT_SCOPE: Scope = { kind: 'level', level: 'L1' };

/** Returns DEFAULT_SCOPE if `scope` is a list that no longer exists. */
export function replaceDeletedList(scope: Scope, lists: OwnList[]): Scope {
  const isDeleted = scope.kind === 'list' && !lists.some(({ id }) => id === scope.listId);
  return isDeleted ? DEFAULT_SCOPE : scope;
}

/** Returns no species for a deleted list or for a taxon that the installed pack lacks. */
export function getScopeSpecies(scope: Scope, catalog: Catalog, lists: OwnList[]): Species[] {
  switch (scope.kind) {
    case 'level':
      return getLevelSpecies(catalog, scope.level);
    case 'list':
      return getSpeciesByIds(
        catalog,
        lists.find(({ id }) => id === scope.listId)?.speciesIds ?? [],
      );
    case 'taxon':
      return getSpeciesByIds(
        catalog,
        findTaxon(catalog, scope.rank, scope.scientificName)?.speciesIds ?? [],
      );
    case 'species':
      return getSpeciesByIds(catalog, scope.speciesIds);
  }
}

/** Returns the text that identifies `scope` in user records and query keys. */
export function formatScopeKey(scope: Scope): string {
  switch (scope.kind) {
    case 'level':
      return `level:${scope.level}`;
    case 'list':
      return `list:${scope.listId}`;
    case 'taxon':
      return `${scope.rank}:${scope.scientificName}`;
    case 'species':
      return `species:${scope.speciesIds.join(',')}`;
  }
}
