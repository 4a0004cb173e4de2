import { useEffect } from 'react';

import { buildCatalogIndexes } from '~/domain/buildCatalogIndexes';
import { runInSlices } from '~/services/runInSlices';

import { useCatalog } from './useContent';

/** Builds the catalogue's indexes between frames, so that no tap or keystroke waits for one. */
export function useIndexPrebuild(): void {
  const catalog = useCatalog();
  useEffect(() => {
    const controller = new AbortController();
    // After an abort, the first use of an index runs the remaining steps.
    runInSlices(buildCatalogIndexes(catalog), controller.signal).catch(() => undefined);
    return () => controller.abort();
  }, [catalog]);
}
