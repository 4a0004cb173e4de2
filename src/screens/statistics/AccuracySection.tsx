import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PercentLineChart } from '~/components/charts/PercentLineChart';
import { Icon } from '~/components/ui/Icon';
import { SectionGap, SectionHeader } from '~/components/ui/Section';
import { Text } from '~/components/ui/Text';
import { addDays, countDaysBetween, type LocalDate } from '~/domain/localDate';
import { getAccuracyPercent, getAccuracyTrend } from '~/domain/statistics/accuracy';
import { useDateFormat } from '~/hooks/useDateFormat';
import type { Statistics } from '~/services/readStatistics';

export function AccuracySection({ statistics }: { statistics: Statistics }) {
  const { dailyTallies, firstDate, lastDate } = statistics;
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const trend = getAccuracyTrend(dailyTallies);
  const lastDayIndex = countDaysBetween(firstDate, lastDate);
  const middleDate = addDays(firstDate, Math.floor(lastDayIndex / 2));
  const formatDay = (date: LocalDate) =>
    date === lastDate ? t('statistics.today') : formatDate(date, 'dayMonth');
  const points = dailyTallies.map((tally) => ({
    position: countDaysBetween(firstDate, tally.localDate) / lastDayIndex,
    percent: getAccuracyPercent(tally),
    date: formatDay(tally.localDate),
  }));
  const description = points
    .map(({ date, percent }) => t('statistics.accuracy.description', { date, value: percent }))
    .reverse()
    .join('; ');

  return (
    <>
      <SectionGap />
      <SectionHeader
        title={t('statistics.accuracy.title')}
        trailing={trend ? <Trend change={trend} /> : null}
      />
      {points.length > 0 ? (
        <PercentLineChart
          points={points}
          axisLabels={[firstDate, middleDate, lastDate].map(formatDay)}
          description={description}
        />
      ) : (
        <Text color="textMuted" className="px-4 pb-4">
          {t('statistics.accuracy.none')}
        </Text>
      )}
    </>
  );
}

function Trend({ change }: { change: number }) {
  const { t } = useTranslation();
  const direction = change > 0 ? 'up' : 'down';
  const color = change > 0 ? 'primary' : 'warning';
  return (
    <View className="shrink flex-row items-center gap-1">
      <Icon name={`trending-${direction}`} size={16} color={color} />
      <Text variant="captionStrong" color={color} className="shrink">
        {t(`statistics.accuracy.${direction}`, { count: Math.abs(change) })}
      </Text>
    </View>
  );
}
