/**
 * Settles like `operation`, but rejects as soon as `signal` is aborted. expo/fetch stops listening
 * to the signal when the native request ends, and a body that fails before its first read then
 * stays pending on iOS.
 */
export function rejectOnAbort<Result>(
  operation: Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const rejectAsAborted = () => reject(new Error('The request was aborted'));
    if (signal.aborted) rejectAsAborted();
    signal.addEventListener('abort', rejectAsAborted);
    operation
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', rejectAsAborted));
  });
}
