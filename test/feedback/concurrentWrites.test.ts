import { writeNote } from '~/db/user/notes';
import { enqueueFeedback } from '~/db/user/outbox';
import { recordAttempt } from '~/db/user/sessions';
import { DEFAULT_SCOPE } from '~/domain/trainer/scope';

import { createUserDatabase } from '../../dev/databases';
import { dumpTables } from '../fixtures/sampleRecords';

const AT = '2027-05-10T08:00:00.000Z';

function createAttempt(id) {
  return {
    id,
    session: {
      id: 'session',
      scope: DEFAULT_SCOPE,
      subject: 'species',
      mode: 'mc',
      length: 10,
      startedAt: AT,
    },
    species: { id: 1 },
    isCorrect: true,
    chosenSpecies: null,
    imageId: null,
    at: AT,
    localDate: '2027-05-10',
  };
}

it('stores answers, a note and a feedback entry that are saved concurrently', async () => {
  const database = await createUserDatabase();
  const feedback = { id: 'feedback', message: '0123456789', replyTo: null };

  await Promise.all([
    database.write((connection) => recordAttempt(connection, createAttempt('first'))),
    database.write((connection) => writeNote(connection, 1, 'By the stream', new Date(AT))),
    database.write((connection) => enqueueFeedback(connection, feedback, AT)),
    database.write((connection) => recordAttempt(connection, createAttempt('second'))),
  ]);

  expect(await dumpTables(database)).toMatchObject({
    attempt: [{ id: 'first' }, { id: 'second' }],
    progress: [{ seen: 2 }],
    note: [{ text: 'By the stream' }],
    feedback_outbox: [{ id: 'feedback' }],
  });
});
