import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { Text } from './Text';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One of a group of exclusive filters. The 36 pt pill sits in a 44 pt target. */
export function Chip({ label, isSelected, onPress }: ChipProps) {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className="py-1 active:opacity-70"
    >
      <View
        className={clsx(
          'min-h-9 min-w-11 items-center justify-center rounded-full border px-3',
          isSelected ? 'border-primary bg-primary' : 'border-border',
        )}
      >
        <Text variant="label" color={isSelected ? 'onPrimary' : 'text'}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
