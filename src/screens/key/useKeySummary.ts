import { useShallow } from 'zustand/react/shallow';

import { getKeySummary, type KeySummary } from '~/domain/key/keySummary';
import { useCatalog } from '~/hooks/useContent';
import { useKeyStore } from '~/stores/keyStore';

/** Re-renders the caller only when the selected part differs in a shallow comparison. */
export function useKeySummary<Selected>(select: (summary: KeySummary) => Selected): Selected {
  const catalog = useCatalog();
  return useKeyStore(useShallow(({ answers }) => select(getKeySummary(catalog, answers))));
}
