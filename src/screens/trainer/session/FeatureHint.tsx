import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OrganIcon } from '~/components/OrganIcon';
import { Text } from '~/components/ui/Text';
import type { Species, Taxon } from '~/domain/catalog';
import { useSpeciesPortrait, useTaxonPortrait } from '~/hooks/usePortraits';

/** The species' key features in small print, as a hint before the answer. */
export function FeatureHint({ species }: { species: Species }) {
  const features = useSpeciesPortrait(species.id).data?.keyFeatures ?? [];
  return (
    <View className="-mt-1.5 min-h-16 gap-0.5 px-4 pb-2.5">
      {features.map(({ organ, text }) => (
        <View key={text} className="flex-row items-center gap-2">
          <OrganIcon organ={organ} size={16} />
          <Text variant="caption" color="textSecondary" className="flex-1">
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Takes the picture's place when a family is to be named from its features. */
export function FamilyFeatures({ family }: { family: Taxon }) {
  const { t } = useTranslation();
  const features = useTaxonPortrait(family).data?.features ?? [];
  return (
    <View className="min-h-72 justify-center gap-3 bg-primarySubtle px-4 py-5">
      <Text role="heading" variant="title" className="pb-1">
        {t('trainer.prompts.familyFeatures')}
      </Text>
      {features.map(({ organ, text }) => (
        <View key={text} className="flex-row items-center gap-3">
          <OrganIcon organ={organ} size={26} />
          <Text variant="paragraph" className="flex-1">
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}
