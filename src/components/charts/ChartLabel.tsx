import { Text } from 'react-native';

import type { ColorToken } from '~/theme/colors';
import { useColors } from '~/theme/themeContext';

export const CHART_LABEL_HEIGHT = 16;

interface ChartLabelProps {
  children: string | number;
  isStrong?: boolean;
  color?: ColorToken;
  fontSize?: number;
}

/** Has a fixed size, since its chart cannot grow. The chart's description repeats its content. */
export function ChartLabel({ children, isStrong, color, fontSize = 11 }: ChartLabelProps) {
  const colors = useColors();
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      className={isStrong ? 'font-semibold' : 'font-regular'}
      style={{
        fontSize,
        lineHeight: CHART_LABEL_HEIGHT,
        color: colors[color ?? (isStrong ? 'text' : 'textMuted')],
      }}
    >
      {children}
    </Text>
  );
}
