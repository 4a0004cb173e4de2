import fc from 'fast-check';

import { MIGRATIONS } from '~/db/user/migrations';
import { enqueueFeedback, readOutbox } from '~/db/user/outbox';
import { replaceWithSnapshot } from '~/db/user/snapshot';
import { createBackupFile, MAX_BACKUP_BYTES, readBackupFile } from '~/services/backup/backupFile';
import { previewRestore, restoreRecords } from '~/services/backup/restoreRecords';

import { createPickedFile } from './createPickedFile';
import { createUserDatabase } from '../../dev/databases';
import { createSampleDatabase, dumpTables, SAMPLE_SETTINGS } from '../fixtures/sampleRecords';

const TIMESTAMP = '2027-05-10T08:00:00.000Z';

let sampleText;
let sampleTables;

const exportText = async (database) =>
  (await createBackupFile(database, SAMPLE_SETTINGS, new Date(TIMESTAMP))).text;
const readText = (text) => readBackupFile(createPickedFile(text));

function editSample(edit) {
  const backup = JSON.parse(sampleText);
  edit(backup);
  return JSON.stringify(backup);
}

beforeAll(async () => {
  const database = await createSampleDatabase();
  sampleText = await exportText(database);
  sampleTables = await dumpTables(database);
});

describe('a round trip', () => {
  it('has sample rows in every table', () => {
    expect(Object.keys(sampleTables).filter((table) => sampleTables[table].length === 0)).toEqual(
      [],
    );
  });

  it('restores every row of every table', async () => {
    const database = await createUserDatabase();

    await restoreRecords(database, await readText(sampleText));

    expect(await dumpTables(database)).toEqual(sampleTables);
  });

  it('preserves arbitrary note text', async () => {
    const database = await createUserDatabase();
    const noteText = fc.oneof(fc.string({ unit: 'grapheme' }), fc.json());
    await fc.assert(
      fc.asyncProperty(noteText, async (text) => {
        await database.write((connection) =>
          connection.run('INSERT OR REPLACE INTO note VALUES (1, ?, ?)', [text, TIMESTAMP]),
        );

        await restoreRecords(database, await readText(await exportText(database)));

        expect((await dumpTables(database)).note[0].text).toBe(text);
      }),
      { numRuns: 30 },
    );
  });

  it('restores more rows than one insert batch holds', async () => {
    const rows = Array.from({ length: 12_345 }, (_, index) => [index, 'text', TIMESTAMP]);
    const backup = await readText(editSample(({ tables }) => (tables.note.rows = rows)));

    expect(await previewRestore(await createUserDatabase(), backup)).toMatchObject({
      notes: 12_345,
    });
  });

  it('reads a file that an editor saved with a byte order mark and CRLF', async () => {
    const text = `\ufeff${JSON.stringify(JSON.parse(sampleText), null, 2).replaceAll('\n', '\r\n')}`;

    expect(await readText(text)).toEqual(await readText(sampleText));
  });
});

