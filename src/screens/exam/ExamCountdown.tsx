import { useTranslation } from 'react-i18next';

import { ProgressRing } from '~/components/charts/ProgressRing';
import { Icon } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';
import { readRunningMockExam } from '~/db/user/mockExams';
import type { Scope } from '~/domain/trainer/scope';
import { useUserQuery } from '~/hooks/useUserQuery';
import { usePush } from '~/navigation/routes';
import { type ExamPlan, getTargetFraction } from '~/services/examPlan';

import { ExamRow } from './ExamRow';
import { RunningExamRow } from './mock/RunningExamRow';
import { CalendarTile } from './plan/CalendarTile';
import { formatCountdown, formatMissingTarget, formatTargetProgress } from './plan/planText';
import { useDailyTarget, useExamPlan } from './plan/useExamPlan';

/** The Trainer tab's exam rows: the countdown, and a mock exam that can be resumed. */
export function ExamCountdown({ scope }: { scope: Scope }) {
  const { t } = useTranslation();
  const push = usePush();
  const plan = useExamPlan(scope).data;
  const runningExam = useUserQuery(['runningMockExam'], readRunningMockExam).data;
  const openPlan = () => push('ExamPlan', { scope });
  return (
    <>
      {plan ? (
        <CountdownRow plan={plan} onPress={openPlan} />
      ) : (
        <ExamRow leading={<Icon name="calendar-outline" color="textMuted" />} onPress={openPlan}>
          <Text variant="label" color="textSecondary">
            {t(plan === null ? 'exam.plan.setDate' : 'exam.plan.title')}
          </Text>
        </ExamRow>
      )}
      {runningExam && <RunningExamRow exam={runningExam} />}
    </>
  );
}

function CountdownRow({ plan, onPress }: { plan: ExamPlan; onPress: () => void }) {
  const { t } = useTranslation();
  const { data: target, isError } = useDailyTarget(plan);
  const pendingText = t(isError ? 'exam.plan.computeFailed' : 'exam.plan.computing');
  return (
    <ExamRow
      leading={<CalendarTile date={plan.examDate} />}
      trailing={target && <ProgressRing size={44} fraction={getTargetFraction(plan, target)} />}
      onPress={onPress}
    >
      <Text variant="headline">{formatCountdown(plan, t)}</Text>
      <Text color="textMuted">
        {target
          ? formatTargetProgress(plan, target, t)
          : (formatMissingTarget(plan, t) ?? pendingText)}
      </Text>
      {target?.shortfall && (
        <Text variant="captionStrong" color="warning">
          {t('exam.plan.tooShort')}
        </Text>
      )}
    </ExamRow>
  );
}
