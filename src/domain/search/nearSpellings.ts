import { distance } from 'fastest-levenshtein';

import { type FoldedText, getLetterMask, type IndexedName, type SearchTerm } from './searchIndex';
import { isOneTypoApart } from '../names/isOneTypoApart';

const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 8;

/** Returns the names that `query` matches within a few edits, each with its edit count. */
export function findNearNames(terms: SearchTerm[], query: FoldedText): Map<IndexedName, number> {
  const [firstMatches, ...otherMatches] = query.words.map((word) => matchWord(terms, word));
  const editCounts = new Map<IndexedName, number>();
  firstMatches.forEach((firstEditCount, name) => {
    const editCount = otherMatches.reduce(
      (sum, matches) => sum + (matches.get(name) ?? Infinity),
      firstEditCount,
    );
    if (editCount < Infinity) editCounts.set(name, editCount);
  });
  // The query may divide a name into words differently than the catalogue does.
  const isRetriedCompact = editCounts.size === 0 && otherMatches.length > 0;
  return isRetriedCompact ? matchWord(terms, query.compact) : editCounts;
}

function matchWord(terms: SearchTerm[], word: string): Map<IndexedName, number> {
  const maxEditCount = getMaxEditCount(word);
  const wordMask = getLetterMask(word);
  const editCounts = new Map<IndexedName, number>();
  for (const term of terms) {
    // Each letter of `word` that the term lacks costs at least one edit.
    if (hasMoreBitsThan(wordMask & ~term.letterMask, maxEditCount)) continue;
    const editCount = countPrefixEdits(word, term.text, maxEditCount);
    if (editCount > maxEditCount) continue;
    for (const name of term.names) {
      editCounts.set(name, Math.min(editCount, editCounts.get(name) ?? Infinity));
    }
  }
  return editCounts;
}

function getMaxEditCount(word: string): number {
  if (word.length >= MIN_LENGTH_FOR_TWO_EDITS) return 2;
  return word.length >= MIN_LENGTH_FOR_ONE_EDIT ? 1 : 0;
}

function hasMoreBitsThan(mask: number, bitCount: number): boolean {
  let remainingMask = mask;
  for (let index = 0; index < bitCount; index++) remainingMask &= remainingMask - 1;
  return remainingMask !== 0;
}

/** Returns the edits that turn `word` into a prefix of `term`, exact up to `maxEditCount`. */
function countPrefixEdits(word: string, term: string, maxEditCount: number): number {
  if (term.startsWith(word)) return 0;
  const longestPrefix = term.slice(0, word.length + maxEditCount);
  if (maxEditCount === 0) return Infinity;
  if (hasMoreBitsThan(getLetterMask(word) & ~getLetterMask(longestPrefix), maxEditCount)) {
    return Infinity;
  }
  // Levenshtein distance counts a swap of neighbours as two edits.
  if (isOneTypoApart(word, term.slice(0, word.length))) return 1;
  let editCount = Infinity;
  for (let length = word.length - maxEditCount; length <= longestPrefix.length; length++) {
    editCount = Math.min(editCount, distance(word, term.slice(0, length)));
  }
  return editCount;
}
