import type { UseQueryResult } from '@tanstack/react-query';

import { readOwnLists } from '~/db/user/ownLists';
import { readSpeciesProgress } from '~/db/user/progress';
import type { OwnList } from '~/domain/ownList';
import type { Progress } from '~/domain/trainer/leitner';

import { useUserQuery } from './useUserQuery';

export function useOwnLists(): UseQueryResult<OwnList[]> {
  return useUserQuery(['ownLists'], readOwnLists);
}

export function useSpeciesProgress(): UseQueryResult<Map<number, Progress>> {
  return useUserQuery(['speciesProgress'], readSpeciesProgress);
}
