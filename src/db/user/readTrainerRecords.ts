import type { TrainerRecords } from '~/domain/trainer/trainerOverview';
import type { SqlConnection } from '~/platform/sqlConnection';

import { readOwnLists } from './ownLists';
import { readSubjectProgress } from './progress';

export async function readTrainerRecords(connection: SqlConnection): Promise<TrainerRecords> {
  return {
    lists: await readOwnLists(connection),
    progressBySubject: {
      species: await readSubjectProgress(connection, 'species'),
      family: await readSubjectProgress(connection, 'family'),
      genus: await readSubjectProgress(connection, 'genus'),
      familyFeatures: await readSubjectProgress(connection, 'familyFeatures'),
    },
  };
}
