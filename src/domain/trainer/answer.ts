import type { Species } from '../catalog';
import type { NameGrade, WrittenAnswer, WrittenGrade } from './grading';

export interface Answer {
  /** Decides the box. */
  isCorrect: boolean;
  /** The option that was picked or the species that was typed. */
  chosenSpecies: Species | null;
  imageId: number | null;
  /** What was typed for a species question. */
  written?: WrittenAnswer & { grade: WrittenGrade };
  /** What was typed for a family or genus question. */
  writtenTaxon?: { text: string; grade: NameGrade };
}
