import type { LevelCode } from '../catalog';
import { type SearchHit, toUnrankedHit } from './searchIndex';

export interface ListResults<Item> {
  hits: SearchHit<Item>[];
  isSearch: boolean;
  /** Whether the level filter excludes any hit. */
  hasHiddenHits: boolean;
}

interface ListRequest<Item> {
  sortedItems: Item[];
  search: (query: string) => SearchHit<Item>[];
  query: string;
  level: LevelCode | null;
}

export function isInLevel(item: { levels: LevelCode[] }, level: LevelCode | null): boolean {
  return level === null || item.levels.includes(level);
}

/** Returns the rows of a level: `sortedItems` for a blank query, otherwise the hits, best first. */
export function getListResults<Item extends { levels: LevelCode[] }>(
  request: ListRequest<Item>,
): ListResults<Item> {
  const { sortedItems, search, query, level } = request;
  const isSearch = query.trim() !== '';
  const allHits = isSearch ? search(query) : sortedItems.map(toUnrankedHit);
  const hits = allHits.filter(({ item }) => isInLevel(item, level));
  return { hits, isSearch, hasHiddenHits: hits.length < allHits.length };
}
