import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { ColorToken } from '~/theme/colors';
import { useColors } from '~/theme/themeContext';

interface ProgressRingProps {
  /** From 0 to 1. */
  fraction: number;
  size: number;
  color?: ColorToken;
}

/** Repeats a figure that stands beside it as text, so it neither scales nor is announced. */
export function ProgressRing({ fraction, size, color = 'primary' }: ProgressRingProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const strokeWidth = size / 9;
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const ring = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...ring} stroke={colors.progressTrack} />
        {fraction > 0 && (
          <Circle
            {...ring}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[fraction * circumference, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <Text
        allowFontScaling={false}
        className="font-semibold text-text"
        style={{ fontSize: Math.max(10, size / 4.8) }}
      >
        {t('common.percent', { value: Math.round(fraction * 100) })}
      </Text>
    </View>
  );
}
