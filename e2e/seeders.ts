import { readSpeciesProgress } from '~/db/user/progress';
import { recordAttempt } from '~/db/user/sessions';
import { getLevelSpecies } from '~/domain/catalog';
import { addDays, toLocalDate, toLocalNoon } from '~/domain/localDate';
import { createSeededRandom } from '~/domain/random';
import { chooseDistractors } from '~/domain/trainer/distractors';
import { planSessionSpecies } from '~/domain/trainer/question';
import { DEFAULT_SCOPE } from '~/domain/trainer/scope';

import type { RecordSeeder } from './AppDriver';

const DAY_COUNT = 30;
const DAILY_LENGTH = 30;

/** A month of daily Level 1 sessions up to yesterday, by a learner who improves. */
export const seedSampleHistory: RecordSeeder = async (connection, catalog) => {
  const random = createSeededRandom(813);
  const scopeSpecies = getLevelSpecies(catalog, 'L1');
  const scopeSpeciesIds = new Set(scopeSpecies.map(({ id }) => id));

  for (let dayIndex = 0; dayIndex < DAY_COUNT; dayIndex++) {
    const today = addDays(toLocalDate(new Date()), dayIndex - DAY_COUNT);
    const at = toLocalNoon(today).toISOString();
    const session = {
      id: `session-${dayIndex}`,
      scope: DEFAULT_SCOPE,
      subject: 'species',
      mode: dayIndex % 2 === 0 ? 'mc' : 'covered',
      length: DAILY_LENGTH,
      startedAt: at,
    } as const;
    const progressById = await readSpeciesProgress(connection);
    const planned = planSessionSpecies({ ...session, scopeSpecies, progressById, today, random });

    for (const [index, species] of planned.entries()) {
      const isCorrect = random() < 0.6 + dayIndex / 100;
      const [nearest] = chooseDistractors({
        target: species,
        catalog,
        scopeSpeciesIds,
        getOptionName: ({ scientificName }) => scientificName,
      });
      const pickedSpecies = isCorrect ? species : nearest;
      await recordAttempt(connection, {
        id: `attempt-${dayIndex}-${index}`,
        session,
        species,
        isCorrect,
        chosenSpecies: session.mode === 'mc' ? pickedSpecies : null,
        imageId: null,
        at,
        localDate: today,
      });
    }
  }
};

/** Returns a seeder for an own list of the named species. Its id is its name. */
export function createListSeeder(name: string, scientificNames: string[]): RecordSeeder {
  return async (connection, catalog) => {
    await connection.run('INSERT INTO own_list (id, name, created_at) VALUES (?, ?, ?)', [
      name,
      name,
      new Date().toISOString(),
    ]);
    for (const species of catalog.species) {
      if (!scientificNames.includes(species.scientificName)) continue;
      await connection.run('INSERT INTO own_list_species VALUES (?, ?)', [name, species.id]);
    }
  };
}
