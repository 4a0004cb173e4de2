import { View } from 'react-native';

import type { Feature } from '~/domain/portraits';

import { OrganIcon } from './OrganIcon';
import { Text } from './ui/Text';

export function FeatureList({ features }: { features: Feature[] }) {
  return (
    <View className="gap-2 px-4">
      {features.map(({ organ, text }) => (
        <View key={text} className="flex-row items-center gap-3">
          <OrganIcon organ={organ} />
          <Text className="flex-1">{text}</Text>
        </View>
      ))}
    </View>
  );
}
