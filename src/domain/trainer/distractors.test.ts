import fc from 'fast-check';

import { chooseDistractors } from './distractors';
import { createCatalog, createSpecies } from '../../../test/factories';

/** The first species is the target. */
function chooseIds(species, scopeIds = species.map(({ id }) => id)) {
  return chooseDistractors({
    target: species[0],
    catalog: createCatalog(species),
    scopeSpeciesIds: new Set(scopeIds),
    getOptionName: ({ commonNameDe }) => commonNameDe,
  }).map(({ id }) => id);
}

function computeJaccard(a: number[], b: number[]) {
  const unionSize = new Set([...a, ...b]).size;
  return unionSize === 0 ? 0 : a.filter((id) => b.includes(id)).length / unionSize;
}

const anySpeciesList = fc
  .array(fc.uniqueArray(fc.nat(12)), { minLength: 5, maxLength: 30 })
  .map((valueSets) => valueSets.map((traitValueIds, id) => createSpecies({ id, traitValueIds })));

it('chooses the four species with the highest Jaccard similarity', () => {
  fc.assert(
    fc.property(anySpeciesList, (species) => {
      const getSimilarity = (id) =>
        computeJaccard(species[0].traitValueIds, species[id].traitValueIds);
      const otherIds = species.slice(1).map(({ id }) => id);
      const expectedIds = otherIds.sort((a, b) => getSimilarity(b) - getSimilarity(a) || a - b);

      expect(chooseIds(species)).toEqual(expectedIds.slice(0, 4));
    }),
  );
});

it('stays within a scope of five species', () => {
  fc.assert(
    fc.property(anySpeciesList, (species) => {
      const scopeIds = species.slice(-4).map(({ id }) => id);

      expect(new Set(chooseIds(species, [0, ...scopeIds]))).toEqual(new Set(scopeIds));
    }),
  );
});

it('tops up a smaller scope from all species', () => {
  const species = [1, 2, 3, 4, 5, 6].map((id) => createSpecies({ id }));

  expect(chooseIds(species, [1, 6])).toEqual([6, 2, 3, 4]);
});

it('breaks ties by genus, then family, then id', () => {
  const species = [
    createSpecies({ id: 1, genusId: 1, familyId: 1 }),
    createSpecies({ id: 3 }),
    createSpecies({ id: 2 }),
    createSpecies({ id: 4, familyId: 1 }),
    createSpecies({ id: 5, genusId: 1, familyId: 1 }),
  ];

  expect(chooseIds(species)).toEqual([5, 4, 2, 3]);
});

it('never offers two species with the same displayed name', () => {
  const names = ['Wacholder', 'Wacholder', 'Kiefer', 'Kiefer', 'Tanne', 'Fichte', 'Eibe'];
  const species = names.map((commonNameDe, id) => createSpecies({ id, commonNameDe }));

  expect(chooseIds(species)).toEqual([2, 4, 5, 6]);
});
