import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LevelBadges } from '~/components/LevelBadges';
import { RankChip } from '~/components/RankChip';
import { ScientificName } from '~/components/ScientificName';
import { Icon } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';
import type { Species } from '~/domain/catalog';
import { getCommonName } from '~/domain/commonName';
import { getOtherCommonNames, getSynonyms } from '~/domain/speciesProfile';
import { useNamePreference } from '~/hooks/useNamePreference';
import { useIsLargeText } from '~/theme/largeTextContext';

/** Names, family and genus, levels and toxicity. */
export function SpeciesTitle({ species }: { species: Species }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const commonName = getCommonName(species, useNamePreference());
  const otherNames = getOtherCommonNames(species, commonName);
  return (
    <View className="gap-1.5 px-4 py-3">
      <View className="gap-0.5">
        <Text selectable role="heading" variant="titleLarge">
          {commonName}
        </Text>
        <ScientificName
          selectable
          name={species.scientificName}
          author={species.author}
          variant={isLargeText ? 'scientific' : 'scientificLarge'}
          color="text"
        />
        <Synonyms synonyms={getSynonyms(species)} />
        {otherNames.length > 0 && (
          <Text selectable variant="caption" color="textMuted">
            {`${t('species.otherNames')} ${otherNames.join(', ')}`}
          </Text>
        )}
      </View>
      <View className="flex-row flex-wrap gap-x-2">
        <RankChip taxon={species.family} />
        <RankChip taxon={species.genus} />
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <LevelBadges levels={species.levels} />
        {species.isToxic && (
          <View className="flex-row items-center gap-1">
            <Icon name="warning" size={14} color="warning" />
            <Text variant="captionStrong" color="warning">
              {t('species.poisonous')}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

function Synonyms({ synonyms }: { synonyms: string[] }) {
  const { t } = useTranslation();
  const count = synonyms.length;
  return (
    <Text selectable color="textMuted">
      <Text variant="caption" color="textMuted">
        {count === 0 ? t('species.noSynonyms') : t('species.synonyms', { count })}
      </Text>
      {synonyms.map((synonym, index) => (
        <Fragment key={synonym}>
          {index === 0 ? ' ' : ', '}
          <ScientificName name={synonym} variant="scientificSmall" color="textMuted" />
        </Fragment>
      ))}
    </Text>
  );
}
