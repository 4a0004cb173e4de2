import type { Species } from '../catalog';
import { compareStrings } from '../compareStrings';
import { countDaysBetween, type LocalDate } from '../localDate';
import type { SpeciesImage } from '../portraits';
import { FIRST_LEARNED_BOX, isDue, type Progress } from './leitner';

const CANDIDATE_COUNT = 12;
// A prime, so that consecutive days start far apart in the alphabet and reach every species.
const DAILY_STRIDE = 101;

export interface FeaturedCandidates {
  species: Species[];
  isLearned: boolean;
}

/**
 * Returns the species to choose the Trainer tab's picture from, best first: those learned most
 * recently, or else some that change daily. A due species is never among them, since its name
 * would give away an answer.
 */
export function getFeaturedCandidates(
  allSpecies: Species[],
  progressById: ReadonlyMap<number | string, Progress>,
  today: LocalDate,
): FeaturedCandidates {
  const notDue = allSpecies.filter(({ id }) => !isDue(progressById.get(id), today));
  const getAskedAt = ({ id }: Species) => progressById.get(id)!.lastAskedAt;
  const learned = notDue
    .filter(({ id }) => (progressById.get(id)?.box ?? 0) >= FIRST_LEARNED_BOX)
    .sort((a, b) => compareStrings(getAskedAt(b), getAskedAt(a)));
  if (learned.length > 0) return { species: learned.slice(0, CANDIDATE_COUNT), isLearned: true };

  const startIndex = (countDaysBetween('1970-01-01', today) * DAILY_STRIDE) % notDue.length;
  const rotated = [...notDue.slice(startIndex), ...notDue.slice(0, startIndex)];
  return { species: rotated.slice(0, CANDIDATE_COUNT), isLearned: false };
}

/** Returns the first candidate's photo of a flower, else any photo, else any image. */
export function chooseFeaturedImage(
  candidateIds: number[],
  imagesBySpeciesId: ReadonlyMap<number, SpeciesImage[]>,
): SpeciesImage | null {
  const images = candidateIds.flatMap((id) => imagesBySpeciesId.get(id) ?? []);
  const photos = images.filter(({ kind }) => kind === 'photo');
  return photos.find(({ organ }) => organ === 'flower') ?? photos.at(0) ?? images.at(0) ?? null;
}
