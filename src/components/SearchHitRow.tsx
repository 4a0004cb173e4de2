import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Species, Taxon } from '~/domain/catalog';
import { foldName } from '~/domain/foldName';
import type { SearchHit } from '~/domain/search/searchIndex';
import type { SpeciesSort } from '~/domain/search/sortSpecies';
import { useIsLargeText } from '~/theme/largeTextContext';

import { Thumbnail } from './images/Thumbnail';
import { LevelBadges } from './LevelBadges';
import { ScientificName } from './ScientificName';
import { ListRow } from './ui/ListRow';
import { Text } from './ui/Text';

interface SearchHitRowProps {
  hit: SearchHit<Species | Taxon>;
  commonName: string;
  detail?: string;
  thumbnailSpecies: Species;
  /** The name by which the list is sorted comes first. */
  sort: SpeciesSort;
  onPress: () => void;
}

/** A species, genus or family in a list. It adds the matching name if the row does not show it. */
export function SearchHitRow(props: SearchHitRowProps) {
  const { hit, commonName, detail, thumbnailSpecies, sort, onPress } = props;
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { item, name } = hit;
  const isUpright = 'rank' in item && item.rank === 'family';
  const shownNames = [item.scientificName, commonName, detail ?? ''];
  const isNameHidden = name !== null && !shownNames.map(foldName).includes(foldName(name.text));
  const namePrefixes = {
    accepted: t('species.otherNames'),
    synonym: t('species.synonyms', { count: 1 }),
    family: `${t('common.ranks.family')}:`,
  };
  const badges = <LevelBadges isCompact levels={item.levels} />;
  return (
    <ListRow
      leading={!isLargeText && <Thumbnail species={thumbnailSpecies} />}
      trailing={isLargeText ? null : badges}
      onPress={onPress}
    >
      {sort === 'common' && <Text variant="bodyLarge">{commonName}</Text>}
      <ScientificName
        name={item.scientificName}
        isUpright={isUpright}
        variant={sort === 'common' || isLargeText ? 'scientific' : 'scientificField'}
        color={sort === 'common' ? 'textSecondary' : 'text'}
      />
      {sort === 'scientific' && (
        <Text variant="label" color="textSecondary">
          {commonName}
        </Text>
      )}
      <View className={clsx('flex-row flex-wrap items-center gap-x-2', isLargeText && 'pt-1')}>
        {isLargeText && badges}
        {detail && (
          <Text variant="caption" color="textMuted" className="max-w-full">
            {detail}
          </Text>
        )}
      </View>
      {isNameHidden && (
        <Text variant="captionStrong" color="primary">
          {`${namePrefixes[name.kind]} ${name.text}`}
        </Text>
      )}
    </ListRow>
  );
}
