import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScoreHeading } from '~/components/charts/ScoreHeading';
import { Icon } from '~/components/ui/Icon';
import { ProgressBar } from '~/components/ui/ProgressBar';
import { Text } from '~/components/ui/Text';
import type { DailyTarget } from '~/domain/exam/dailyTarget';
import { ASSUMED_ACCURACY_PERCENT, GOAL_BOX, GOAL_PERCENT } from '~/domain/exam/simulateTraining';
import { type ExamPlan, getTargetFraction } from '~/services/examPlan';
import { useIsLargeText } from '~/theme/largeTextContext';

import { formatTargetProgress } from './planText';

interface DailyTargetSectionProps {
  plan: ExamPlan;
  target: DailyTarget;
}

export function DailyTargetSection({ plan, target }: DailyTargetSectionProps) {
  const { t } = useTranslation();
  const total = plan.speciesIds.length;
  return (
    <View className="gap-3 px-4 pb-4">
      <ScoreHeading
        value={plan.answeredTodayCount}
        suffix={t('exam.plan.ofQuestions', { targetCount: target.questionCount })}
      />
      <ProgressBar
        label={formatTargetProgress(plan, target, t)}
        fraction={getTargetFraction(plan, target)}
      />
      {target.shortfall ? (
        <ShortfallWarning total={total} targetCount={target.questionCount} {...target.shortfall} />
      ) : (
        <Text color="textSecondary">
          {t('exam.plan.goal', { total, goalPercent: GOAL_PERCENT, box: GOAL_BOX })}
        </Text>
      )}
      <Text variant="caption" color="textMuted">
        {t('exam.plan.assumption', { accuracyPercent: ASSUMED_ACCURACY_PERCENT })}
      </Text>
    </View>
  );
}

type ShortfallWarningProps = NonNullable<DailyTarget['shortfall']> & {
  total: number;
  targetCount: number;
};

function ShortfallWarning({ unseenCount, ...counts }: ShortfallWarningProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <View className="-mx-4 flex-row gap-3 bg-warningSubtle px-4 py-3">
      {!isLargeText && <Icon name="warning" color="warning" />}
      <View className="flex-1 gap-1">
        <Text variant="labelStrong" color="warning">
          {t('exam.plan.tooShort')}
        </Text>
        <Text color="textSecondary">
          {t('exam.plan.shortfall', { ...counts, box: GOAL_BOX })}
          {unseenCount > 0 && ` ${t('exam.plan.unseen', { count: unseenCount })}`}
        </Text>
        <Text color="textSecondary">{t('exam.plan.shortfallAdvice')}</Text>
      </View>
    </View>
  );
}
