import { useStore } from 'zustand';

import type { ContentState } from '~/stores/contentState';
import type { ContentStore } from '~/stores/contentStore';

import { createRequiredContext } from './createRequiredContext';

export const [ContentStoreContext, useContentStore] =
  createRequiredContext<ContentStore>('ContentStoreContext');

export function useContentState<Value>(select: (state: ContentState) => Value): Value {
  return useStore(useContentStore(), select);
}
