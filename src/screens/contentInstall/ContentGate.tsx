import { useQueryClient } from '@tanstack/react-query';
import { type PropsWithChildren, useState } from 'react';
import { useStore } from 'zustand';

import { useAdapters } from '~/hooks/useAdapters';
import { InstalledPackContext } from '~/hooks/useContent';
import { ContentStoreContext } from '~/hooks/useContentStore';
import { createContentStore } from '~/stores/contentStore';

import { FirstLaunchScreen } from './FirstLaunchScreen';
import { OpeningOverlay } from './OpeningOverlay';
import { useContentLifecycle } from './useContentLifecycle';

/** Renders `children` once a pack is open. Switching to an update remounts them. */
export function ContentGate({ children }: PropsWithChildren) {
  const adapters = useAdapters();
  const queryClient = useQueryClient();
  // Cached reads may hold species or texts of the closed pack.
  const removeCachedReads = () => queryClient.removeQueries({ type: 'inactive' });
  const [store] = useState(() => createContentStore(adapters, removeCachedReads));
  const pack = useStore(store, (state) => state.pack);
  const isOpening = useStore(store, (state) => state.phase === 'opening');
  useContentLifecycle(store);

  if (isOpening) return <OpeningOverlay />;
  return (
    <ContentStoreContext value={store}>
      {pack ? (
        <InstalledPackContext value={pack}>{children}</InstalledPackContext>
      ) : (
        <FirstLaunchScreen />
      )}
    </ContentStoreContext>
  );
}
