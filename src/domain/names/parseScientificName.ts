const INFRASPECIFIC_MARKER = /^(subsp|ssp|var)\.?$/i;
const IGNORED_MARKER = /^(aggr?\.?|s\.?\s?l\.?|s\.?str\.?|spp?\.?|spec\.|×|x)$/i;
// Capitalised, abbreviated, bracketed, a single letter, or a particle between authors' names.
const AUTHOR_WORD = /^[A-ZÀ-Þ(&]|[.),]$|^(.|et|ex|de|von|van|non|auct|auctt|sensu)$/;

/** Keeps the letters only, in lower case and without diacritics. */
function foldLatinWord(word: string): string {
  return word
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z]/g, '');
}

/**
 * Returns genus, epithet and infraspecific epithet as far as `text` has them, folded. Authors and
 * rank markers are dropped, as is an infraspecific epithet that repeats the species' own.
 */
export function parseScientificName(text: string): string[] {
  const words = text.trim().split(/\s+/);
  const parts: string[] = [];
  words.forEach((word, index) => {
    if (INFRASPECIFIC_MARKER.test(word) || IGNORED_MARKER.test(word)) return;
    const followsMarker = INFRASPECIFIC_MARKER.test(words[index - 1] ?? '');
    if (parts.length >= 2 && !followsMarker && AUTHOR_WORD.test(word)) return;
    const part = foldLatinWord(word);
    if (part !== '' && !(parts.length === 2 && part === parts[1])) parts.push(part);
  });
  return parts;
}

/** Returns the form in which scientific names are compared. */
export function foldScientificName(text: string): string {
  return parseScientificName(text).join('');
}
