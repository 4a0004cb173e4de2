import type { Catalog } from '~/domain/catalog';
import { groupBy } from '~/domain/groupBy';
import { assertImportSize, ImportError } from '~/domain/lists/importLimits';
import { dropHeadings, type MatchedRow } from '~/domain/lists/importPreview';
import { type ImportRow, splitEnumerations } from '~/domain/lists/importRow';
import { matchCells } from '~/domain/lists/matchCells';
import { buildSpeciesLookup } from '~/domain/lists/speciesLookup';
import { mapInSteps, type Steps } from '~/domain/steps';

import { decodeChunks } from './decodeChunks';
import { readTextRows } from './readTextRows';
import { readWorkbookRows } from './readWorkbookRows';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
// The container of .xls and .doc files, and of password-protected .xlsx files.
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
const DOCUMENT_START = /^\s*(%PDF|\{\\rtf|<\?xml|<!doctype|<html)/i;

/** Matches the rows of pasted text or of a file's bytes. Throws an ImportError to refuse them. */
export function* previewImport(input: string | Uint8Array, catalog: Catalog): Steps<MatchedRow[]> {
  assertImportSize(input.length);
  const rows = splitEnumerations(
    yield* typeof input === 'string' ? readTextRows(input) : readFileRows(input),
  );
  const lookup = yield* buildSpeciesLookup(catalog);
  const matchedRows: MatchedRow[] = [];
  for (const row of rows) {
    yield matchedRows.length / rows.length;
    matchedRows.push({ ...row, ...matchCells(row.cells, lookup) });
  }
  const rowsBySheet = groupBy(matchedRows, ({ sheetName }) => sheetName);
  yield;
  const bodyRows = (yield* mapInSteps(rowsBySheet.values(), dropHeadings)).flat();
  if (bodyRows.length === 0) throw new ImportError('empty', 'Input has only headings');
  return bodyRows;
}

/** The content decides the format, because a document provider may report any name or type. */
function* readFileRows(bytes: Uint8Array): Steps<ImportRow[]> {
  const hasSignature = (signature: number[]) =>
    signature.every((byte, index) => bytes[index] === byte);
  if (hasSignature(ZIP_SIGNATURE)) return yield* readWorkbookRows(bytes);
  if (hasSignature(COMPOUND_FILE_SIGNATURE)) {
    throw new ImportError('oldWorkbook', 'File is an OLE compound file; expected .xlsx or text');
  }
  const text = (yield* mapInSteps(decodeChunks(bytes), (chunk) => chunk)).join('');
  if (text.includes('\0') || DOCUMENT_START.test(text)) {
    throw new ImportError('notText', 'File has NUL bytes or document markup; expected plain text');
  }
  return yield* readTextRows(text);
}
