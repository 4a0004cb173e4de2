import type { Trait } from '~/domain/catalog';
import type { SqlConnection } from '~/platform/sqlConnection';

import { readJsonRows } from './readJsonRows';

export function readTraits(connection: SqlConnection): Promise<Trait[]> {
  return readJsonRows(
    connection,
    `'id', id, 'code', code, 'category', category,
     'label',
       json((SELECT json_group_object(language, label) FROM trait_text WHERE trait_id = trait.id)),
     'conditionValueIds',
       json((SELECT json_group_array(trait_value_id) FROM trait_condition WHERE trait_id = trait.id)),
     'values', json((
       SELECT json_group_array(json_object(
         'id', id, 'traitId', trait_id, 'code', code,
         'label', json((SELECT json_group_object(language, label) FROM trait_value_text
                        WHERE trait_value_id = trait_value.id))
       ) ORDER BY id) FROM trait_value WHERE trait_id = trait.id))`,
    'trait',
    'id',
  );
}
