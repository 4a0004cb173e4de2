import { useTranslation } from 'react-i18next';

import { type Column, ColumnChart } from '~/components/charts/ColumnChart';
import { SectionGap, SectionHeader } from '~/components/ui/Section';
import type { ForecastDay } from '~/domain/statistics/forecast';
import { useDateFormat } from '~/hooks/useDateFormat';

export function ForecastSection({ forecast }: { forecast: ForecastDay[] }) {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const columns = forecast.map(({ localDate, dueCount }, dayIndex): Column => ({
    value: dueCount,
    color: dayIndex === 0 ? 'primary' : 'chartLearning',
    label: formatDate(localDate, 'weekdayInitial'),
    sublabel: formatDate(localDate, 'day'),
    description: t('statistics.forecast.description', {
      date: dayIndex === 0 ? t('statistics.today') : formatDate(localDate, 'dayMonth'),
      count: dueCount,
    }),
  }));
  return (
    <>
      <SectionGap />
      <SectionHeader title={t('statistics.forecast.title')} />
      <ColumnChart columns={columns} barHeight={64} />
    </>
  );
}
