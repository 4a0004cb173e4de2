import type { OwnList } from '~/domain/ownList';
import type { SqlConnection } from '~/platform/sqlConnection';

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
