import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** A string is shown as a muted remark. */
  trailing?: ReactNode;
}

export function SectionHeader({ title, trailing }: SectionHeaderProps) {
  return (
    <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3 px-4 pt-1">
      <Text role="heading" variant="overline" color="textMuted" className="shrink py-1">
        {title}
      </Text>
      {typeof trailing === 'string' ? (
        <Text variant="caption" color="textMuted" className="shrink">
          {trailing}
        </Text>
      ) : (
        trailing
      )}
    </View>
  );
}

export function SectionGap() {
  return <View className="h-2 bg-pageBackground" />;
}

export function Divider() {
  return <View className="h-px bg-divider" />;
}
