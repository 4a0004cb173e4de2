/** A long computation that yields between short steps, with its progress (0 to 1) where known. */
export type Steps<Result> = Generator<number | void, Result, void>;

/** Runs the remaining steps without returning to the event loop. */
export function completeSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Like `Array.prototype.map`, with one step for each item. */
export function* mapInSteps<Item, Result>(
  items: Iterable<Item>,
  transform: (item: Item, index: number) => Result,
): Steps<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(transform(item, results.length));
    yield;
  }
  return results;
}
