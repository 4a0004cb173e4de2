import { useState } from 'react';

import { markQuestionOpen, writeMockExamAnswer } from '~/db/user/mockExams';
import type { MockExamQuestion } from '~/domain/exam/mockExam';
import type { WrittenAnswer } from '~/domain/trainer/grading';
import { useAdapters } from '~/hooks/useAdapters';
import { useCatalog } from '~/hooks/useContent';
import { useUserWrite } from '~/hooks/useUserWrite';
import { handInMockExam, type LoadedMockExam } from '~/services/mockExam';

interface ExamSitting {
  questions: MockExamQuestion[];
  /** An index into `questions`. */
  currentIndex: number;
  openQuestion(index: number): void;
  changeAnswer(answer: WrittenAnswer): void;
  /** Resolves with whether the exam has ended. */
  handIn(): Promise<boolean>;
}

/** Holds the answers of a running exam and stores every change. */
export function useExamSitting({ exam, questions: storedQuestions }: LoadedMockExam): ExamSitting {
  const { getCurrentTime } = useAdapters();
  const catalog = useCatalog();
  const write = useUserWrite();
  const [questions, setQuestions] = useState(storedQuestions);
  const [currentIndex, setCurrentIndex] = useState(() =>
    Math.max(
      0,
      storedQuestions.findIndex(({ index }) => index === exam.questionIndex),
    ),
  );
  return {
    questions,
    currentIndex,
    openQuestion(index) {
      setCurrentIndex(index);
      void write((connection) => markQuestionOpen(connection, exam.id, questions[index].index));
    },
    changeAnswer({ speciesText, familyText }) {
      const changed = { ...questions[currentIndex], speciesText, familyText };
      setQuestions(questions.map((other, index) => (index === currentIndex ? changed : other)));
      void write((connection) => writeMockExamAnswer(connection, exam.id, changed));
    },
    handIn: () =>
      write((connection) =>
        handInMockExam(connection, { exam, questions }, catalog, getCurrentTime()),
      ),
  };
}
