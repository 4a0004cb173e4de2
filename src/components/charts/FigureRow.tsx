import { View } from 'react-native';

import type { ColorToken } from '~/theme/colors';

import { Text } from '../ui/Text';

export interface Figure {
  value: string;
  label: string;
  color?: ColorToken;
}

/** Key figures side by side between dividers. They wrap under large text. */
export function FigureRow({ figures }: { figures: Figure[] }) {
  return (
    <View className="m-4 mt-2 flex-row flex-wrap gap-px bg-divider">
      {figures.map(({ value, label, color }) => (
        <View
          key={label}
          accessible
          aria-label={`${value} ${label}`}
          role="group"
          className="min-w-[32%] grow items-center bg-surface px-1"
        >
          <Text variant="titleLarge" color={color}>
            {value}
          </Text>
          <Text variant="caption" color="textMuted" className="text-center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
