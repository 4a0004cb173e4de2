import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '~/components/ui/Icon';
import { SectionGap, SectionHeader } from '~/components/ui/Section';
import { Text } from '~/components/ui/Text';
import type { Species } from '~/domain/catalog';
import type { Difference } from '~/domain/portraits';
import {
  describeComparison,
  groupTraitComparisons,
  type TraitComparison,
} from '~/domain/traitComparison';
import { useCatalog } from '~/hooks/useContent';
import { useLanguage } from '~/hooks/useLanguage';

const MAX_IDENTICAL_COUNT = 6;

interface ComparisonTableProps {
  first: Species;
  second: Species;
  decisiveDifferences: Difference[];
}

export function ComparisonTable({ first, second, decisiveDifferences }: ComparisonTableProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { separating, overlapping, identical } = groupTraitComparisons(first, second, useCatalog());
  const renderRow = (comparison: TraitComparison) => (
    <DifferenceRow
      key={comparison.trait.id}
      difference={describeComparison(comparison, language)}
    />
  );
  return (
    <>
      {decisiveDifferences.map((difference) => (
        <DifferenceRow key={difference.character} difference={difference} isDecisive />
      ))}
      {separating.map(renderRow)}
      {overlapping.length > 0 && (
        <>
          <SectionGap />
          <SectionHeader title={t('trainer.compare.overlapping')} />
          {overlapping.map(renderRow)}
        </>
      )}
      {identical.length > 0 && (
        <>
          <SectionGap />
          <SectionHeader title={t('trainer.compare.identical')} />
          <View className="gap-1 px-4 pb-4">
            {identical.slice(0, MAX_IDENTICAL_COUNT).map((comparison) => {
              const { character, ownState } = describeComparison(comparison, language);
              return (
                <Text key={comparison.trait.id} color="textMuted">
                  {character}: <Text>{ownState}</Text>
                </Text>
              );
            })}
          </View>
        </>
      )}
    </>
  );
}

function DifferenceRow({ difference, isDecisive }: { difference: Difference; isDecisive?: true }) {
  const { t } = useTranslation();
  const { character, ownState, otherState } = difference;
  return (
    <View
      accessible
      className={clsx('gap-0.5 border-b border-divider py-2', isDecisive && 'bg-primarySubtle')}
    >
      <View className="flex-row items-center gap-1.5 px-4">
        {isDecisive && <Icon name="key" size={13} color="primary" />}
        <Text
          variant={isDecisive ? 'captionStrong' : 'caption'}
          color={isDecisive ? 'primary' : 'textMuted'}
          className="shrink"
        >
          {isDecisive ? t('trainer.compare.decisive', { character }) : character}
        </Text>
      </View>
      <View className="flex-row gap-0.5">
        {[ownState, otherState].map((state, index) => (
          <Text key={index} variant="label" className="flex-1 pl-4 pr-1">
            {state}
          </Text>
        ))}
      </View>
    </View>
  );
}
