import { foldName } from '../foldName';
import { assertRowCount, ImportError } from './importLimits';

export interface ImportRow {
  /** Null unless the row comes from a workbook with several sheets. */
  sheetName: string | null;
  rowNumber: number;
  /** The cells that contain a letter, trimmed. */
  cells: string[];
}

// Longer than any name with its authors. The rest of a cell is prose.
const MAX_CELL_LENGTH = 300;
const MAX_TABLE_COLUMN_COUNT = 256;
const LETTER = /[A-Za-z\u00c0-\u1fff\u3040-\ud7ff]/;

// Both are tested against the folded cell, so "Wiss. Name" is "wissname".
const COLUMN_TITLE =
  /^(nr|art|arten|species|spezies|taxon|pflanze|plant|gattung|genus|familie|family|latein|deutsch)$/;
const NAME_COLUMN_TITLE =
  /^((art|pflanzen|trivial|taxon|species|wiss|lat|bot|deutsch|dt|sci|common|german|engl)\w*)?name[ns]?$/;

export function hasColumnTitle(cells: string[]): boolean {
  return cells.map(foldName).some((key) => COLUMN_TITLE.test(key) || NAME_COLUMN_TITLE.test(key));
}

/** Appends a row if it has text. Throws an ImportError as soon as `rows` exceeds the limit. */
export function appendRow(rows: ImportRow[], { sheetName, rowNumber, cells }: ImportRow): void {
  const textCells = cells
    .filter((cell) => LETTER.test(cell))
    .map((cell) => cell.trim().slice(0, MAX_CELL_LENGTH));
  if (textCells.length === 0) return;
  rows.push({ sheetName, rowNumber, cells: textCells });
  assertRowCount(rows.length);
}

/** Each cell becomes a row if its row is too wide for a table, or is alone and no header. */
export function splitEnumerations(rows: ImportRow[]): ImportRow[] {
  const splitRows = rows.flatMap((row) =>
    (rows.length === 1 && !hasColumnTitle(row.cells)) || row.cells.length > MAX_TABLE_COLUMN_COUNT
      ? row.cells.map((cell) => ({ ...row, cells: [cell] }))
      : row,
  );
  assertRowCount(splitRows.length);
  if (splitRows.length === 0) throw new ImportError('empty', 'Input has no cell with text');
  return splitRows;
}
