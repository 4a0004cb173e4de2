import { type ReactNode, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PhotoGallery } from '~/components/images/PhotoGallery';
import { ActionBar } from '~/components/ui/ActionBar';
import { Button } from '~/components/ui/Button';
import { FormScrollView } from '~/components/ui/FormScrollView';
import { Icon } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';
import { useIsLargeText } from '~/theme/largeTextContext';

import { AnswerFeedback } from './AnswerFeedback';
import { FamilyFeatures, FeatureHint } from './FeatureHint';
import { QuestionPrompt } from './QuestionPrompt';
import type { QuestionProps } from './questionProps';
import { useScrollToSolution } from './useScrollToSolution';

// The header, the prompt and five options, which should fit below the picture without scrolling.
const RESERVED_HEIGHT = 424;
const FEATURE_HINT_HEIGHT = 60;
const MIN_PICTURE_HEIGHT = 200;

interface QuestionLayoutProps extends QuestionProps {
  /** The name is showing, so the prompt and the hint are not. */
  isSolved: boolean;
  /** The buttons that answer the question, if the content does not. */
  actions?: ReactNode;
  children: ReactNode;
}

/** The picture, prompt, feedback and buttons that all modes share. */
export function QuestionLayout({ isSolved, actions, children, ...props }: QuestionLayoutProps) {
  const { t } = useTranslation();
  const { plan, state, question, answer, onImageError } = props;
  const { subject, mode } = plan.session;
  const isPictured = subject !== 'familyFeatures';
  const isLargeText = useIsLargeText();
  // A drawing cannot separate every pair of grasses. Under large text the hint would hide the options.
  const [startsWithHint] = useState(question.images.at(0)?.kind === 'drawing' && !isLargeText);
  const [isHintOpen, setIsHintOpen] = useState(startsWithHint);
  const pictureHeight = usePictureHeight(startsWithHint && mode !== 'covered');
  // The grade is shown first; the feedback follows in a background render.
  const hasFeedback = useDeferredValue(isSolved) && isSolved;
  const { scrollView, onPictureLayout } = useScrollToSolution(hasFeedback);
  const isLast = state.questionIndex === state.questions.length - 1;

  const gradedActions = (
    <>
      <Button
        variant="neutral"
        icon="arrow-undo"
        isCollapsible
        label={t('common.undo')}
        onPress={() => void state.undoAnswer()}
      />
      <Button
        className="grow"
        trailingIcon="arrow-forward"
        label={t(isLast ? 'trainer.finish' : 'trainer.next')}
        shortLabel={isLast ? t('trainer.finishShort') : undefined}
        onPress={state.goToNextQuestion}
      />
    </>
  );
  const footerActions = answer ? gradedActions : actions;

  return (
    <FormScrollView
      ref={scrollView}
      footer={footerActions && <ActionBar>{footerActions}</ActionBar>}
    >
      <View onLayout={onPictureLayout}>
        {!isPictured && <FamilyFeatures family={question.species.family} />}
        {isPictured && question.images.length > 0 && (
          <PhotoGallery
            images={question.images}
            height={pictureHeight}
            isAnonymous={!isSolved}
            onImageError={onImageError}
          />
        )}
        {isPictured && question.images.length === 0 && (
          <MissingPicture height={pictureHeight} onSkip={answer ? undefined : state.skipQuestion} />
        )}
      </View>
      {isPictured && !isSolved && (
        <QuestionPrompt
          subject={subject}
          isHintOpen={isHintOpen}
          onToggleHint={() => setIsHintOpen(!isHintOpen)}
        />
      )}
      {isPictured && !isSolved && isHintOpen && <FeatureHint species={question.species} />}
      <View className={isSolved || !isPictured ? 'pt-4' : undefined}>{children}</View>
      {hasFeedback && <AnswerFeedback subject={subject} question={question} answer={answer} />}
    </FormScrollView>
  );
}

function usePictureHeight(hasHint: boolean): number {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const freeHeight = height - top - bottom - RESERVED_HEIGHT - (hasHint ? FEATURE_HINT_HEIGHT : 0);
  return Math.max(MIN_PICTURE_HEIGHT, Math.min(freeHeight, width * 1.1));
}

function MissingPicture({ height, onSkip }: { height: number; onSkip?: () => void }) {
  const { t } = useTranslation();
  return (
    <View
      className="items-center justify-center gap-2 bg-fieldFill p-4"
      style={{ minHeight: height }}
    >
      <Icon name="leaf-outline" size={40} color="textMuted" />
      <Text color="textMuted" className="text-center">
        {t('trainer.imagesFailed')}
      </Text>
      {onSkip && <Button variant="text" label={t('trainer.skip')} onPress={onSkip} />}
    </View>
  );
}
