import { unparse } from 'papaparse';

import type { Species } from '../catalog';
import { getCommonName, type NamePreference } from '../commonName';

export type ColumnTitles = Record<'scientificName' | 'commonName' | 'family', string>;

// Without it, Excel reads the file as Windows-1252.
const BYTE_ORDER_MARK = '\ufeff';
// Papa Parse's default pattern misses a cell with a line break.
const FORMULA_START = /^[=+\-@\t\r]/;

/** Uses semicolons, the list separator of Excel in Switzerland and Germany. */
export function formatListCsv(
  species: readonly Species[],
  titles: ColumnTitles,
  namePreference: NamePreference,
): string {
  const header = [titles.scientificName, titles.commonName, titles.family];
  const rows = species.map((entry) => [
    entry.scientificName,
    getCommonName(entry, namePreference),
    entry.family.scientificName,
  ]);
  const table = unparse([header, ...rows], { delimiter: ';', escapeFormulae: FORMULA_START });
  return `${BYTE_ORDER_MARK}${table}\r\n`;
}

/** The prefix keeps the name from being empty, hidden or reserved on Windows. */
export function getListFileName(listName: string): string {
  const words = listName.normalize('NFC').match(/[\p{L}\p{N}]+/gu) ?? [];
  return `${['Florula', ...words].join('-')}.csv`;
}

/** Suggests a list name for an imported file. */
export function getListNameFromFileName(fileName: string): string {
  return fileName.replace(/\.\w+$/, '').replace(/_+/g, ' ');
}
