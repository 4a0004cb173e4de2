import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { DailyTarget } from '~/domain/exam/dailyTarget';
import { formatScopeKey, type Scope } from '~/domain/trainer/scope';
import { useInstalledPack } from '~/hooks/useContent';
import { useToday } from '~/hooks/useToday';
import { useUserDatabase } from '~/hooks/useUserDatabase';
import { USER_QUERY_KEY, useUserQuery } from '~/hooks/useUserQuery';
import {
  type ExamPlan,
  formatTargetCacheKey,
  loadDailyTarget,
  needsDailyTarget,
  readExamPlan,
} from '~/services/examPlan';

export function useExamPlan(scope: Scope): UseQueryResult<ExamPlan | null> {
  const { catalog, manifest } = useInstalledPack();
  const today = useToday();
  return useUserQuery(['examPlan', manifest.sha256, formatScopeKey(scope), today], (connection) =>
    readExamPlan(connection, scope, catalog, today),
  );
}

/** Stays pending unless `needsDailyTarget(plan)`. Leaving the screen aborts the computation. */
export function useDailyTarget(plan: ExamPlan): UseQueryResult<DailyTarget> {
  const userDatabase = useUserDatabase();
  const scopeKey = formatScopeKey(plan.scope);
  return useQuery({
    queryKey: [USER_QUERY_KEY, 'dailyTarget', scopeKey, formatTargetCacheKey(plan)],
    queryFn: ({ signal }) => loadDailyTarget(plan, userDatabase, signal),
    enabled: needsDailyTarget(plan),
    subscribed: useIsFocused(),
  });
}
