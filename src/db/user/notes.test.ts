import { readNote, writeNote } from './notes';
import { createUserDatabase } from '../../../dev/databases';

let userDatabase;
beforeEach(async () => {
  userDatabase = await createUserDatabase();
});

const saveNote = (text) =>
  userDatabase.write((connection) => writeNote(connection, 1, text, new Date()));
const loadNote = () => userDatabase.read((connection) => readNote(connection, 1));

it('stores a note verbatim', async () => {
  await saveNote("Near the bridge'); --\n🌼 ");

  expect(await loadNote()).toBe("Near the bridge'); --\n🌼 ");
});

it('deletes the row of an emptied note', async () => {
  await saveNote('Text');
  await saveNote('');

  expect(await userDatabase.read((connection) => connection.getRows('SELECT * FROM note'))).toEqual(
    [],
  );
});

it('refuses 1,001 characters and keeps the stored note', async () => {
  await saveNote('a'.repeat(1000));

  await expect(saveNote('b'.repeat(1001))).rejects.toThrow('expected at most 1000');
  expect(await loadNote()).toBe('a'.repeat(1000));
});
