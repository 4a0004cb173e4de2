import fc from 'fast-check';

import { createProgress } from '../../../test/factories';
import { countDaysBetween } from '../localDate';
import { applyReview, getNextBox, isDue } from './leitner';

const createReview = (isCorrect: boolean) => ({
  isCorrect,
  at: '2027-05-10T08:00:00.000Z',
  localDate: '2027-05-10',
  imageId: 7,
});
const replayResults = (results: boolean[]) =>
  results.map(createReview).reduce(applyReview, undefined);
const anyResults = fc.array(fc.boolean(), { minLength: 1, maxLength: 30 });

it('moves up one box after a correct answer', () => {
  expect(getNextBox(2, true)).toBe(3);
});

it('stays in box 5 after a correct answer', () => {
  expect(getNextBox(5, true)).toBe(5);
});

it.each([0, 1, 4, 5])('goes from box %i to box 1 after a wrong answer', (box) => {
  expect(getNextBox(box, false)).toBe(1);
});

it('is due after 1, 2, 4, 8 or 16 days, by box', () => {
  fc.assert(
    fc.property(anyResults, (results) => {
      const { box, dueAt } = replayResults(results);
      expect(countDaysBetween('2027-05-10', dueAt)).toBe(2 ** (box - 1));
    }),
  );
});

it('has a box that depends only on the answers since the last wrong one', () => {
  fc.assert(
    fc.property(anyResults, fc.nat(8), (results, streakLength) => {
      const { box } = replayResults([...results, false, ...Array(streakLength).fill(true)]);
      expect(box).toBe(Math.min(1 + streakLength, 5));
    }),
  );
});

it('counts all answers and the correct ones', () => {
  fc.assert(
    fc.property(anyResults, (results) => {
      expect(replayResults(results)).toMatchObject({
        seen: results.length,
        correct: results.filter(Boolean).length,
      });
    }),
  );
});

it('is due from its due date on', () => {
  const progress = createProgress({ dueAt: '2027-05-11' });

  const dueFlags = ['2027-05-10', '2027-05-11', '2027-06-01'].map((day) => isDue(progress, day));

  expect(dueFlags).toEqual([false, true, true]);
});

it('is never due in box 0', () => {
  expect(isDue(undefined, '2099-01-01')).toBe(false);
});
