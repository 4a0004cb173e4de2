import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Species } from '~/domain/catalog';
import { getCommonName } from '~/domain/commonName';
import { shuffleItems } from '~/domain/random';
import { chooseDistractors } from '~/domain/trainer/distractors';
import { getAskedTaxon } from '~/domain/trainer/question';
import { useAdapters } from '~/hooks/useAdapters';
import { useCatalog } from '~/hooks/useContent';
import { useNamePreference } from '~/hooks/useNamePreference';

import { AnswerOption } from './AnswerOption';
import { QuestionLayout } from './QuestionLayout';
import type { QuestionProps } from './questionProps';
import { SubjectNames } from './SubjectNames';

export function ChoiceQuestion(props: QuestionProps) {
  const { t } = useTranslation();
  const { plan, question, answer, onAnswer } = props;
  const target = question.species;
  const options = useOptions(props);
  // After the answer the other options make room for the feedback.
  const shownOptions = answer
    ? options.filter((option) => option === target || option === answer.chosenSpecies)
    : options;
  const getGrade = (option: Species) =>
    option === target
      ? ({ result: 'right', label: t('trainer.correct') } as const)
      : ({ result: 'wrong', label: t('trainer.yourPick') } as const);

  return (
    <QuestionLayout {...props} isSolved={!!answer}>
      <View testID="answer-options" className="gap-2 px-4">
        {shownOptions.map((option) => (
          <AnswerOption
            key={option.id}
            grade={answer && getGrade(option)}
            onPress={
              answer
                ? undefined
                : () => onAnswer({ isCorrect: option === target, chosenSpecies: option })
            }
          >
            <SubjectNames species={option} subject={plan.session.subject} />
          </AnswerOption>
        ))}
      </View>
    </QuestionLayout>
  );
}

function useOptions({ plan, question }: QuestionProps): Species[] {
  const catalog = useCatalog();
  const namePreference = useNamePreference();
  const { getRandomNumber } = useAdapters();
  const { subject } = plan.session;
  const [options] = useState(() => {
    const distractors = chooseDistractors({
      target: question.species,
      catalog,
      scopeSpeciesIds: plan.scopeSpeciesIds,
      getOptionName: (species) =>
        subject === 'species'
          ? getCommonName(species, namePreference)
          : getAskedTaxon(species, subject).scientificName,
    });
    return shuffleItems([question.species, ...distractors], getRandomNumber);
  });
  return options;
}
