import { readFileSync } from 'node:fs';

import { MIGRATIONS } from '~/db/user/migrations';
import { readNote } from '~/db/user/notes';
import { readOutbox } from '~/db/user/outbox';
import { readOwnLists } from '~/db/user/ownLists';
import { readSpeciesProgress } from '~/db/user/progress';
import { readRecordCounts } from '~/db/user/recordCounts';
import { prepareUserDatabase } from '~/db/user/userDatabase';
import { readBackupFile } from '~/services/backup/backupFile';
import { restoreRecords } from '~/services/backup/restoreRecords';
import { mergeBackupSettings } from '~/stores/settingsSchema';
import { useSettingsStore } from '~/stores/settingsStore';

import { createPickedFile } from './createPickedFile';
import { createUserDatabase, openSqlJsConnection } from '../../dev/databases';
import { dumpTables, SAMPLE_NOTE } from '../fixtures/sampleRecords';

const SCHEMA_VERSIONS = MIGRATIONS.map((_sql, index) => index + 1);

const readSchema = (connection) =>
  connection.getRows('SELECT name, sql FROM sqlite_schema ORDER BY name');

describe.each(SCHEMA_VERSIONS)('schema version %i', (version) => {
  async function openDatabaseFixture() {
    const bytes = new Uint8Array(readFileSync(`test/fixtures/user-v${version}.db`));
    return prepareUserDatabase(await openSqlJsConnection(bytes));
  }

  function readBackupFixture() {
    const text = readFileSync(`test/fixtures/backup-v${version}.json`, 'utf8');
    return readBackupFile(createPickedFile(text));
  }

  it('opens the user database with its records', async () => {
    const database = await openDatabaseFixture();

    expect(await database.read(readRecordCounts)).toMatchObject({
      species: 2,
      answers: 3,
      mockExams: 1,
    });
    expect((await database.read(readSpeciesProgress)).get(1)).toMatchObject({
      box: 3,
      dueAt: '2027-05-13',
    });
    expect(await database.read(readOwnLists)).toMatchObject([{ name: 'Frühblüher' }]);
    expect(await database.read((connection) => readNote(connection, 1))).toBe(SAMPLE_NOTE);
    expect(await database.read(readOutbox)).toMatchObject([{ status: 'sent' }]);
  });

  it('migrates the user database to the schema of a new install', async () => {
    const [migrated, created] = [await openDatabaseFixture(), await createUserDatabase()];

    expect(await migrated.read(readSchema)).toEqual(await created.read(readSchema));
  });

  it('restores the backup to the same records as the migrated user database', async () => {
    const database = await createUserDatabase();

    await restoreRecords(database, await readBackupFixture());

    expect(await dumpTables(database)).toEqual(await dumpTables(await openDatabaseFixture()));
  });

  it('reads the settings of the backup', async () => {
    const { settings } = await readBackupFixture();

    expect(mergeBackupSettings(useSettingsStore.getState(), settings)).toMatchObject({
      region: 'ch',
      reminder: { isEnabled: true, hour: 7, minute: 30 },
      trainerSetup: { scope: { kind: 'list', listId: 'list-1' }, mode: 'covered' },
    });
  });
});
