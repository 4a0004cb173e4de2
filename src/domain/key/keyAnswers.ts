import { cachePerCatalog } from '../cachePerCatalog';
import type { Catalog, Trait, TraitValue } from '../catalog';

/** The user's input. It holds codes, because a pack update can renumber traits and values. */
export interface KeyAnswers {
  /** In the order of selection. */
  choiceCodes: readonly string[];
  /** Traits that are excluded from the suggestion. */
  skippedTraitCodes: readonly string[];
}

export const EMPTY_ANSWERS: KeyAnswers = { choiceCodes: [], skippedTraitCodes: [] };

/** A selectable trait value. `code` has the form `flower_color.yellow`. */
export interface Choice {
  code: string;
  trait: Trait;
  value: TraitValue;
}

export function getChoiceCode(trait: Trait, value: TraitValue): string {
  return `${trait.code}.${value.code}`;
}

const getChoicesByCode = cachePerCatalog((catalog) => {
  const choices = catalog.traits.flatMap((trait) =>
    trait.values.map((value) => ({ code: getChoiceCode(trait, value), trait, value })),
  );
  return new Map<string, Choice>(choices.map((choice) => [choice.code, choice]));
});

/** Skips codes that `catalog` lacks. */
export function getChoices(catalog: Catalog, answers: KeyAnswers): Choice[] {
  return answers.choiceCodes.flatMap((code) => getChoicesByCode(catalog).get(code) ?? []);
}

export function toggleChoice(answers: KeyAnswers, choiceCode: string): KeyAnswers {
  const choiceCodes = answers.choiceCodes.includes(choiceCode)
    ? answers.choiceCodes.filter((code) => code !== choiceCode)
    : [...answers.choiceCodes, choiceCode];
  return { ...answers, choiceCodes };
}

export function skipTrait(answers: KeyAnswers, trait: Trait): KeyAnswers {
  return { ...answers, skippedTraitCodes: [...answers.skippedTraitCodes, trait.code] };
}
