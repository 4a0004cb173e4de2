import type { Species } from '../catalog';
import type { SpeciesLookup } from './speciesLookup';

export type MatchStatus = 'matched' | 'ambiguous' | 'unmatched';

export interface CellsMatch {
  status: MatchStatus;
  /** One species if matched, the candidates if ambiguous, none if unmatched. */
  candidates: Species[];
}

// "12.", "3)", "1.2", "a)", "Nr. 4", a bullet or a check box.
const LIST_MARKER = /^(?:nr\.?\s*\d|[a-z]\)|\[x\])?[^A-Za-z\u00c0-\u024f]*/i;
const NAME_SEPARATOR = /[()[\],;:/|=\t\n]|\s[-–—\ufffd]\s/;
// A bracket before a rank marker holds the species' author and does not end the name.
const AUTHOR_BEFORE_RANK = /\([^()]*\)(?=[^()]*\b(?:subsp|ssp|var)\b)/;
const CAPITALISED_WORD = /\b[A-Z][a-z]+(?=\s+[a-z])/g;

/** Matches one row. Only an exact name is a match; anything less is left to the user. */
export function matchCells(cells: string[], lookup: SpeciesLookup): CellsMatch {
  const texts = cells.map((cell) => cell.replace(LIST_MARKER, ''));
  const cellHits = texts.map(lookup.findExact);
  if (cellHits.some((hits) => hits.length > 0)) return combineHits(cellHits);

  // Genus and epithet can have a column each.
  const pairHits = texts.slice(1).map((text, index) => lookup.findExact(`${texts[index]} ${text}`));
  if (pairHits.some((hits) => hits.length > 0)) return combineHits(pairHits);

  const segmentsByCell = texts.map((text) => splitIntoSegments(text, lookup));
  // A name inside a later cell can be a remark, such as "similar to Primula veris".
  const leadingHits = segmentsByCell[0].map(lookup.findExact);
  if (leadingHits.some((hits) => hits.length > 0)) return combineHits(leadingHits);

  return toSuggestion([
    ...segmentsByCell.slice(1).flat().flatMap(lookup.findExact),
    ...segmentsByCell.flat().flatMap(lookup.findSimilar),
    ...lookup.findGenusMembers(texts[0]),
  ]);
}

/** Splits at punctuation and before a genus, as in "Bärlauch Allium ursinum (Lauchgewächse)". */
function splitIntoSegments(text: string, lookup: SpeciesLookup): string[] {
  return text
    .replace(AUTHOR_BEFORE_RANK, '')
    .replace(CAPITALISED_WORD, (word) => (lookup.isGenusWord(word) ? `\n${word}` : word))
    .split(NAME_SEPARATOR)
    .filter((segment) => segment.trim() !== '');
}

/** The row is matched if exactly one species fits every name in it. */
function combineHits(hitsByName: Species[][]): CellsMatch {
  const hitLists = hitsByName.filter((hits) => hits.length > 0);
  const sharedHits = hitLists[0].filter((hit) => hitLists.every((hits) => hits.includes(hit)));
  if (sharedHits.length === 1) return { status: 'matched', candidates: sharedHits };
  return toSuggestion(sharedHits.length > 0 ? sharedHits : hitLists.flat());
}

function toSuggestion(species: Species[]): CellsMatch {
  const candidates = Array.from(new Set(species));
  return { status: candidates.length > 0 ? 'ambiguous' : 'unmatched', candidates };
}
