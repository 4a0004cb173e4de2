import { foldNameToWords } from '../foldName';
import { mapInSteps, type Steps } from '../steps';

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
  /** The indexes of the items that have this name. */
  itemIndexes: number[];
}

export const HEAD_LENGTH = 7;

/** A distinct word or compact name. */
export interface SearchTerm {
  text: string;
  names: IndexedName[];
}

export interface SearchIndex<Item> {
  items: readonly Item[];
  /** Distinct, because items share names such as their family's. */
  names: IndexedName[];
  /** The folded forms of all names, so that one native scan finds the candidates of a query. */
  allText: string;
  /** By name, the offset in `allText` at which its forms end. */
  endOffsets: Int32Array;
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

export function* buildSearchIndex<Item>(
  items: readonly Item[],
  getNames: (item: Item) => SearchName[],
): Steps<SearchIndex<Item>> {
  const names = yield* collectNames(items, getNames);
  const nameTexts = yield* mapInSteps(names, ({ spaced, compact }) => `${spaced} ${compact}`);
  let offset = 0;
  const endOffsets = yield* mapInSteps(nameTexts, (text) => (offset += text.length));
  const terms = yield* collectTerms(names);
  const letterMasks = yield* mapInSteps(terms, ({ text }) => getLetterMask(text));
  const headMasks = yield* mapInSteps(terms, ({ text }) =>
    getLetterMask(text.slice(0, HEAD_LENGTH)),
  );
  return {
    items,
    names,
    allText: nameTexts.join(''),
    endOffsets: new Int32Array(endOffsets),
    terms,
    letterMasks: new Int32Array(letterMasks),
    headMasks: new Int32Array(headMasks),
  };
}

function indexName({ kind, text }: SearchName): IndexedName {
  const { words, compact } = foldText(text);
  const kindRank = NAME_KINDS.indexOf(kind);
  return { kind, text, words, compact, kindRank, spaced: ` ${words.join(' ')}`, itemIndexes: [] };
}

function* collectNames<Item>(
  items: readonly Item[],
  getNames: (item: Item) => SearchName[],
): Steps<IndexedName[]> {
  const namesByKey = new Map<string, IndexedName>();
  for (const [itemIndex, item] of items.entries()) {
    for (const name of getNames(item)) {
      const key = `${name.kind}:${name.text}`;
      if (!namesByKey.has(key)) namesByKey.set(key, indexName(name));
      namesByKey.get(key)!.itemIndexes.push(itemIndex);
    }
    yield;
  }
  return Array.from(namesByKey.values());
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
