import { foldNameToWords } from '../foldName';
import { completeSteps, mapInSteps, type Steps } from '../steps';

/** Among equally good matches, a name of an earlier kind ranks higher. */
export const NAME_KINDS = ['accepted', 'synonym', 'family'] as const;
export type NameKind = (typeof NAME_KINDS)[number];

export interface SearchName {
  kind: NameKind;
  text: string;
}

export interface FoldedText {
  words: string[];
  /** The words without separators. */
  compact: string;
}

export interface IndexedName extends SearchName, FoldedText {
  kindRank: number;
  /** Each word after a space, so that a word prefix is a substring. */
  spaced: string;
  /** The indexes of the entries that have this name. */
  entryIndexes: number[];
}

export interface SearchEntry<Item> {
  item: Item;
  names: IndexedName[];
  /** The folded forms of all names. One substring test on it rejects most entries. */
  allText: string;
}

export const HEAD_LENGTH = 7;

/** A distinct word or compact name. */
export interface SearchTerm {
  text: string;
  names: IndexedName[];
}

export interface SearchIndex<Item> {
  entries: SearchEntry<Item>[];
  terms: SearchTerm[];
  /** By term. Each near-spelling search reads all of them, so they lie together in memory. */
  letterMasks: Int32Array;
  /** Likewise, for each term's first HEAD_LENGTH letters. */
  headMasks: Int32Array;
}

export interface SearchHit<Item> {
  item: Item;
  /** The best matching name, or null for a blank query. */
  name: SearchName | null;
  isApproximate: boolean;
}

export function toUnrankedHit<Item>(item: Item): SearchHit<Item> {
  return { item, name: null, isApproximate: false };
}

export function toSearchNames(kind: NameKind, texts: (string | null)[]): SearchName[] {
  return texts.filter((text) => text !== null).map((text) => ({ kind, text }));
}

export function foldText(text: string): FoldedText {
  const words = foldNameToWords(text);
  // Joining can form a new "ae", "oe" or "ue", which is folded in a query typed without spaces.
  return { words, compact: words.join('').replace(/([aou])e+/g, '$1') };
}

/** Returns one bit for each distinct letter of the folded `text`. */
export function getLetterMask(text: string): number {
  let mask = 0;
  for (let index = 0; index < text.length; index++) mask |= 1 << (text.charCodeAt(index) % 32);
  return mask;
}

export function createSearchIndex<Item>(
  items: readonly Item[],
  getNames: (item: Item) => SearchName[],
): SearchIndex<Item> {
  return completeSteps(buildSearchIndex(items, getNames));
}

export function* buildSearchIndex<Item>(
  items: readonly Item[],
  getNames: (item: Item) => SearchName[],
): Steps<SearchIndex<Item>> {
  // Items share names, such as their family's, and each is folded once.
  const namesByKey = new Map<string, IndexedName>();
  const getIndexedName = (name: SearchName) => {
    const key = `${name.kind}:${name.text}`;
    if (!namesByKey.has(key)) namesByKey.set(key, indexName(name));
    return namesByKey.get(key)!;
  };
  const entries = yield* mapInSteps(items, (item) => {
    const names = Array.from(new Set(getNames(item).map(getIndexedName)));
    const allText = names.map(({ spaced, compact }) => `${spaced} ${compact}`).join('');
    return { item, names, allText };
  });
  entries.forEach(({ names }, index) => names.forEach((name) => name.entryIndexes.push(index)));
  const terms = yield* collectTerms(Array.from(namesByKey.values()));
  const letterMasks = yield* mapInSteps(terms, ({ text }) => getLetterMask(text));
  const headMasks = yield* mapInSteps(terms, ({ text }) =>
    getLetterMask(text.slice(0, HEAD_LENGTH)),
  );
  return {
    entries,
    terms,
    letterMasks: new Int32Array(letterMasks),
    headMasks: new Int32Array(headMasks),
  };
}

function indexName({ kind, text }: SearchName): IndexedName {
  const { words, compact } = foldText(text);
  const kindRank = NAME_KINDS.indexOf(kind);
  return { kind, text, words, compact, kindRank, spaced: ` ${words.join(' ')}`, entryIndexes: [] };
}

function* collectTerms(names: IndexedName[]): Steps<SearchTerm[]> {
  const termsByText = new Map<string, SearchTerm>();
  for (const name of names) {
    for (const text of [...name.words, name.compact]) {
      if (!termsByText.has(text)) termsByText.set(text, { text, names: [] });
      termsByText.get(text)!.names.push(name);
    }
    yield;
  }
  return Array.from(termsByText.values());
}
