import { parse, type ParseConfig } from 'papaparse';

import { assertLineLength } from '~/domain/lists/importLimits';
import { appendRow, type ImportRow } from '~/domain/lists/importRow';
import type { Steps } from '~/domain/steps';

// In a tie the earlier one wins: commas also occur in authors' names and remarks.
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 20_000;
// About 1,000 rows.
export const CHUNK_LENGTH = 65_536;

/** Reads CSV, tab-separated text or one name per line. */
export function* readTextRows(text: string): Steps<ImportRow[]> {
  const chunks = yield* splitIntoChunks(text);
  const config = { delimiter: chooseDelimiter(chunks[0]), newline: '\n' } as const;
  const rows =
    (yield* parseRows(chunks, config)) ??
    // A quoted cell with a line break can span two chunks.
    (yield* parseRows([chunks.join('\n')], config));
  // An unbalanced quote is ordinary text. Read as CSV, it would swallow the rows after it.
  return rows ?? (yield* parseRows(chunks, { ...config, fastMode: true }))!;
}

/** Splits between lines. Pasted text can mix line endings, and Papa Parse accepts only one kind. */
function* splitIntoChunks(text: string): Steps<string[]> {
  const chunks: string[] = [];
  for (let offset = 0; offset <= text.length;) {
    const lineFeedOffset = text.indexOf('\n', offset + CHUNK_LENGTH);
    const endOffset = lineFeedOffset < 0 ? text.length : lineFeedOffset;
    const chunk = text.slice(offset, text[endOffset - 1] === '\r' ? endOffset - 1 : endOffset);
    const normalizedChunk = chunk.replace(/\r\n?|[\v\f\u2028\u2029]/g, '\n');
    // Papa Parse takes quadratic time on a long line of quoted cells.
    normalizedChunk.split('\n').forEach(assertLineLength);
    chunks.push(normalizedChunk);
    offset = endOffset + 1;
    yield;
  }
  return chunks;
}

/** Returns null at an unbalanced quote, which cannot occur with `config.fastMode`. */
function* parseRows(chunks: string[], config: ParseConfig): Steps<ImportRow[] | null> {
  const rows: ImportRow[] = [];
  let rowNumber = 0;
  for (const chunk of chunks) {
    yield;
    const { data, errors } = parse<string[]>(chunk, config);
    if (errors.length > 0) return null;
    for (const cells of data) {
      yield;
      appendRow(rows, { sheetName: null, rowNumber: ++rowNumber, cells });
    }
  }
  return rows;
}

/**
 * Returns the delimiter that most lines contain. Papa Parse's own guess needs equal field counts,
 * which title rows and hand-typed lists lack.
 */
function chooseDelimiter(text: string): string {
  const lines = text.slice(0, SAMPLE_LENGTH).split('\n');
  const lineCounts = DELIMITERS.map(
    (delimiter) => lines.filter((line) => line.includes(delimiter)).length,
  );
  return DELIMITERS[lineCounts.indexOf(Math.max(...lineCounts))];
}
