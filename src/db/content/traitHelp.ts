import type { Language } from '~/domain/catalog';
import type { TraitHelp } from '~/domain/key/traitHelp';
import type { SqlConnection } from '~/platform/sqlConnection';

import { selectImages } from './images';

const JOIN_EXAMPLES = `JOIN trait_example ON image_id = image.id
  JOIN trait_value ON trait_value.id = trait_value_id WHERE trait_id = ? ORDER BY trait_value_id`;

export async function readTraitHelp(
  connection: SqlConnection,
  traitId: number,
  language: Language,
): Promise<TraitHelp> {
  const [{ explanation }] = await connection.getRows<{ explanation: string }>(
    'SELECT help AS explanation FROM trait_text WHERE trait_id = ? AND language = ?',
    [traitId, language],
  );
  const valueRows = await connection.getRows<{ valueId: number }>(
    `SELECT trait_value_id AS valueId FROM image ${JOIN_EXAMPLES}`,
    [traitId],
  );
  const images = await selectImages(connection, JOIN_EXAMPLES, [traitId]);
  return {
    explanation,
    examples: valueRows.map(({ valueId }, index) => ({ valueId, image: images[index] })),
  };
}
