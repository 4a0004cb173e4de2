import { useDeferredValue } from 'react';

import { getKeySummary, type KeySummary } from '~/domain/key/keySummary';
import { useCatalog } from '~/hooks/useContent';
import { useKeyStore } from '~/stores/keyStore';

/** Follows the answers in a background render, because one tap changes every count on the screen. */
export function useKeySummary(): KeySummary {
  const answers = useDeferredValue(useKeyStore((state) => state.answers));
  return getKeySummary(useCatalog(), answers);
}
