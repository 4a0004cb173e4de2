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
import { useIsLargeText } from '~/theme/largeTextContext';

import { SpeciesMarker } from './SpeciesMarker';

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
  const pair = [first, second];
  const renderRow = (comparison: TraitComparison) => (
    <DifferenceRow
      key={comparison.trait.id}
      pair={pair}
      difference={describeComparison(comparison, language)}
    />
  );
  return (
    <>
      {decisiveDifferences.map((difference) => (
        <DifferenceRow key={difference.character} pair={pair} difference={difference} isDecisive />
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

interface DifferenceRowProps {
  pair: Species[];
  difference: Difference;
  isDecisive?: boolean;
}

function DifferenceRow({ pair, difference, isDecisive }: DifferenceRowProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { character, ownState, otherState } = difference;
  const title = isDecisive ? t('trainer.compare.decisive', { character }) : character;
  // Look-alike notes start in lower case, unlike the trait values in the rows below them.
  const states = [ownState, otherState].map(
    (state) => state.charAt(0).toUpperCase() + state.slice(1),
  );
  const namedStates = states.map((state, index) => `${pair[index].scientificName}: ${state}`);
  return (
    <View
      accessible
      role="group"
      aria-label={[title, ...namedStates].join('. ')}
      className={clsx('gap-0.5 border-b border-divider py-2', isDecisive && 'bg-primarySubtle')}
    >
      <View className="flex-row items-center gap-1.5 px-4">
        {isDecisive && !isLargeText && <Icon name="key" size={13} color="primary" />}
        <Text
          variant={isDecisive ? 'captionStrong' : 'caption'}
          color={isDecisive ? 'primary' : 'textMuted'}
          className="shrink"
        >
          {title}
        </Text>
      </View>
      <View className={isLargeText ? 'gap-2 px-4' : 'flex-row gap-0.5'}>
        {states.map((state, index) => (
          <View key={index} className={clsx('flex-row gap-3', !isLargeText && 'flex-1')}>
            {isLargeText && (
              <View className="pt-1.5">
                <SpeciesMarker index={index} />
              </View>
            )}
            <Text variant="label" className={clsx('flex-1', !isLargeText && 'pl-4 pr-1')}>
              {state}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
