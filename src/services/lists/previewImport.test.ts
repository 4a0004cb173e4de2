import fc from 'fast-check';
import { zipSync } from 'fflate';

import { ImportError, MAX_IMPORT_BYTES, MAX_INFLATED_BYTES } from '~/domain/lists/importLimits';

import { loadCatalog } from '../../../dev/databases';
import { createWorkbook } from '../../../test/lists/createWorkbook';
import { describeImport, runImport } from '../../../test/lists/runImport';

const COURSE_CSV = 'Art;Name\r\nBellis perennis L.;Gänseblümchen\r\n;Bärlauch\r\nFoo bar;\r\n;\r\n';
const TWO_SPECIES = ['Bellis perennis', 'Allium ursinum'];

let catalog;
beforeAll(async () => {
  catalog = await loadCatalog();
});

const encodeText = (text, encoding = 'utf8') => new Uint8Array(Buffer.from(text, encoding));

function getErrorCode(input) {
  try {
    runImport(input, catalog);
  } catch (error) {
    return error.code;
  }
}

describe('text', () => {
  it.each([
    ['UTF-8 with a BOM', encodeText(`\ufeff${COURSE_CSV}`)],
    ['Windows-1252', encodeText(COURSE_CSV, 'latin1')],
  ])('reads a course list saved as %s', (_encoding, bytes) => {
    expect(describeImport(bytes, catalog)).toEqual([...TWO_SPECIES, 'unmatched: Foo bar']);
  });

  it('matches every German name in Windows-1252 as it does in UTF-8', () => {
    const text = catalog.species
      .flatMap(({ commonNameDe, commonNameDeCh }) => [commonNameDe, commonNameDeCh])
      .join('\n');
    expect(describeImport(encodeText(text, 'latin1'), catalog)).toEqual(
      describeImport(text, catalog),
    );
  });

  it.each([
    ['commas and quotes', 'Nr,Art,Notiz\n1,"Bellis perennis","Rasen, Wege"\n2,Allium ursinum,'],
    ['tabs', 'Asteraceae\tBellis perennis\nAmaryllidaceae\tAllium ursinum'],
    ['a title above the header', 'Kurs 2027, Teil 1\n\nNr.;Wiss. Name\n1;Daisy\n2;Bärlauch'],
    ['a separator hint', 'sep=;\nArt;Name\nBellis perennis;\nAllium ursinum;'],
    ['a repeated header', 'Art;Name\nBellis perennis;\nArt;Name\nAllium ursinum;'],
    ['mixed line endings and empty rows', '\rBellis perennis\r\n\n;;\rAllium ursinum\n\n'],
    ['a line break in a cell', 'Bellis perennis;"Rasen\nund Wege"\nAllium ursinum;Wald'],
    ['an unbalanced quote', '"Bellis perennis\nAllium ursinum'],
    ['all names on one line', 'Bellis perennis, Allium ursinum'],
    ['a column each for genus and epithet', 'Bellis;perennis;L.\nAllium;ursinum;L.'],
  ])('reads a list with %s', (_form, text) => {
    expect(describeImport(text, catalog)).toEqual(TWO_SPECIES);
  });

  it('keeps an unmatched first row that is no header', () => {
    expect(describeImport('Foo bar\nDaisy', catalog)[0]).toBe('unmatched: Foo bar');
  });

  it('counts empty rows in row numbers', () => {
    expect(runImport('Daisy\n\nRamsons', catalog).map((row) => row.rowNumber)).toEqual([1, 3]);
  });
});

