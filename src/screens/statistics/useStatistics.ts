import type { UseQueryResult } from '@tanstack/react-query';

import { formatScopeKey, type Scope } from '~/domain/trainer/scope';
import { useInstalledPack } from '~/hooks/useContent';
import { useToday } from '~/hooks/useToday';
import { useUserQuery } from '~/hooks/useUserQuery';
import { readStatistics, type Statistics } from '~/services/readStatistics';

export function useStatistics(scope: Scope): UseQueryResult<Statistics> {
  const { catalog, manifest } = useInstalledPack();
  const today = useToday();
  return useUserQuery(['statistics', manifest.sha256, formatScopeKey(scope), today], (connection) =>
    readStatistics(connection, scope, catalog, today),
  );
}
