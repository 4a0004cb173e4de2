import { cacheStepsPerCatalog } from './cachePerCatalog';
import { completeSteps, mapInSteps } from './steps';

const createBuild = (transform) => cacheStepsPerCatalog(({ ids }) => mapInSteps(ids, transform));

it('shares a partial build between callers', () => {
  const transform = jest.fn((id) => 2 * id);
  const build = createBuild(transform);
  const catalog = { ids: [1, 2, 3, 4] };
  const suspendedSteps = build(catalog);
  suspendedSteps.next();

  const result = completeSteps(build(catalog));

  expect(result).toEqual([2, 4, 6, 8]);
  expect(completeSteps(suspendedSteps)).toBe(result);
  expect(transform).toHaveBeenCalledTimes(4);
});

it('builds again for another catalogue', () => {
  const build = createBuild((id) => 2 * id);
  completeSteps(build({ ids: [1] }));

  expect(completeSteps(build({ ids: [2] }))).toEqual([4]);
});
