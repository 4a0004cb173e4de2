import { clsx } from 'clsx';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Thumbnail } from '~/components/images/Thumbnail';
import { SpeciesNames } from '~/components/SpeciesNames';
import { Icon } from '~/components/ui/Icon';
import { ListRow } from '~/components/ui/ListRow';
import { Text } from '~/components/ui/Text';
import { getHeldValues, type Species, type Trait } from '~/domain/catalog';
import type { KeyResult } from '~/domain/key/scoring';
import { formatTraitValues } from '~/domain/traitComparison';
import { useLanguage } from '~/hooks/useLanguage';
import { usePush } from '~/navigation/routes';

import { useKeyLayout } from '../useKeyLayout';

export const ResultRow = memo(function ResultRow({ result }: { result: KeyResult }) {
  const { species, mismatchedTraits, noDataTraits } = result;
  const { t } = useTranslation();
  const language = useLanguage();
  const push = usePush();
  const { isSingleColumn } = useKeyLayout();
  const badge = <ScoreBadge result={result} />;
  const thumbnail = <Thumbnail species={species} />;
  return (
    <ListRow
      leading={!isSingleColumn && thumbnail}
      trailing={!isSingleColumn && badge}
      onPress={() => push('SpeciesPortrait', { speciesId: species.id })}
    >
      {isSingleColumn && (
        <View className="flex-row items-center justify-between pb-1">
          {thumbnail}
          {badge}
        </View>
      )}
      <SpeciesNames species={species} />
      {mismatchedTraits.map((trait) => (
        <MismatchNote key={trait.id} species={species} trait={trait} />
      ))}
      {noDataTraits.map((trait) => (
        <Text key={trait.id} variant="caption" color="textMuted">
          {t('key.results.noData', { trait: trait.label[language] })}
        </Text>
      ))}
    </ListRow>
  );
});

function ScoreBadge({ result }: { result: KeyResult }) {
  const { t } = useTranslation();
  const isMatch = result.mismatchedTraits.length === 0;
  return (
    <View
      className={clsx('rounded-badge px-2 py-1', isMatch ? 'bg-primarySubtle' : 'bg-fieldFill')}
    >
      <Text variant="labelStrong" color={isMatch ? 'primary' : 'textSecondary'}>
        {t('common.percent', { value: Math.round(result.score * 100) })}
      </Text>
    </View>
  );
}

/** Names a trait that contradicts the selection, with the species' own values. */
function MismatchNote({ species, trait }: { species: Species; trait: Trait }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const ownValues = getHeldValues(species, trait);
  const difference = t('key.results.mismatch', {
    trait: trait.label[language],
    values: formatTraitValues(ownValues, language) || t('key.results.notApplicable'),
  });
  return (
    <View className="flex-row items-center gap-1 pt-0.5">
      <Icon name="close-circle-outline" size={14} color="warning" />
      <Text
        aria-label={t('key.results.mismatchLabel', { difference })}
        variant="caption"
        color="warning"
        className="shrink"
      >
        {difference}
      </Text>
    </View>
  );
}
