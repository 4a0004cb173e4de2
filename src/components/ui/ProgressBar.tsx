import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useColors } from '~/theme/themeContext';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps) {
  const { primary } = useColors();
  const fillStyle = useAnimatedStyle(() => ({ width: withTiming(`${fraction * 100}%`) }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      className="h-2 overflow-hidden rounded-full bg-progressTrack"
    >
      <Animated.View style={[{ flex: 1, borderRadius: 4, backgroundColor: primary }, fillStyle]} />
    </View>
  );
}
