import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FeatureList } from '~/components/FeatureList';
import { GlossaryText } from '~/components/GlossaryText';
import { Icon } from '~/components/ui/Icon';
import { SectionGap, SectionHeader } from '~/components/ui/Section';
import { Text } from '~/components/ui/Text';
import type { Species } from '~/domain/catalog';
import type { SpeciesPortrait } from '~/domain/portraits';

import { FloweringStrip } from './FloweringStrip';
import { ProfileTable } from './ProfileTable';

interface SpeciesDescriptionProps {
  species: Species;
  portrait: SpeciesPortrait;
}

export function SpeciesDescription({ species, portrait }: SpeciesDescriptionProps) {
  const { t } = useTranslation();
  return (
    <>
      {portrait.warning ? <WarningNotice text={portrait.warning} /> : <SectionGap />}
      <View className="pb-4">
        <SectionHeader title={t('species.keyFeatures')} />
        <FeatureList features={portrait.keyFeatures} />
        <FloweringStrip
          firstMonth={portrait.floweringFirstMonth}
          lastMonth={portrait.floweringLastMonth}
        />
      </View>
      <SectionGap />
      <SectionHeader title={t('species.morphology')} />
      <View className="px-4 pb-1">
        <GlossaryText text={portrait.morphology} />
      </View>
      <SectionHeader title={t('species.facts')} />
      <View className="px-4 pb-4">
        <GlossaryText text={portrait.facts} precedingText={portrait.morphology} />
      </View>
      <SectionGap />
      <ProfileTable species={species} portrait={portrait} />
    </>
  );
}

function WarningNotice({ text }: { text: string }) {
  return (
    <View className="flex-row gap-3 bg-warningSubtle px-4 py-3">
      <Icon name="warning-outline" color="warning" />
      <Text color="warning" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
