import type { Language } from '~/domain/catalog';
import { createGlossary, type Glossary, type GlossaryEntry } from '~/domain/glossary';
import type { SqlConnection } from '~/platform/sqlConnection';

export async function readGlossary(
  connection: SqlConnection,
  language: Language,
): Promise<Glossary> {
  const rows = await connection.getRows<Omit<GlossaryEntry, 'forms'> & { forms: string }>(
    'SELECT code, term, forms, definition FROM glossary_term WHERE language = ?',
    [language],
  );
  return createGlossary(rows.map((row) => ({ ...row, forms: JSON.parse(row.forms) })));
}
