import { createContext, useContext } from 'react';

import type { Hyphenator } from './createHyphenator';

export const skipHyphenation: Hyphenator = (text) => text;

export const HyphenatorContext = createContext(skipHyphenation);

/** `Text` applies it to its own strings. At regular text sizes it returns the text unchanged. */
export function useHyphenator(): Hyphenator {
  return useContext(HyphenatorContext);
}
