import type { Catalog } from '../catalog';
import type { LocalDate } from '../localDate';
import type { OwnList } from '../ownList';
import { createSeededRandom } from '../random';
import { type FeaturedCandidates, getFeaturedCandidates } from './featuredSpecies';
import type { Progress } from './leitner';
import { type ProgressSummary, summarizeProgress } from './progressSummary';
import { getProgressIds, type ProgressId } from './question';
import { orderQuestions } from './questionOrder';
import { getScopeSpecies } from './scope';
import type { SessionSetup, Subject } from './sessionSetup';

export interface TrainerRecords {
  lists: OwnList[];
  progressBySubject: Record<Subject, ReadonlyMap<ProgressId, Progress>>;
}

export interface TrainerOverview {
  summary: ProgressSummary;
  /** How many of the next session's species, families or genera are new. */
  sessionNewCount: number;
  featured: FeaturedCandidates;
}

export function getTrainerOverview(
  { scope, subject, length }: SessionSetup,
  { lists, progressBySubject }: TrainerRecords,
  catalog: Catalog,
  today: LocalDate,
): TrainerOverview {
  const scopeSpecies = getScopeSpecies(scope, catalog, lists);
  const ids = getProgressIds(scopeSpecies, subject);
  const progressById = progressBySubject[subject];
  // The seed changes which ones are asked, but not how many of them are new.
  const random = createSeededRandom(1);
  const sessionIds = new Set(orderQuestions({ ids, progressById, today, length, random }));

  const featured = getFeaturedCandidates(scopeSpecies, progressBySubject.species, today);
  return {
    summary: summarizeProgress(ids, progressById, today),
    sessionNewCount: [...sessionIds].filter((id) => !progressById.has(id)).length,
    featured:
      featured.species.length > 0
        ? featured
        : getFeaturedCandidates(catalog.species, progressBySubject.species, today),
  };
}
