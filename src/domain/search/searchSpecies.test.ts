import fc from 'fast-check';

import { getSpeciesNames, searchSpecies } from './searchSpecies';
import { loadCatalog } from '../../../dev/databases';

let catalog;
beforeAll(async () => {
  catalog = await loadCatalog();
});

function searchNames(query) {
  return searchSpecies(catalog, query).map(({ item }) => item.scientificName);
}

it.each([
  ['hahnenfuss', 'Ranunculus acris'],
  ['Hahnenfuß', 'Ranunculus acris'],
  ['aehrige', 'Phyteuma spicatum'],
  ['ahrige', 'Phyteuma spicatum'],
  ['wiesenbärenklau', 'Heracleum sphondylium'],
  ['filix femina', 'Athyrium filix-femina'],
  ['Ficaria verna', 'Ranunculus ficaria'],
  ['pla lan', 'Plantago lanceolata'],
  ['lanceolata plantago', 'Plantago lanceolata'],
  ['  BELLIS   perennis ', 'Bellis perennis'],
  ['shepherds purse', 'Capsella bursa-pastoris'],
  ['Föhre', 'Pinus sylvestris'],
  ['Kiefer', 'Pinus sylvestris'],
  ['klee', 'Lotus corniculatus'],
  ['Lamiaceae', 'Salvia pratensis'],
  ['Lippenblütler', 'Salvia pratensis'],
])('finds %j as typed in a name of %s', (query, scientificName) => {
  const hit = searchSpecies(catalog, query).find(
    ({ item }) => item.scientificName === scientificName,
  );

  expect(hit).toMatchObject({ isApproximate: false });
});

it.each([
  ['Belis perenis', 'Bellis perennis'],
  ['plantgao lanceolata', 'Plantago lanceolata'],
  ['Gensebluemchen', 'Bellis perennis'],
  ['wiesen berenklau', 'Heracleum sphondylium'],
])('falls back from %j to the near spelling of %s', (query, scientificName) => {
  expect(searchSpecies(catalog, query)[0]).toMatchObject({
    item: { scientificName },
    isApproximate: true,
  });
});

it.each(['%', '_', '.*', '(', '🌼', 'xqzxqz', 'q'.repeat(80)])('finds nothing for %j', (query) => {
  expect(searchNames(query)).toEqual([]);
});

it('returns every species for a blank query', () => {
  expect(searchNames(' ')).toHaveLength(catalog.species.length);
});

it('reports the synonym through which a species was found', () => {
  const [{ name }] = searchSpecies(catalog, 'Ficaria verna');

  expect(name).toMatchObject({ kind: 'synonym', text: 'Ficaria verna' });
});

it('ranks the species of a genus above the other members of its family', () => {
  const isInGenus = searchNames('plantag').map((name) => name.startsWith('Plantago'));

  expect(isInGenus.lastIndexOf(true) + 1).toBe(isInGenus.indexOf(false));
});

it('does not match two query words to the same word of a name', () => {
  expect(searchNames('pla pla')).not.toContain('Plantago lanceolata');
});

it('ranks every species first for its own scientific name', () => {
  const missed = catalog.species.filter(
    (species) => searchSpecies(catalog, species.scientificName)[0].item !== species,
  );

  expect(missed.map(({ scientificName }) => scientificName)).toEqual([]);
});

it('finds a species by any prefix of any of its names, with or without separators', () => {
  fc.assert(
    fc.property(
      fc.nat(),
      fc.nat(),
      fc.nat(30),
      fc.boolean(),
      (speciesSeed, nameSeed, extraLength, isCompact) => {
        const species = catalog.species[speciesSeed % catalog.species.length];
        const names = getSpeciesNames(species);
        const prefix = names[nameSeed % names.length].text.slice(0, 3 + extraLength);

        expect(searchNames(isCompact ? prefix.replace(/[ -]/g, '') : prefix)).toContain(
          species.scientificName,
        );
      },
    ),
  );
});

it('finds a species after any one letter of its scientific name is dropped', () => {
  fc.assert(
    fc.property(fc.nat(), fc.nat(), (speciesSeed, letterSeed) => {
      const species = catalog.species[speciesSeed % catalog.species.length];
      const name = species.scientificName.replace(/ /g, '');
      const index = letterSeed % name.length;

      expect(searchNames(name.slice(0, index) + name.slice(index + 1))).toContain(
        species.scientificName,
      );
    }),
  );
});
