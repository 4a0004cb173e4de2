import type { UseQueryResult } from '@tanstack/react-query';

import { readOwnLists } from '~/db/user/ownLists';
import type { OwnList } from '~/domain/ownList';

import { useUserQuery } from './useUserQuery';

export function useOwnLists(): UseQueryResult<OwnList[]> {
  return useUserQuery(['ownLists'], readOwnLists);
}
