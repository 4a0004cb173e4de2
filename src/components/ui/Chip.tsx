import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { Text } from './Text';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** Shares the row's free width in place of padding, so that more chips fit. */
  isStretched?: boolean;
}

/** One of a group of exclusive filters. The 36 pt pill sits in a 44 pt target. */
export function Chip({ label, isSelected, onPress, isStretched = false }: ChipProps) {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx('py-1 active:opacity-70', isStretched && 'grow')}
    >
      <View
        className={clsx(
          'min-h-9 min-w-11 items-center justify-center rounded-full border',
          isStretched ? 'px-1.5' : 'px-3',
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
