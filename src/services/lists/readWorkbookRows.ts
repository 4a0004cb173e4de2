import { ImportError } from '~/domain/lists/importLimits';
import { appendRow, type ImportRow } from '~/domain/lists/importRow';
import type { Steps } from '~/domain/steps';

import { inflateWorkbook } from './inflateWorkbook';
import { scanXml } from './scanXml';

type Parts = Map<string, Uint8Array>;

interface Sheet {
  name: string;
  path: string;
}

/** Reads the text cells of every visible sheet of an .xlsx file. */
export function* readWorkbookRows(bytes: Uint8Array): Steps<ImportRow[]> {
  try {
    const parts = yield* inflateWorkbook(bytes);
    const sheets = yield* readVisibleSheets(parts);
    const sharedStrings = yield* readSharedStrings(parts);
    const rows: ImportRow[] = [];
    for (const { name, path } of sheets) {
      const sheetName = sheets.length > 1 ? name : null;
      yield* scanSheet(getPart(parts, path), sharedStrings, (rowNumber, cells) =>
        appendRow(rows, { sheetName, rowNumber, cells }),
      );
    }
    return rows;
  } catch (error) {
    if (error instanceof ImportError) throw error;
    throw new ImportError('unreadableWorkbook', `Workbook is unreadable: ${String(error)}`);
  }
}

function getPart(parts: Parts, path: string): Uint8Array {
  const part = parts.get(path);
  if (!part) throw new Error(`Archive has no member ${path}`);
  return part;
}

function* readVisibleSheets(parts: Parts): Steps<Sheet[]> {
  const pathsById = new Map<string | undefined, string>();
  yield* scanXml(getPart(parts, 'xl/_rels/workbook.xml.rels'), {
    onOpen: (_name, getAttribute) => {
      if (!getAttribute('Type')?.endsWith('/worksheet')) return;
      // A target is absolute or relative to xl/.
      const path = getAttribute('Target')!.replace(/^(\/xl\/|\.\/)?/, 'xl/');
      pathsById.set(getAttribute('Id'), path.toLowerCase());
    },
  });
  const sheets: Sheet[] = [];
  yield* scanXml(getPart(parts, 'xl/workbook.xml'), {
    onOpen: (name, getAttribute) => {
      if (name !== 'sheet' || (getAttribute('state') ?? 'visible') !== 'visible') return;
      const path = pathsById.get(getAttribute('id'));
      if (path) sheets.push({ name: getAttribute('name') ?? '', path });
    },
  });
  return sheets;
}

/** Excel writes a control character as `_x000D_`. */
function unescapeCellText(text: string): string {
  return text.replace(/_x([0-9A-F]{4})_/g, (_, hex) => String.fromCharCode(parseInt(hex, 16)));
}

function* readSharedStrings(parts: Parts): Steps<string[]> {
  const part = parts.get('xl/sharedstrings.xml');
  const strings: string[] = [];
  if (!part) return strings;
  // A partly italic name has one <t> for each run.
  let runs = '';
  yield* scanXml(part, {
    onClose: (name, text) => {
      if (name === 't') runs += text;
      if (name !== 'si') return;
      strings.push(unescapeCellText(runs));
      runs = '';
    },
  });
  return strings;
}

function scanSheet(
  part: Uint8Array,
  sharedStrings: string[],
  onRow: (rowNumber: number, cells: string[]) => void,
): Steps<void> {
  let rowNumber = 0;
  let cells: string[] = [];
  let cellType: string | undefined;
  let value = '';
  return scanXml(part, {
    onOpen: (name, getAttribute) => {
      if (name === 'row') {
        rowNumber = Number(getAttribute('r') ?? rowNumber + 1);
        cells = [];
      } else if (name === 'c') {
        cellType = getAttribute('t');
        value = '';
      }
    },
    onClose: (name, text) => {
      if (name === 'v' || name === 't') value += text;
      else if (name === 'c') cells.push(getCellText(cellType, value, sharedStrings));
      else if (name === 'row') onRow(rowNumber, cells);
    },
  });
}

/** Numbers, dates, booleans and error values name no species and read as empty. */
function getCellText(cellType: string | undefined, value: string, sharedStrings: string[]): string {
  if (cellType === 'inlineStr' || cellType === 'str') return unescapeCellText(value);
  if (cellType !== 's' || value === '') return '';
  const text = sharedStrings[Number(value)];
  if (text === undefined) throw new Error(`Shared string ${value} does not exist`);
  return text;
}
