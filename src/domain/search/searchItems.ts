import { findNearNames } from './nearSpellings';
import {
  type FoldedText,
  foldText,
  type IndexedName,
  NAME_KINDS,
  type SearchEntry,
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
  if (query.trim() === '') return index.entries.map(({ item }) => toUnrankedHit(item));
  const foldedQuery = foldText(query);
  if (foldedQuery.words.length === 0) return [];

  const [firstWord] = foldedQuery.words;
  const isPrefixOnly = foldedQuery.compact.length < MIN_SUBSTRING_LENGTH;
  const requiredText = isPrefixOnly ? ` ${firstWord}` : firstWord;
  const candidates = index.entries.filter(({ allText }) => allText.includes(requiredText));
  const hits = rankEntries(candidates, createNameRanker(foldedQuery), false);
  if (hits.length > 0) return hits;

  const editCounts = findNearNames(index, foldedQuery);
  const nearIndexes = new Set(Array.from(editCounts.keys()).flatMap((name) => name.entryIndexes));
  const nearEntries = Array.from(nearIndexes)
    .sort((a, b) => a - b)
    .map((entryIndex) => index.entries[entryIndex]);
  return rankEntries(nearEntries, (name) => editCounts.get(name) ?? NO_MATCH, true);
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

/** Ranks are small integers, so a bucket sort orders the hits in linear time. */
function rankEntries<Item>(
  entries: SearchEntry<Item>[],
  getMatchRank: (name: IndexedName) => number,
  isApproximate: boolean,
): SearchHit<Item>[] {
  const hitsByRank: SearchHit<Item>[][] = [];
  for (const { item, names } of entries) {
    let bestRank = NO_MATCH;
    let bestName = null;
    for (let index = 0; index < names.length; index++) {
      const name = names[index];
      const rank = getMatchRank(name) * NAME_KINDS.length + name.kindRank;
      if (rank < bestRank) {
        bestRank = rank;
        bestName = name;
      }
    }
    if (bestName) (hitsByRank[bestRank] ??= []).push({ item, name: bestName, isApproximate });
  }
  return hitsByRank.flat();
}
