import { View } from 'react-native';

import { ChartLabel } from '~/components/charts/ChartLabel';
import type { LocalDate } from '~/domain/localDate';
import { useDateFormat } from '~/hooks/useDateFormat';

export function CalendarTile({ date }: { date: LocalDate }) {
  const formatDate = useDateFormat();
  return (
    <View
      accessible
      role="img"
      aria-label={formatDate(date, 'date')}
      className="w-10 overflow-hidden rounded-thumbnail bg-fieldFill"
    >
      <View className="items-center bg-primary">
        <ChartLabel isStrong color="onPrimary" fontSize={10}>
          {formatDate(date, 'month').toUpperCase()}
        </ChartLabel>
      </View>
      <View className="items-center py-1">
        <ChartLabel isStrong fontSize={15}>
          {formatDate(date, 'day')}
        </ChartLabel>
      </View>
    </View>
  );
}
