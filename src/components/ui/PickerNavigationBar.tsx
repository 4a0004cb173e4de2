import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '~/theme/largeTextContext';

import { BackButton, NavigationBar } from './NavigationBar';
import { Text } from './Text';

interface PickerNavigationBarProps {
  title: string;
  /** A `Select`. */
  children: ReactNode;
}

/** The header of a pushed screen with a picker, which gets its own line under large text. */
export function PickerNavigationBar({ title, children }: PickerNavigationBarProps) {
  if (useIsLargeText()) {
    return (
      <>
        <NavigationBar title={title} />
        <View className="flex-row justify-center px-4">{children}</View>
      </>
    );
  }
  return (
    <View className="flex-row flex-wrap items-center px-1">
      <BackButton />
      {/* Takes free space first, up to the picker's minimum width, which centres the title. */}
      <View className="max-w-21 grow-[100]" />
      <Text role="heading" variant="headline" className="shrink grow px-3 text-center">
        {title}
      </Text>
      <View className="ml-auto min-w-32 max-w-full flex-row justify-end px-3">{children}</View>
    </View>
  );
}
