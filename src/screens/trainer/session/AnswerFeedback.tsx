import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FeatureList } from '~/components/FeatureList';
import { SpeciesRow } from '~/components/SpeciesRow';
import { Button } from '~/components/ui/Button';
import { SectionHeader } from '~/components/ui/Section';
import type { Species, Taxon } from '~/domain/catalog';
import type { Answer } from '~/domain/trainer/answer';
import { getAskedTaxon, type Question } from '~/domain/trainer/question';
import type { Subject } from '~/domain/trainer/sessionSetup';
import { useSpeciesPortrait, useTaxonPortrait } from '~/hooks/usePortraits';
import { usePush } from '~/navigation/routes';

import { DifferenceHint } from './DifferenceHint';

interface AnswerFeedbackProps {
  subject: Subject;
  question: Question;
  /** Undefined in covered mode until the learner has rated themselves. */
  answer: Answer | undefined;
}

/** What there is to learn once the name is showing. */
export function AnswerFeedback({ subject, question, answer }: AnswerFeedbackProps) {
  const { t } = useTranslation();
  const { species, isFirstAppearance } = question;

  if (subject !== 'species') {
    return (
      <View className="pt-1">
        {subject !== 'familyFeatures' && <TaxonFeatures taxon={getAskedTaxon(species, subject)} />}
        <SectionHeader
          title={t(subject === 'familyFeatures' ? 'trainer.example' : 'trainer.pictured')}
        />
        <SpeciesRow species={species} />
      </View>
    );
  }
  const confusedSpecies = answer?.isCorrect ? null : answer?.chosenSpecies;
  return (
    <View className="pt-1">
      {confusedSpecies && <DifferenceHint target={species} chosen={confusedSpecies} />}
      {(!confusedSpecies || isFirstAppearance) && <KeyFeatures species={species} />}
    </View>
  );
}

function KeyFeatures({ species }: { species: Species }) {
  const { t } = useTranslation();
  const push = usePush();
  return (
    <>
      <SectionHeader
        title={t('trainer.keyFeatures')}
        trailing={
          <PortraitLink onPress={() => push('SpeciesPortrait', { speciesId: species.id })} />
        }
      />
      <FeatureList features={useSpeciesPortrait(species.id).data?.keyFeatures ?? []} />
    </>
  );
}

function TaxonFeatures({ taxon }: { taxon: Taxon }) {
  const { t } = useTranslation();
  const push = usePush();
  const { rank, scientificName } = taxon;
  return (
    <>
      <SectionHeader
        title={t('trainer.featuresOf', { name: scientificName })}
        trailing={<PortraitLink onPress={() => push('TaxonPortrait', { rank, scientificName })} />}
      />
      <FeatureList features={useTaxonPortrait(taxon).data?.features ?? []} />
    </>
  );
}

function PortraitLink({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Button
      variant="text"
      trailingIcon="chevron-forward"
      label={t('trainer.portrait')}
      onPress={onPress}
    />
  );
}
