import { useIsFocused } from '@react-navigation/native';
import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { DatabaseTask } from '~/db/user/userDatabase';

import { useUserDatabase } from './useUserDatabase';

export const USER_QUERY_KEY = 'user';

/** Reads user records, and again after each write. A covered screen waits until it has focus. */
export function useUserQuery<Result>(
  key: QueryKey,
  read: DatabaseTask<Result>,
): UseQueryResult<Result> {
  const userDatabase = useUserDatabase();
  return useQuery({
    queryKey: [USER_QUERY_KEY, ...key],
    queryFn: () => userDatabase.read(read),
    subscribed: useIsFocused(),
  });
}
