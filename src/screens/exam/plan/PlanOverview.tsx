import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ActionBar } from '~/components/ui/ActionBar';
import { Button } from '~/components/ui/Button';
import { QueryView } from '~/components/ui/QueryView';
import { BottomInset } from '~/components/ui/Screen';
import { Divider, SectionGap, SectionHeader } from '~/components/ui/Section';
import { Text } from '~/components/ui/Text';
import type { LocalDate } from '~/domain/localDate';
import { useStartSession } from '~/hooks/useStartSession';
import { type ExamPlan, needsDailyTarget } from '~/services/examPlan';
import { useSettingsStore } from '~/stores/settingsStore';
import { useIsLargeText } from '~/theme/largeTextContext';

import { CalendarTile } from './CalendarTile';
import { DailyTargetSection } from './DailyTargetSection';
import { ExamDateRow } from './ExamDateRow';
import { formatCountdown, formatMissingTarget } from './planText';
import { useDailyTarget } from './useExamPlan';
import { ReadinessSection } from '../../statistics/ReadinessSection';
import { useStatistics } from '../../statistics/useStatistics';

interface PlanOverviewProps {
  plan: ExamPlan;
  onChangeDate: (date: LocalDate) => void;
  onRemoveDate: () => void;
}

export function PlanOverview({ plan, onChangeDate, onRemoveDate }: PlanOverviewProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const startSession = useStartSession();
  const targetQuery = useDailyTarget(plan);
  const readiness = useStatistics(plan.scope).data?.readiness;
  const preferredLength = useSettingsStore((settings) => settings.trainerSetup.length);
  const remainingCount = (targetQuery.data?.questionCount ?? 0) - plan.answeredTodayCount;
  const length = Math.min(preferredLength, remainingCount);
  const detail =
    formatMissingTarget(plan, t) ?? t('common.speciesCount', { count: plan.speciesIds.length });

  return (
    <>
      <ScrollView>
        <View className="flex-row items-center gap-3 px-4 pb-4 pt-3">
          {!isLargeText && <CalendarTile date={plan.examDate} />}
          <View className="flex-1">
            <Text role="heading" variant="title">
              {formatCountdown(plan, t)}
            </Text>
            <Text color="textMuted">{detail}</Text>
          </View>
        </View>
        {needsDailyTarget(plan) && (
          <>
            <SectionGap />
            <SectionHeader title={t('exam.plan.today')} />
            <QueryView query={targetQuery}>
              {(target) => <DailyTargetSection plan={plan} target={target} />}
            </QueryView>
          </>
        )}
        <SectionGap />
        <ExamDateRow date={plan.examDate} onChange={onChangeDate} />
        <Divider />
        <View className="items-start px-4 py-1">
          <Button variant="text" label={t('exam.plan.removeDate')} onPress={onRemoveDate} />
        </View>
        {readiness && readiness.totalCount > 0 && <ReadinessSection readiness={readiness} />}
        {length <= 0 && <BottomInset />}
      </ScrollView>
      {length > 0 && (
        <ActionBar>
          <Button
            icon="play"
            className="grow"
            label={t('exam.plan.train', { count: length })}
            shortLabel={t('trainer.trainShort')}
            onPress={() => startSession({ scope: plan.scope, length })}
          />
        </ActionBar>
      )}
    </>
  );
}
