import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Polygon, Polyline, Stop } from 'react-native-svg';

import { useColors } from '~/theme/themeContext';

import { CHART_LABEL_HEIGHT, ChartLabel } from './ChartLabel';

interface PercentPoint {
  /** From 0 at the left edge to 1 at the right edge. */
  position: number;
  percent: number;
}

interface PercentLineChartProps {
  /** At least one, in ascending position. */
  points: PercentPoint[];
  /** Spread evenly along the horizontal axis. */
  axisLabels: string[];
  /** The text alternative. */
  description: string;
}

const GUTTER = 16;
const SCALE_WIDTH = 36;
const PLOT_HEIGHT = 104;
// Keeps the markers inside the canvas, and centres each scale label on its grid line.
const PLOT_INSET = CHART_LABEL_HEIGHT / 2;
const MAX_MARKED_POINT_COUNT = 12;

/** A full-width line chart whose scale starts at 50% unless a point lies below that. */
export function PercentLineChart({ points, axisLabels, description }: PercentLineChartProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const gradientId = useId();
  const width = useWindowDimensions().width - 2 * GUTTER - SCALE_WIDTH;
  const height = PLOT_HEIGHT + 2 * PLOT_INSET;
  const minPercent = points.some(({ percent }) => percent < 50) ? 0 : 50;
  const gridPercents = [100, (100 + minPercent) / 2, minPercent];

  const getY = (percent: number) =>
    PLOT_INSET + ((100 - percent) / (100 - minPercent)) * PLOT_HEIGHT;
  const vertices = points.map(({ position, percent }) => ({
    x: PLOT_INSET + position * (width - 2 * PLOT_INSET),
    y: getY(percent),
  }));
  const lastVertex = vertices[vertices.length - 1];
  const line = vertices.map(({ x, y }) => `${x},${y}`).join(' ');
  const area = `${line} ${lastVertex.x},${getY(minPercent)} ${vertices[0].x},${getY(minPercent)}`;

  return (
    <View accessible role="img" aria-label={description} className="px-4 pb-3.5">
      <View className="flex-row">
        <Svg width={width} height={height}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.primary} stopOpacity={0.2} />
              <Stop offset="1" stopColor={colors.primary} stopOpacity={0.02} />
            </LinearGradient>
          </Defs>
          {gridPercents.map(getY).map((y) => (
            <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.progressTrack} />
          ))}
          <Polygon points={area} fill={`url(#${gradientId})`} />
          <Polyline
            points={line}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2.25}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
          {vertices.length <= MAX_MARKED_POINT_COUNT &&
            vertices.map(({ x, y }) => (
              <Circle key={x} cx={x} cy={y} r={3} fill={colors.primary} />
            ))}
          <Circle
            cx={lastVertex.x}
            cy={lastVertex.y}
            r={5.5}
            fill={colors.primary}
            stroke={colors.surface}
            strokeWidth={2}
          />
        </Svg>
        <View className="items-end justify-between" style={{ width: SCALE_WIDTH }}>
          {gridPercents.map((value) => (
            <ChartLabel key={value}>{t('common.percent', { value })}</ChartLabel>
          ))}
        </View>
      </View>
      <View className="flex-row justify-between" style={{ width }}>
        {axisLabels.map((label) => (
          <ChartLabel key={label}>{label}</ChartLabel>
        ))}
      </View>
    </View>
  );
}
