import { buildSearchIndex, type SearchIndex, toSearchNames } from './search/searchIndex';
import { sortByName } from './search/sortByName';
import type { Steps } from './steps';

export interface GlossaryEntry {
  code: string;
  term: string;
  /** Inflected forms and variants of `term`. */
  forms: string[];
  definition: string;
}

export interface Glossary {
  /** In alphabetical order. */
  entries: GlossaryEntry[];
  /** By lower-case term or form. */
  entriesByForm: ReadonlyMap<string, GlossaryEntry>;
  maxWordCount: number;
}

export interface GlossarySegment {
  text: string;
  entry: GlossaryEntry | null;
}

const WORD_PATTERN = /[0-9a-zß-öø-ÿ]+/gi;

export function createGlossary(entries: GlossaryEntry[]): Glossary {
  // Terms come last, so that a term wins over an equal form of another entry.
  const entriesByForm = new Map([
    ...entries.flatMap((entry) => entry.forms.map((form) => [form.toLowerCase(), entry] as const)),
    ...entries.map((entry) => [entry.term.toLowerCase(), entry] as const),
  ]);
  const wordCounts = Array.from(entriesByForm.keys(), (form) => findWords(form).length);
  return {
    entries: sortByName(entries, ({ term }) => term),
    entriesByForm,
    maxWordCount: Math.max(0, ...wordCounts),
  };
}

export function buildGlossarySearchIndex({ entries }: Glossary): Steps<SearchIndex<GlossaryEntry>> {
  return buildSearchIndex(entries, ({ term, forms }) => [
    ...toSearchNames('accepted', [term]),
    ...toSearchNames('synonym', forms),
  ]);
}

/**
 * Splits `text` into segments that concatenate to it. The first occurrence of each entry carries the
 * entry, unless it already occurs in `precedingText`.
 */
export function splitByGlossary(
  glossary: Glossary,
  text: string,
  precedingText = '',
): GlossarySegment[] {
  const seenEntries = new Set(findOccurrences(glossary, precedingText).map(({ entry }) => entry));
  const segments: GlossarySegment[] = [];
  let offset = 0;
  for (const { start, end, entry } of findOccurrences(glossary, text)) {
    if (seenEntries.has(entry)) continue;
    seenEntries.add(entry);
    segments.push({ text: text.slice(offset, start), entry: null });
    segments.push({ text: text.slice(start, end), entry });
    offset = end;
  }
  segments.push({ text: text.slice(offset), entry: null });
  return segments.filter((segment) => segment.text !== '');
}

function findWords(text: string): { start: number; end: number }[] {
  return Array.from(text.matchAll(WORD_PATTERN), (match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
}

/** Matches whole words from left to right, and the longest form at each position. */
function findOccurrences({ entriesByForm, maxWordCount }: Glossary, text: string) {
  const words = findWords(text);
  const occurrences: { start: number; end: number; entry: GlossaryEntry }[] = [];
  words.forEach(({ start }, wordIndex) => {
    if (start < (occurrences.at(-1)?.end ?? 0)) return;
    for (const { end } of words.slice(wordIndex, wordIndex + maxWordCount).reverse()) {
      const entry = entriesByForm.get(text.slice(start, end).toLowerCase());
      if (!entry) continue;
      occurrences.push({ start, end, entry });
      return;
    }
  });
  return occurrences;
}
