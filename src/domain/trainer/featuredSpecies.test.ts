import { getFeaturedCandidates } from './featuredSpecies';
import { createProgress, createSpecies } from '../../../test/factories';

const species = [1, 2, 3].map((id) => createSpecies({ id }));
const getCandidateIds = (progressEntries) =>
  getFeaturedCandidates(species, new Map(progressEntries), '2027-05-10').species.map(
    ({ id }) => id,
  );

it('puts the most recently learned species first', () => {
  const ids = getCandidateIds([
    [1, createProgress({ box: 4, lastAskedAt: '2027-05-08T08:00:00.000Z' })],
    [3, createProgress({ box: 5, lastAskedAt: '2027-05-09T08:00:00.000Z' })],
  ]);

  expect(ids).toEqual([3, 1]);
});

it('never features a due species', () => {
  const ids = getCandidateIds([[2, createProgress({ box: 5, dueAt: '2027-05-10' })]]);

  expect(ids.sort()).toEqual([1, 3]);
});
