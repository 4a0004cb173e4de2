import type { Species, Taxon } from '../catalog';
import { groupBy } from '../groupBy';
import type { LocalDate } from '../localDate';
import type { SpeciesImage } from '../portraits';
import { pickRandom, type RandomSource } from '../random';
import type { Progress } from './leitner';
import { orderQuestions } from './questionOrder';
import type { Subject } from './sessionSetup';

/** A species id for the subject "species", otherwise the scientific name of a family or genus. */
export type ProgressId = number | string;

export interface Question {
  /** The species that is pictured. For other subjects it stands for its family or genus. */
  species: Species;
  /** The species' quiz images, with the one to show first. Empty if the question shows features. */
  images: SpeciesImage[];
  isFirstAppearance: boolean;
}

export function getAskedTaxon(species: Species, subject: Exclude<Subject, 'species'>): Taxon {
  return subject === 'genus' ? species.genus : species.family;
}

export function getProgressId(species: Species, subject: Subject): ProgressId {
  return subject === 'species' ? species.id : getAskedTaxon(species, subject).scientificName;
}

export function getProgressIds(scopeSpecies: Species[], subject: Subject): ProgressId[] {
  return [...new Set(scopeSpecies.map((species) => getProgressId(species, subject)))];
}

export interface SessionPlanInput {
  scopeSpecies: Species[];
  subject: Subject;
  progressById: ReadonlyMap<ProgressId, Progress>;
  today: LocalDate;
  length: number;
  random: RandomSource;
}

/** Returns each question's species. A family or genus is shown by a random member in scope. */
export function planSessionSpecies(input: SessionPlanInput): Species[] {
  const { scopeSpecies, subject, random } = input;
  const membersById = groupBy(scopeSpecies, (species) => getProgressId(species, subject));
  return orderQuestions({ ...input, ids: [...membersById.keys()] }).map((id) =>
    pickRandom(membersById.get(id)!, random),
  );
}

export function createQuestions(
  plannedSpecies: Species[],
  quizImagesBySpeciesId: ReadonlyMap<number, SpeciesImage[]>,
  { subject, progressById, random }: SessionPlanInput,
): Question[] {
  const previousQuestionsById = new Map<ProgressId, Question>();
  return plannedSpecies.map((species) => {
    const id = getProgressId(species, subject);
    const previousQuestion = previousQuestionsById.get(id);
    const lastImageId = previousQuestion?.images.at(0)?.id ?? progressById.get(id)?.lastImageId;
    const question = {
      species,
      images: orderQuizImages(quizImagesBySpeciesId.get(species.id) ?? [], lastImageId, random),
      isFirstAppearance: !previousQuestion && !progressById.has(id),
    };
    previousQuestionsById.set(id, question);
    return question;
  });
}

/** Moves a random image to the front, avoiding `lastImageId` if there is another one. */
export function orderQuizImages(
  images: SpeciesImage[],
  lastImageId: number | null | undefined,
  random: RandomSource,
): SpeciesImage[] {
  const candidates = images.filter(({ id }) => id !== lastImageId);
  if (candidates.length === 0) return images;
  const firstImage = pickRandom(candidates, random);
  return [firstImage, ...images.filter((image) => image !== firstImage)];
}
