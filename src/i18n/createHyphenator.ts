import createPatternHyphenator, { type HyphenationFunctionSync } from 'hyphen';

import type { Language } from '~/domain/catalog';

/** Shorter words fit on a line at the largest text size. */
const MIN_WORD_LENGTH = 10;

export type Hyphenator = (text: string) => string;

/** Returns a function that inserts soft hyphens into long words. iOS cannot hyphenate by itself. */
export function createHyphenator(language: Language): Hyphenator {
  const patterns =
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would evaluate 900 KB of patterns at each launch
    language === 'de' ? require('hyphen/patterns/de-1996') : require('hyphen/patterns/en-gb');
  const options = { html: false, minWordLength: MIN_WORD_LENGTH };
  return createPatternHyphenator(patterns, options) as HyphenationFunctionSync;
}
