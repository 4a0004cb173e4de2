import type { Adapters } from '~/platform/adapters';

import { createRequiredContext } from './createRequiredContext';

export const [AdaptersContext, useAdapters] = createRequiredContext<Adapters>('AdaptersContext');
