import { View } from 'react-native';

import type { ColorToken } from '~/theme/colors';
import { useColors } from '~/theme/themeContext';

import { CHART_LABEL_HEIGHT, ChartLabel } from './ChartLabel';

export interface Column {
  value: number;
  color: ColorToken;
  label: string;
  sublabel: string;
  /** The text alternative. */
  description: string;
}

const MIN_BAR_HEIGHT = 3;
const VALUE_GAP = 4;
const MAX_WIDE_COLUMN_COUNT = 7;

export function ColumnChart({ columns, barHeight }: { columns: Column[]; barHeight: number }) {
  const colors = useColors();
  const maxValue = Math.max(...columns.map(({ value }) => value));
  const isWide = columns.length <= MAX_WIDE_COLUMN_COUNT;
  const fontSize = isWide ? 12 : 10;
  const cornerRadius = isWide ? 6 : 4;
  return (
    <View className="flex-row px-4 pb-3.5">
      {columns.map(({ value, color, label, sublabel, description }) => (
        <View key={description} accessible role="img" aria-label={description} className="flex-1">
          <View
            className="items-center justify-end border-b border-border"
            style={{ height: barHeight + CHART_LABEL_HEIGHT + VALUE_GAP + 1, gap: VALUE_GAP }}
          >
            <ChartLabel isStrong={value > 0} fontSize={fontSize}>
              {value}
            </ChartLabel>
            <View
              style={{
                width: '68%',
                height: value === 0 ? 0 : Math.max(MIN_BAR_HEIGHT, (value / maxValue) * barHeight),
                backgroundColor: colors[color],
                borderTopLeftRadius: cornerRadius,
                borderTopRightRadius: cornerRadius,
              }}
            />
          </View>
          <View className="items-center pt-1.5">
            <ChartLabel isStrong fontSize={fontSize}>
              {label}
            </ChartLabel>
            <ChartLabel fontSize={isWide ? 11 : 10}>{sublabel}</ChartLabel>
          </View>
        </View>
      ))}
    </View>
  );
}
