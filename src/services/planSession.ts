import { readQuizImagesBySpeciesId } from '~/db/content/images';
import { readOwnLists } from '~/db/user/ownLists';
import { readSubjectProgress } from '~/db/user/progress';
import type { Session } from '~/db/user/sessions';
import type { UserDatabase } from '~/db/user/userDatabase';
import { toLocalDate } from '~/domain/localDate';
import { createQuestions, planSessionSpecies, type Question } from '~/domain/trainer/question';
import { getScopeSpecies } from '~/domain/trainer/scope';
import type { SessionSetup } from '~/domain/trainer/sessionSetup';
import type { Adapters } from '~/platform/adapters';

import type { InstalledPack } from './content/installedPack';

export interface SessionPlan {
  session: Session;
  questions: Question[];
  scopeSpeciesIds: ReadonlySet<number>;
}

export async function planSession(
  setup: SessionSetup,
  { catalog, database }: InstalledPack,
  userDatabase: UserDatabase,
  adapters: Pick<Adapters, 'createUuid' | 'getCurrentTime' | 'getRandomNumber'>,
): Promise<SessionPlan> {
  const { scope, subject, length } = setup;
  const startTime = adapters.getCurrentTime();
  const scopeSpecies = getScopeSpecies(scope, catalog, await userDatabase.read(readOwnLists));
  const input = {
    scopeSpecies,
    subject,
    length,
    progressById: await userDatabase.read((connection) => readSubjectProgress(connection, subject)),
    today: toLocalDate(startTime),
    random: adapters.getRandomNumber,
  };
  const plannedSpecies = planSessionSpecies(input);
  const picturedIds = subject === 'familyFeatures' ? [] : plannedSpecies.map(({ id }) => id);
  const quizImages = await readQuizImagesBySpeciesId(database, picturedIds);

  return {
    session: { ...setup, id: adapters.createUuid(), startedAt: new Date(startTime).toISOString() },
    questions: createQuestions(plannedSpecies, quizImages, input),
    scopeSpeciesIds: new Set(scopeSpecies.map(({ id }) => id)),
  };
}
