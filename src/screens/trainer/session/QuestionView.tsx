import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Answer } from '~/domain/trainer/answer';
import { getAskedTaxon } from '~/domain/trainer/question';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { usePrefetchedImage } from '~/hooks/usePrefetchedImage';
import type { SessionPlan } from '~/services/planSession';
import type { SessionState } from '~/stores/sessionStore';

import { ChoiceQuestion } from './ChoiceQuestion';
import { CoveredQuestion } from './CoveredQuestion';
import type { QuestionProps } from './questionProps';
import { WrittenQuestion } from './WrittenQuestion';

const VIEWS_BY_MODE = { mc: ChoiceQuestion, covered: CoveredQuestion, written: WrittenQuestion };

/** The current question. Mount it anew for each question. */
export function QuestionView({ plan, state }: { plan: SessionPlan; state: SessionState }) {
  const { t } = useTranslation();
  const { mode, subject } = plan.session;
  const question = state.questions[state.questionIndex];
  const answer: Answer | undefined = state.answers[state.questionIndex];
  const [failedImageIds, setFailedImageIds] = useState<number[]>([]);
  const images = question.images.filter(({ id }) => !failedImageIds.includes(id));
  usePrefetchedImage(state.questions.at(state.questionIndex + 1)?.images.at(0));

  const { species } = question;
  const name = (subject === 'species' ? species : getAskedTaxon(species, subject)).scientificName;
  const resultKey = answer?.isCorrect ? 'trainer.announceCorrect' : 'trainer.announceWrong';
  useAnnouncement(answer && t(resultKey, { name }));
  useAnnouncement(state.isRevealed ? name : undefined);

  const props: QuestionProps = {
    plan,
    state,
    question: { ...question, images },
    answer,
    onImageError: (image) => setFailedImageIds((ids) => [...ids, image.id]),
    onAnswer: (result) => void state.submitAnswer({ ...result, imageId: images.at(0)?.id ?? null }),
  };
  const ModeView = VIEWS_BY_MODE[mode];
  return <ModeView {...props} />;
}
