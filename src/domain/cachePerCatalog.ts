import type { Catalog } from './catalog';
import type { Steps } from './steps';

/** Returns a getter that runs `build` on first use, once for each catalogue. */
export function cachePerCatalog<Value>(
  build: (catalog: Catalog) => Value,
): (catalog: Catalog) => Value {
  const valuesByCatalog = new WeakMap<Catalog, Value>();
  return (catalog) => {
    if (!valuesByCatalog.has(catalog)) valuesByCatalog.set(catalog, build(catalog));
    return valuesByCatalog.get(catalog)!;
  };
}

/** Like `cachePerCatalog`, for a build that takes longer than a frame. Callers share its progress. */
export function cacheStepsPerCatalog<Value>(
  build: (catalog: Catalog) => Steps<Value>,
): (catalog: Catalog) => Steps<Value> {
  const getBuildState = cachePerCatalog((catalog) => {
    const steps = build(catalog);
    return { steps, lastStep: steps.next() };
  });
  return function* resumeBuild(catalog) {
    const state = getBuildState(catalog);
    while (!state.lastStep.done) {
      state.lastStep = state.steps.next();
      yield;
    }
    return state.lastStep.value;
  };
}
