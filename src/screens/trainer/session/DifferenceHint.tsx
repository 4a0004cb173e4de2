import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Thumbnail } from '~/components/images/Thumbnail';
import { ScientificName } from '~/components/ScientificName';
import { Button } from '~/components/ui/Button';
import { SectionHeader } from '~/components/ui/Section';
import { Text } from '~/components/ui/Text';
import type { Species } from '~/domain/catalog';
import type { Difference } from '~/domain/portraits';
import { describeComparison, groupTraitComparisons } from '~/domain/traitComparison';
import { useCatalog } from '~/hooks/useContent';
import { useLanguage } from '~/hooks/useLanguage';
import { useLookalikes } from '~/hooks/usePortraits';
import { usePush } from '~/navigation/routes';
import { useIsLargeText } from '~/theme/largeTextContext';

const MAX_DIFFERENCE_COUNT = 2;

/** How to tell two species apart: the look-alike note, or else the traits in which they differ. */
export function DifferenceHint({ target, chosen }: { target: Species; chosen: Species }) {
  const { t } = useTranslation();
  const push = usePush();
  const differences = useDifferences(target, chosen).slice(0, MAX_DIFFERENCE_COUNT);
  return (
    <>
      <SectionHeader
        title={t('trainer.tellApart')}
        trailing={
          <Button
            variant="text"
            trailingIcon="chevron-forward"
            label={t('trainer.compare.title')}
            onPress={() =>
              push('Compare', { firstSpeciesId: target.id, secondSpeciesId: chosen.id })
            }
          />
        }
      />
      <View className="gap-2 px-4">
        <SpeciesStates species={target} differences={differences} stateKey="ownState" />
        <SpeciesStates species={chosen} differences={differences} stateKey="otherState" />
      </View>
    </>
  );
}

function useDifferences(target: Species, chosen: Species): Difference[] {
  const catalog = useCatalog();
  const language = useLanguage();
  const { data: lookalikes, isPending } = useLookalikes(target.id);
  if (isPending) return [];
  const lookalike = lookalikes?.find(({ otherSpeciesId }) => otherSpeciesId === chosen.id);
  if (lookalike) return lookalike.differences;
  const { separating, overlapping } = groupTraitComparisons(target, chosen, catalog);
  return [...separating, ...overlapping].map((entry) => describeComparison(entry, language));
}

interface SpeciesStatesProps {
  species: Species;
  differences: Difference[];
  stateKey: 'ownState' | 'otherState';
}

function SpeciesStates({ species, differences, stateKey }: SpeciesStatesProps) {
  const isLargeText = useIsLargeText();
  return (
    <View className="flex-row gap-3">
      {!isLargeText && <Thumbnail species={species} size={52} />}
      <View className="flex-1 justify-center">
        <ScientificName name={species.scientificName} color="text" />
        {differences.map((difference) => (
          <Text key={difference.character} variant="caption" color="textMuted">
            {difference.character}: <Text variant="caption">{difference[stateKey]}</Text>
          </Text>
        ))}
      </View>
    </View>
  );
}
