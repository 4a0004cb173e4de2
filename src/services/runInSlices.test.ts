import { runInSlices } from './runInSlices';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Each step advances the clock by 5 ms and appends its index to `log`. */
function* createSteps(log) {
  for (let index = 0; index < 4; index++) {
    jest.setSystemTime(Date.now() + 5);
    log.push(index);
    yield;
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
