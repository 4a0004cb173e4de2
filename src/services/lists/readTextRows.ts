import { parse } from 'papaparse';

import { appendRow, type ImportRow } from '~/domain/lists/importRow';

// In a tie the earlier one wins: commas also occur in authors' names and remarks.
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 20_000;

/** Reads CSV, tab-separated text or one name per line. */
export function readTextRows(text: string): ImportRow[] {
  // Pasted text can mix line endings, and Papa Parse accepts one kind per input.
  const normalizedText = text.replace(/\r\n?|[\v\f\u2028\u2029]/g, '\n');
  const quotedResult = parseRows(normalizedText, { ignoresQuotes: false });
  // An unbalanced quote is ordinary text. Read as CSV, it would swallow the rows after it.
  return quotedResult.hasQuoteError
    ? parseRows(normalizedText, { ignoresQuotes: true }).rows
    : quotedResult.rows;
}

function parseRows(text: string, { ignoresQuotes }: { ignoresQuotes: boolean }) {
  const rows: ImportRow[] = [];
  let rowNumber = 0;
  let hasQuoteError = false;
  parse<string[]>(text, {
    delimiter: chooseDelimiter(text),
    newline: '\n',
    fastMode: ignoresQuotes || undefined,
    step: ({ data, errors }) => {
      hasQuoteError ||= errors.length > 0;
      appendRow(rows, { sheetName: null, rowNumber: ++rowNumber, cells: data });
    },
  });
  return { rows, hasQuoteError };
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
