import { compareStrings } from '../compareStrings';

/** Returns the form in which names are sorted: Ä as A, ß as ss, and word by word. */
function getSortKey(name: string): string {
  return name
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/ß/g, 'ss')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

/** Returns a sorted copy. */
export function sortByName<Item>(items: readonly Item[], getName: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, key: getSortKey(getName(item)) }))
    .sort((a, b) => compareStrings(a.key, b.key))
    .map(({ item }) => item);
}

/** By upper-case initial, the index of the first of the sorted `names` that starts with it. */
export function getFirstIndexesByInitial(names: string[]): Map<string, number> {
  const indexesByInitial = new Map<string, number>();
  names.forEach((name, index) => {
    const initial = getSortKey(name).charAt(0).toUpperCase();
    if (!indexesByInitial.has(initial)) indexesByInitial.set(initial, index);
  });
  return indexesByInitial;
}
