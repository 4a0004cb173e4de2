import type { Steps } from '~/domain/steps';

// Half of a 60 Hz frame, which leaves room for the step that crosses the limit.
const SLICE_DURATION_MS = 8;

/** Advances `steps` until it is done or SLICE_DURATION_MS has passed. */
export function runSlice<Result>(steps: Steps<Result>): IteratorResult<number | void, Result> {
  const endTime = Date.now() + SLICE_DURATION_MS;
  let step = steps.next();
  while (!step.done && Date.now() < endTime) step = steps.next();
  return step;
}

/** Runs `steps` to its end and returns to the event loop between slices. Rejects once aborted. */
export async function runInSlices<Result>(
  steps: Steps<Result>,
  signal?: AbortSignal,
  onProgress?: (fraction: number) => void,
): Promise<Result> {
  while (!signal?.aborted) {
    const step = runSlice(steps);
    if (step.done) return step.value;
    if (step.value !== undefined) onProgress?.(step.value);
    await new Promise((resolve) => setTimeout(resolve, 0));
  }
  throw new Error('signal was aborted before steps was done');
}
