import { getChoices } from './keyAnswers';
import { getKeyResults } from './scoring';
import { createAnswers, createKeyCatalog } from '../../../test/key/keyCatalog';

const TRAITS = { color: ['yellow', 'blue'], leaves: ['opposite', 'alternate'], sap: ['white'] };

function getResults(speciesByName, ...choiceCodes) {
  const catalog = createKeyCatalog(TRAITS, speciesByName);
  return getKeyResults(catalog, getChoices(catalog, createAnswers(...choiceCodes)));
}

it('lists nothing without a choice', () => {
  expect(getResults({ A: { color: ['yellow'] } })).toEqual([]);
});

it('combines the values of one trait with OR', () => {
  const [result] = getResults({ A: { color: ['blue'] } }, 'color.yellow', 'color.blue');

  expect(result.score).toBe(1);
});

it('scores a trait once if the species holds several selected values', () => {
  const [result] = getResults({ A: { color: ['yellow', 'blue'] } }, 'color.yellow', 'color.blue');

  expect(result.score).toBe(1);
});

it('scores 0.5 for a trait without data', () => {
  const [result] = getResults({ A: {} }, 'color.yellow');

  expect(result).toMatchObject({ score: 0.5, noDataTraits: [{ code: 'color' }] });
});

it('scores 0 for an inapplicable trait', () => {
  expect(getResults({ Fern: { color: null } }, 'color.yellow')).toEqual([]);
});

it('omits species with a score below 0.5', () => {
  const species = { A: { color: ['yellow'], leaves: ['alternate'], sap: null } };

  expect(getResults(species, 'color.yellow', 'leaves.opposite', 'sap.white')).toEqual([]);
});

it('sorts by score, then by scientific name', () => {
  const species = { C: { color: ['yellow'] }, A: {}, B: { color: ['yellow'] } };

  const results = getResults(species, 'color.yellow');

  expect(results.map(({ species }) => species.scientificName)).toEqual(['B', 'C', 'A']);
});

it('names the mismatched trait', () => {
  const species = { A: { color: ['yellow'], leaves: ['alternate'] } };

  const [result] = getResults(species, 'color.yellow', 'leaves.opposite');

  expect(result.mismatchedTraits).toMatchObject([{ code: 'leaves' }]);
});

it('ignores a choice code that the catalogue lacks', () => {
  const [result] = getResults({ A: { color: ['yellow'] } }, 'color.yellow', 'removed.value');

  expect(result.score).toBe(1);
});
