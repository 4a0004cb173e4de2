import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { Icon } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';
import { useIsLargeText } from '~/theme/largeTextContext';

import { AnswerOption } from './AnswerOption';
import { QuestionLayout } from './QuestionLayout';
import type { QuestionProps } from './questionProps';
import { SubjectNames } from './SubjectNames';

export function CoveredQuestion(props: QuestionProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { plan, state, question, answer, onAnswer } = props;
  const rate = (isCorrect: boolean) => onAnswer({ isCorrect, chosenSpecies: null });

  const revealButton = (
    <Button className="grow" icon="eye" label={t('trainer.reveal')} onPress={state.reveal} />
  );
  const ratingButtons = (
    <>
      <Button
        className="grow"
        variant="destructive"
        icon="close"
        isCollapsible
        label={t('trainer.didNotKnow')}
        onPress={() => rate(false)}
      />
      <Button
        className="grow"
        icon="checkmark"
        label={t('trainer.knewIt')}
        onPress={() => rate(true)}
      />
    </>
  );
  const grade = answer?.isCorrect
    ? ({ result: 'right', label: t('trainer.knewIt') } as const)
    : ({ result: 'wrong', label: t('trainer.didNotKnow') } as const);

  return (
    <QuestionLayout
      {...props}
      isSolved={state.isRevealed}
      actions={state.isRevealed ? ratingButtons : revealButton}
    >
      <View className="px-4">
        {state.isRevealed ? (
          <AnswerOption grade={answer && grade}>
            <SubjectNames species={question.species} subject={plan.session.subject} />
          </AnswerOption>
        ) : (
          <View className="min-h-32 items-center justify-center gap-2 rounded-field bg-fieldFill p-4">
            {!isLargeText && <Icon name="eye-off-outline" size={28} color="textMuted" />}
            <Text color="textMuted" className="text-center">
              {t('trainer.coveredHint')}
            </Text>
          </View>
        )}
      </View>
    </QuestionLayout>
  );
}
