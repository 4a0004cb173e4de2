import fc from 'fast-check';

import { getChoiceCode, getChoices } from '~/domain/key/keyAnswers';
import { summarizeKey } from '~/domain/key/keySummary';
import { getKeyResults } from '~/domain/key/scoring';
import { HARD_TO_OBSERVE_TRAIT_CODES } from '~/domain/key/suggestion';

import { createAnswers, createKeyCatalog } from './keyCatalog';
import { getPlainMatches, getPlainRemainingCounts, getPlainResults } from './plainKey';
import { loadCatalog } from '../../dev/databases';

const VALUE_CODES = ['a', 'b', 'c'];
const TRAIT_CODES = ['first', 'second', 'third', 'fourth'];
const mapTraitCodes = (value) => Object.fromEntries(TRAIT_CODES.map((code) => [code, value]));

// `null` is an inapplicable trait, and an empty array is missing data.
const generatedCatalogs = fc
  .array(fc.record(mapTraitCodes(fc.option(fc.subarray(VALUE_CODES)))), { maxLength: 12 })
  .map((species) => createKeyCatalog(mapTraitCodes(VALUE_CODES), { ...species }));

function generateCases(catalog) {
  const choiceCodes = catalog.traits.flatMap((trait) =>
    trait.values.map((value) => getChoiceCode(trait, value)),
  );
  return fc
    .tuple(fc.shuffledSubarray(choiceCodes, { maxLength: 6 }), fc.constantFrom(...catalog.traits))
    .map(([codes, trait]) => {
      const answers = createAnswers(...codes);
      return { catalog, answers, trait, choices: getChoices(catalog, answers) };
    });
}

describe.each([
  ['generated catalogues', async () => generatedCatalogs.chain(generateCases)],
  ['the real content', async () => generateCases(await loadCatalog())],
])('on %s', (_, createCases) => {
  let cases;
  beforeAll(async () => {
    cases = await createCases();
  });

  it('ranks like the plain definition', () => {
    const formatResults = (results) =>
      results.map(({ species, score }) => `${species.id} ${score}`);
    fc.assert(
      fc.property(cases, ({ catalog, choices }) => {
        expect(formatResults(getKeyResults(catalog, choices))).toEqual(
          formatResults(getPlainResults(catalog, choices)),
        );
      }),
    );
  });

  it('counts matches like the plain definition', () => {
    fc.assert(
      fc.property(cases, ({ catalog, answers, choices }) => {
        expect(summarizeKey(catalog, answers).matchCount).toBe(
          getPlainMatches(catalog, choices).length,
        );
      }),
    );
  });

  it('counts the remaining species of each value like the plain definition', () => {
    fc.assert(
      fc.property(cases, ({ catalog, answers, choices, trait }) => {
        const { remainingCounts } = summarizeKey(catalog, answers);

        expect(trait.values.map(({ id }) => remainingCounts[id])).toEqual(
          getPlainRemainingCounts(catalog, choices, trait),
        );
      }),
    );
  });

  it('never suggests a touched trait', () => {
    fc.assert(
      fc.property(cases, ({ catalog, answers, choices }) => {
        const { suggestedTrait } = summarizeKey(catalog, answers);

        expect(choices.map(({ trait }) => trait)).not.toContain(suggestedTrait);
      }),
    );
  });
});

it('marks only traits of the real content as hard to observe', async () => {
  const traitCodes = (await loadCatalog()).traits.map(({ code }) => code);

  expect(traitCodes).toEqual(expect.arrayContaining([...HARD_TO_OBSERVE_TRAIT_CODES]));
});
