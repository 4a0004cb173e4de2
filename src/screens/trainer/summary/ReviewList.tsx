import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Thumbnail } from '~/components/images/Thumbnail';
import { Icon } from '~/components/ui/Icon';
import { ListRow } from '~/components/ui/ListRow';
import { SectionHeader } from '~/components/ui/Section';
import { Text } from '~/components/ui/Text';
import type { Species } from '~/domain/catalog';
import { groupBy } from '~/domain/groupBy';
import { getAskedTaxon, getProgressId } from '~/domain/trainer/question';
import type { Subject } from '~/domain/trainer/sessionSetup';
import { usePush } from '~/navigation/routes';
import { useIsLargeText } from '~/theme/largeTextContext';

import { SubjectNames } from '../session/SubjectNames';

interface ReviewListProps {
  subject: Subject;
  /** The species of each wrongly answered question. */
  missedSpecies: Species[];
}

export function ReviewList({ subject, missedSpecies }: ReviewListProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const push = usePush();
  const groups = groupBy(missedSpecies, (species) => getProgressId(species, subject));
  const distinctSpecies = Array.from(groups.values(), ([species]) => species);

  function openPortrait(species: Species) {
    if (subject === 'species') return push('SpeciesPortrait', { speciesId: species.id });
    const { rank, scientificName } = getAskedTaxon(species, subject);
    push('TaxonPortrait', { rank, scientificName });
  }

  if (distinctSpecies.length === 0) {
    return (
      <View className="items-center gap-2 px-8 py-10">
        <Icon name="checkmark-circle" size={44} color="primary" />
        <Text variant="bodyLarge" className="text-center">
          {t('trainer.summary.allCorrect')}
        </Text>
      </View>
    );
  }
  const titleKey = subject === 'species' ? 'reviewSpecies' : 'reviewTaxa';
  return (
    <>
      <SectionHeader title={t(`trainer.summary.${titleKey}`, { count: distinctSpecies.length })} />
      {distinctSpecies.map((species) => (
        <ListRow
          key={species.id}
          leading={!isLargeText && <Thumbnail species={species} />}
          onPress={() => openPortrait(species)}
        >
          <SubjectNames species={species} subject={subject} />
        </ListRow>
      ))}
    </>
  );
}
