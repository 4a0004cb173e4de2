import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PackImage } from '~/components/images/PackImage';
import { ScientificName } from '~/components/ScientificName';
import { ListRow } from '~/components/ui/ListRow';
import { SectionGap, SectionHeader } from '~/components/ui/Section';
import { Text } from '~/components/ui/Text';
import type { ConfusedPair } from '~/domain/statistics/weakSpots';
import { usePush } from '~/navigation/routes';
import { useIsLargeText } from '~/theme/largeTextContext';

export function ConfusedPairsSection({ pairs }: { pairs: ConfusedPair[] }) {
  const { t } = useTranslation();
  if (pairs.length === 0) return null;
  return (
    <>
      <SectionGap />
      <SectionHeader title={t('statistics.confused.title')} />
      {pairs.map((pair) => (
        <ConfusedPairRow key={`${pair.first.id}/${pair.second.id}`} {...pair} />
      ))}
    </>
  );
}

function ConfusedPairRow({ first, second, count }: ConfusedPair) {
  const { t } = useTranslation();
  const push = usePush();
  const isLargeText = useIsLargeText();
  const thumbnails = (
    <View className="flex-row gap-0.5 overflow-hidden rounded-thumbnail">
      {[first, second].map(({ id, thumbnailFile }) => (
        <View key={id} className="h-12 w-11 bg-fieldFill">
          <PackImage file={thumbnailFile} />
        </View>
      ))}
    </View>
  );
  return (
    <ListRow
      leading={!isLargeText && thumbnails}
      onPress={() => push('Compare', { firstSpeciesId: first.id, secondSpeciesId: second.id })}
    >
      <View className={isLargeText ? undefined : 'flex-row items-center gap-2'}>
        <View className={isLargeText ? 'gap-2.5' : 'flex-1'}>
          <ScientificName name={first.scientificName} color="text" />
          <ScientificName name={second.scientificName} color="text" />
        </View>
        <Text color="textMuted">{t('statistics.confused.count', { count })}</Text>
      </View>
    </ListRow>
  );
}
