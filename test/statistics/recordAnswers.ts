import { randomUUID } from 'node:crypto';

import { recordAttempt } from '~/db/user/sessions';

import { findSpecies, LEVEL_1_SETUP } from '../trainerActions';

/** The date of a fake device's clock. */
export const TODAY = '2027-05-10';

/** Stores trainer answers. `name` and `chosenName` are scientific names; `time` is UTC. */
export async function recordAnswers(userDatabase, answers) {
  for (const answer of answers) {
    const { name, chosenName, mode = 'mc', localDate = TODAY, time = '08:00' } = answer;
    const at = `${localDate}T${time}:00.000Z`;
    const attempt = {
      id: randomUUID(),
      session: { ...LEVEL_1_SETUP, id: randomUUID(), mode, startedAt: at },
      species: await findSpecies(name),
      chosenSpecies: chosenName ? await findSpecies(chosenName) : null,
      isCorrect: !chosenName,
      imageId: null,
      at,
      localDate,
      ...answer,
    };
    await userDatabase.write((connection) => recordAttempt(connection, attempt));
  }
}

export function repeatAnswer(count: number, answer) {
  return Array.from({ length: count }, () => answer);
}
