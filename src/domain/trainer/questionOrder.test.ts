import fc from 'fast-check';

import { createProgress } from '../../../test/factories';
import { addDays } from '../localDate';
import { createSeededRandom } from '../random';
import { orderQuestions } from './questionOrder';

const TODAY = '2027-05-10';

/** `progressList[id]` is the progress of `id`, or undefined if it is new. */
function orderIds(progressList, length: number, seed = 1) {
  return orderQuestions({
    ids: [...progressList.keys()],
    progressById: new Map([...progressList.entries()].filter(([, progress]) => progress)),
    today: TODAY,
    length,
    random: createSeededRandom(seed),
  });
}

const createNew = (count: number) => Array(count).fill(undefined);
const createWaiting = (count: number) => Array(count).fill(createProgress({ dueAt: '2027-05-20' }));

const anyProgress = fc.option(
  fc
    .record({ box: fc.integer({ min: 1, max: 5 }), dueInDays: fc.integer({ min: -9, max: 9 }) })
    .map(({ box, dueInDays }) => createProgress({ box, dueAt: addDays(TODAY, dueInDays) })),
  { nil: undefined, freq: 2 },
);

function assertForAnySession(check: (ids: number[], progressList, length: number) => void) {
  fc.assert(
    fc.property(
      fc.array(anyProgress, { minLength: 2, maxLength: 80, size: 'max' }),
      fc.constantFrom(10, 20, 50),
      fc.nat(),
      (progressList, length, seed) =>
        check(orderIds(progressList, length, seed), progressList, length),
    ),
  );
}

it('always has the chosen length', () => {
  assertForAnySession((ids, _progressList, length) => expect(ids).toHaveLength(length));
});

it('never asks the same species twice in a row', () => {
  assertForAnySession((ids) => {
    expect(ids.filter((id, index) => id === ids[index - 1])).toEqual([]);
  });
});

it('repeats a species only when the scope is exhausted', () => {
  assertForAnySession((ids, progressList, length) => {
    const firstPass = ids.slice(0, Math.min(length, progressList.length));
    expect(new Set(firstPass).size).toBe(firstPass.length);
  });
});

it('starts with the due species, oldest first', () => {
  assertForAnySession((ids, progressList, length) => {
    const dueDates = progressList.map((progress) => progress?.dueAt).filter((day) => day <= TODAY);
    const expectedDates = dueDates.sort().slice(0, length);
    const askedDates = ids.slice(0, expectedDates.length).map((id) => progressList[id]?.dueAt);
    expect(askedDates).toEqual(expectedDates);
  });
});

it('limits new species to 30% while others are left', () => {
  const ids = orderIds([...createNew(20), ...createWaiting(20)], 10);

  expect(ids.map((id) => id < 20)).toEqual([...Array(3).fill(true), ...Array(7).fill(false)]);
});

it('continues with the lowest box, least recently asked first', () => {
  const dueAt = '2027-05-20';
  const progressList = [
    createProgress({ dueAt, box: 3 }),
    createProgress({ dueAt, box: 2, lastAskedAt: '2027-05-09T08:00:00.000Z' }),
    createProgress({ dueAt, box: 2, lastAskedAt: '2027-05-08T08:00:00.000Z' }),
  ];

  expect(orderIds(progressList, 3)).toEqual([2, 1, 0]);
});

it('shuffles new species', () => {
  expect(orderIds(createNew(200), 10, 1)).not.toEqual(orderIds(createNew(200), 10, 2));
});

it('repeats the only species of a scope', () => {
  expect(orderIds(createNew(1), 3)).toEqual([0, 0, 0]);
});

it('has no question for an empty scope', () => {
  expect(orderIds([], 10)).toEqual([]);
});
