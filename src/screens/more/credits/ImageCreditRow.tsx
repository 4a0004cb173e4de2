import { useTranslation } from 'react-i18next';
import { Linking, Pressable, View } from 'react-native';

import { formatLicense } from '~/components/images/formatCredit';
import { Photo } from '~/components/images/Photo';
import { ScientificName } from '~/components/ScientificName';
import { Icon } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';
import type { SpeciesImage } from '~/domain/portraits';
import { useCatalog } from '~/hooks/useContent';
import { useIsLargeText } from '~/theme/largeTextContext';

function getHostName(url: string): string {
  return new URL(url).hostname.replace(/^www\./, '');
}

export function ImageCreditRow({ image }: { image: SpeciesImage }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { scientificName } = useCatalog().speciesById.get(image.speciesId)!;
  const { credit, license, sourceUrl } = image;
  const details = [formatLicense(license, t), sourceUrl && getHostName(sourceUrl)];
  const attribution = (
    <>
      <Text color="textSecondary">{credit || t('more.credits.unknownAuthor')}</Text>
      <Text variant="caption" color="textMuted">
        {details.filter(Boolean).join(' · ')}
      </Text>
    </>
  );
  return (
    <Pressable
      role="link"
      disabled={!sourceUrl}
      onPress={() => void Linking.openURL(sourceUrl!)}
      className="pl-4 active:bg-fieldFill"
    >
      <View className="gap-1 border-b border-divider py-2 pr-4">
        <View className="flex-row items-center gap-3">
          <Photo image={image} className="h-14 w-14 rounded-thumbnail" />
          <View className="flex-1">
            <ScientificName name={scientificName} color="text" />
            {!isLargeText && attribution}
          </View>
          {sourceUrl && <Icon name="open-outline" size={18} color="textMuted" />}
        </View>
        {isLargeText && attribution}
      </View>
    </Pressable>
  );
}
