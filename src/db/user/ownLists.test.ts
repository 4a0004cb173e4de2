import { readExamDate, writeExamDate } from './examDates';
import { deleteOwnList, insertOwnList } from './ownLists';
import { createUserDatabase } from '../../../dev/databases';

it('deletes the exam date of a deleted list', async () => {
  const userDatabase = await createUserDatabase();
  const scope = { kind: 'list', listId: 'list' };

  const examDate = await userDatabase.write(async (connection) => {
    await insertOwnList(connection, { id: 'list', name: 'Meadow', speciesIds: [], createdAt: '' });
    await writeExamDate(connection, scope, '2027-08-20');
    await deleteOwnList(connection, 'list');
    return readExamDate(connection, scope);
  });

  expect(examDate).toBeNull();
});
