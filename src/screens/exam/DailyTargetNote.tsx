import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';
import type { Scope } from '~/domain/trainer/scope';
import { type ExamPlan, getTargetFraction } from '~/services/examPlan';
import { useIsLargeText } from '~/theme/largeTextContext';

import { formatTargetProgress } from './plan/planText';
import { useDailyTarget, useExamPlan } from './plan/useExamPlan';

/** Renders nothing unless `scope` has an exam ahead. */
export function DailyTargetNote({ scope }: { scope: Scope }) {
  // The cached plan has the count from before the session.
  const { data: plan, isFetchedAfterMount, isStale } = useExamPlan(scope);
  return plan && (isFetchedAfterMount || !isStale) ? <TargetProgress plan={plan} /> : null;
}

function TargetProgress({ plan }: { plan: ExamPlan }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const target = useDailyTarget(plan).data;
  if (!target) return null;
  const isReached = getTargetFraction(plan, target) === 1;
  const color = isReached ? 'primary' : 'textSecondary';
  return (
    <View className="flex-row items-center gap-1.5">
      {!isLargeText && (
        <Icon name={isReached ? 'checkmark-circle' : 'flag-outline'} size={18} color={color} />
      )}
      <Text variant="label" color={color} className="shrink">
        {formatTargetProgress(plan, target, t)}
      </Text>
    </View>
  );
}
