import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';

interface ListRowProps {
  onPress: () => void;
  onLongPress?: () => void;
  leading?: ReactNode;
  /** Defaults to a chevron. */
  trailing?: ReactNode;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  children: ReactNode;
}

/** A full-width row whose divider starts after `leading`. */
export function ListRow(props: ListRowProps) {
  const { onPress, onLongPress, leading, trailing, isChecked, children } = props;
  return (
    <Pressable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      onPress={onPress}
      onLongPress={onLongPress}
      className="flex-row items-center gap-3 bg-surface pl-4 active:bg-fieldFill"
    >
      {leading && <View className="py-2">{leading}</View>}
      <View className="min-h-13 flex-1 flex-row items-center gap-2 self-stretch border-b border-divider py-2 pr-4">
        <View className="flex-1">{children}</View>
        {trailing === undefined ? <Icon name="chevron-forward" color="textMuted" /> : trailing}
      </View>
    </Pressable>
  );
}
