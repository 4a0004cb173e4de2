import type { ExamFormat, LevelCode, Species } from '../catalog';
import type { SpeciesImage } from '../portraits';
import { sumPoints, type WrittenAnswer } from '../trainer/grading';

export interface MockExam {
  id: string;
  level: LevelCode;
  /** The format at the start, which a later pack does not change. */
  format: ExamFormat;
  /** The `index` of the question that was open last. */
  questionIndex: number;
  /** ISO timestamps. */
  startedAt: string;
  endedAt: string | null;
}

export interface MockExamAnswer extends WrittenAnswer {
  index: number;
  speciesId: number;
  imageId: number | null;
  /** Null until the exam has ended, and for a species that the pack lacked by then. */
  points: number | null;
  isCorrect: boolean;
}

export interface MockExamQuestion extends MockExamAnswer {
  species: Species;
  /** The species' quiz images, with the drawn one first. */
  images: SpeciesImage[];
}

export interface MockExamTotals {
  points: number;
  gradedCount: number;
}

export type Verdict = 'distinction' | 'passed' | 'failed';

export interface MockExamScore {
  points: number;
  maxPoints: number;
  passPoints: number;
  distinctionPoints: number;
  verdict: Verdict;
}

export function getPointThresholds(format: ExamFormat, questionCount = format.questionCount) {
  const maxPoints = questionCount * sumPoints(format);
  return {
    maxPoints,
    passPoints: (maxPoints * format.passPercent) / 100,
    distinctionPoints: (maxPoints * format.distinctionPercent) / 100,
  };
}

export function scoreMockExam(
  format: ExamFormat,
  { points, gradedCount }: MockExamTotals,
): MockExamScore {
  const thresholds = getPointThresholds(format, gradedCount);
  let verdict: Verdict = 'failed';
  if (points >= thresholds.passPoints) verdict = 'passed';
  if (points >= thresholds.distinctionPoints) verdict = 'distinction';
  // Without a graded question both thresholds are 0.
  if (gradedCount === 0) verdict = 'failed';
  return { ...thresholds, points, verdict };
}

/** Counts from the stored start, so the time also runs while the app does not. */
export function getRemainingSeconds({ format, startedAt }: MockExam, time: Date): number {
  const elapsedSeconds = Math.max(0, Math.floor((time.getTime() - Date.parse(startedAt)) / 1000));
  return Math.max(0, format.timeLimitSeconds - elapsedSeconds);
}

/** Returns minutes and seconds, such as "72:05". */
export function formatDuration(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function isAnswered({ speciesText, familyText }: WrittenAnswer): boolean {
  return speciesText.trim() !== '' || familyText.trim() !== '';
}
