import { runInSlices } from './runInSlices';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Each step advances the clock by 5 ms, appends its index to `log` and yields its progress. */
function* createSteps(log) {
  for (let index = 0; index < 4; index++) {
    jest.setSystemTime(Date.now() + 5);
    log.push(index);
    yield (index + 1) / 4;
  }
  return 'result';
}

it('returns to the event loop once a slice has used its time', () => {
  const log = [];
  void runInSlices(createSteps(log), new AbortController().signal);
  expect(log).toEqual([0, 1]);
});

it('resolves with the result of the steps', async () => {
  const promise = runInSlices(createSteps([]), new AbortController().signal);
  await jest.runAllTimersAsync();
  expect(await promise).toBe('result');
});

it('runs no further slice once aborted', async () => {
  const log = [];
  const controller = new AbortController();
  const errorPromise = runInSlices(createSteps(log), controller.signal).catch((error) => error);
  controller.abort();
  await jest.runAllTimersAsync();
  expect(await errorPromise).toBeInstanceOf(Error);
  expect(log).toEqual([0, 1]);
});

it('reports the progress once per slice', async () => {
  const onProgress = jest.fn();
  void runInSlices(createSteps([]), new AbortController().signal, onProgress);
  await jest.runAllTimersAsync();
  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});
