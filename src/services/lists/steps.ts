/** A long computation that yields between short steps, with its progress (0 to 1) where known. */
export type Steps<Result> = Generator<number | void, Result, void>;

const TIME_SLICE_MS = 25;

/** Returns to the event loop after each time slice. Resolves with null once `signal` is aborted. */
export async function runSteps<Result>(
  steps: Steps<Result>,
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): Promise<Result | null> {
  for (;;) {
    await new Promise((resolve) => setTimeout(resolve));
    if (signal.aborted) return null;
    const deadline = Date.now() + TIME_SLICE_MS;
    let step = steps.next();
    while (!step.done && Date.now() < deadline) step = steps.next();
    if (step.done) return step.value;
    if (step.value !== undefined) onProgress(step.value);
  }
}
