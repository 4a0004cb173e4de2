import {
  EMPTY_ANSWERS,
  getChoiceCode,
  getChoices,
  skipTrait,
  toggleChoice,
} from '~/domain/key/keyAnswers';
import { summarizeKey } from '~/domain/key/keySummary';
import { rankSpeciesIndexes, scoreSpecies } from '~/domain/key/scoring';
import { createSeededRandom, pickRandom } from '~/domain/random';

import { loadCatalog } from '../../dev/databases';

const SEED = 813;

/**
 * Follows the suggestion for `answerCount` steps. A truthful answer is one random value of the
 * species. A trait that the species cannot answer is skipped, which uses up a step. The first
 * trait from `wrongAnswerIndex` on that has a false value is answered with one.
 */
function simulateAnswers(catalog, species, random, answerCount, wrongAnswerIndex = Infinity) {
  let answers = EMPTY_ANSWERS;
  let hasAnsweredWrongly = false;
  for (let answerIndex = 0; answerIndex < answerCount; answerIndex++) {
    const trait = summarizeKey(catalog, answers).suggestedTrait;
    if (!trait) break;
    const trueValues = trait.values.filter(({ id }) => species.traitValueIds.includes(id));
    const falseValues = trait.values.filter((value) => !trueValues.includes(value));
    const isWrong =
      !hasAnsweredWrongly && answerIndex >= wrongAnswerIndex && falseValues.length > 0;
    hasAnsweredWrongly ||= isWrong;
    const value = pickRandom(isWrong ? falseValues : trueValues, random);
    answers = value
      ? toggleChoice(answers, getChoiceCode(trait, value))
      : skipTrait(answers, trait);
  }
  return answers;
}

async function measureSuccessRate(maxRank, getAnswers) {
  const catalog = await loadCatalog();
  const random = createSeededRandom(SEED);
  const identifiedSpecies = catalog.species.filter((species, speciesIndex) => {
    const choices = getChoices(catalog, getAnswers(catalog, species, random));
    const rankedIndexes = rankSpeciesIndexes(scoreSpecies(catalog, choices));
    return rankedIndexes.slice(0, maxRank).includes(speciesIndex);
  });
  return identifiedSpecies.length / catalog.species.length;
}

it('ranks 90% of species in the top 5 after 6 truthful answers', async () => {
  const successRate = await measureSuccessRate(5, (catalog, species, random) =>
    simulateAnswers(catalog, species, random, 6),
  );

  expect(successRate).toBeGreaterThanOrEqual(0.9);
});

it('ranks 90% of species in the top 10 with one wrong answer among 8', async () => {
  const successRate = await measureSuccessRate(10, (catalog, species, random) =>
    simulateAnswers(catalog, species, random, 8, Math.floor(random() * 8)),
  );

  expect(successRate).toBeGreaterThanOrEqual(0.9);
});
