import { findNearNames } from './nearSpellings';
import {
  type FoldedText,
  foldText,
  type IndexedName,
  NAME_KINDS,
  type SearchHit,
  type SearchIndex,
  toUnrankedHit,
} from './searchIndex';

const MATCH_RANKS = { wholeName: 0, namePrefix: 1, wordPrefixes: 2, substring: 3 };
const NO_MATCH = Infinity;
// German compounds end in their head ("Hornklee"), but shorter substrings match almost anything.
const MIN_SUBSTRING_LENGTH = 3;

/**
 * Returns the hits for `query`, best first and otherwise in the order of the index. Near spellings
 * count only if nothing matches as typed. A blank query returns every item.
 */
export function searchItems<Item>(index: SearchIndex<Item>, query: string): SearchHit<Item>[] {
  if (query.trim() === '') return index.items.map(toUnrankedHit);
  const foldedQuery = foldText(query);
  if (foldedQuery.words.length === 0) return [];

  const [firstWord] = foldedQuery.words;
  const isPrefixOnly = foldedQuery.compact.length < MIN_SUBSTRING_LENGTH;
  const requiredText = isPrefixOnly ? ` ${firstWord}` : firstWord;
  const candidates = findNamesContaining(index, requiredText);
  const hits = rankItems(index.items, candidates, createNameRanker(foldedQuery), false);
  if (hits.length > 0) return hits;

  const editCounts = findNearNames(index, foldedQuery);
  const nearNames = Array.from(editCounts.keys());
  return rankItems(index.items, nearNames, (name) => editCounts.get(name)!, true);
}

function findNamesContaining(
  { names, allText, endOffsets }: SearchIndex<unknown>,
  text: string,
): IndexedName[] {
  const foundNames: IndexedName[] = [];
  let nameIndex = 0;
  let offset = allText.indexOf(text);
  while (offset >= 0) {
    while (endOffsets[nameIndex] <= offset) nameIndex++;
    foundNames.push(names[nameIndex]);
    offset = allText.indexOf(text, endOffsets[nameIndex]);
  }
  return foundNames;
}

function createNameRanker({ words, compact }: FoldedText): (name: IndexedName) => number {
  const wordPrefixes = words.map((word) => ` ${word}`).sort((a, b) => b.length - a.length);
  return (name) => {
    const offset = name.compact.indexOf(compact);
    if (offset === 0) {
      return name.compact === compact ? MATCH_RANKS.wholeName : MATCH_RANKS.namePrefix;
    }
    if (hasWordPrefixes(name, wordPrefixes)) return MATCH_RANKS.wordPrefixes;
    return offset > 0 && compact.length >= MIN_SUBSTRING_LENGTH ? MATCH_RANKS.substring : NO_MATCH;
  };
}

/** Whether each of `wordPrefixes`, longest first, starts a different word of `name`. */
function hasWordPrefixes(name: IndexedName, wordPrefixes: string[]): boolean {
  let unmatchedWords = name.spaced;
  for (let index = 0; index < wordPrefixes.length; index++) {
    if (!unmatchedWords.includes(wordPrefixes[index])) return false;
    unmatchedWords = unmatchedWords.replace(wordPrefixes[index], '');
  }
  return true;
}

/** Ranks each item by its best name. Ranks are small integers, so a bucket sort suffices. */
function rankItems<Item>(
  items: readonly Item[],
  names: IndexedName[],
  getMatchRank: (name: IndexedName) => number,
  isApproximate: boolean,
): SearchHit<Item>[] {
  const bestRanks = new Float32Array(items.length).fill(NO_MATCH);
  const bestNames = new Array<IndexedName>(items.length);
  for (const name of names) {
    const rank = getMatchRank(name) * NAME_KINDS.length + name.kindRank;
    for (const itemIndex of name.itemIndexes) {
      if (rank >= bestRanks[itemIndex]) continue;
      bestRanks[itemIndex] = rank;
      bestNames[itemIndex] = name;
    }
  }
  const hitsByRank: SearchHit<Item>[][] = [];
  // `forEach` skips the holes, which are the items without a match.
  bestNames.forEach((name, itemIndex) => {
    (hitsByRank[bestRanks[itemIndex]] ??= []).push({ item: items[itemIndex], name, isApproximate });
  });
  return hitsByRank.flat();
}
