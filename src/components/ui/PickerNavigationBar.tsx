import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BackButton } from './NavigationBar';
import { Text } from './Text';

interface PickerNavigationBarProps {
  title: string;
  /** A `Select`. */
  children: ReactNode;
}

/** The header of a pushed screen with a picker, which gets its own line if its text is long. */
export function PickerNavigationBar({ title, children }: PickerNavigationBarProps) {
  return (
    <View className="flex-row flex-wrap items-center justify-between pr-4">
      <View className="shrink flex-row items-center pl-1">
        <BackButton />
        <Text role="heading" variant="headline" className="shrink">
          {title}
        </Text>
      </View>
      <View className="shrink flex-row pl-4">{children}</View>
    </View>
  );
}
