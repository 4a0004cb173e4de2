import { getGradingRules, gradeWrittenAnswer } from './grading';
import { loadCatalog } from '../../../dev/databases';

let catalog;
beforeAll(async () => {
  catalog = await loadCatalog();
});

function gradeAnswer(scientificName: string, speciesText: string, familyText = '', level = 'L1') {
  const target = catalog.species.find((species) => species.scientificName === scientificName);
  const rules = getGradingRules({ kind: 'level', level }, catalog);
  return gradeWrittenAnswer({ speciesText, familyText }, target, catalog, rules);
}

it.each([
  ['Bellis perennis', 'bellis  perennis '],
  ['Bellis perennis', 'Bellis perennis L.'],
  ['Bellis perennis', 'BELLIS PERENNIS'],
  ['Picea abies', 'Picea abies (L.) H. Karst.'],
  ['Dryopteris filix-mas', 'Dryopteris filix mas'],
  ['Ranunculus ficaria', 'Ficaria verna'],
  ['Abies alba', 'Abies pectinata'],
  ['Festuca ovina aggr.', 'Festuca ovina'],
  ['Festuca ovina aggr.', 'Festuca ovina agg.'],
  ['Pinus mugo subsp. uncinata', 'Pinus mugo ssp. uncinata'],
  ['Juniperus communis subsp. communis', 'Juniperus communis'],
  ['Empetrum nigrum subsp. hermaphroditum', 'Empetrum nigrum'],
])('gives 2 points for %s typed as "%s"', (name, text) => {
  expect(gradeAnswer(name, text)).toMatchObject({
    speciesPoints: 2,
    species: { correctedSpelling: null },
  });
});

it.each(['Belis perennis', 'Bellis perrennis', 'Bellis perenins', 'Bellis perannis'])(
  'accepts the typo "%s" and shows the spelling',
  (text) => {
    expect(gradeAnswer('Bellis perennis', text).species).toEqual({
      isCorrect: true,
      correctedSpelling: 'Bellis perennis',
    });
  },
);

it.each([
  ['Carex flacca', 'Carex flava'],
  ['Carex flacca', 'Carex'],
  ['Carex flacca', 'Carex sp.'],
  ['Bellis perennis', 'Bellis perrenis'],
  ['Primula veris', 'Primula veris elatior'],
  ['Pinus mugo subsp. uncinata', 'Pinus mugo'],
  ['Ranunculus ficaria', 'Ficaria'],
])('gives 1 point for %s typed as "%s"', (name, text) => {
  expect(gradeAnswer(name, text)).toMatchObject({
    speciesPoints: 1,
    species: { isCorrect: false },
  });
});

it.each(['', '   ', '%', 'Leucanthemum vulgare'])('gives no point for "%s"', (text) => {
  expect(gradeAnswer('Bellis perennis', text).speciesPoints).toBe(0);
});

it('takes another valid name for that name, not for a typo', () => {
  expect(gradeAnswer('Carex flacca', '', 'Poaceae').familyPoints).toBe(0);
  expect(gradeAnswer('Carum carvi', 'Arum').speciesPoints).toBe(0);
});

it('reports which species was named instead', () => {
  expect(gradeAnswer('Primula veris', 'Primula elatior').namedSpecies.scientificName).toBe(
    'Primula elatior',
  );
});

it.each(['Asteraceae', 'asteracea', 'Compositae'])(
  'gives 0.5 points for the family "%s"',
  (text) => {
    expect(gradeAnswer('Bellis perennis', '', text).familyPoints).toBe(0.5);
  },
);

it.each(['Gewöhnliche Kiefer', 'Wald-Föhre', 'waldfoehre'])(
  'accepts the German name "%s" for a BANU pool',
  (text) => {
    expect(gradeAnswer('Pinus sylvestris', text, '', 'BRONZE').speciesPoints).toBe(2);
  },
);

it('refuses German names for a Swiss level', () => {
  expect(gradeAnswer('Pinus sylvestris', 'Wald-Föhre').speciesPoints).toBe(0);
});

it('gives full points for every species typed with its author and family', () => {
  const failures = catalog.species.filter(({ scientificName, author, family }) => {
    const result = gradeAnswer(
      scientificName,
      `${scientificName} ${author ?? ''}`,
      family.scientificName,
    );
    return result.speciesPoints + result.familyPoints !== 2.5 || result.species.correctedSpelling;
  });

  expect(failures.map(({ scientificName, author }) => `${scientificName} ${author}`)).toEqual([]);
});

it('accepts no species under the scientific name of another', () => {
  const confusions = catalog.genera.flatMap(({ speciesIds }) => {
    const names = speciesIds.map((id) => catalog.speciesById.get(id).scientificName);
    return names.flatMap((name) =>
      names.filter((other) => other !== name && gradeAnswer(name, other).species.isCorrect),
    );
  });

  expect(confusions).toEqual([]);
});
