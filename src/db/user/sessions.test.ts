import { readSubjectProgress } from './progress';
import { recordAttempt, undoAttempt } from './sessions';
import { createUserDatabase } from '../../../dev/databases';

function createAttempt(id, subject, isCorrect, speciesId = 1) {
  const scope = { kind: 'level', level: 'L1' };
  const at = '2027-05-10T08:00:00.000Z';
  return {
    id,
    session: { id: `session-${id}`, scope, subject, mode: 'mc', length: 10, startedAt: at },
    species: { id: speciesId, family: { scientificName: `Family ${speciesId}` } },
    isCorrect,
    chosenSpecies: null,
    imageId: null,
    at,
    localDate: '2027-05-10',
  };
}

/** Records `attempts`, undoes the first one and returns the progress of its subject. */
async function undoFirstAttempt([firstAttempt, ...laterAttempts]) {
  const userDatabase = await createUserDatabase();
  return userDatabase.write(async (connection) => {
    const previousProgress = await recordAttempt(connection, firstAttempt);
    for (const attempt of laterAttempts) await recordAttempt(connection, attempt);
    await undoAttempt(connection, firstAttempt, previousProgress);
    return readSubjectProgress(connection, firstAttempt.session.subject);
  });
}

it.each([
  ['species', 1],
  ['family', 'Family 1'],
])('keeps later %s answers when an earlier one is undone', async (subject, progressId) => {
  const progressById = await undoFirstAttempt([
    createAttempt('a', subject, false),
    createAttempt('b', subject, true),
    createAttempt('c', subject, true),
  ]);

  expect(progressById.get(progressId)).toMatchObject({ box: 2, seen: 2, correct: 2 });
});

it('applies no answer about another item or subject in an undo', async () => {
  const progressById = await undoFirstAttempt([
    createAttempt('a', 'family', false),
    createAttempt('b', 'family', true, 2),
    createAttempt('c', 'familyFeatures', true),
  ]);

  expect([...progressById.keys()]).toEqual(['Family 2']);
});
