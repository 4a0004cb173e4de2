import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { FigureRow } from '~/components/charts/FigureRow';
import { ScopePicker } from '~/components/ScopePicker';
import { ActionBar } from '~/components/ui/ActionBar';
import { Button } from '~/components/ui/Button';
import { PickerNavigationBar } from '~/components/ui/PickerNavigationBar';
import { QueryView } from '~/components/ui/QueryView';
import { Screen } from '~/components/ui/Screen';
import { StatusMessage } from '~/components/ui/StatusMessage';
import { getAccuracyPercent } from '~/domain/statistics/accuracy';
import type { Scope } from '~/domain/trainer/scope';
import { SESSION_LENGTHS } from '~/domain/trainer/sessionSetup';
import { useStartSession } from '~/hooks/useStartSession';
import type { ScreenProps } from '~/navigation/routes';
import type { Statistics } from '~/services/readStatistics';

import { AccuracySection } from './AccuracySection';
import { BoxSection } from './BoxSection';
import { ConfusedPairsSection } from './ConfusedPairsSection';
import { ForecastSection } from './ForecastSection';
import { ReadinessSection } from './ReadinessSection';
import { useStatistics } from './useStatistics';
import { WeakFamiliesSection } from './WeakFamiliesSection';

export function StatisticsScreen({ route, navigation }: ScreenProps<'Statistics'>) {
  const { t } = useTranslation();
  const { scope } = route.params;
  const statisticsQuery = useStatistics(scope);
  return (
    <Screen>
      <PickerNavigationBar title={t('statistics.title')}>
        <ScopePicker scope={scope} onChange={(scope) => navigation.setParams({ scope })} />
      </PickerNavigationBar>
      <QueryView query={statisticsQuery}>
        {(statistics) => <ScopeStatistics scope={scope} statistics={statistics} />}
      </QueryView>
    </Screen>
  );
}

function ScopeStatistics({ scope, statistics }: { scope: Scope; statistics: Statistics }) {
  const { t } = useTranslation();
  const startSession = useStartSession();
  const { summary } = statistics;
  const startTraining = {
    label: t('statistics.startTraining'),
    onPress: () => startSession({ scope }),
  };
  if (summary.newCount === summary.totalCount) {
    const hasSpecies = summary.totalCount > 0;
    return (
      <StatusMessage
        icon="stats-chart-outline"
        title={t('statistics.empty')}
        message={t(hasSpecies ? 'statistics.emptyDetail' : 'trainer.emptyScope')}
        action={hasSpecies ? startTraining : undefined}
      />
    );
  }

  const dueLength = Math.min(summary.dueCount, Math.max(...SESSION_LENGTHS));
  const trainDue = {
    label: t('statistics.trainDue', { count: dueLength }),
    onPress: () => startSession({ scope, length: dueLength }),
  };
  return (
    <>
      <ScrollView>
        <KeyFigures statistics={statistics} />
        <BoxSection boxCounts={summary.boxCounts} />
        <AccuracySection statistics={statistics} />
        <ConfusedPairsSection pairs={statistics.confusedPairs} />
        <WeakFamiliesSection families={statistics.weakestFamilies} />
        <ForecastSection forecast={statistics.forecast} />
        <ReadinessSection readiness={statistics.readiness} />
      </ScrollView>
      <ActionBar>
        <Button
          icon="play"
          className="grow"
          shortLabel={t('trainer.trainShort')}
          {...(dueLength > 0 ? trainDue : startTraining)}
        />
      </ActionBar>
    </>
  );
}

function KeyFigures({ statistics }: { statistics: Statistics }) {
  const { t } = useTranslation();
  const { summary, dailyTallies, lastDate } = statistics;
  const todayTally = dailyTallies.find(({ localDate }) => localDate === lastDate);
  return (
    <FigureRow
      figures={[
        { value: String(summary.dueCount), label: t('statistics.dueToday'), color: 'primary' },
        {
          value: String(summary.learnedCount),
          label: t('statistics.learnedOf', { total: summary.totalCount }),
        },
        todayTally
          ? {
              value: t('common.percent', { value: getAccuracyPercent(todayTally) }),
              label: t('statistics.correctToday'),
            }
          : { value: '–', label: t('statistics.noAnswersToday'), color: 'textMuted' },
      ]}
    />
  );
}
