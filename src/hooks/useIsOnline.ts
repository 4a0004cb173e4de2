import { useEffect, useState } from 'react';

import { useAdapters } from './useAdapters';

export function useIsOnline(): boolean {
  const { network } = useAdapters();
  const [isOnline, setIsOnline] = useState(false);
  useEffect(() => network.subscribe(setIsOnline), [network]);
  return isOnline;
}
