import { distance } from 'fastest-levenshtein';

import {
  type FoldedText,
  getLetterMask,
  HEAD_LENGTH,
  type IndexedName,
  type SearchIndex,
  type SearchTerm,
} from './searchIndex';
import { isOneTypoApart } from '../names/isOneTypoApart';

type TermIndex = Pick<SearchIndex<unknown>, 'terms' | 'letterMasks' | 'headMasks'>;

const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 8;

/** Returns the names that `query` matches within a few edits, each with its edit count. */
export function findNearNames(index: TermIndex, query: FoldedText): Map<IndexedName, number> {
  const [firstMatches, ...otherMatches] = query.words.map((word) => matchWord(index, word));
  const editCounts = new Map<IndexedName, number>();
  firstMatches.forEach((firstEditCount, name) => {
    const editCount = otherMatches.reduce(
      (sum, matches) => sum + (matches.get(name) ?? Infinity),
      firstEditCount,
    );
    // Without an edit, the name failed as typed only because query words share one of its words.
    if (editCount > 0 && editCount < Infinity) editCounts.set(name, editCount);
  });
  // The query may divide a name into words differently than the catalogue does.
  const isRetriedCompact = editCounts.size === 0 && otherMatches.length > 0;
  return isRetriedCompact ? matchWord(index, query.compact) : editCounts;
}

function matchWord(index: TermIndex, word: string): Map<IndexedName, number> {
  const maxEditCount = getMaxEditCount(word);
  const editCounts = new Map<IndexedName, number>();
  for (const term of selectCandidates(index, word, maxEditCount)) {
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

/**
 * Rejects terms without computing a distance. Each letter of `word` costs an edit if the term lacks
 * it, and so does each of its first letters that the term's head lacks.
 */
function selectCandidates(
  { terms, letterMasks, headMasks }: TermIndex,
  word: string,
  maxEditCount: number,
): SearchTerm[] {
  const letterMask = getLetterMask(word);
  const headMask = getLetterMask(word.slice(0, HEAD_LENGTH - maxEditCount));
  const candidates: SearchTerm[] = [];
  for (let index = 0; index < terms.length; index++) {
    let missingMask = (letterMask & ~letterMasks[index]) | (headMask & ~headMasks[index]);
    // Each edit clears the lowest bit.
    for (let edit = 0; edit < maxEditCount; edit++) missingMask &= missingMask - 1;
    if (missingMask === 0) candidates.push(terms[index]);
  }
  return candidates;
}

/** Returns the edits that turn `word` into a prefix of `term`, exact up to `maxEditCount`. */
function countPrefixEdits(word: string, term: string, maxEditCount: number): number {
  if (term.startsWith(word)) return 0;
  const prefix = term.slice(0, word.length);
  // Levenshtein distance counts a swap of neighbours as two edits.
  if (isOneTypoApart(word, prefix)) return 1;
  let editCount = distance(word, prefix);
  // A prefix that is one letter longer or shorter saves at most one edit.
  if (editCount > 2 * maxEditCount) return editCount;
  for (let length = word.length - maxEditCount; length <= word.length + maxEditCount; length++) {
    editCount = Math.min(editCount, distance(word, term.slice(0, length)));
  }
  return editCount;
}
