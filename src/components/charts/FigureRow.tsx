import { clsx } from 'clsx';
import { View } from 'react-native';

import type { ColorToken } from '~/theme/colors';
import { useIsLargeText } from '~/theme/largeTextContext';

import { Text } from '../ui/Text';

export interface Figure {
  value: string;
  label: string;
  color?: ColorToken;
}

/** Key figures side by side between dividers, or one per line under large text. */
export function FigureRow({ figures }: { figures: Figure[] }) {
  const isLargeText = useIsLargeText();
  return (
    <View className={clsx('m-4 mt-2', isLargeText ? 'gap-1' : 'flex-row gap-px bg-divider')}>
      {figures.map(({ value, label, color }) => (
        <View
          key={label}
          accessible
          aria-label={`${value} ${label}`}
          role="group"
          className={clsx(
            'items-center bg-surface',
            isLargeText ? 'flex-row gap-2.5' : 'flex-1 px-1',
          )}
        >
          <Text variant="titleLarge" color={color}>
            {value}
          </Text>
          <Text
            variant="caption"
            color="textMuted"
            className={isLargeText ? 'flex-1' : 'max-w-full text-center'}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
