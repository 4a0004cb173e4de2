import { strToU8, zipSync } from 'fflate';

export interface SheetFixture {
  name: string;
  rows?: string[][];
  /** Replaces the XML that `rows` would give. */
  rowsXml?: string;
  isHidden?: boolean;
}

const WORKSHEET_TYPE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships/worksheet';

/** Returns an .xlsx archive that stores its text as Excel does, in shared strings. */
export function createWorkbook(sheets: SheetFixture[]): Uint8Array<ArrayBuffer> {
  const strings: string[] = [];
  const formatCell = (text: string, columnIndex: number, rowNumber: number) => {
    const reference = `${String.fromCharCode(65 + columnIndex)}${rowNumber}`;
    strings.push(`<si><t>${text.replace(/&/g, '&amp;')}</t></si>`);
    return `<c r="${reference}" s="1" t="s"><v>${strings.length - 1}</v></c>`;
  };
  const formatRow = (cells: string[], rowIndex: number) => {
    const cellsXml = cells.map((text, index) => formatCell(text, index, rowIndex + 1)).join('');
    return `<row r="${rowIndex + 1}" spans="1:${cells.length}">${cellsXml}</row>`;
  };

  const parts: Record<string, Uint8Array> = {};
  let sheetsXml = '';
  let relationshipsXml = '';
  sheets.forEach(({ name, rows = [], rowsXml = rows.map(formatRow).join(''), isHidden }, index) => {
    const target = `worksheets/sheet${index + 1}.xml`;
    parts[`xl/${target}`] = strToU8(`<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`);
    sheetsXml += `<sheet name="${name}" ${isHidden ? 'state="hidden"' : ''} r:id="r${index}"/>`;
    relationshipsXml += `<Relationship Id="r${index}" Type="${WORKSHEET_TYPE}" Target="${target}"/>`;
  });
  return zipSync({
    ...parts,
    'xl/workbook.xml': strToU8(`<workbook><sheets>${sheetsXml}</sheets></workbook>`),
    'xl/_rels/workbook.xml.rels': strToU8(`<Relationships>${relationshipsXml}</Relationships>`),
    'xl/sharedStrings.xml': strToU8(`<sst>${strings.join('')}</sst>`),
  });
}
