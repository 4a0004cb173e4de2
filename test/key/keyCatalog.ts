import { EMPTY_ANSWERS } from '~/domain/key/keyAnswers';

/**
 * Builds a catalogue for the key. `speciesByName` maps trait codes to a species' value codes.
 * `null` marks an inapplicable trait; an omitted trait has no data.
 */
export function createKeyCatalog(valueCodesByTrait, speciesByName) {
  let nextValueId = 1;
  const traits = Object.entries(valueCodesByTrait).map(([code, valueCodes], index) => ({
    id: index + 1,
    code,
    category: code.startsWith('fruit') ? 'fruit' : 'flower',
    values: valueCodes.map((valueCode) => ({
      id: nextValueId++,
      traitId: index + 1,
      code: valueCode,
    })),
  }));
  const species = Object.keys(speciesByName)
    .sort()
    .map((scientificName, index) => {
      const ownValueCodes = speciesByName[scientificName];
      return {
        id: index + 1,
        scientificName,
        traitValueIds: traits
          .flatMap((trait) =>
            trait.values.filter(({ code }) => ownValueCodes[trait.code]?.includes(code)),
          )
          .map(({ id }) => id),
        inapplicableTraitIds: traits
          .filter(({ code }) => ownValueCodes[code] === null)
          .map(({ id }) => id),
      };
    });
  return { traits, species };
}

export function createAnswers(...choiceCodes: string[]) {
  return { ...EMPTY_ANSWERS, choiceCodes };
}
