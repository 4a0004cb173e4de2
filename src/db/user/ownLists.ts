import type { OwnList } from '~/domain/ownList';
import type { SqlConnection } from '~/platform/sqlConnection';

import { deleteExamDate } from './examDates';

type OwnListRow = Omit<OwnList, 'speciesIds'> & { speciesIds: string };

export async function readOwnLists(connection: SqlConnection): Promise<OwnList[]> {
  const rows = await connection.getRows<OwnListRow>(
    `SELECT id, name, created_at AS createdAt,
       (SELECT json_group_array(species_id) FROM own_list_species WHERE list_id = own_list.id)
         AS speciesIds
     FROM own_list ORDER BY created_at, rowid`,
  );
  return rows.map((row) => ({ ...row, speciesIds: JSON.parse(row.speciesIds) }));
}

export async function insertOwnList(connection: SqlConnection, list: OwnList): Promise<void> {
  await connection.run('INSERT INTO own_list (id, name, created_at) VALUES (?, ?, ?)', [
    list.id,
    list.name,
    list.createdAt,
  ]);
  await addListSpecies(connection, list.id, list.speciesIds);
}

export function renameOwnList(
  connection: SqlConnection,
  listId: string,
  name: string,
): Promise<void> {
  return connection.run('UPDATE own_list SET name = ? WHERE id = ?', [name, listId]);
}

/** Also deletes the list's exam date. The progress of its species stays. */
export async function deleteOwnList(connection: SqlConnection, listId: string): Promise<void> {
  await connection.run('DELETE FROM own_list WHERE id = ?', [listId]);
  await deleteExamDate(connection, { kind: 'list', listId });
}

/** Skips species that the list holds. Does nothing for a deleted list, which an undo can name. */
export function addListSpecies(
  connection: SqlConnection,
  listId: string,
  speciesIds: readonly number[],
): Promise<void> {
  return connection.run(
    `INSERT OR IGNORE INTO own_list_species (list_id, species_id)
     SELECT own_list.id, species.value FROM own_list, json_each(?) AS species
     WHERE own_list.id = ?`,
    [JSON.stringify(speciesIds), listId],
  );
}

export function removeListSpecies(
  connection: SqlConnection,
  listId: string,
  speciesIds: readonly number[],
): Promise<void> {
  return connection.run(
    `DELETE FROM own_list_species
     WHERE list_id = ? AND species_id IN (SELECT value FROM json_each(?))`,
    [listId, JSON.stringify(speciesIds)],
  );
}
