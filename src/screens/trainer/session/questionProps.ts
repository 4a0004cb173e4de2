import type { SpeciesImage } from '~/domain/portraits';
import type { Answer } from '~/domain/trainer/answer';
import type { Question } from '~/domain/trainer/question';
import type { SessionPlan } from '~/services/planSession';
import type { SessionState } from '~/stores/sessionStore';

/** What the view of each mode receives. */
export interface QuestionProps {
  plan: SessionPlan;
  state: SessionState;
  /** Without the images that failed to load. */
  question: Question;
  answer: Answer | undefined;
  onAnswer: (answer: Omit<Answer, 'imageId'>) => void;
  onImageError: (image: SpeciesImage) => void;
}
