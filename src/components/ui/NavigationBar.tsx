import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface BarProps {
  title: string;
  trailing?: ReactNode;
}

/** The header of a pushed screen. */
export function NavigationBar({ title, trailing }: BarProps) {
  return (
    <View className="min-h-11 flex-row items-center px-1">
      <View className="min-w-11 flex-1 items-start">
        <BackButton />
      </View>
      <Text role="heading" variant="headline" className="min-w-0 shrink px-1 text-center">
        {title}
      </Text>
      <View className="min-w-11 flex-1 flex-row justify-end">{trailing}</View>
    </View>
  );
}

/** The header of a tab. */
export function LargeTitleBar({ title, trailing }: BarProps) {
  return (
    <View className="min-h-13 flex-row flex-wrap content-center items-center justify-end pl-4 pr-1.5">
      <Text role="heading" variant="titleLarge" className="max-w-full grow">
        {title}
      </Text>
      {trailing}
    </View>
  );
}

export function BackButton({ isOverlay = false }: { isOverlay?: boolean }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  return (
    <IconButton
      icon="chevron-back"
      label={t('common.back')}
      isOverlay={isOverlay}
      onPress={() => navigation.goBack()}
    />
  );
}
