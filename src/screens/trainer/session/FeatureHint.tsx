import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FeatureList } from '~/components/FeatureList';
import { Text } from '~/components/ui/Text';
import type { Species, Taxon } from '~/domain/catalog';
import { useSpeciesPortrait, useTaxonPortrait } from '~/hooks/usePortraits';
import { useIsLargeText } from '~/theme/largeTextContext';

/** The species' key features in small print, as a hint before the answer. */
export function FeatureHint({ species }: { species: Species }) {
  const features = useSpeciesPortrait(species.id).data?.keyFeatures ?? [];
  return (
    <View className="-mt-1 min-h-16 pb-2.5">
      <FeatureList features={features} size="small" />
    </View>
  );
}

/** Replaces the image when a family is to be named from its features. */
export function FamilyFeatures({ family }: { family: Taxon }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const features = useTaxonPortrait(family).data?.features ?? [];
  return (
    <View className="min-h-72 justify-center gap-3 bg-primarySubtle py-5">
      <Text role="heading" variant="title" className="px-4 pb-1">
        {t('trainer.prompts.familyFeatures')}
      </Text>
      <FeatureList features={features} size={isLargeText ? 'regular' : 'large'} />
    </View>
  );
}
