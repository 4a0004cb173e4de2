import { useQuery } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';

import { useAdapters } from '~/hooks/useAdapters';
import { InstalledPackContext } from '~/hooks/useContent';
import { openInstalledPack } from '~/services/content/installedPack';

export function ContentGate({ children }: PropsWithChildren) {
  const adapters = useAdapters();
  const { data } = useQuery({
    queryKey: ['installedPack'],
    queryFn: () => openInstalledPack(adapters),
    structuralSharing: false,
    throwOnError: true,
  });
  return data && <InstalledPackContext value={data}>{children}</InstalledPackContext>;
}
