import type { Scope } from './scope';

export const TRAINER_MODES = ['mc', 'covered', 'written'] as const;
type TrainerMode = (typeof TRAINER_MODES)[number];

/**
 * What a question asks for: the pictured species, its family, its genus, or the family that a set
 * of features describes.
 */
export const SUBJECTS = ['species', 'family', 'genus', 'familyFeatures'] as const;
export type Subject = (typeof SUBJECTS)[number];

export const SESSION_LENGTHS = [10, 20, 50] as const;

export interface SessionSetup {
  scope: Scope;
  subject: Subject;
  mode: TrainerMode;
  length: number;
}
