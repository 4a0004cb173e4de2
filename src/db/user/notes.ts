import { MAX_NOTE_LENGTH } from '~/domain/note';
import type { SqlConnection } from '~/platform/sqlConnection';

/** Returns the empty string for a species without a note. */
export async function readNote(connection: SqlConnection, speciesId: number): Promise<string> {
  const rows = await connection.getRows<{ text: string }>(
    'SELECT text FROM note WHERE species_id = ?',
    [speciesId],
  );
  return rows.at(0)?.text ?? '';
}

/** An empty `text` deletes the note. */
export async function writeNote(
  connection: SqlConnection,
  speciesId: number,
  text: string,
  updatedAt: Date,
): Promise<void> {
  const codePointCount = Array.from(text).length;
  if (codePointCount > MAX_NOTE_LENGTH) {
    throw new RangeError(
      `text has ${codePointCount} code points; expected at most ${MAX_NOTE_LENGTH}`,
    );
  }
  if (text === '') return connection.run('DELETE FROM note WHERE species_id = ?', [speciesId]);
  return connection.run(
    'INSERT OR REPLACE INTO note (species_id, text, updated_at) VALUES (?, ?, ?)',
    [speciesId, text, updatedAt.toISOString()],
  );
}
