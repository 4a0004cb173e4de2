import { formatListCsv, getListFileName } from './listCsv';
import { loadCatalog } from '../../../dev/databases';
import { describeImport } from '../../../test/lists/runImport';
import { de } from '../../i18n/de';
import { en } from '../../i18n/en';

const GERMAN_NAMES = { nameLanguage: 'de', region: 'de' };

let catalog;
let daisy;
beforeAll(async () => {
  catalog = await loadCatalog();
  daisy = catalog.species.find(({ scientificName }) => scientificName === 'Bellis perennis');
});

it('writes a BOM, semicolons and CRLF', () => {
  expect(formatListCsv([daisy], en.lists.columns, GERMAN_NAMES)).toBe(
    '\ufeffScientific name;Common name;Family\r\nBellis perennis;Gänseblümchen;Asteraceae\r\n',
  );
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '=1\n+1'])('keeps the cell %j as text', (name) => {
  const csv = formatListCsv([{ ...daisy, commonNameDe: name }], en.lists.columns, GERMAN_NAMES);
  expect(csv).toContain(`;"'${name}";`);
});

it.each([
  ['German', de, GERMAN_NAMES],
  ['Swiss', de, { nameLanguage: 'de', region: 'ch' }],
  ['English', en, { nameLanguage: 'en', region: 'de' }],
])('imports an export of all species with %s names unchanged', (_names, texts, preference) => {
  const csv = formatListCsv(catalog.species, texts.lists.columns, preference);
  expect(describeImport(new Uint8Array(Buffer.from(csv)), catalog)).toEqual(
    catalog.species.map(({ scientificName }) => scientificName),
  );
});

it.each([
  ['Frühblüher 2027', 'Florula-Frühblüher-2027.csv'],
  ['../a/b:c?', 'Florula-a-b-c.csv'],
  ['🌼', 'Florula.csv'],
])('names the file of the list "%s" %s', (listName, expectedFileName) => {
  expect(getListFileName(listName)).toBe(expectedFileName);
});
