import fc from 'fast-check';

import { createProgress, createSpecies } from '../../../test/factories';
import { createSeededRandom } from '../random';
import { createQuestions, planSessionSpecies } from './question';

const species = createSpecies({ id: 1 });
const imagesBySpeciesId = new Map([[1, [{ id: 10 }, { id: 11 }, { id: 12 }]]]);

function createInput(overrides) {
  const random = createSeededRandom(1);
  return { subject: 'species', progressById: new Map(), today: '2027-05-10', random, ...overrides };
}

it('avoids the image shown last time, also within a session', () => {
  fc.assert(
    fc.property(fc.nat(), (seed) => {
      const input = createInput({
        progressById: new Map([[1, createProgress({ lastImageId: 11 })]]),
        random: createSeededRandom(seed),
      });

      const questions = createQuestions(Array(6).fill(species), imagesBySpeciesId, input);

      const imageIds = [11, ...questions.map(({ images }) => images[0].id)];
      expect(imageIds.filter((id, index) => id === imageIds[index - 1])).toEqual([]);
    }),
  );
});

it('marks only the first question about a new species as its first appearance', () => {
  const questions = createQuestions([species, species], imagesBySpeciesId, createInput());

  expect(questions.map(({ isFirstAppearance }) => isFirstAppearance)).toEqual([true, false]);
});

it('asks each family once, however many members it has', () => {
  const scopeSpecies = [1, 1, 1, 1, 2].map((familyId, id) => createSpecies({ id, familyId }));

  const planned = planSessionSpecies(createInput({ scopeSpecies, subject: 'family', length: 2 }));

  expect(planned.map(({ family }) => family.id).sort()).toEqual([1, 2]);
});
