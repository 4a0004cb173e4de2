import { createStore, type StoreApi } from 'zustand';

import { type Attempt, recordAttempt, undoAttempt } from '~/db/user/sessions';
import type { DatabaseTask } from '~/db/user/userDatabase';
import { toLocalDate } from '~/domain/localDate';
import type { Answer } from '~/domain/trainer/answer';
import type { Question } from '~/domain/trainer/question';
import type { Adapters } from '~/platform/adapters';
import type { SessionPlan } from '~/services/planSession';

// Each step puts a new control where the finger is, and the second tap of a double tap would hit it.
export const DOUBLE_TAP_INTERVAL_MS = 300;

export interface SessionState {
  questions: Question[];
  /** Equals the number of questions once the session is complete. */
  questionIndex: number;
  /** By question index. */
  answers: Answer[];
  isRevealed: boolean;
  reveal(): void;
  submitAnswer(answer: Answer): Promise<void>;
  undoAnswer(): Promise<void>;
  goToNextQuestion(): void;
  /** Drops the current question without touching its box. */
  skipQuestion(): void;
  /** Calls `leave`, unless the tap is the second of a double tap. */
  leaveSummary(leave: () => void): void;
}

export function createSessionStore(
  { session, questions }: SessionPlan,
  write: (task: DatabaseTask<unknown>) => Promise<boolean>,
  { createUuid, getCurrentTime, haptics }: Adapters,
): StoreApi<SessionState> {
  let lastStepTime = 0;
  let isWriting = false;
  let undoLastAttempt: DatabaseTask<void>;

  /** Returns false if the tap must be ignored. */
  function beginStep(): boolean {
    const time = getCurrentTime().getTime();
    if (isWriting || Math.abs(time - lastStepTime) < DOUBLE_TAP_INTERVAL_MS) return false;
    lastStepTime = time;
    return true;
  }

  async function writeExclusively(task: DatabaseTask<unknown>): Promise<boolean> {
    isWriting = true;
    const isCommitted = await write(task);
    isWriting = false;
    return isCommitted;
  }

  function saveAttempt(question: Question, answer: Answer): Promise<boolean> {
    const time = getCurrentTime();
    const attempt: Attempt = {
      ...answer,
      id: createUuid(),
      session,
      species: question.species,
      at: new Date(time).toISOString(),
      localDate: toLocalDate(time),
    };
    return writeExclusively(async (connection) => {
      const previousProgress = await recordAttempt(connection, attempt);
      undoLastAttempt = (laterConnection) =>
        undoAttempt(laterConnection, attempt, previousProgress);
    });
  }

  return createStore<SessionState>((set, get) => {
    const isAnswered = () => get().answers.length > get().questionIndex;
    return {
      questions,
      questionIndex: 0,
      answers: [],
      isRevealed: false,

      reveal() {
        if (beginStep()) set({ isRevealed: true });
      },
      async submitAnswer(answer) {
        if (isAnswered() || !beginStep()) return;
        const { questions, questionIndex, answers } = get();
        // Shown at once, and taken back if it cannot be stored.
        set({ answers: [...answers, answer] });
        if (answer.isCorrect) haptics.playSuccess();
        else haptics.playError();
        if (!(await saveAttempt(questions[questionIndex], answer))) set({ answers });
      },
      async undoAnswer() {
        if (!isAnswered() || !beginStep()) return;
        if (await writeExclusively(undoLastAttempt)) set({ answers: get().answers.slice(0, -1) });
      },
      goToNextQuestion() {
        if (!isAnswered() || !beginStep()) return;
        set({ questionIndex: get().questionIndex + 1, isRevealed: false });
      },
      skipQuestion() {
        if (isAnswered() || !beginStep()) return;
        const { questions, questionIndex } = get();
        set({
          questions: questions.filter((_, index) => index !== questionIndex),
          isRevealed: false,
        });
      },
      leaveSummary(leave) {
        if (beginStep()) leave();
      },
    };
  });
}
