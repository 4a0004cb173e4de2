import { array, type InferType, mixed, number, object, string } from 'yup';

import { MIGRATIONS } from '~/db/user/migrations';
import { readTablesAsJson, type Snapshot } from '~/db/user/snapshot';
import type { UserDatabase } from '~/db/user/userDatabase';
import { toLocalDate } from '~/domain/localDate';
import type { Steps } from '~/domain/steps';
import type { PickedFile, SharedFile } from '~/platform/fileExchange';

import { BackupError } from './BackupError';
import { runInSlices } from '../runInSlices';

const FORMAT_NAME = 'florula-backup';
const FORMAT_VERSION = 1;
const FORMAT_MARKER = new RegExp(`"format"\\s*:\\s*"${FORMAT_NAME}"`);

/** About 900,000 answers. The file is parsed in memory. */
export const MAX_BACKUP_BYTES = 128_000_000;

const headerSchema = object({
  formatVersion: number().required().integer().min(1),
  schemaVersion: number().required().integer().min(1),
});
const tableSchema = object({
  columns: array(string().required()).required(),
  rows: mixed<unknown[]>(Array.isArray).required(),
}).required();
const backupSchema = headerSchema.shape({
  createdAt: string()
    .required()
    .test('timestamp', 'createdAt is not a timestamp', (text) => !Number.isNaN(Date.parse(text))),
  settings: object().required(),
  tables: mixed<Snapshot['tables']>()
    .required()
    .test('tables', 'tables has a malformed table', (tables) =>
      Object.values(tables).every((table) => tableSchema.isValidSync(table, { strict: true })),
    ),
});

export type Backup = InferType<typeof backupSchema>;

// The rows are checked by hand, because yup is too slow for a million values.
export function* validateRows(tables: Snapshot['tables']): Steps<void> {
  for (const [table, { columns, rows }] of Object.entries(tables)) {
    for (const row of rows) {
      if (!Array.isArray(row) || row.length !== columns.length || !row.every(isSqlValue)) {
        throw new Error(`Table ${table} has a row that is not ${columns.length} SQL values`);
      }
      yield;
    }
  }
}

function isSqlValue(value: unknown): boolean {
  return typeof value === 'string' || typeof value === 'number' || value === null;
}

export async function createBackupFile(
  userDatabase: UserDatabase,
  settings: object,
  time: Date,
): Promise<SharedFile> {
  const members = [
    `"format":"${FORMAT_NAME}"`,
    `"formatVersion":${FORMAT_VERSION}`,
    `"schemaVersion":${MIGRATIONS.length}`,
    `"createdAt":"${time.toISOString()}"`,
    `"settings":${JSON.stringify(settings)}`,
  ];
  const tableFragments = await userDatabase.read(readTablesAsJson);
  return {
    name: `florula-backup-${toLocalDate(time)}.json`,
    mimeType: 'application/json',
    text: [`{\n${members.join(',\n')},\n"tables":`, ...tableFragments, '\n}\n'].join(''),
  };
}

/** Checks the structure of the file. Rejects with a `BackupError` if it is no valid backup. */
export async function readBackupFile(file: PickedFile): Promise<Backup> {
  const { name, sizeBytes } = file;
  if (sizeBytes === 0) throw new BackupError('empty', `${name} is empty`);
  if (sizeBytes > MAX_BACKUP_BYTES) {
    throw new BackupError(
      'tooLarge',
      `${name} has ${sizeBytes} bytes; expected at most ${MAX_BACKUP_BYTES}`,
    );
  }
  // `trim` also removes the byte order mark that some editors add.
  const text = (await file.readText()).trim();
  // Searching the text tells a truncated backup from another kind of file.
  if (!FORMAT_MARKER.test(text)) {
    throw new BackupError('notBackup', `${name} lacks the format ${FORMAT_NAME}`);
  }
  try {
    const backup = parseBackup(text);
    await runInSlices(validateRows(backup.tables));
    return backup;
  } catch (error) {
    throw error instanceof BackupError ? error : new BackupError('damaged', `${name}: ${error}`);
  }
}

/** Checks everything but the rows. */
export function parseBackup(text: string): Backup {
  const value: unknown = JSON.parse(text);
  // The versions are checked first, because a newer backup may have another structure.
  const { formatVersion, schemaVersion } = headerSchema.validateSync(value, { strict: true });
  if (formatVersion > FORMAT_VERSION || schemaVersion > MIGRATIONS.length) {
    throw new BackupError(
      'newerVersion',
      `Backup has formatVersion ${formatVersion} and schemaVersion ${schemaVersion}; ` +
        `expected at most ${FORMAT_VERSION} and ${MIGRATIONS.length}`,
    );
  }
  return backupSchema.validateSync(value, { strict: true });
}
