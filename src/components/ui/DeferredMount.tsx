import { type ReactNode, useDeferredValue } from 'react';

/** Mounts `children` in an interruptible background render, so that the tap is answered first. */
export function DeferredMount({ children }: { children: ReactNode }): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
