import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Feature } from '~/domain/portraits';
import { useIsLargeText } from '~/theme/largeTextContext';

import { OrganIcon } from './OrganIcon';
import { Text } from './ui/Text';

const SIZES = {
  small: { iconSize: 16, variant: 'caption', gapClass: 'gap-0.5' },
  regular: { iconSize: 22, variant: 'body', gapClass: 'gap-2' },
  large: { iconSize: 26, variant: 'paragraph', gapClass: 'gap-3' },
} as const;

interface FeatureListProps {
  features: Feature[];
  size?: keyof typeof SIZES;
}

export function FeatureList({ features, size = 'regular' }: FeatureListProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { iconSize, variant, gapClass } = SIZES[size];
  return (
    <View className={clsx('px-4', gapClass)}>
      {features.map(({ organ, text }) => (
        <View key={text} accessible className="flex-row items-center gap-3">
          <View
            role="img"
            className={clsx(isLargeText && 'self-start pt-2')}
            aria-label={t(`common.organs.${organ}`)}
          >
            <OrganIcon organ={organ} size={iconSize} />
          </View>
          <Text variant={variant} className="flex-1">
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}