describe('workbooks', () => {
  it('reads a workbook like the same rows as CSV', () => {
    const rows = COURSE_CSV.split('\r\n').map((line) => line.split(';'));
    expect(runImport(createWorkbook([{ name: 'Kurs', rows }]), catalog)).toEqual(
      runImport(COURSE_CSV, catalog),
    );
  });

  it('reads every visible sheet and names it', () => {
    const bytes = createWorkbook([
      { name: 'Wiese', rows: [['Art'], ['Daisy']] },
      { name: 'Auswahl', rows: [['Cowslip']], isHidden: true },
      { name: 'Wald', rows: [['Art'], ['Ramsons']] },
    ]);
    expect(runImport(bytes, catalog).map((row) => row.sheetName)).toEqual(['Wiese', 'Wald']);
  });

  it.each([
    [
      'text in several runs',
      '<c t="inlineStr"><is><r><t>Bellis per</t></r><r><t>ennis L.</t></r></is></c>',
    ],
    ['the result of a formula', '<c t="str"><f>A9&amp;"x"</f><v>Bellis perennis</v></c>'],
    ['character references', '<c t="str"><v>G&#228;nsebl&#252;mchen_x000D_</v></c>'],
    ['namespace prefixes', '<x:c t="inlineStr"><x:is><x:t>Daisy</x:t></x:is></x:c>'],
  ])('reads %s', (_form, cellXml) => {
    const bytes = createWorkbook([{ name: 'Kurs', rowsXml: `<row>${cellXml}</row>` }]);
    expect(describeImport(bytes, catalog)).toEqual(['Bellis perennis']);
  });

  it('refuses a workbook that inflates past the limit, whatever size it declares', () => {
    const bytes = createWorkbook([{ name: 'Kurs', rowsXml: ' '.repeat(MAX_INFLATED_BYTES) }]);
    expect(getErrorCode(bytes)).toBe('workbookTooLarge');
    const declaredSizeOffset = 22;
    new DataView(bytes.buffer).setUint32(declaredSizeOffset, 100, true);
    expect(getErrorCode(bytes)).toBe('workbookTooLarge');
  });

  it('never reads a truncated workbook as a shorter list', () => {
    const bytes = createWorkbook([{ name: 'Kurs', rows: TWO_SPECIES.map((name) => [name]) }]);
    for (let length = 4; length < bytes.length; length += 7) {
      const prefix = bytes.slice(0, length);
      expect([TWO_SPECIES, 'unreadableWorkbook']).toContainEqual(
        getErrorCode(prefix) ?? describeImport(prefix, catalog),
      );
    }
  });
});

describe('refusals', () => {
  it.each([
    ['tooLarge', 'more than 2 MB', new Uint8Array(MAX_IMPORT_BYTES + 1)],
    ['tooManyRows', '10,001 lines', 'Daisy\n'.repeat(10_001)],
    ['tooManyRows', '10,001 names on one line', 'Daisy,'.repeat(10_001)],
    ['tooManyRows', 'a line of 400,000 characters', '"1",'.repeat(100_000)],
    [
      'tooManyRows',
      '10,001 workbook rows',
      createWorkbook([{ name: 'Kurs', rows: Array(10_001).fill(['Daisy']) }]),
    ],
    ['oldWorkbook', 'an .xls file', new Uint8Array([0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1])],
    ['unreadableWorkbook', 'a Word file', zipSync({ 'word/document.xml': encodeText('<a/>') })],
    ['notText', 'UTF-16', encodeText('\ufeffDaisy', 'utf16le')],
    ['notText', 'a PDF', encodeText('%PDF-1.7\n')],
    ['empty', 'an empty file', new Uint8Array()],
    ['empty', 'a header alone', 'Art;Name\n;\n'],
  ])('reports %s for %s', (expectedCode, _description, input) => {
    expect(getErrorCode(input)).toBe(expectedCode);
  });

  it('accepts 10,000 rows, not counting empty ones', () => {
    expect(runImport('Daisy\n;\n'.repeat(10_000), catalog)).toHaveLength(10_000);
  });

  it('throws nothing but an ImportError on arbitrary input', () => {
    fc.assert(
      fc.property(
        fc.oneof(fc.uint8Array(), fc.string({ unit: 'binary' }), fc.string()),
        (input) => {
          try {
            return runImport(input, catalog).length > 0;
          } catch (error) {
            return error instanceof ImportError;
          }
        },
      ),
    );
  });
});
