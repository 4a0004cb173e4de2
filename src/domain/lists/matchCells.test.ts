import { matchCells } from './matchCells';
import { buildSpeciesLookup } from './speciesLookup';
import { loadCatalog } from '../../../dev/databases';
import { completeSteps } from '../steps';

let catalog;
beforeAll(async () => {
  catalog = await loadCatalog();
});

function matchNames(...cells) {
  const { status, candidates } = matchCells(cells, completeSteps(buildSpeciesLookup(catalog)));
  return [status, ...candidates.map(({ scientificName }) => scientificName)];
}

it.each([
  ['12. Bellis perennis', 'Bellis perennis'],
  ['a) Bellis perennis', 'Bellis perennis'],
  ['• bellis  perennis', 'Bellis perennis'],
  ['BELLIS PERENNIS L.', 'Bellis perennis'],
  ['Bellis\ufffdperennis L.', 'Bellis perennis'],
  ['Bellis perennis L., 1753', 'Bellis perennis'],
  ['Silene vulgaris (Moench) Garcke', 'Silene vulgaris'],
  ['Gänseblümchen (Bellis perennis)', 'Bellis perennis'],
  ['Gänseblümchen Bellis perennis', 'Bellis perennis'],
  ['Bellis perennis – häufig im Rasen', 'Bellis perennis'],
  ['Massliebchen', 'Bellis perennis'],
  ['Daisy', 'Bellis perennis'],
  ['Baerlauch', 'Allium ursinum'],
  ['BÃ¤rlauch', 'Allium ursinum'],
  ['\ufffdhrige Teufelskralle', 'Phyteuma spicatum'],
  ['Ficaria verna Huds.', 'Ranunculus ficaria'],
  ['Taraxacum officinale', 'Taraxacum officinale aggr.'],
  ['Pinus mugo Turra ssp. uncinata (DC.) Domin', 'Pinus mugo subsp. uncinata'],
])('matches "%s" to %s', (text, expectedName) => {
  expect(matchNames(text)).toEqual(['matched', expectedName]);
});

it('matches every scientific name with its author to its own species', () => {
  const mismatches = catalog.species
    .map(({ scientificName, author }) => [scientificName, `${scientificName} ${author ?? ''}`])
    .filter(([name, text]) => matchNames(text).join() !== `matched,${name}`);
  expect(mismatches).toEqual([]);
});

it.each([
  ['a typo', 'Belis perennis', 'Bellis perennis'],
  ['a typo in a German name', 'Gänseblümhcen', 'Bellis perennis'],
  ['an abbreviated genus', 'C. flacca', 'Carex flacca'],
  ['an unlisted subspecies', 'Silene vulgaris subsp. glareosa', 'Silene vulgaris'],
  ['one after an author', 'Silene vulgaris (Moench) Garcke subsp. glareosa', 'Silene vulgaris'],
  ['a genus alone', 'Primula sp.', 'Primula veris'],
])('only suggests a species for %s', (_form, text, expectedName) => {
  const [status, ...names] = matchNames(text);
  expect(status).toBe('ambiguous');
  expect(names).toContain(expectedName);
});

it('offers both species if two cells contradict each other', () => {
  expect(matchNames('Bellis perennis', 'Bärlauch')).toEqual([
    'ambiguous',
    'Bellis perennis',
    'Allium ursinum',
  ]);
});

it('does not match a species that only a remark mentions', () => {
  expect(matchNames('Primula vulgaris', 'ähnlich wie Primula veris')[0]).toBe('ambiguous');
});

it.each(['Primula vulgaris', 'Asteraceae', 'Foo bar', '日本語'])(
  'finds nothing for "%s"',
  (text) => {
    expect(matchNames(text)).toEqual(['unmatched']);
  },
);
