import type { ReactElement } from 'react';

import { DeferredMount } from '~/components/ui/DeferredMount';

/** A navigator's `screenLayout`. The transition starts without waiting for the screen's render. */
export function deferScreenMount({ children }: { children: ReactElement }): ReactElement {
  return <DeferredMount>{children}</DeferredMount>;
}
