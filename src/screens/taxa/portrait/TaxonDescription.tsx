import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { FeatureList } from '~/components/FeatureList';
import { GlossaryText } from '~/components/GlossaryText';
import { LevelBadges } from '~/components/LevelBadges';
import { RankChip } from '~/components/RankChip';
import { ScientificName } from '~/components/ScientificName';
import { SectionGap, SectionHeader } from '~/components/ui/Section';
import { Text } from '~/components/ui/Text';
import type { Species, Taxon } from '~/domain/catalog';
import { getTaxonCommonName } from '~/domain/commonName';
import type { TaxonPortrait } from '~/domain/portraits';
import { useNamePreference } from '~/hooks/useNamePreference';
import { useIsLargeText } from '~/theme/largeTextContext';

interface TaxonDescriptionProps {
  taxon: Taxon;
  portrait: TaxonPortrait;
  members: Species[];
}

export function TaxonDescription({ taxon, portrait, members }: TaxonDescriptionProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isFamily = taxon.rank === 'family';
  const { synonyms } = taxon;
  return (
    <>
      <View className="gap-2 px-4 pb-4 pt-3">
        <View>
          <Text selectable role="heading" variant="titleLarge">
            {getTaxonCommonName(taxon, useNamePreference())}
          </Text>
          <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
            <ScientificName
              selectable
              name={taxon.scientificName}
              isUpright={isFamily}
              variant={isLargeText ? 'scientific' : 'scientificLarge'}
              color="text"
              className="shrink"
            />
            <LevelBadges levels={taxon.levels} />
          </View>
          {synonyms.length > 0 && (
            <Text selectable variant="caption" color="textMuted" className="pt-1">
              {`${t('species.synonyms', { count: synonyms.length })} ${synonyms.join(', ')}`}
            </Text>
          )}
        </View>
        {!isFamily && (
          <View className="flex-row">
            <RankChip taxon={members[0].family} />
          </View>
        )}
        <GlossaryText text={portrait.intro} />
      </View>
      <SectionGap />
      <View className="pb-4">
        <SectionHeader title={t('taxa.features')} />
        <FeatureList features={portrait.features} />
      </View>
      <SectionGap />
      {isFamily && <GenusChips genera={Array.from(new Set(members.map(({ genus }) => genus)))} />}
    </>
  );
}

function GenusChips({ genera }: { genera: Taxon[] }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('taxa.genera', { count: genera.length })} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4 pb-3"
      >
        {genera.map((genus) => (
          <RankChip key={genus.id} isRankHidden taxon={genus} />
        ))}
      </ScrollView>
      <SectionGap />
    </>
  );
}
