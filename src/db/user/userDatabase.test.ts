import { MIGRATIONS } from './migrations';
import { prepareUserDatabase } from './userDatabase';
import { createUserDatabase, openSqlJsConnection } from '../../../dev/databases';

const INSERT_NOTE = "INSERT INTO note VALUES (1, 'By the stream', '2027-05-10T08:00:00.000Z')";
const readNotes = (connection) => connection.getRows('SELECT text FROM note');

it('rolls back a migration that fails after its first statement', async () => {
  const connection = await openSqlJsConnection();
  await prepareUserDatabase(connection);
  await connection.execute(INSERT_NOTE);

  const migration = prepareUserDatabase(connection, [...MIGRATIONS, 'DELETE FROM note; INVALID']);

  await expect(migration).rejects.toThrow('syntax error');
  expect(await readNotes(connection)).toEqual([{ text: 'By the stream' }]);
  expect(await connection.getRows('PRAGMA user_version')).toEqual([
    { user_version: MIGRATIONS.length },
  ]);
});

it('rolls back a write whose task rejects', async () => {
  const database = await createUserDatabase();

  const write = database.write(async (connection) => {
    await connection.run(INSERT_NOTE);
    throw new Error('interrupted');
  });

  await expect(write).rejects.toThrow('interrupted');
  expect(await database.read(readNotes)).toEqual([]);
});

it('enforces foreign keys', async () => {
  const database = await createUserDatabase();

  const write = database.write((connection) =>
    connection.run("INSERT INTO own_list_species VALUES ('missing', 1)"),
  );

  await expect(write).rejects.toThrow('FOREIGN KEY');
});