describe('an invalid file', () => {
  it.each([
    ['no bytes', 'empty', () => ''],
    ['another JSON document', 'notBackup', () => '{"name":"florula"}'],
    ['a CSV file', 'notBackup', () => 'Art;Name\r\nBellis perennis;Gänseblümchen'],
    ['a truncated backup', 'damaged', () => sampleText.slice(0, sampleText.length / 2)],
  ])('refuses %s as %s', async (_name, code, getText) => {
    await expect(readText(getText())).rejects.toMatchObject({ code });
  });

  it.each([
    ['a newer schema', 'newerVersion', (backup) => backup.schemaVersion++],
    [
      'a newer format',
      'newerVersion',
      (backup) => Object.assign(backup, { formatVersion: 2, tables: 1 }),
    ],
    ['an invalid timestamp', 'damaged', (backup) => (backup.createdAt = 'yesterday')],
    ['no settings', 'damaged', (backup) => delete backup.settings],
    ['a missing table', 'damaged', ({ tables }) => delete tables.note],
    ['an unknown table', 'damaged', ({ tables }) => (tables.extra = tables.note)],
    ['an unknown column', 'damaged', ({ tables }) => (tables.note.columns[1] = 'body')],
    ['a short row', 'damaged', ({ tables }) => tables.attempt.rows[0].pop()],
    ['a nested value', 'damaged', ({ tables }) => (tables.note.rows[0][1] = {})],
    ['text in an integer column', 'damaged', ({ tables }) => (tables.progress.rows[0][3] = 'x')],
    ['a German date', 'damaged', ({ tables }) => (tables.progress.rows[0][2] = '13.05.2027')],
    ['a local time', 'damaged', ({ tables }) => (tables.attempt.rows[0][5] = '2027-05-09 10:00')],
    ['box 6', 'damaged', ({ tables }) => (tables.progress.rows[0][1] = 6)],
    ['a duplicate id', 'damaged', ({ tables }) => tables.attempt.rows.push(tables.attempt.rows[0])],
    ['attempts without a session', 'damaged', ({ tables }) => (tables.session.rows = [])],
  ])('refuses a backup with %s as %s', async (_name, code, edit) => {
    const database = await createSampleDatabase();

    const preview = readText(editSample(edit)).then((backup) => previewRestore(database, backup));

    await expect(preview).rejects.toMatchObject({ code });
    expect(await dumpTables(database)).toEqual(sampleTables);
  });

  it('refuses a file over the size limit without reading it', async () => {
    const file = createPickedFile('', { sizeBytes: MAX_BACKUP_BYTES + 1, readText: jest.fn() });

    await expect(readBackupFile(file)).rejects.toMatchObject({ code: 'tooLarge' });
    expect(file.readText).not.toHaveBeenCalled();
  });
});

describe('a restore', () => {
  const readEmptyBackup = async () => readText(await exportText(await createUserDatabase()));

  it('changes no record during the preview', async () => {
    const database = await createSampleDatabase();

    const counts = await previewRestore(database, await readEmptyBackup());

    expect(counts).toEqual({ species: 0, answers: 0, mockExams: 0, lists: 0, notes: 0 });
    expect(await dumpTables(database)).toEqual(sampleTables);
  });

  it('keeps the previous records if the disk fills up midway', async () => {
    const database = await createSampleDatabase();
    const backup = await readText(
      editSample(({ tables }) => tables.note.rows.push([3, 'x'.repeat(1_000_000), TIMESTAMP])),
    );
    await database.read((connection) => connection.execute('PRAGMA max_page_count = 100'));

    await expect(restoreRecords(database, backup)).rejects.toThrow('disk is full');
    expect(await dumpTables(database)).toEqual(sampleTables);
  });

  it('keeps feedback that is still queued', async () => {
    const database = await createUserDatabase();
    const message = { id: 'unsent', message: 'Written offline', replyTo: null };
    await database.write((connection) => enqueueFeedback(connection, message, TIMESTAMP));

    await restoreRecords(database, await readEmptyBackup());

    expect(await database.read(readOutbox)).toMatchObject([{ ...message, status: 'queued' }]);
  });

  it('leaves foreign keys enforced', async () => {
    const database = await createUserDatabase();

    await restoreRecords(database, await readText(sampleText));

    expect(await database.read((connection) => connection.getRows('PRAGMA foreign_keys'))).toEqual([
      { foreign_keys: 1 },
    ]);
  });

  it('applies later migrations to the rows of an older backup', async () => {
    const database = await createUserDatabase();
    const backup = await readText(sampleText);
    const migration = `
      CREATE TABLE new_list (id TEXT PRIMARY KEY, title TEXT NOT NULL) STRICT;
      INSERT INTO new_list SELECT id, name || '!' FROM own_list;
      DROP TABLE own_list;
      ALTER TABLE new_list RENAME TO own_list`;

    await database.rebuild((connection) =>
      replaceWithSnapshot(connection, backup, [...MIGRATIONS, migration]),
    );

    expect(await dumpTables(database)).toMatchObject({
      own_list: [{ id: 'list-1', title: 'Frühblüher!' }],
      own_list_species: sampleTables.own_list_species,
    });
  });
});
